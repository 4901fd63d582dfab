import { groupBy } from '@chalkweek/contract/collections';
import type { Requirement, Time } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import type { Bookings } from '../bookings';
import { sameTime, timeKey } from '../schoolIndex';
import { timeOf, violation, type LessonRule } from './violation';

/** One violation for each time that these lessons of a requirement use. */
function* atEachTime(
  rule: LessonRule | 'unknown-requirement',
  requirementId: string,
  broken: Lesson[],
) {
  for (const lessons of groupBy(broken, timeKey).values()) {
    yield violation({ rule, requirementId, time: timeOf(lessons[0]) }, lessons);
  }
}

function* everyLesson(
  { requirements }: Bookings,
  rule: LessonRule,
  holds: (lesson: Lesson, requirement: Requirement) => boolean,
) {
  for (const { requirement, lessons } of requirements) {
    const broken = lessons.filter(lesson => !holds(lesson, requirement));
    if (broken.length > 0) yield* atEachTime(rule, requirement.id, broken);
  }
}

const isFixedAt = ({ fixedSlots = [] }: Requirement, time: Time) =>
  fixedSlots.some(fixed => sameTime(fixed, time));

export const slotKind = (bookings: Bookings) =>
  everyLesson(bookings, 'slot-kind', (lesson, requirement) => {
    const kind = bookings.index.slotAt(lesson)?.kind;
    return kind === 'activity'
      ? bookings.index
          .blockOf(requirement)
          .some(member => isFixedAt(member, lesson))
      : kind === 'teaching';
  });

export const requirementUnavailable = (bookings: Bookings) =>
  everyLesson(
    bookings,
    'requirement-unavailable',
    (lesson, requirement) => !bookings.index.isUnavailable(requirement, lesson),
  );

export const wrongRoom = (bookings: Bookings) =>
  everyLesson(bookings, 'wrong-room', ({ roomId }, { roomIds = [] }) =>
    roomId ? roomIds.includes(roomId) : roomIds.length === 0,
  );

export const unknownRoom = (bookings: Bookings) =>
  everyLesson(
    bookings,
    'unknown-room',
    ({ roomId }) => !roomId || bookings.index.rooms.has(roomId),
  );

export function* unknownRequirement({ orphans }: Bookings) {
  for (const [id, lessons] of groupBy(
    orphans,
    lesson => lesson.requirementId,
  )) {
    yield* atEachTime('unknown-requirement', id, lessons);
  }
}

export function* fixedSlot({ requirements }: Bookings) {
  for (const { requirement, lessons } of requirements) {
    for (const time of requirement.fixedSlots ?? []) {
      if (lessons.some(lesson => sameTime(lesson, time))) continue;
      yield violation(
        {
          rule: 'fixed-slot',
          requirementId: requirement.id,
          time: timeOf(time),
        },
        [],
      );
    }
  }
}

export function* blockApart({ index, requirements, lessonsOf }: Bookings) {
  const blocks = groupBy(requirements, taught => taught.requirement.blockId);
  for (const [blockId, checked] of blocks) {
    const members = index.blockOf(checked[0].requirement);
    // A limited check may see only part of a block that the edit left alone.
    if (!blockId || checked.length < members.length) continue;
    const times = members.map(member => lessonsOf(member).map(timeKey).sort());
    if (times.every(own => own.join() === times[0].join())) continue;
    const alone = members
      .flatMap(lessonsOf)
      .filter(lesson => times.some(own => !own.includes(timeKey(lesson))));
    yield violation(
      { rule: 'block-apart', blockId, requirementId: members[0].id },
      alone,
    );
  }
}

import { append } from '@chalkweek/contract/collections';
import type {
  ClassGroup,
  Requirement,
  Room,
  Slot,
  Teacher,
} from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { timeKey, type Day, type SchoolIndex } from './schoolIndex';
import type { Scope } from './scope';

/** One teacher's, class's or room's week. */
export interface Diary<Owner> {
  owner: Owner;
  /** By `timeKey`. */
  lessonsAt: Map<number, Lesson[]>;
}

export interface Taught {
  requirement: Requirement;
  lessons: Lesson[];
}

/** A timetable sorted by whom it concerns: what the rules and the score read. */
export interface Bookings {
  index: SchoolIndex;
  requirements: Taught[];
  teachers: Diary<Teacher>[];
  classes: Diary<ClassGroup>[];
  rooms: Diary<Room>[];
  /** Lessons whose requirement has been removed. They occupy nobody. */
  orphans: Lesson[];
  lessonsOf(requirement: Requirement): Lesson[];
}

function entryForEach<Row, Entry>(
  rows: Map<string, Row>,
  ids: Iterable<string> | undefined,
  entryOf: (row: Row) => Entry,
) {
  const entries = new Map<string, Entry>();
  for (const id of ids ?? rows.keys()) {
    const row = rows.get(id);
    if (row) entries.set(id, entryOf(row));
  }
  return entries;
}

const emptyDiary = <Owner>(owner: Owner): Diary<Owner> => ({
  owner,
  lessonsAt: new Map(),
});

function note(diary: Diary<unknown> | undefined, lesson: Lesson) {
  if (diary) append(diary.lessonsAt, timeKey(lesson), lesson);
}

export function bookLessons(
  index: SchoolIndex,
  lessons: readonly Lesson[],
  scope?: Scope,
): Bookings {
  const taught = entryForEach(
    index.requirements,
    scope?.requirements,
    (requirement): Taught => ({ requirement, lessons: [] }),
  );
  const teachers = entryForEach(index.teachers, scope?.teachers, emptyDiary);
  const classes = entryForEach(index.classes, scope?.classes, emptyDiary);
  const rooms = entryForEach(index.rooms, scope?.rooms, emptyDiary);
  const orphans: Lesson[] = [];

  for (const lesson of lessons) {
    const requirement = index.requirements.get(lesson.requirementId);
    if (requirement) {
      taught.get(requirement.id)?.lessons.push(lesson);
      note(teachers.get(lesson.teacherId), lesson);
      if (lesson.roomId) note(rooms.get(lesson.roomId), lesson);
      for (const id of index.classIdsOf(requirement))
        note(classes.get(id), lesson);
    } else if (!scope || scope.requirements.has(lesson.requirementId)) {
      orphans.push(lesson);
    }
  }

  return {
    index,
    requirements: [...taught.values()],
    teachers: [...teachers.values()],
    classes: [...classes.values()],
    rooms: [...rooms.values()],
    orphans,
    lessonsOf: ({ id }) => taught.get(id)?.lessons ?? [],
  };
}

export const lessonsIn = (
  { lessonsAt }: Diary<unknown>,
  { weekday }: Day,
  slot: Slot,
) => lessonsAt.get(timeKey({ weekday, slotIndex: slot.index }));

/** The slots of one day in which a diary has a lesson, in order. */
export const busySlots = (diary: Diary<unknown>, day: Day) =>
  day.slots.filter(slot => lessonsIn(diary, day, slot));

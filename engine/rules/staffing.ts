import { groupBy } from '@chalkweek/contract/collections';
import type { Requirement } from '@chalkweek/contract/school';
import type { Bookings } from '../bookings';
import { violation } from './violation';

function* everyTeacher(
  { requirements }: Bookings,
  rule: 'wrong-teacher' | 'unknown-teacher',
  holds: (teacherId: string, requirement: Requirement) => boolean,
) {
  for (const { requirement, lessons } of requirements) {
    const broken = lessons.filter(
      lesson => !holds(lesson.teacherId, requirement),
    );
    if (broken.length === 0) continue;
    for (const [teacherId, own] of groupBy(
      broken,
      lesson => lesson.teacherId,
    )) {
      yield violation({ rule, requirementId: requirement.id, teacherId }, own);
    }
  }
}

export const wrongTeacher = (bookings: Bookings) =>
  everyTeacher(bookings, 'wrong-teacher', (id, { teacherId, subjectId }) => {
    if (teacherId) return id === teacherId;
    const subjectIds = bookings.index.teachers.get(id)?.subjectIds ?? [];
    return subjectIds.includes(subjectId);
  });

export const unknownTeacher = (bookings: Bookings) =>
  everyTeacher(bookings, 'unknown-teacher', id =>
    bookings.index.teachers.has(id),
  );

export function* oneTeacher({ requirements }: Bookings) {
  for (const { requirement, lessons } of requirements) {
    if (lessons.every(lesson => lesson.teacherId === lessons[0].teacherId))
      continue;
    yield violation(
      { rule: 'one-teacher', requirementId: requirement.id },
      lessons,
    );
  }
}

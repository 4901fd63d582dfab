import type { Edit } from '@chalkweek/contract/api/edits';
import type { Requirement, Teacher } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import type { Timetable } from './timetable';

/** Changes lessons where they stand. */
export const amended = (
  lessons: Lesson[],
  changes: Partial<Pick<Lesson, 'locked' | 'roomId' | 'teacherId'>>,
): Edit => ({
  removed: lessons,
  added: lessons.map(lesson => ({ ...lesson, ...changes })),
});

/**
 * Gives all of a requirement's lessons to a teacher. A requirement that leaves
 * the choice to the generator stays so, if its lessons alone can hold this one.
 */
export function withTeacher(
  timetable: Timetable,
  requirement: Requirement,
  teacher: Teacher,
): Edit {
  const { id: requirementId, teacherId: from, subjectId } = requirement;
  const lessons = timetable.of('requirements', requirementId);
  const edit = amended(lessons, { teacherId: teacher.id });
  const needsNoName =
    !from && lessons.length > 0 && teacher.subjectIds?.includes(subjectId);
  return needsNoName || from === teacher.id
    ? edit
    : { ...edit, staffing: { requirementId, from, to: teacher.id } };
}

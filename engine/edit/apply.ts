import type { Edit } from '@chalkweek/contract/api/edits';
import { groupBy } from '@chalkweek/contract/collections';
import type { School } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { timeKey } from '../schoolIndex';

const valueOf = (lesson: Lesson) =>
  [
    lesson.requirementId,
    timeKey(lesson),
    lesson.teacherId,
    lesson.roomId,
    lesson.locked ?? false,
  ].join('\0');

const placesOf = (lessons: Lesson[]) =>
  lessons
    .map(lesson => `${lesson.requirementId}@${timeKey(lesson)}`)
    .sort()
    .join();

/** Moves that only trade like for like leave the week as it was. */
export const changesNothing = ({ removed, added }: Edit) =>
  placesOf(removed) === placesOf(added);

export const reversed = ({ removed, added, staffing }: Edit): Edit => ({
  removed: added,
  added: removed,
  staffing: staffing && { ...staffing, from: staffing.to, to: staffing.from },
});

export const restaffed = (school: School, { staffing }: Edit): School =>
  staffing
    ? {
        ...school,
        requirements: school.requirements.map(row =>
          row.id === staffing.requirementId
            ? { ...row, teacherId: staffing.to }
            : row,
        ),
      }
    : school;

/**
 * The edit with the draft's own objects as the lessons that it removes, or
 * nothing if the draft is no longer as the edit's author saw it.
 */
export function matchEdit<Own extends Lesson>(
  { school, lessons }: { school: School; lessons: readonly Own[] },
  edit: Edit,
): (Omit<Edit, 'removed'> & { removed: Own[] }) | undefined {
  const { staffing } = edit;
  if (staffing) {
    const row = school.requirements.find(
      ({ id }) => id === staffing.requirementId,
    );
    if (!row || row.teacherId !== staffing.from) return undefined;
  }
  const touched = new Set(edit.removed.map(lesson => lesson.requirementId));
  const unmatched = groupBy(
    lessons.filter(lesson => touched.has(lesson.requirementId)),
    valueOf,
  );
  const removed = edit.removed.flatMap(
    lesson => unmatched.get(valueOf(lesson))?.pop() ?? [],
  );
  return removed.length === edit.removed.length
    ? { ...edit, removed }
    : undefined;
}

/** The added lessons come last, so that a clash names what is in their way. */
export function lessonsAfter<Own extends Lesson>(
  lessons: readonly Own[],
  { removed, added }: { removed: readonly Own[]; added: readonly Own[] },
): Own[] {
  const gone = new Set(removed);
  return lessons.filter(lesson => !gone.has(lesson)).concat(added);
}

import { append, groupBy } from '@chalkweek/contract/collections';
import type { Time } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { type SchoolIndex, timeKey } from '../schoolIndex';
import type { Scope } from '../scope';

/** Lessons with their look-ups. Make it once, and again after each edit. */
export interface Timetable {
  index: SchoolIndex;
  lessons: readonly Lesson[];
  at(time: Time): Lesson[];
  /** The lessons of one requirement, teacher, plain class or room. */
  of(table: keyof Scope, id: string): Lesson[];
}

export function indexTimetable(
  index: SchoolIndex,
  lessons: readonly Lesson[],
): Timetable {
  const classes = new Map<string, Lesson[]>();
  for (const lesson of lessons) {
    for (const id of classIdsIn(index, lesson)) append(classes, id, lesson);
  }
  const byTime = groupBy(lessons, timeKey);
  const byOwner = {
    classes,
    requirements: groupBy(lessons, lesson => lesson.requirementId),
    teachers: groupBy(lessons, lesson => lesson.teacherId),
    rooms: groupBy(lessons, lesson => lesson.roomId),
  };
  return {
    index,
    lessons,
    at: time => byTime.get(timeKey(time)) ?? [],
    of: (table, id) => byOwner[table].get(id) ?? [],
  };
}

/** The plain classes that a lesson occupies. */
export function classIdsIn(index: SchoolIndex, { requirementId }: Lesson) {
  const requirement = index.requirements.get(requirementId);
  return requirement ? index.classIdsOf(requirement) : [];
}

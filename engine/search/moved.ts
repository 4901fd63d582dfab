import { groupBy } from '@chalkweek/contract/collections';
import type { Lesson } from '@chalkweek/contract/timetable';

interface MovedLesson {
  /** Null for a lesson that is new, or that is gone. */
  from: Lesson | null;
  to: Lesson | null;
}

const byRequirement = (lesson: Lesson) => [lesson.requirementId];
const byTime = (lesson: Lesson) => [
  lesson.requirementId,
  lesson.weekday,
  lesson.slotIndex,
];
const byAll = (lesson: Lesson) => [
  ...byTime(lesson),
  lesson.teacherId,
  lesson.roomId,
];

/** The lessons that have another time, teacher or room. */
export function movedLessons(
  before: readonly Lesson[],
  after: readonly Lesson[],
): MovedLesson[] {
  const moved: MovedLesson[] = [];
  let [gone, added] = [before, after];
  for (const likeness of [byAll, byTime, byRequirement]) {
    const keyOf = (lesson: Lesson) => JSON.stringify(likeness(lesson));
    const sources = groupBy(gone, keyOf);
    added = added.filter(to => {
      const from = sources.get(keyOf(to))?.shift();
      if (from && likeness !== byAll) moved.push({ from, to });
      return !from;
    });
    gone = [...sources.values()].flat();
  }
  return [
    ...moved,
    ...added.map(to => ({ from: null, to })),
    ...gone.map(from => ({ from, to: null })),
  ];
}

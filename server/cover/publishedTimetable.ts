import type { Timings } from '@chalkweek/contract/api/leave';
import { byId, groupBy } from '@chalkweek/contract/collections';
import { inArray } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../db/database';
import { lessons } from '../versions/tables';
import {
  describeLessons,
  type PublishedLesson,
  readSetups,
} from './publishedSetup';

const LESSONS_KEPT = 150_000;

/** What cover needs of a published or archived version. */
export interface PublishedTimetable extends Timings {
  id: string;
  weekDays: number[];
  lessons: Map<string, PublishedLesson>;
  byTeacher: Map<string, PublishedLesson[]>;
}

export const lessonsOf = (timetable: PublishedTimetable, teacherId: string) =>
  timetable.byTeacher.get(teacherId) ?? [];

/** Keeps nothing, so it is safe for a version whose publishing may yet be undone. */
export async function readTimetables(
  db: Queryable,
  ids: string[],
): Promise<PublishedTimetable[]> {
  if (ids.length === 0) return [];
  const setups = await readSetups(db, ids);
  const rows = groupBy(
    await db.select().from(lessons).where(inArray(lessons.versionId, ids)),
    ({ versionId }) => versionId,
  );
  return setups.map(setup => {
    const { id, startDate, days } = setup;
    const described = describeLessons(setup, rows.get(id));
    return {
      id,
      startDate,
      days,
      weekDays: days.map(({ weekday }) => weekday),
      lessons: byId(described),
      byTeacher: groupBy(described, ({ teacherId }) => teacherId),
    };
  });
}

// A version never changes once it is published, so no copy can go stale.
const kept = new LRUCache<string, PublishedTimetable>({
  maxSize: LESSONS_KEPT,
  sizeCalculation: timetable => timetable.lessons.size + 1,
});

export async function loadTimetables(db: Queryable, ids: string[]) {
  const loaded = byId(ids.flatMap(id => kept.get(id) ?? []));
  const missing = ids.filter(id => !loaded.has(id));
  for (const timetable of await readTimetables(db, missing)) {
    kept.set(timetable.id, timetable);
    loaded.set(timetable.id, timetable);
  }
  return loaded;
}

import type { LessonDetails } from '@chalkweek/contract/api/cover';
import type { Timings } from '@chalkweek/contract/api/leave';
import { byId, groupBy } from '@chalkweek/contract/collections';
import type { School } from '@chalkweek/contract/school';
import { namesOf } from '@chalkweek/engine/names';
import { indexSchool } from '@chalkweek/engine/schoolIndex';
import { inArray } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../db/database';
import { found } from '../http/refusal';
import { lessons, versions } from '../versions/tables';

export const LESSONS_KEPT = 150_000;

export interface PublishedLesson {
  id: string;
  weekday: number;
  teacherId: string;
  classId: string;
  subjectId: string;
  roomId: string | null;
  details: LessonDetails;
}

/** What cover needs of a published or archived version. */
export interface PublishedTimetable extends Timings {
  id: string;
  weekDays: number[];
  lessons: Map<string, PublishedLesson>;
  byTeacher: Map<string, PublishedLesson[]>;
}

export const lessonsOf = (timetable: PublishedTimetable, teacherId: string) =>
  timetable.byTeacher.get(teacherId) ?? [];

function resolve(snapshot: School, rows: (typeof lessons.$inferSelect)[]) {
  const index = indexSchool(snapshot);
  const names = namesOf(index);
  const resolved = rows.map((row): PublishedLesson => {
    const { id, weekday, teacherId, roomId, requirementId } = row;
    const { classId, subjectId } = found(index.requirements.get(requirementId));
    const subject = found(index.subjects.get(subjectId));
    const details = {
      slot: found(index.slotAt(row)),
      className: names.class(classId),
      subjectName: subject.name,
      subjectCode: subject.code,
      colour: subject.colour,
      roomName: roomId && names.room(roomId),
    };
    return { id, weekday, teacherId, classId, subjectId, roomId, details };
  });
  resolved.sort((a, b) => a.details.slot.index - b.details.slot.index);
  return {
    days: index.week,
    weekDays: index.week.map(({ weekday }) => weekday),
    lessons: byId(resolved),
    byTeacher: groupBy(resolved, ({ teacherId }) => teacherId),
  };
}

/** Keeps nothing, so it is safe for a version whose publishing may yet be undone. */
export async function readTimetables(
  db: Queryable,
  ids: string[],
): Promise<PublishedTimetable[]> {
  if (ids.length === 0) return [];
  const { id, startDate, snapshot } = versions;
  const frozen = await db
    .select({ id, startDate, snapshot })
    .from(versions)
    .where(inArray(id, ids));
  const lessonRows = groupBy(
    await db.select().from(lessons).where(inArray(lessons.versionId, ids)),
    ({ versionId }) => versionId,
  );
  return frozen.map(version => ({
    id: version.id,
    startDate: found(version.startDate),
    ...resolve(found(version.snapshot), lessonRows.get(version.id) ?? []),
  }));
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

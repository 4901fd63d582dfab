import type { StoredLesson } from '@chalkweek/contract/api/versions';
import type { Lesson } from '@chalkweek/contract/timetable';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { insertMany } from '../db/insertMany';
import { jsonRows } from '../db/jsonRows';
import { lessons } from './tables';

export interface VersionKey {
  id: string;
  schoolId: string;
}

export async function loadLessons(
  db: Queryable,
  versionId: string,
): Promise<StoredLesson[]> {
  const { id, requirementId, weekday, slotIndex, teacherId, roomId, locked } =
    lessons;
  const list = jsonRows(lessons, {
    fields: {
      id,
      requirementId,
      weekday,
      slotIndex,
      teacherId,
      roomId,
      locked: sql`nullif(${locked}, false)`,
    },
    where: eq(lessons.versionId, versionId),
    orderBy: [weekday, slotIndex, requirementId, id],
  });
  const { rows } = await db.execute<{ list: StoredLesson[] }>(
    sql`select ${list} as list`,
  );
  return rows[0].list;
}

/** Each lesson gets a new id, even if it came from another version with one. */
export const addLessons = (
  tx: Transaction,
  version: VersionKey,
  added: Lesson[],
) =>
  insertMany(
    tx,
    lessons,
    added.map(lesson => ({
      schoolId: version.schoolId,
      versionId: version.id,
      requirementId: lesson.requirementId,
      weekday: lesson.weekday,
      slotIndex: lesson.slotIndex,
      teacherId: lesson.teacherId,
      roomId: lesson.roomId,
      locked: lesson.locked ?? false,
    })),
  );

export const removeLessons = (tx: Transaction, removed: StoredLesson[]) =>
  tx.delete(lessons).where(
    inArray(
      lessons.id,
      removed.map(({ id }) => id),
    ),
  );

export async function replaceLessons(
  tx: Transaction,
  version: VersionKey,
  replacements: Lesson[],
) {
  await tx.delete(lessons).where(eq(lessons.versionId, version.id));
  await addLessons(tx, version, replacements);
}

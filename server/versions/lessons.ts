import type { StoredLesson } from '@chalkweek/contract/api/versions';
import type { Lesson } from '@chalkweek/contract/timetable';
import { eq, inArray } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { insertMany } from '../db/insertMany';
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
  const rows = await db
    .select({
      id,
      requirementId,
      weekday,
      slotIndex,
      teacherId,
      roomId,
      locked,
    })
    .from(lessons)
    .where(eq(lessons.versionId, versionId))
    .orderBy(weekday, slotIndex, requirementId, id);
  return rows.map(row => ({
    ...row,
    roomId: row.roomId ?? undefined,
    locked: row.locked || undefined,
  }));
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

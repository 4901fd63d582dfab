import type { Lesson } from '@chalkweek/contract/timetable';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { readSchool } from '../setup/readSchool';
import { type Shift, shifter, shiftsSince } from '../setup/shifts';
import type { VersionKey } from './lessons';
import { loadVersion } from './read';
import { lessons, versions } from './tables';

/** A version's lessons in today's periods, which a frozen one may number otherwise. */
export async function lessonsToStartFrom(
  db: Queryable,
  key: VersionKey,
): Promise<Lesson[]> {
  const version = await loadVersion(db, key);
  const today = await readSchool(db, key.schoolId);
  const shifted = shifter(shiftsSince(version.school, today));
  return version.lessons.flatMap(({ id, ...lesson }) => shifted(lesson) ?? []);
}

async function shiftLessons(
  tx: Transaction,
  versionIds: string[],
  shifts: Shift[],
) {
  const isShifted = sql`
    json_to_recordset(${JSON.stringify(shifts)}) as shift (weekday int, "slotIndex" int, "toIndex" int)
    where ${inArray(lessons.versionId, versionIds)}
      and ${lessons.weekday} = shift.weekday
      and ${lessons.slotIndex} = shift."slotIndex"`;
  await tx.execute(
    sql`delete from ${lessons} using ${isShifted} and shift."toIndex" is null`,
  );
  await tx.execute(
    sql`update ${lessons} set slot_index = shift."toIndex" from ${isShifted}`,
  );
}

/** Keeps every draft's lessons with their periods. The caller holds the school's lock. */
export async function retimeDrafts(
  tx: Transaction,
  schoolId: string,
  shifts: Shift[],
) {
  const shifted = shifter(shifts);
  const drafts = await tx
    .select({ id: versions.id, report: versions.generationReport })
    .from(versions)
    .where(and(eq(versions.schoolId, schoolId), eq(versions.status, 'draft')));
  for (const { id, report } of drafts) {
    const moved = report?.moved
      ?.map(({ from, to }) => ({
        from: from && shifted(from),
        to: to && shifted(to),
      }))
      .filter(({ from, to }) => from || to);
    // This moves `updatedAt` too, which tells a run to leave the draft alone.
    await tx
      .update(versions)
      .set({ generationReport: report && { ...report, moved } })
      .where(eq(versions.id, id));
  }
  await shiftLessons(
    tx,
    drafts.map(({ id }) => id),
    shifts,
  );
}

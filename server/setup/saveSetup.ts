import { isDeepStrictEqual } from 'node:util';
import type { School } from '@chalkweek/contract/school';
import { and, eq, inArray } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { revokeChangedTeachers } from '../accounts/revoke';
import type { Transaction } from '../db/database';
import { insertMany } from '../db/insertMany';
import { schools } from '../organisations/tables';
import { SETUP_LISTS, SETUP_TABLES, type SetupList } from './loadSchool';

type Row = School[SetupList][number];

/** Writes the rows that differ. The caller holds the school's lock, and has checked `after`. */
export async function saveSetup(
  tx: Transaction,
  schoolId: string,
  setupRevision: number,
  before: School,
  after: School,
): Promise<School> {
  if (isDeepStrictEqual(before, after)) return after;

  await revokeChangedTeachers(tx, schoolId, before.teachers, after.teachers);
  for (const list of SETUP_LISTS) {
    await saveChangedRows(tx, schoolId, list, before[list], after[list]);
  }
  for (const list of SETUP_LISTS.toReversed()) {
    await deleteDroppedRows(tx, schoolId, list, before[list], after[list]);
  }
  const { timezone, weekDays } = after;
  await tx
    .update(schools)
    .set({ timezone, weekDays, setupRevision: setupRevision + 1 })
    .where(eq(schools.id, schoolId));
  // The organisation names its schools; a file does not.
  return { ...after, name: before.name };
}

const keyOf = (row: Row) => ('id' in row ? row.id : row.weekday);

function saveChangedRows(
  tx: Transaction,
  schoolId: string,
  list: SetupList,
  before: Row[],
  after: Row[],
) {
  const table = SETUP_TABLES[list];
  const stored = new Map(before.map(row => [keyOf(row), row]));
  const changed = after
    .filter(row => !isDeepStrictEqual(row, stored.get(keyOf(row))))
    .map(row => ({ ...row, schoolId }));
  return insertMany(tx, table, changed, [
    'schoolId',
    'id' in table ? 'id' : 'weekday',
  ]);
}

async function deleteDroppedRows(
  tx: Transaction,
  schoolId: string,
  list: SetupList,
  before: Row[],
  after: Row[],
) {
  const kept = new Set(after.map(keyOf));
  const dropped = before.map(keyOf).filter(key => !kept.has(key));
  if (dropped.length === 0) return;
  const table = SETUP_TABLES[list];
  const key: AnyPgColumn = 'id' in table ? table.id : table.weekday;
  await tx
    .delete(table)
    .where(and(eq(table.schoolId, schoolId), inArray(key, dropped)));
}

import { isDeepStrictEqual } from 'node:util';
import { ROW_LISTS } from '@chalkweek/contract/api/setup';
import { LIMITS } from '@chalkweek/contract/limits';
import type { School } from '@chalkweek/contract/school';
import { parseSchoolFile } from '@chalkweek/contract/schoolFile';
import { disagreements } from '@chalkweek/contract/schoolFile/agreement';
import { t } from '@chalkweek/contract/words';
import { and, eq, inArray } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { revokeChangedTeachers } from '../accounts/revoke';
import type { Transaction } from '../db/database';
import { insertMany } from '../db/insertMany';
import { dropOutdatedSearches } from '../generation/outdated';
import { invalid, invalidFields } from '../http/refusal';
import { lockSchool } from '../organisations/lockSchool';
import { schools } from '../organisations/tables';
import { isUsableZone } from '../organisations/timezones';
import { retimeDrafts } from '../versions/retiming';
import {
  loadSchool,
  SETUP_LISTS,
  SETUP_TABLES,
  type SetupList,
} from './loadSchool';
import type { Shift } from './shifts';

/** The next set-up and, after a change of timings, what that does to lessons. */
export type Edited = School | { school: School; shifts: Shift[] };

type Row = School[SetupList][number];

/**
 * Writes a set-up. Under the school's lock, `change` is given
 * a copy of today's school and returns the next, which must pass as a school file.
 * Only the rows that differ are written, and the revision rises if any do.
 */
export async function changeSetup(
  tx: Transaction,
  schoolId: string,
  change: (school: School, revision: number) => unknown,
): Promise<School> {
  const { setupRevision } = await lockSchool(tx, schoolId);
  const before = await loadSchool(tx, schoolId);
  const after = checkedSchool(
    await change(structuredClone(before), setupRevision),
  );
  if (!isUsableZone(after.timezone))
    throw invalidFields({ timezone: t('schoolFile.timezone') });
  return saveSetup(tx, schoolId, setupRevision, before, after);
}

/**
 * The quick way, for rows whose shape an endpoint has checked. `edit` leaves the
 * school that it is given alone, so the rows that it keeps need no copy and no second parse.
 */
export async function editSetup(
  tx: Transaction,
  schoolId: string,
  edit: (school: School) => Edited | Promise<Edited>,
) {
  const { setupRevision } = await lockSchool(tx, schoolId);
  const before = await loadSchool(tx, schoolId);
  const edited = await edit(before);
  const { school: after, shifts } =
    'shifts' in edited ? edited : { school: edited, shifts: [] };
  for (const list of ROW_LISTS) {
    const limit = LIMITS[list];
    if (after[list].length > limit)
      throw invalid(t('fields.tooMany', { limit }));
  }
  const [problem] = disagreements(after);
  if (problem) {
    const field = problem.path.slice(2).join('.');
    throw invalid(problem.message, { [field]: problem.message });
  }
  await saveSetup(tx, schoolId, setupRevision, before, after);
  if (shifts.length > 0) {
    await retimeDrafts(tx, schoolId, shifts);
    await dropOutdatedSearches(tx, schoolId);
  }
  return { before, after };
}

async function saveSetup(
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

function checkedSchool(data: unknown): School {
  const parsed = parseSchoolFile(data);
  // Through JSON, a field set to undefined compares equal to one left out.
  if (parsed.ok) return JSON.parse(JSON.stringify(parsed.school));
  const fields = parsed.problems.map(({ path, message }) => [
    path.replace(/\[(\d+)\]/g, '.$1'),
    message,
  ]);
  throw invalid(parsed.problems[0].message, Object.fromEntries(fields));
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

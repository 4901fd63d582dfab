import type { RowList } from '@chalkweek/contract/api/setup';
import type { ClassGroup, School } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { found, invalidField, stale } from '../http/refusal';
import { loadSetup, SETUP_TABLES } from './loadSchool';

export interface RowKey {
  schoolId: string;
  list: RowList;
  id: string;
}

export async function stampOf(db: Queryable, { schoolId, list, id }: RowKey) {
  const table = SETUP_TABLES[list];
  const [row] = await db
    .select({ id: table.id, updatedAt: table.updatedAt })
    .from(table)
    .where(and(eq(table.schoolId, schoolId), eq(table.id, id)));
  return found(row);
}

/** Refuses a row that is gone, or that has changed since the caller read it. */
export async function refuseStale(db: Queryable, key: RowKey, seenAt?: string) {
  const { updatedAt } = await stampOf(db, key);
  if (!seenAt || Date.parse(seenAt) === Date.parse(updatedAt)) return;
  const setup = await loadSetup(db, key.schoolId);
  throw stale(setup[key.list].find(({ id }) => id === key.id));
}

export const upsert = <Row extends { id: string }>(rows: Row[], row: Row) =>
  rows.some(({ id }) => id === row.id)
    ? rows.map(old => (old.id === row.id ? row : old))
    : [...rows, row];

/** Adds or replaces a row. Lists and spreadsheets tell rows apart by name, so a new name must be free. */
export function withNamedRow<List extends Exclude<RowList, 'requirements'>>(
  school: School,
  list: List,
  row: School[List][number],
): School {
  const rows: { id: string; name: string }[] = school[list];
  const namesakes = rows.filter(
    ({ name }) => name.toLowerCase() === row.name.toLowerCase(),
  );
  if (namesakes.length > 0 && !namesakes.some(({ id }) => id === row.id)) {
    throw invalidField(
      'name',
      t('setup.refused.nameTaken', { name: namesakes[0].name }),
    );
  }
  return { ...school, [list]: upsert(rows, row) };
}

export function withClass(
  school: School,
  id: string,
  form: Omit<ClassGroup, 'id'>,
) {
  const linking = school.classes.find(row => row.linkedClassIds?.includes(id));
  if (form.isCombination && linking) {
    throw invalidField(
      'isCombination',
      t('setup.refused.linkedAlready', {
        name: linking.name,
      }),
    );
  }
  return withNamedRow(school, 'classes', { ...form, id });
}

import type { Setup } from '@chalkweek/contract/api/setup';
import type { School } from '@chalkweek/contract/school';
import { type Column, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { jsonRows } from '../db/jsonRows';
import { found } from '../http/refusal';
import { schools } from '../organisations/tables';
import {
  classes,
  dayAssignments,
  requirements,
  rooms,
  subjects,
  teachers,
  templates,
} from './tables';

/** The table behind each list of the school file. */
export const SETUP_TABLES = {
  templates,
  dayAssignments,
  subjects,
  rooms,
  classes,
  teachers,
  requirements,
};
export type SetupList = keyof typeof SETUP_TABLES;

/** Each list comes after those that it refers to. */
export const SETUP_LISTS = Object.keys(SETUP_TABLES) as SetupList[];

const asIsoText = (instant: Column) =>
  sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

function listAsJson<List extends SetupList>(list: List, schoolId: string) {
  const table: (typeof SETUP_TABLES)[SetupList] = SETUP_TABLES[list];
  const { schoolId: owner, position, ...fields } = getTableColumns(table);
  return jsonRows<Setup[List][number]>(table, {
    fields: { ...fields, updatedAt: asIsoText(table.updatedAt) },
    where: eq(owner, schoolId),
    orderBy: [position],
  });
}

/** Today's set-up, with each row's `updatedAt`. One query, so that it never holds half of somebody's change. */
export async function loadSetup(
  db: Queryable,
  schoolId: string,
): Promise<Setup> {
  const [school] = await db
    .select({
      name: schools.name,
      timezone: schools.timezone,
      weekDays: schools.weekDays,
      templates: listAsJson('templates', schoolId),
      dayAssignments: listAsJson('dayAssignments', schoolId),
      subjects: listAsJson('subjects', schoolId),
      rooms: listAsJson('rooms', schoolId),
      classes: listAsJson('classes', schoolId),
      teachers: listAsJson('teachers', schoolId),
      requirements: listAsJson('requirements', schoolId),
    })
    .from(schools)
    .where(eq(schools.id, schoolId));
  return { format: 1, ...found(school) };
}

export const asSchoolFile = (setup: Setup): School => ({
  ...setup,
  ...Object.fromEntries(
    SETUP_LISTS.map(list => [
      list,
      setup[list].map(({ updatedAt, ...row }) => row),
    ]),
  ),
});

export const loadSchool = async (db: Queryable, schoolId: string) =>
  asSchoolFile(await loadSetup(db, schoolId));

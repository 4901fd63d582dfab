import type { Setup } from '@chalkweek/contract/api/setup';
import type { School } from '@chalkweek/contract/school';
import { type Column, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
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

const BOOKKEEPING = ['schoolId', 'position'];

const asIsoText = (instant: Column) =>
  sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

function listAsJson<List extends SetupList>(
  list: List,
  schoolId: string,
  hidden: string[],
) {
  const table = SETUP_TABLES[list];
  const fields = Object.entries(getTableColumns(table))
    .filter(([key]) => !hidden.includes(key))
    .map(
      ([key, column]) =>
        sql`${key}::text, ${key === 'updatedAt' ? asIsoText(column) : column}`,
    );
  const row = sql`json_build_object(${sql.join(fields, sql`, `)})`;
  return sql<Setup[List]>`(
    select coalesce(json_strip_nulls(json_agg(${row} order by ${table.position})), '[]')
    from ${table} where ${table.schoolId} = ${schoolId})`;
}

/** One query, so that it never holds half of somebody's change. */
async function load(
  db: Queryable,
  schoolId: string,
  hidden: string[],
): Promise<Setup> {
  const [school] = await db
    .select({
      name: schools.name,
      timezone: schools.timezone,
      weekDays: schools.weekDays,
      templates: listAsJson('templates', schoolId, hidden),
      dayAssignments: listAsJson('dayAssignments', schoolId, hidden),
      subjects: listAsJson('subjects', schoolId, hidden),
      rooms: listAsJson('rooms', schoolId, hidden),
      classes: listAsJson('classes', schoolId, hidden),
      teachers: listAsJson('teachers', schoolId, hidden),
      requirements: listAsJson('requirements', schoolId, hidden),
    })
    .from(schools)
    .where(eq(schools.id, schoolId));
  return { format: 1, ...found(school) };
}

/** Today's set-up, as a school file. */
export const loadSchool = (db: Queryable, schoolId: string): Promise<School> =>
  load(db, schoolId, [...BOOKKEEPING, 'updatedAt']);

/** Today's set-up, with each row's `updatedAt`. */
export const loadSetup = (db: Queryable, schoolId: string) =>
  load(db, schoolId, BOOKKEEPING);

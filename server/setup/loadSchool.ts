import type { School } from '@chalkweek/contract/school';
import { eq, getTableColumns, sql } from 'drizzle-orm';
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

const BOOKKEEPING = ['schoolId', 'position', 'updatedAt'];

function listAsJson<List extends SetupList>(list: List, schoolId: string) {
  const table = SETUP_TABLES[list];
  const fields = Object.entries(getTableColumns(table))
    .filter(([key]) => !BOOKKEEPING.includes(key))
    .map(([key, column]) => sql`${key}::text, ${column}`);
  const row = sql`json_build_object(${sql.join(fields, sql`, `)})`;
  return sql<School[List]>`(
    select coalesce(json_strip_nulls(json_agg(${row} order by ${table.position})), '[]')
    from ${table} where ${table.schoolId} = ${schoolId})`;
}

/** Today's set-up. It is one query, so it never holds half of somebody's change. */
export async function loadSchool(
  db: Queryable,
  schoolId: string,
): Promise<School> {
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

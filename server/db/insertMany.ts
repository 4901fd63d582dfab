import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from './database';

const columnList = (keys: string[], prefix = '') =>
  sql.join(
    keys.map(key => sql`${sql.raw(prefix)}${sql.identifier(toSnakeCase(key))}`),
    sql`, `,
  );

/**
 * Inserts any number of rows, in order, as one JSON parameter: `values()` is
 * slow on thousands of rows and stops at 65,535 parameters. A column that has a
 * default must be given in every row or in none. With `replaceOn`, a row takes
 * the place of the stored one that has the same key.
 */
export async function insertMany<Table extends PgTable>(
  db: Queryable,
  table: Table,
  rows: Table['$inferInsert'][],
  replaceOn?: string[],
) {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns<PgTable>(table));
  const given = columns.filter(
    ([key, column]) => !column.hasDefault || key in rows[0],
  );
  const keys = given.map(([key]) => key);
  const fields = given.map(
    ([key, column]) =>
      sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const query = sql`
    insert into ${table} (${columnList(keys)})
    select * from json_to_recordset(${JSON.stringify(rows)}) as given (${sql.join(fields, sql`, `)})`;

  if (replaceOn) {
    const stamps = columns.flatMap(([key, { onUpdateFn }]) =>
      onUpdateFn ? sql`, ${columnList([key])} = ${onUpdateFn()}` : [],
    );
    query.append(sql`
      on conflict (${columnList(replaceOn)}) do update
      set (${columnList(keys)}) = row(${columnList(keys, 'excluded.')})${sql.join(stamps)}`);
  }
  await db.execute(query);
}

import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

interface Selection {
  fields: Record<string, SQLWrapper>;
  where: SQL;
  orderBy: SQLWrapper[];
}

/** Rows as one JSON array with its nulls left out, which is read several times faster than thousands of rows. */
export function jsonRows<Row>(
  table: PgTable,
  { fields, where, orderBy }: Selection,
) {
  const named = Object.entries(fields).map(
    ([key, value]) => sql`${value} as ${sql.identifier(key)}`,
  );
  return sql<Row[]>`(
    select coalesce(json_strip_nulls(json_agg(chosen)), '[]')
    from (
      select ${sql.join(named, sql`, `)} from ${table}
      where ${where} order by ${sql.join(orderBy, sql`, `)}
    ) chosen)`;
}

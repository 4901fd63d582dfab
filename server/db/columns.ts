import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  customType,
  foreignKey,
  uuid,
} from 'drizzle-orm/pg-core';

/** A moment in time, read and written as the ISO text that the API speaks. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

export const randomId = () => uuid().primaryKey().defaultRandom();

export const createdAt = () =>
  instant()
    .notNull()
    .default(sql`now()`);

/** Rises with every update, even two in a millisecond, so it tells a stale copy. */
export const updatedAt = (tableName: string) =>
  createdAt().$onUpdate(
    () =>
      sql`greatest(clock_timestamp(), ${sql.identifier(tableName)}.updated_at + interval '1 millisecond')`,
  );

export type Keyed = { schoolId: AnyPgColumn; id: AnyPgColumn };

/** A reference that can only reach a row of the same school. */
export const sameSchoolKey = (
  name: string,
  columns: [schoolId: AnyPgColumn, id: AnyPgColumn],
  target: Keyed,
) =>
  foreignKey({ name, columns, foreignColumns: [target.schoolId, target.id] });

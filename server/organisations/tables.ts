import {
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAt, randomId, updatedAt } from '../db/columns';

export const organisations = pgTable('organisations', {
  id: randomId(),
  name: text().notNull(),
  createdAt: createdAt(),
});

export const schools = pgTable(
  'schools',
  {
    id: randomId(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    name: text().notNull(),
    timezone: text().notNull(),
    weekDays: integer().array().notNull().default([1, 2, 3, 4, 5]),
    /** Counts the changes to the set-up. */
    setupRevision: integer().notNull().default(0),
    closedDatesRevision: integer().notNull().default(0),
    createdAt: createdAt(),
    updatedAt: updatedAt('schools'),
  },
  table => [
    unique('schools_in_organisation').on(table.id, table.orgId),
    index().on(table.orgId),
  ],
);

/** The column by which a row belongs to a school. */
export const owningSchool = () =>
  uuid()
    .notNull()
    .references(() => schools.id);

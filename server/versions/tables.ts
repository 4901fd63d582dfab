import {
  type GenerationReport,
  VERSION_STATUSES,
} from '@chalkweek/contract/api/versions';
import type { School } from '@chalkweek/contract/school';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import {
  createdAt,
  instant,
  randomId,
  sameSchoolKey,
  updatedAt,
} from '../db/columns';
import { owningSchool } from '../organisations/tables';

export const versionStatus = pgEnum('version_status', VERSION_STATUSES);

export const versions = pgTable(
  'versions',
  {
    id: randomId(),
    schoolId: owningSchool(),
    number: integer().notNull(),
    status: versionStatus().notNull().default('draft'),
    note: text().notNull().default(''),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    generationReport: jsonb().$type<GenerationReport>(),
    publishedAt: instant(),
    startDate: date(),
    /** The set-up as it was when the version was published. */
    snapshot: jsonb().$type<School>(),
    createdAt: createdAt(),
    updatedAt: updatedAt('versions'),
  },
  ({ id, schoolId, number, publishedAt }) => [
    index().on(schoolId, publishedAt),
    unique('versions_in_school').on(id, schoolId),
    unique('versions_number_once').on(schoolId, number),
    uniqueIndex('versions_one_published')
      .on(schoolId)
      .where(sql`status = 'published'`),
    check(
      'versions_frozen_unless_draft',
      sql`num_nulls(published_at, start_date, snapshot) = case when status = 'draft' then 3 else 0 end`,
    ),
  ],
);

/** Set-up ids here have no foreign keys: a lesson outlives the rows that it names. */
export const lessons = pgTable(
  'lessons',
  {
    id: randomId(),
    schoolId: uuid().notNull(),
    versionId: uuid().notNull(),
    requirementId: text().notNull(),
    weekday: integer().notNull(),
    slotIndex: integer().notNull(),
    teacherId: text().notNull(),
    roomId: text(),
    locked: boolean().notNull().default(false),
  },
  ({ id, schoolId, versionId, teacherId }) => [
    unique('lessons_in_school').on(id, schoolId),
    sameSchoolKey('lessons_version', [schoolId, versionId], versions).onDelete(
      'cascade',
    ),
    index().on(versionId, teacherId),
  ],
);

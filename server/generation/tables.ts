import { JOB_FAILURES, JOB_STATUSES } from '@chalkweek/contract/api/generation';
import { GENERATION_MODES } from '@chalkweek/contract/api/versions';
import type { Cause } from '@chalkweek/contract/report';
import type { Lesson, Score } from '@chalkweek/contract/timetable';
import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, randomId, updatedAt } from '../db/columns';
import { owningSchool } from '../organisations/tables';
import { versions } from '../versions/tables';

export const generationMode = pgEnum('generation_mode', GENERATION_MODES);
export const jobStatus = pgEnum('job_status', JOB_STATUSES);
export const jobFailure = pgEnum('job_failure', JOB_FAILURES);

interface ScoredTimetable {
  lessons: Lesson[];
  score: Score;
}

const versionWhileItLasts = () =>
  uuid().references(() => versions.id, { onDelete: 'set null' });

export const generationJobs = pgTable(
  'generation_jobs',
  {
    id: randomId(),
    schoolId: owningSchool(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    mode: generationMode().notNull(),
    fromVersionId: versionWhileItLasts(),
    seed: integer().notNull(),
    status: jobStatus().notNull().default('queued'),
    progress: integer().notNull().default(0),
    /** The revision that the run read, and that its fixes were tried on. */
    setupRevision: integer(),
    versionId: versionWhileItLasts(),
    /** The draft's `updatedAt` as the run left it. Any other means that an admin has taken over. */
    draftUpdatedAt: instant(),
    score: jsonb().$type<Score>(),
    firstPenalty: integer(),
    firstValidMs: doublePrecision(),
    failure: jobFailure(),
    error: text(),
    causes: jsonb().$type<Cause[]>().notNull().default([]),
    attempt: jsonb().$type<ScoredTimetable>(),
    // Not the transaction's start: a run that waited for the lock must sort last.
    createdAt: instant()
      .notNull()
      .default(sql`clock_timestamp()`),
    startedAt: instant(),
    /** While the job runs, this is its worker's heartbeat. */
    updatedAt: updatedAt('generation_jobs'),
  },
  ({ schoolId, createdAt }) => [
    uniqueIndex('generation_jobs_one_at_a_time')
      .on(schoolId)
      .where(sql`status in ('queued', 'running')`),
    index().on(schoolId, createdAt),
  ],
);

export type JobRow = typeof generationJobs.$inferSelect;

import {
  GENERATION_LIMIT_SECONDS,
  type GenerationJob,
} from '@chalkweek/contract/api/generation';
import { t } from '@chalkweek/contract/words';
import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Database, Queryable, Transaction } from '../db/database';
import { found } from '../http/refusal';
import { lockSchool } from '../organisations/lockSchool';
import { generationJobs as jobs, type JobRow } from './tables';

/** A running job whose worker has been silent for this long is ended. */
export const SILENCE_LIMIT_SECONDS = 30;

type JobKey = Pick<JobRow, 'id' | 'schoolId'>;

const silentFor = (status: JobRow['status'], seconds: number) =>
  and(
    eq(jobs.status, status),
    sql`${jobs.updatedAt} < now() - make_interval(secs => ${seconds})`,
  );

const { attempt, ...columns } = getTableColumns(jobs);

async function newestJob(db: Queryable, where: SQL) {
  const rows = await db
    .select({
      ...columns,
      hasAttempt: sql<boolean>`${attempt} is not null`,
      abandoned: sql<boolean>`${silentFor('running', SILENCE_LIMIT_SECONDS)} or ${silentFor('queued', GENERATION_LIMIT_SECONDS)}`,
    })
    .from(jobs)
    .where(where)
    .orderBy(desc(jobs.createdAt))
    .limit(1);
  return rows.at(0);
}

export async function updateJob(
  tx: Transaction,
  { id }: JobKey,
  changes: Partial<JobRow>,
) {
  await tx.update(jobs).set(changes).where(eq(jobs.id, id));
}

export const endJob = (
  tx: Transaction,
  job: JobKey,
  outcome: Partial<JobRow> & Pick<JobRow, 'status'>,
) => updateJob(tx, job, { ...outcome, progress: 100 });

/** A valid timetable in hand is a success, however the run ended. */
export const endInterruptedJob = (
  tx: Transaction,
  job: JobKey & Pick<JobRow, 'status' | 'versionId'>,
) =>
  endJob(
    tx,
    job,
    job.versionId
      ? { status: 'succeeded' }
      : {
          status: 'failed',
          failure: 'interrupted',
          error: t(
            job.status === 'queued'
              ? 'server.generation.neverStarted'
              : 'server.generation.interrupted',
          ),
        },
  );

/** Every write to a job is made under its school's lock. */
export function withJob<Result>(
  db: Database,
  key: JobKey,
  work: (tx: Transaction, job: JobRow) => Promise<Result>,
) {
  return db.transaction(async tx => {
    await lockSchool(tx, key.schoolId);
    const [job] = await tx.select().from(jobs).where(eq(jobs.id, key.id));
    return work(tx, found(job));
  });
}

/** Whoever reads an abandoned job ends it, so that none runs on when no worker is left. */
async function readSettled(db: Queryable, where: SQL) {
  const job = await newestJob(db, where);
  if (!job?.abandoned) return job;
  return db.transaction(async tx => {
    await lockSchool(tx, job.schoolId);
    const locked = await newestJob(tx, eq(jobs.id, job.id));
    if (locked?.abandoned) await endInterruptedJob(tx, locked);
    return newestJob(tx, where);
  });
}

export const readJob = async (
  db: Queryable,
  jobId: string,
): Promise<GenerationJob> => found(await readSettled(db, eq(jobs.id, jobId)));

export const readLatestJob = async (
  db: Queryable,
  schoolId: string,
): Promise<GenerationJob | null> =>
  (await readSettled(db, eq(jobs.schoolId, schoolId))) ?? null;

import { t } from '@chalkweek/contract/words';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { endJob, readLatestJob } from './jobs';
import { generationJobs as jobs } from './tables';

/** Once periods are renumbered, what a search found in the old ones must not become a draft. */
export async function dropOutdatedSearches(tx: Transaction, schoolId: string) {
  await tx
    .update(jobs)
    .set({ attempt: null })
    .where(and(eq(jobs.schoolId, schoolId), isNotNull(jobs.attempt)));
  const latest = await readLatestJob(tx, schoolId);
  if (latest?.status === 'running' && !latest.versionId) {
    await endJob(tx, latest, {
      status: 'failed',
      failure: 'interrupted',
      error: t('server.generation.timingsChanged'),
    });
  }
}

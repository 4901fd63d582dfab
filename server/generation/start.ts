import { randomInt } from 'node:crypto';
import { isUnderWay } from '@chalkweek/contract/api/generation';
import { listOf } from '@chalkweek/contract/phrases';
import { t } from '@chalkweek/contract/words';
import { missingParts } from '@chalkweek/engine/explain/missing';
import type { Transaction } from '../db/database';
import { invalid } from '../http/refusal';
import { lockSchool } from '../organisations/lockSchool';
import { enqueue } from '../queue/queues';
import { readSchool } from '../setup/readSchool';
import { loadVersionSummary } from '../versions/read';
import { readJob, readLatestJob } from './jobs';
import { generationJobs, type JobRow } from './tables';

type Run = Pick<JobRow, 'schoolId' | 'createdBy' | 'mode' | 'fromVersionId'>;

/** Queues a run, unless the school has one under way: then that is the answer. */
export async function startJob(tx: Transaction, run: Run) {
  const { schoolId, fromVersionId } = run;
  await lockSchool(tx, schoolId);
  // Refuses a version that is not this school's.
  if (fromVersionId)
    await loadVersionSummary(tx, { id: fromVersionId, schoolId });

  const latest = await readLatestJob(tx, schoolId);
  if (latest && isUnderWay(latest)) return latest;

  const missing = missingParts(await readSchool(tx, schoolId)).map(part =>
    t(`server.generation.parts.${part}`),
  );
  if (missing.length > 0) {
    throw invalid(t('server.generation.missing', { parts: listOf(missing) }));
  }

  const [{ id }] = await tx
    .insert(generationJobs)
    .values({ ...run, seed: randomInt(1, 2 ** 31) })
    .returning({ id: generationJobs.id });
  await enqueue(tx, 'generation', [{ jobId: id }]);
  return readJob(tx, id);
}

import { isUnderWay } from '@chalkweek/contract/api/generation';
import { t } from '@chalkweek/contract/words';
import { applyChanges } from '@chalkweek/engine/changes';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { conflict, found } from '../http/refusal';
import { changeSetup } from '../setup/changeSetup';
import { versions } from '../versions/tables';
import { draftState, writeDraft } from './jobDraft';
import { endJob, readLatestJob } from './jobs';
import { startJob } from './start';
import type { JobRow } from './tables';

// Taking and cancelling end the job here and now. Its worker stops when it next reports.

export async function takeResult(tx: Transaction, job: JobRow) {
  if (!isUnderWay(job)) return;
  if (!job.versionId) throw conflict(t('server.generation.nothingToTake'));
  await endJob(tx, job, { status: 'succeeded' });
}

export async function cancel(tx: Transaction, job: JobRow) {
  if (!isUnderWay(job)) return;
  await endJob(tx, job, { status: 'cancelled' });
  if (job.versionId && (await draftState(tx, job)) === 'untouched') {
    await tx.delete(versions).where(eq(versions.id, job.versionId));
  }
}

export async function draftFromAttempt(tx: Transaction, job: JobRow) {
  if (!job.attempt) throw conflict(t('server.generation.noAttempt'));
  const { lessons, score } = job.attempt;
  const versionId =
    job.versionId ??
    (await writeDraft(tx, job, {
      lessons,
      report: { score, firstValidMs: null },
    }));
  return { versionId };
}

export async function fixAndRunAgain(
  tx: Transaction,
  { schoolId, causes, setupRevision, mode, fromVersionId }: JobRow,
  choice: { causeIndex: number; fixIndex: number },
  createdBy: string,
) {
  const fix = found(causes.at(choice.causeIndex)?.fixes.at(choice.fixIndex));
  await changeSetup(tx, schoolId, (school, revision) => {
    if (revision !== setupRevision)
      throw conflict(t('server.generation.setupChanged'));
    return applyChanges(school, fix.changes);
  });
  // A run started meanwhile has the set-up without the fix.
  const latest = await readLatestJob(tx, schoolId);
  if (latest && isUnderWay(latest))
    await endJob(tx, latest, { status: 'cancelled' });
  return startJob(tx, {
    schoolId,
    createdBy,
    fromVersionId,
    mode: fromVersionId ? mode : 'fresh',
  });
}

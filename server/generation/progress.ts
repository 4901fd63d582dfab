import type { GenerationResult } from '@chalkweek/contract/report';
import { t } from '@chalkweek/contract/words';
import type { Transaction } from '../db/database';
import { type Candidate, draftState, writeDraft } from './jobDraft';
import { endInterruptedJob, endJob, updateJob } from './jobs';
import type { JobRow } from './tables';

export interface Progress {
  percent: number;
  /** A validated timetable that is not stored yet. */
  candidate?: Candidate;
  /** Set once the search is over. */
  outcome?: GenerationResult | 'interrupted';
}

/** Stores a worker's news, and says whether it should go on. */
export async function recordProgress(
  tx: Transaction,
  job: JobRow,
  { percent, candidate, outcome }: Progress,
) {
  if (job.status !== 'running') return false;
  const draft = await draftState(tx, job);
  if (draft === 'deleted' || draft === 'taken-over') {
    await endJob(tx, job, {
      status: draft === 'deleted' ? 'cancelled' : 'succeeded',
    });
    return false;
  }

  const versionId = candidate
    ? await storeCandidate(tx, job, candidate)
    : job.versionId;
  if (!outcome) {
    await updateJob(tx, job, { progress: percent });
  } else if (versionId) {
    await endJob(tx, job, { status: 'succeeded' });
  } else {
    await recordFailure(tx, job, outcome);
  }
  return !outcome;
}

async function storeCandidate(
  tx: Transaction,
  job: JobRow,
  candidate: Candidate,
) {
  const { score, firstValidMs } = candidate.report;
  await updateJob(tx, job, {
    score,
    firstValidMs,
    firstPenalty: job.firstPenalty ?? score.penalty,
  });
  return writeDraft(tx, job, candidate);
}

function recordFailure(
  tx: Transaction,
  job: JobRow,
  outcome: GenerationResult | 'interrupted',
) {
  // Solved with no draft means that the validator refused the timetable.
  if (outcome === 'interrupted' || outcome.status === 'solved')
    return endInterruptedJob(tx, job);
  const { status, causes, lessons, score } = outcome;
  return endJob(tx, job, {
    status: 'failed',
    failure: status,
    error: t(
      status === 'impossible'
        ? 'server.generation.impossible'
        : 'server.generation.notFound',
    ),
    causes,
    attempt: lessons.length > 0 ? { lessons, score } : null,
  });
}

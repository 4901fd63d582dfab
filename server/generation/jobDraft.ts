import { isUnderWay } from '@chalkweek/contract/api/generation';
import type { GenerationReport } from '@chalkweek/contract/api/versions';
import type { Lesson } from '@chalkweek/contract/timetable';
import { t } from '@chalkweek/contract/words';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { conflict } from '../http/refusal';
import { beginDraftEdit, createDraft } from '../versions/drafts';
import { replaceLessons, type VersionKey } from '../versions/lessons';
import { versions } from '../versions/tables';
import { readLatestJob, updateJob } from './jobs';
import type { JobRow } from './tables';

export interface Candidate {
  lessons: Lesson[];
  report: Omit<GenerationReport, 'mode' | 'seed'>;
}

/** What has become of the draft that a run writes to. */
export async function draftState(
  tx: Transaction,
  { versionId, draftUpdatedAt }: JobRow,
) {
  if (!draftUpdatedAt) return 'none';
  if (!versionId) return 'deleted';
  const untouched = await tx.$count(
    versions,
    and(
      eq(versions.id, versionId),
      eq(versions.status, 'draft'),
      eq(versions.updatedAt, draftUpdatedAt),
    ),
  );
  return untouched ? 'untouched' : 'taken-over';
}

/** While a run keeps replacing a draft's lessons, they are not the ones that the admin has seen. */
export async function refuseWhileImproving(tx: Transaction, draft: VersionKey) {
  const job = await readLatestJob(tx, draft.schoolId);
  if (job?.versionId === draft.id && isUnderWay(job))
    throw conflict(t('server.generation.stillImproving'));
}

/** Makes the job's draft, or replaces its lessons. Returns the draft's id. */
export async function writeDraft(
  tx: Transaction,
  job: JobRow,
  { lessons, report }: Candidate,
) {
  const { schoolId, createdBy, versionId, mode, seed } = job;
  const generationReport = { ...report, mode, seed };
  const draft = versionId
    ? await beginDraftEdit(
        tx,
        { id: versionId, schoolId },
        { generationReport },
      )
    : await createDraft(tx, { schoolId, createdBy, generationReport }, []);
  await replaceLessons(tx, draft, lessons);
  await updateJob(tx, job, {
    versionId: draft.id,
    draftUpdatedAt: draft.updatedAt,
  });
  return draft.id;
}

import { lockSchool } from '../organisations/lockSchool';
import type { Services } from '../services';
import { loadSchool } from '../setup/loadSchool';
import { lessonsToStartFrom } from '../versions/retiming';
import { endJob, readJob, updateJob, withJob } from './jobs';

export type Claim = NonNullable<Awaited<ReturnType<typeof claimJob>>>;

/** Marks a queued job as running, and reads what its search starts from. */
export async function claimJob({ db, clock }: Services, jobId: string) {
  return withJob(db, await readJob(db, jobId), async (tx, job) => {
    if (job.status !== 'queued') return null;
    const { schoolId, mode, fromVersionId } = job;
    let start;
    if (mode !== 'fresh') {
      // The version to start from has been deleted.
      if (!fromVersionId)
        return endJob(tx, job, { status: 'cancelled' }).then(() => null);
      const from = { id: fromVersionId, schoolId };
      start = { mode, lessons: await lessonsToStartFrom(tx, from) };
    }
    const { setupRevision } = await lockSchool(tx, schoolId);
    await updateJob(tx, job, {
      status: 'running',
      progress: 1,
      setupRevision,
      startedAt: clock.now().toISOString(),
    });
    return { job, start, school: await loadSchool(tx, schoolId) };
  });
}

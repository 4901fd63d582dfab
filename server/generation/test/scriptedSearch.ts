import { EventEmitter, once } from 'node:events';
import { getJob, startGeneration } from '@chalkweek/contract/api/generation';
import { getVersion } from '@chalkweek/contract/api/versions';
import { validate } from '@chalkweek/engine/validate';
import { afterAll, expect } from 'vitest';
import { serverForSuite } from '../../test/suite';
import { startWorker } from '../../worker';

/** The real API and worker, with a search that finds what a test says, when it says. */
export async function serverWithScriptedSearch() {
  const server = await serverForSuite();
  server.services.log.level = 'silent';
  server.services.settings.generationRuns = 50;
  const searches = new EventEmitter();

  const generate = (school, options) =>
    new Promise((resolve, crash) => {
      const scored = lessons => ({
        lessons,
        score: validate(school, lessons).score,
      });
      const end = (status, lessons = [], causes = []) =>
        resolve({ status, ...scored(lessons), firstValidMs: 1, causes });
      let best;
      const find = lessons => options.onTimetable(scored((best = lessons)));
      const stopped = once(options.signal, 'abort').then(() =>
        end(best ? 'solved' : 'not-found', best),
      );
      searches.emit('start', { school, options, find, end, crash, stopped });
    });
  const worker = await startWorker(server.services, generate);
  afterAll(worker.stop);

  /** Makes a call that starts a job, and follows that job. */
  async function follow(admin, endpoint, input) {
    const started = once(searches, 'start');
    const params = { jobId: (await admin.call(endpoint, input)).id };
    const [search] = await started;
    const job = () => admin.call(getJob, { params });
    return {
      ...search,
      params,
      job,
      draft: async () =>
        admin.call(getVersion, {
          params: { versionId: (await job()).versionId },
        }),
      async reaches(expected) {
        await expect.poll(job).toMatchObject(expected);
        return job();
      },
    };
  }

  const run = ({ admin, params }, body = {}) =>
    follow(admin, startGeneration, { params, body });
  return { ...server, worker, follow, run };
}

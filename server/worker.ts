import { type Generate, runJob } from './generation/runJob';
import { deliverMail } from './mail/deliver';
import { consume } from './queue/consume';
import { bossOn } from './queue/queues';
import { runGeneration } from './search/run';
import { prepareThreads } from './search/threads';
import type { Services } from './services';

const MAILS_AT_ONCE = 3;

/** Works the mail and generation queues. Any number of workers may run. */
export async function startWorker(
  services: Services,
  generate: Generate = runGeneration,
) {
  const { db, settings, log } = services;
  prepareThreads(settings.generationThreads);
  const boss = bossOn(db, { migrate: false, maintenanceIntervalSeconds: 30 });
  boss.on('error', err => log.error({ err }, 'Queue maintenance failed'));
  await boss.start();

  const shutdown = new AbortController();
  const source = { boss, log, signal: shutdown.signal };
  const working = Promise.all([
    consume(source, {
      queue: 'mail',
      atOnce: MAILS_AT_ONCE,
      handle: job => deliverMail(services, job),
    }),
    consume(source, {
      queue: 'generation',
      atOnce: settings.generationRuns,
      handle: ({ jobId }) => runJob(services, generate, jobId, shutdown.signal),
    }),
  ]);

  return {
    /** Runs under way end with the best that they have. */
    async stop() {
      shutdown.abort();
      await working;
      await boss.stop({ graceful: false });
    },
  };
}

import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { pause } from './pause';
import type { Payloads, QueueName } from './queues';

const POLL_MS = 200;

export interface Consumer<Name extends QueueName> {
  queue: Name;
  atOnce: number;
  handle(payload: Payloads[Name]): Promise<void>;
}

/**
 * Works through a queue until the signal, then waits for the jobs in hand.
 * `boss.work` will not do: it takes at most two batches a second, and it does
 * not await its acknowledgements, so a database restart would end the process.
 */
export async function consume<Name extends QueueName>(
  { boss, log, signal }: { boss: PgBoss; log: Logger; signal: AbortSignal },
  { queue, atOnce, handle }: Consumer<Name>,
) {
  async function work({ id, data }: PgBoss.Job<Payloads[Name]>) {
    try {
      await handle(data);
    } catch (err) {
      log.error({ err, queue, id }, 'A job failed');
      return boss.fail(queue, id);
    }
    // Not kept as completed, since a mail holds its link in the clear.
    return boss.deleteJob(queue, id);
  }

  const inHand = new Set<Promise<void>>();
  while (!signal.aborted) {
    // With the database down, fetch finds nothing rather than throwing.
    const [job] = await boss.fetch<Payloads[Name]>(queue);
    if (!job) {
      await pause(POLL_MS, signal);
      continue;
    }
    const working: Promise<void> = work(job)
      .catch(err => log.error({ err, queue }, 'Could not acknowledge a job'))
      .finally(() => inHand.delete(working));
    inHand.add(working);
    if (inHand.size >= atOnce) await Promise.race(inHand);
  }
  await Promise.all(inHand);
}

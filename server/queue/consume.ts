import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { pause } from './pause';
import type { Payloads, QueueName } from './queues';

const POLL_MS = 200;
const RETRY_MS = 1_000;

interface Consumer<Name extends QueueName> {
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
  /** Outlasts a database restart. Unacknowledged, a job would wait to expire and then be done again. */
  async function acknowledge(send: () => Promise<unknown>) {
    do {
      try {
        return await send();
      } catch (err) {
        log.warn({ err, queue }, 'Could not acknowledge a job');
        await pause(RETRY_MS, signal);
      }
    } while (!signal.aborted);
  }

  async function work({ id, data }: PgBoss.Job<Payloads[Name]>) {
    try {
      await handle(data);
    } catch (err) {
      log.error({ err, queue, id }, 'A job failed');
      return acknowledge(() => boss.fail(queue, id));
    }
    // Not kept as completed, so that no mail's text stays in the database.
    return acknowledge(() => boss.deleteJob(queue, id));
  }

  const inHand = new Set<Promise<unknown>>();
  while (!signal.aborted) {
    // With the database down, fetch finds nothing rather than throwing.
    const [job] = await boss.fetch<Payloads[Name]>(queue);
    if (!job) {
      await pause(POLL_MS, signal);
      continue;
    }
    const working: Promise<unknown> = work(job).finally(() =>
      inHand.delete(working),
    );
    inHand.add(working);
    if (inHand.size >= atOnce) await Promise.race(inHand);
  }
  await Promise.all(inHand);
}

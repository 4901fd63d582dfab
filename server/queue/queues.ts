import { GENERATION_LIMIT_SECONDS } from '@chalkweek/contract/api/generation';
import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { LinkOrder } from '../accounts/linkMail';
import type { Database, Transaction } from '../db/database';
import type { Mail } from '../mail/mailer';

export interface Payloads {
  generation: { jobId: string };
  mail: Mail | LinkOrder;
}
export type QueueName = keyof Payloads;

const MAIL_RETRY_SECONDS = 15;
const MAIL_GIVE_UP_SECONDS = 3 * 24 * 60 * 60;

export const QUEUES: (PgBoss.Queue & { name: QueueName })[] = [
  {
    name: 'generation',
    // For a claim that a database restart cut short. A run that has begun is never repeated.
    retryLimit: 3,
    retryDelay: 1,
    expireInSeconds: 2 * GENERATION_LIMIT_SECONDS,
  },
  {
    name: 'mail',
    // No back-off: a sign-in link or a cover request is no use an hour late.
    retryDelay: MAIL_RETRY_SECONDS,
    retryLimit: MAIL_GIVE_UP_SECONDS / MAIL_RETRY_SECONDS,
    expireInSeconds: 120,
  },
];

export const bossOn = (db: Database, options: PgBoss.ConstructorOptions) =>
  new PgBoss({
    db: { executeSql: (text, values) => db.$client.query(text, values) },
    schedule: false,
    ...options,
  });

export async function installQueues(db: Database) {
  const boss = await bossOn(db, { supervise: false }).start();
  for (const queue of QUEUES) {
    await boss.createQueue(queue.name, queue);
    await boss.updateQueue(queue.name, queue);
  }
  await boss.stop({ graceful: false });
}

/** pg-boss writes `$1` placeholders, and Drizzle takes only its own templates. */
const asTemplate = (text: string, values: unknown[]) =>
  sql.join(
    text
      .split(/\$(\d+)/)
      .map((part, index) =>
        index % 2 ? sql.param(values[Number(part) - 1] ?? null) : sql.raw(part),
      ),
  );

/** The jobs exist only if the transaction commits. */
export async function enqueue<Name extends QueueName>(
  tx: Transaction,
  name: Name,
  payloads: Payloads[Name][],
  priority = 0,
) {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => tx.execute(asTemplate(text, values)) },
  });
  await boss.insert(payloads.map(data => ({ name, data, priority })));
}

import type { Transaction } from '../db/database';
import { enqueue } from '../queue/queues';
import type { Mail } from './mailer';

/** A worker sends the mail once the transaction commits, and retries while the mail server is down. */
export const queueMail = (tx: Transaction, mail: Mail | Mail[]) =>
  enqueue(tx, 'mail', [mail].flat());

import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { serverForSuite } from '../test/suite';
import { startWorker } from '../worker';
import { queueMail } from './queueMail';

const { db, services, smtp } = await serverForSuite();
services.log.level = 'silent';
afterAll((await startWorker(services)).stop);

const mailTo = to => ({
  to,
  subject: 'Cover for Zoë',
  text: 'Open https://example.org/a?token=$1',
});
const send = mail => db.transaction(tx => queueMail(tx, mail));
const queued = async () =>
  (await db.execute(sql`select state from pgboss.job where name = 'mail'`))
    .rows;

test('mail goes out by SMTP, and its text does not stay in the database', async () => {
  await send([mailTo('a@example.org'), mailTo('b@example.org')]);
  expect(await smtp.next('a@example.org')).toMatchObject({
    subject: 'Cover for Zoë',
    links: ['https://example.org/a?token=$1'],
  });
  await smtp.next('b@example.org');
  await expect.poll(queued).toEqual([]);
});

test('a transaction that is undone queues nothing', async () => {
  const undone = db.transaction(async tx => {
    await queueMail(tx, mailTo('c@example.org'));
    tx.rollback();
  });
  await expect(undone).rejects.toThrow();
  expect(await queued()).toEqual([]);
  expect(smtp.unread).toEqual([]);
});

test('a subject cannot add a header', async () => {
  await send({
    ...mailTo('d@example.org'),
    subject: 'Hello\r\nBcc: spy@example.org',
  });
  expect((await smtp.next('d@example.org')).subject).toBe(
    'Hello Bcc: spy@example.org',
  );
  expect(smtp.unread).toEqual([]);
});

test.each([
  [421, 'Shutting down'],
  [554, '5.7.1 Relay access denied'],
])('mail is tried again after "%i %s"', async (code, text) => {
  smtp.refuseWith(code, text);
  await send(mailTo('e@example.org'));
  await expect.poll(queued).toEqual([{ state: 'retry' }]);
  smtp.refuseWith(null);
  await db.execute(sql`update pgboss.job set start_after = now()`);
  expect((await smtp.next('e@example.org')).subject).toBe('Cover for Zoë');
});

test('mail to an address that does not exist is dropped', async () => {
  smtp.refuseWith(550);
  await send(mailTo('f@example.org'));
  await expect.poll(queued).toEqual([]);
});

import { login } from '@chalkweek/contract/api/auth';
import { listMemberships } from '@chalkweek/contract/api/me';
import { validate } from '@chalkweek/engine/validate';
import { fastify } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { leaves, substitutions } from '../../server/cover/tables';
import { schools } from '../../server/organisations/tables';
import { clientOf } from '../../server/test/client';
import { createTestDatabase } from '../../server/test/database';
import { databaseAdvice } from '../../server/test/postgres';
import { serverForSuite } from '../../server/test/suite';
import { loadVersion } from '../../server/versions/read';
import { versions } from '../../server/versions/tables';
import { DEMO_PASSWORD, LOGINS } from './demo/logins';
import { ensureDatabase } from './ensureDatabase';
import { createOutbox, OUTBOX_PATH } from './outbox';
import { seed } from './seed';

const { anonymous, app, db, services } = await serverForSuite();
await seed(services);

test('two of the three demo schools have a valid, published timetable', async () => {
  const stored = await db.select().from(versions);
  expect(stored.map(version => version.status)).toEqual([
    'published',
    'published',
  ]);
  for (const version of stored) {
    const { school, lessons } = await loadVersion(db, version);
    expect(validate(school, lessons).violations).toEqual([]);
  }
});

test('those two have weeks of leave and cover, and something left to answer', async () => {
  const leave = await db.select().from(leaves);
  const covers = await db.select().from(substitutions);
  for (const { schoolId } of await db.select().from(versions)) {
    const count = (rows, status) =>
      rows.filter(row => row.schoolId === schoolId && row.status === status)
        .length;
    expect(count(leave, 'approved')).toBeGreaterThan(10);
    expect(count(leave, 'requested')).toBeGreaterThan(0);
    expect(count(covers, 'accepted')).toBeGreaterThan(10);
    expect(count(covers, 'proposed')).toBeGreaterThan(0);
  }
});

test('the test logins work, with one, two and three roles', async () => {
  const roleCounts = new Set();
  for (const { email } of LOGINS) {
    const { sessionToken } = await anonymous.call(login, {
      body: { email, password: DEMO_PASSWORD },
    });
    roleCounts.add(
      (await clientOf(app, sessionToken).call(listMemberships)).length,
    );
  }
  expect(roleCounts).toEqual(new Set([1, 2, 3]));
});

test('a restart keeps the data', async () => {
  await db.update(schools).set({ name: 'Renamed' });
  await seed(services);
  expect((await db.select().from(schools)).map(school => school.name)).toEqual([
    'Renamed',
    'Renamed',
    'Renamed',
  ]);
});

test('a missing database is made, and a refusal says what to set', async () => {
  const database = await createTestDatabase({ migrated: false });
  await database.drop();
  await ensureDatabase(database.url);
  onTestFinished(database.drop);
  await database.goDown();
  const advice = await ensureDatabase(database.url).catch(error =>
    databaseAdvice(database.url, error),
  );
  expect(advice).toMatch(/^PostgreSQL at \S+ refused .* set DATABASE_URL=/);
});

test('the outbox shows links as links, and the rest as text', async () => {
  const outbox = createOutbox(() => {});
  const page = fastify();
  outbox.servePage(page);
  await outbox.mailer.send({
    to: 'a@example.org',
    subject: '<b>',
    text: 'Open http://localhost/link?token=1',
  });
  const { body } = await page.inject(OUTBOX_PATH);
  expect(body).toContain('<a href="http://localhost/link?token=1">');
  expect(body).not.toContain('<b>');
});

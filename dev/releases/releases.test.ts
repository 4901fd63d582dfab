import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { login, refresh, setPassword } from '@chalkweek/contract/api/auth';
import { publishVersion } from '@chalkweek/contract/api/publishing';
import {
  exportSchoolFile,
  importSchoolFile,
} from '@chalkweek/contract/api/schoolFile';
import { listVersions } from '@chalkweek/contract/api/versions';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../server/db/database';
import { migrateDatabase, MIGRATIONS_FOLDER } from '../../server/db/migrate';
import { createLog } from '../../server/log';
import { clientOf } from '../../server/test/client';
import { createTestDatabase } from '../../server/test/database';
import { serverForSuite } from '../../server/test/suite';
import { startWorker } from '../../server/worker';

// Each folder here holds what a release wrote. Schools have the like, so none is ever edited.
const releases = readdirSync(import.meta.dirname).filter(name =>
  /^\d/.test(name),
);

async function restoreAndUpgrade(dump) {
  const database = await createTestDatabase({ migrated: false });
  afterAll(database.drop);
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(dump).finally(() => client.end());
  const db = openDatabase(database.url, createLog('error'));
  await migrateDatabase(db);
  return serverForSuite({ db });
}

describe.each(releases)('what release %s wrote', async release => {
  const read = name =>
    readFileSync(join(import.meta.dirname, release, name), 'utf8');
  const [facts, replies, school] = ['facts', 'replies', 'school'].map(name =>
    JSON.parse(read(`${name}.json`)),
  );
  const { password, refreshToken, schoolId } = facts;
  const { anonymous, app, clock, db, make, services, smtp } =
    await restoreAndUpgrade(read('database.sql'));
  clock.set(facts.now);

  const sessionOf = async email =>
    (await anonymous.call(login, { body: { email, password } })).sessionToken;

  test('its migrations are unchanged, and no later one is skipped', async () => {
    const { rows } = await db.execute(
      sql`select hash from drizzle.__drizzle_migrations order by id`,
    );
    expect(
      readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }),
    ).toMatchObject(rows);
  });

  test('its users read all that they read before', async () => {
    for (const { user, url, reply } of replies) {
      const headers = { authorization: `Bearer ${await sessionOf(user)}` };
      expect((await app.inject({ url, headers })).json(), url).toMatchObject(
        reply,
      );
    }
  });

  test('a phone stays signed in, and an open invite still works', async () => {
    const session = { sessionToken: expect.any(String) };
    expect(
      await anonymous.call(refresh, { body: { refreshToken } }),
    ).toMatchObject(session);
    expect(
      await anonymous.call(setPassword, {
        body: { token: facts.inviteToken, password },
      }),
    ).toMatchObject(session);
  });

  test('its queued mail goes out', async () => {
    // This machine's date may be before the dump's.
    await db.execute(sql`update pgboss.job set start_after = now()`);
    onTestFinished((await startWorker(services)).stop);
    expect(await smtp.next(facts.queuedMail.to)).toMatchObject(
      facts.queuedMail,
    );
  });

  test('its set-up is whole, and its draft can be published', async () => {
    const admin = clientOf(app, await sessionOf(facts.admin));
    const params = { schoolId };
    expect(await admin.call(exportSchoolFile, { params })).toMatchObject(
      school,
    );
    const [draft] = await admin.call(listVersions, { params });
    expect(
      await admin.call(publishVersion, { params: { versionId: draft.id } }),
    ).toMatchObject({ number: draft.number, status: 'published' });
  });

  test('its school file is imported whole', async () => {
    const { admin, params } = await make.emptySchool();
    await admin.call(importSchoolFile, { params, body: school });
    expect(await admin.call(exportSchoolFile, { params })).toMatchObject(
      school,
    );
  });
});

import { login, refresh } from '@chalkweek/contract/api/auth';
import { getHealth, getOpenApi } from '@chalkweek/contract/api/service';
import { getVersion, listVersions } from '@chalkweek/contract/api/versions';
import { sql } from 'drizzle-orm';
import { plantedTimetable } from '@chalkweek/engine/test/plantedSchool';
import { expect, test } from 'vitest';
import { users } from './accounts/tables';
import { createLog } from './log';
import { serverForSuite } from './test/suite';

const logged = [];
const log = createLog('debug', { write: line => logged.push(line) });
const { app, anonymous, database, db, make, routes } = await serverForSuite({
  log,
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = await anonymous.call(getOpenApi);
  for (const { endpoint } of routes) {
    const path = `/api${endpoint.path.replace(/:(\w+)/g, '{$1}')}`;
    expect(paths[path][endpoint.method.toLowerCase()].summary).toBe(
      endpoint.summary,
    );
  }
  const { schema } =
    paths['/api/auth/login'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['email', 'password']);
});

test('a poll that finds nothing new is an empty 304', async () => {
  const { school: setup, lessons } = plantedTimetable(1, 8);
  const { admin, draft, params } = await make.school({ setup });
  const version = {
    params: { versionId: await draft(lessons) },
    headers: { 'accept-encoding': 'gzip' },
  };
  const first = await admin.send(getVersion, version);
  expect(first.headers).toMatchObject({
    'content-encoding': 'gzip',
    'x-content-type-options': 'nosniff',
  });
  version.headers['if-none-match'] = first.headers.etag;
  expect(await admin.send(getVersion, version)).toMatchObject({
    statusCode: 304,
    body: '',
  });

  const { etag } = (await admin.send(listVersions, { params })).headers;
  await draft();
  const changed = await admin.send(listVersions, {
    params,
    headers: { 'if-none-match': etag },
  });
  expect(changed.json()).toHaveLength(2);
});

test('no token or password reaches the log', async () => {
  const user = await make.user();
  const { email, password, refreshToken, sessionToken } = user;
  await user.call(login, { body: { email, password } });
  await user.call(refresh, { body: { refreshToken } });
  await app.inject('/set-password/secret-link?token=secret-link');
  await db
    .insert(users)
    .values({ email: 'UPPER', displayName: '', passwordHash: 'secret-hash' })
    .catch(err => log.error({ err }, 'Failed'));

  const text = logged.join('');
  expect(text).toContain('/api/auth/login');
  expect(text).toContain('users_email_lower_case');
  for (const secret of [password, refreshToken, sessionToken, 'secret-']) {
    expect(text).not.toContain(secret);
  }
});

test('answers 503 while the database is down, and recovers unaided', async () => {
  const interrupted = db.transaction(async tx => {
    await database.goDown();
    await tx.execute(sql`select 1`);
  });
  await expect(interrupted).rejects.toThrow();
  expect((await anonymous.send(getHealth)).statusCode).toBe(503);
  expect(
    (await anonymous.send(refresh, { body: { refreshToken: 'x' } })).statusCode,
  ).toBe(503);

  await database.comeBack();
  expect(await anonymous.call(getHealth)).toEqual({ status: 'ok' });
  expect(db.$client.totalCount).toBe(db.$client.idleCount);
});

test('a connection that dies before BEGIN is not lost to the pool', async () => {
  db.$client.once('acquire', client => client.end());
  await expect(db.transaction(async () => {})).rejects.toThrow();
  expect(db.$client.totalCount).toBe(db.$client.idleCount);
});

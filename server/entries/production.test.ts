import { getJob, startGeneration } from '@chalkweek/contract/api/generation';
import { getVersion } from '@chalkweek/contract/api/versions';
import { validate } from '@chalkweek/engine/validate';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../test/database';
import { serverForSuite } from '../test/suite';
import { buildForSuite } from './test/built';
import { overHttp } from './test/overHttp';

const { env, make, smtp } = await serverForSuite();
const { launch, start } = await buildForSuite();

test.each(['api', 'worker'])(
  'the %s will not start without its settings',
  async entry => {
    const { code, output } = await launch(entry, {}).exited;
    expect(code).toBe(1);
    expect(output).toMatch(/DATABASE_URL.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM/s);
  },
);

test('processes that start together on a new database all come up, and stop cleanly', async () => {
  const database = await createTestDatabase({ migrated: false });
  onTestFinished(database.drop);
  const processes = await Promise.all(
    ['api', 'api', 'worker'].map(entry =>
      start(entry, { ...env, DATABASE_URL: database.url }),
    ),
  );
  expect(await Promise.all(processes.map(({ stop }) => stop()))).toEqual([
    0, 0, 0,
  ]);
});

test("any page's address gets the web app, and a missing file or call does not", async () => {
  const { url } = await start('api', env);
  const open = (path, accept = 'text/html') =>
    fetch(url + path, { headers: { accept } });
  for (const path of ['/', '/versions/12?view=class']) {
    const page = await open(path);
    expect([
      page.status,
      page.headers.get('cache-control'),
      await page.text(),
    ]).toEqual([200, 'no-cache', '<title>Chalkweek</title>']);
  }
  expect(
    (await open('/assets/app-1.js', '*/*')).headers.get('cache-control'),
  ).toContain('immutable');
  expect((await open('/assets/app-0.js', '*/*')).status).toBe(404);
  expect((await open('/api/nothing')).status).toBe(404);
});

test('the built API and worker turn a set-up into a valid draft', async () => {
  const [api] = await Promise.all([start('api', env), start('worker', env)]);
  const { admin, params, setup } = await make.school();
  const { call } = overHttp(api.url, admin);

  const { id: jobId } = await call(startGeneration, { params, body: {} });
  const job = () => call(getJob, { params: { jobId } });
  await expect.poll(job).toMatchObject({ progress: 100 });
  const { status, versionId, score } = await job();
  expect(status).toBe('succeeded');
  const { lessons } = await call(getVersion, { params: { versionId } });
  expect(validate(setup, lessons)).toEqual({ violations: [], score });
});

test("a new database has no account until the operator's command invites one", async () => {
  const database = await createTestDatabase({ migrated: false });
  onTestFinished(database.drop);
  const settings = { ...env, DATABASE_URL: database.url };
  await Promise.all(['api', 'worker'].map(entry => start(entry, settings)));
  const client = new pg.Client(database.url);
  await client.connect();
  const { rows } = await client.query('select * from users');
  await client.end();
  expect(rows).toEqual([]);

  const run = (...args) => launch('organisation', settings, args).exited;
  const refusal = pattern => ({
    code: 1,
    output: expect.stringMatching(pattern),
  });
  expect(await run('Valley Trust', 'omar')).toEqual(
    refusal(/Enter an e-mail address/),
  );
  expect(await run('Valley Trust', 'Omar@example.org')).toMatchObject({
    code: 0,
  });
  expect((await smtp.next('omar@example.org')).subject).toBe(
    'Join Valley Trust on Chalkweek',
  );

  expect(await run('Valley Trust', 'kim@example.org')).toEqual(
    refusal(/add --existing/),
  );
  expect(await run('Vale Trust', 'kim@example.org', '--existing')).toEqual(
    refusal(/no organisation/),
  );
  await run('Valley Trust', 'kim@example.org', '--existing');
  expect((await smtp.next('kim@example.org')).text).toContain(
    'as an organisation admin',
  );
  expect(
    (await run('Valley Trust', 'kim@example.org', '--remove')).output,
  ).toContain('no longer an admin');
});

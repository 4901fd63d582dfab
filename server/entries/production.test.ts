import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { validate } from '@chalkweek/engine/validate';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../test/database';
import { serverForSuite } from '../test/suite';

const root = join(import.meta.dirname, '../..');
const { env, make, smtp } = await serverForSuite();

// Inside the project, where the build can find its packages.
await mkdir(join(root, 'dist'), { recursive: true });
const dist = await mkdtemp(join(root, 'dist/test-'));
afterAll(() => rm(dist, { recursive: true }));
await promisify(execFile)(
  process.execPath,
  ['--import', 'tsx', 'server/build.ts', dist],
  { cwd: root },
);
await mkdir(join(dist, 'web/assets'), { recursive: true });
await writeFile(join(dist, 'web/index.html'), '<title>Chalkweek</title>');
await writeFile(join(dist, 'web/assets/app-1.js'), '');

function launch(entry, settings, args = []) {
  const child = spawn(
    process.execPath,
    [join(dist, `server/${entry}.js`), ...args],
    {
      env: { ...settings, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', text => (output += text));
  const exited = once(child, 'close').then(([code]) => ({ code, output }));
  onTestFinished(() => {
    child.kill('SIGKILL');
  });
  return {
    exited,
    async ready() {
      await expect.poll(() => output).toContain('is ready');
      return /listening at (http:[^"]+)/.exec(output)?.[1];
    },
    async stop() {
      child.kill('SIGTERM');
      return (await exited).code;
    },
  };
}

test.each(['api', 'worker'])(
  'the %s will not start without its settings',
  async entry => {
    const { code, output } = await launch(entry, {}).exited;
    expect(code).toBe(1);
    expect(output).toMatch(/DATABASE_URL.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM/s);
  },
);

test.each(['api', 'worker', 'thread', 'organisation'])(
  'the built %s holds no dev or test code',
  async entry => {
    const { sources } = JSON.parse(
      await readFile(join(dist, `server/${entry}.js.map`), 'utf8'),
    );
    expect(sources).not.toEqual([]);
    expect(sources.filter(source => /\/(dev|test)\//.test(source))).toEqual([]);
  },
);

test('processes that start together on a new database all come up, and stop cleanly', async () => {
  const database = await createTestDatabase({ migrated: false });
  onTestFinished(database.drop);
  const processes = ['api', 'api', 'worker'].map(entry =>
    launch(entry, { ...env, DATABASE_URL: database.url }),
  );
  await Promise.all(processes.map(({ ready }) => ready()));
  expect(await Promise.all(processes.map(({ stop }) => stop()))).toEqual([
    0, 0, 0,
  ]);
});

test("any page's address gets the web app, and a missing file or call does not", async () => {
  const url = await launch('api', env).ready();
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
  const [url] = await Promise.all([
    launch('api', env).ready(),
    launch('worker', env).ready(),
  ]);
  const { admin, schoolId, setup } = await make.school();
  const headers = {
    authorization: `Bearer ${admin.sessionToken}`,
    'content-type': 'application/json',
  };
  const call = async (path, init) =>
    (await fetch(`${url}/api${path}`, { headers, ...init })).json();

  const { id } = await call(`/schools/${schoolId}/generation-jobs`, {
    method: 'POST',
    body: '{}',
  });
  await expect
    .poll(() => call(`/generation-jobs/${id}`))
    .toMatchObject({ progress: 100 });
  const { status, versionId, score } = await call(`/generation-jobs/${id}`);
  expect(status).toBe('succeeded');
  const { lessons } = await call(`/versions/${versionId}`);
  expect(validate(setup, lessons)).toEqual({ violations: [], score });
});

test("a new database has no account until the operator's command invites one", async () => {
  const database = await createTestDatabase({ migrated: false });
  onTestFinished(database.drop);
  const settings = { ...env, DATABASE_URL: database.url };
  await Promise.all(
    ['api', 'worker'].map(entry => launch(entry, settings).ready()),
  );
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

import {
  redeemLink,
  refresh,
  requestMagicLink,
} from '@chalkweek/contract/api/auth';
import {
  getJob,
  getLatestJob,
  startGeneration,
} from '@chalkweek/contract/api/generation';
import { listNotifications } from '@chalkweek/contract/api/notifications';
import { publishVersion } from '@chalkweek/contract/api/publishing';
import { getHealth } from '@chalkweek/contract/api/service';
import { getVersion, listVersions } from '@chalkweek/contract/api/versions';
import { validate } from '@chalkweek/engine/validate';
import { eq, sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { SILENCE_LIMIT_SECONDS } from '../generation/jobs';
import { generationJobs } from '../generation/tables';
import { freePort } from '../test/freePort';
import { smallSchool } from '../test/smallSchool';
import { startSmtpCatcher } from '../test/smtpCatcher';
import { serverForSuite } from '../test/suite';
import { buildForSuite } from './test/built';
import { overHttp } from './test/overHttp';
import { relayTo } from './test/relay';
import { stallWrites } from './test/stallWrites';

const { database, db, env, make, smtp } = await serverForSuite();
const { start } = await buildForSuite();

const startAll = (...entries) =>
  Promise.all(entries.map(entry => start(entry, env)));

async function startRun(api, { admin, params }, body = {}) {
  const { call } = overHttp(api.url, admin);
  const { id: jobId } = await call(startGeneration, { params, body });
  return () => call(getJob, { params: { jobId } });
}

/** A run that has stored a draft, and would go on until its time is up. */
async function longRun(api) {
  const setup = smallSchool();
  // This forces a gap, so the search never ends on a perfect score.
  setup.requirements[0].fixedSlots = [{ weekday: 1, slotIndex: 0 }];
  setup.requirements[1].fixedSlots = [{ weekday: 1, slotIndex: 5 }];
  const school = await make.school({ setup });
  const job = await startRun(api, school, {
    from: { mode: 'improve', versionId: await school.draft([]) },
  });
  await expect
    .poll(job)
    .toMatchObject({ status: 'running', versionId: expect.any(String) });
  return { school, job };
}

async function expectValidDraft({ admin, setup }, job) {
  await expect.poll(job).toMatchObject({ status: 'succeeded' });
  const { versionId, score } = await job();
  const { lessons } = await admin.call(getVersion, { params: { versionId } });
  expect(validate(setup, lessons)).toEqual({ violations: [], score });
}

/** A publish that has swapped the versions, and waits to notify the teachers. */
async function halfDonePublish(api) {
  const school = await make.school();
  await school.published();
  const params = { versionId: await school.draft() };
  const stall = await stallWrites(database.url, 'notifications');
  const publishOn = ({ url }) =>
    overHttp(url, school.admin).call(publishVersion, { params });
  const answer = publishOn(api).catch(error => error.message);
  await stall.reached();

  async function stateOn({ url }) {
    const versions = await overHttp(url, school.admin).call(
      listVersions,
      school,
    );
    const notices = await overHttp(url, school.teacher).call(listNotifications);
    return [...versions.map(({ status }) => status), notices.length];
  }
  return { answer, resume: stall.release, publishOn, stateOn };
}

const failedMailTo = ({ email }) =>
  sql`pgboss.job where state = 'retry' and data->>'to' = ${email}`;

/** In place of waiting for the next try. */
async function hurryMailTo(user) {
  const hurry = sql`update pgboss.job set start_after = now() where id in (select id from ${failedMailTo(user)})`;
  await expect.poll(() => db.execute(hurry)).toMatchObject({ rowCount: 1 });
}

test("a killed worker's run keeps its draft, and the other worker takes the next run", async () => {
  const [api, doomed] = await startAll('api', 'worker');
  const { school, job } = await longRun(api);
  await start('worker', env);
  await doomed.stop('SIGKILL');

  // In place of waiting out the silence.
  await db
    .update(generationJobs)
    .set({
      updatedAt: sql`now() - make_interval(secs => ${SILENCE_LIMIT_SECONDS})`,
    })
    .where(eq(generationJobs.schoolId, school.schoolId));
  await expectValidDraft(school, job);

  const from = { mode: 'repair', versionId: (await job()).versionId };
  await expectValidDraft(school, await startRun(api, school, { from }));
});

test('a publish whose process is killed leaves no trace, and the other process can repeat it', async () => {
  const [doomed, other] = await startAll('api', 'api');
  const { answer, resume, publishOn, stateOn } = await halfDonePublish(doomed);
  await doomed.stop('SIGKILL');
  await resume();
  expect(await answer).toBe('fetch failed');
  expect(await stateOn(other)).toEqual(['draft', 'published', 0]);

  await publishOn(other);
  expect(await stateOn(other)).toEqual(['published', 'archived', 1]);
});

test('an API process that is told to stop, even twice, first answers the publish in hand', async () => {
  const [leaving, other] = await startAll('api', 'api');
  const { answer, resume, stateOn } = await halfDonePublish(leaving);
  leaving.stop();
  await leaving.printed('Stopping');
  const exitCode = leaving.stop();
  await resume();
  expect(await answer).toMatchObject({ status: 'published' });
  expect(await exitCode).toBe(0);
  expect(await stateOn(other)).toEqual(['published', 'archived', 1]);
});

test('every process outlives a database restart, with the work that it had in hand', async () => {
  const relay = await relayTo(database.url);
  const processes = await Promise.all(
    ['api', 'api', 'worker', 'worker'].map(entry =>
      start(entry, { ...env, DATABASE_URL: relay.url }),
    ),
  );
  const [first, second] = processes;
  const { school, job } = await longRun(first);
  const { admin, params } = school;
  const statuses = (endpoint, input) =>
    Promise.all(
      [first, second].map(
        async ({ url }) =>
          (await overHttp(url, admin).send(endpoint, input)).status,
      ),
    );
  const publish = await halfDonePublish(second);
  const mailing = await stallWrites(database.url, 'links');
  await admin.call(requestMagicLink, { body: { email: admin.email } });
  await mailing.reached();

  relay.cut();
  await Promise.all([publish.resume(), mailing.release()]);
  expect(await publish.answer).toMatch(/^503 /);
  expect(await statuses(getHealth)).toEqual([503, 503]);
  expect(
    await statuses(refresh, { body: { refreshToken: admin.refreshToken } }),
  ).toEqual([503, 503]);
  relay.restore();

  expect(await statuses(getHealth)).toEqual([200, 200]);
  expect(await publish.stateOn(first)).toEqual(['draft', 'published', 0]);
  await publish.publishOn(second);
  await hurryMailTo(admin);
  expect((await smtp.next(admin.email)).links).toHaveLength(1);
  const { updatedAt } = await job();
  await expect.poll(job).not.toMatchObject({ updatedAt });
  expect(await job()).toMatchObject({ status: 'running' });

  const exitCodes = await Promise.all(processes.map(({ stop }) => stop()));
  expect(exitCodes).toEqual([0, 0, 0, 0]);
  expect(await admin.call(getLatestJob, { params })).toMatchObject({
    job: { status: 'succeeded' },
  });
});

test('mail waits for a stopped mail server, and its link works when it arrives', async () => {
  const port = await freePort();
  const [api] = await Promise.all([
    start('api', env),
    start('worker', { ...env, SMTP_URL: `smtp://127.0.0.1:${port}` }),
  ]);
  const user = await make.user();
  const { call } = overHttp(api.url, user);
  await call(requestMagicLink, { body: { email: user.email } });
  await expect.poll(() => db.$count(failedMailTo(user))).toBe(1);

  const restarted = await startSmtpCatcher(port);
  onTestFinished(restarted.stop);
  await hurryMailTo(user);
  const [link] = (await restarted.next(user.email)).links;
  const token = new URL(link).searchParams.get('token');
  expect(await call(redeemLink, { body: { token } })).toMatchObject({
    sessionToken: expect.any(String),
  });
});

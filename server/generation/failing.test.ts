import {
  applyFix,
  getJob,
  getPrecheck,
  openAttempt,
  startGeneration,
} from '@chalkweek/contract/api/generation';
import { listVersions } from '@chalkweek/contract/api/versions';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { changeSetup } from '../setup/changeSetup';
import { loadSchool } from '../setup/loadSchool';
import { smallTimetable } from '../test/smallSchool';
import { generationJobs } from './tables';
import { serverWithScriptedSearch } from './test/scriptedSearch';

const { db, follow, make, run } = await serverWithScriptedSearch();

const unfinished = smallTimetable().slice(1);
const raise = (id, maxPeriodsPerWeek) => ({
  table: 'teachers',
  id,
  set: { maxPeriodsPerWeek },
});

async function failWithFix(changes) {
  const school = await make.school();
  const search = await run(school);
  const causes = [
    {
      message: 'Too much.',
      requirementIds: [],
      mentions: [],
      fixes: [{ message: 'Raise it.', changes }],
    },
  ];
  search.end('impossible', [], causes);
  await search.reaches({
    status: 'failed',
    failure: 'impossible',
    causes,
    hasAttempt: false,
  });
  return {
    ...school,
    fix: { params: search.params, body: { causeIndex: 0, fixIndex: 0 } },
  };
}

async function silentJob({ schoolId, admin }, status, seconds, versionId) {
  const updatedAt = sql`now() - make_interval(secs => ${seconds})`;
  const [{ id }] = await db
    .insert(generationJobs)
    .values({
      schoolId,
      createdBy: admin.id,
      mode: 'fresh',
      seed: 1,
      status,
      updatedAt,
      versionId,
    })
    .returning();
  return { params: { jobId: id } };
}

test('an empty set-up blocks Run, and what is missing is named', async () => {
  const { admin, params } = await make.emptySchool();
  expect((await admin.call(getPrecheck, { params })).missing).toHaveLength(5);
  const response = await admin.send(startGeneration, { params, body: {} });
  expect(response.statusCode).toBe(422);
  expect(response.json().reason).toBe(
    'Set up these first: periods and timings, subjects, classes, teachers and curriculum requirements.',
  );
});

test('a timetable that the validator refuses is never stored', async () => {
  const school = await make.school();
  const search = await run(school);
  search.find(unfinished);
  search.end('solved', unfinished);
  await search.reaches({ status: 'failed', versionId: null });
  expect(await school.admin.call(listVersions, school)).toEqual([]);
});

test('a search that crashes fails its job', async () => {
  const search = await run(await make.school());
  search.crash(new Error('Out of memory'));
  expect((await search.reaches({ status: 'failed' })).failure).toBe(
    'interrupted',
  );
});

test('when time runs out, the best attempt opens as one draft', async () => {
  const school = await make.school();
  const search = await run(school);
  search.end('not-found', unfinished);
  const job = await search.reaches({
    status: 'failed',
    hasAttempt: true,
    versionId: null,
  });
  expect(job.error).toContain('Try again or relax constraints');
  const opened = await Promise.all(
    [1, 2].map(() => school.admin.call(openAttempt, search)),
  );
  expect(opened[0]).toEqual(opened[1]);
  expect((await search.draft()).lessons).toHaveLength(unfinished.length);
});

test('a fix changes the set-up and runs again, once', async () => {
  const { admin, fix } = await failWithFix([raise('t1', 25)]);
  const again = await follow(admin, applyFix, fix);
  expect(again.school.teachers[0].maxPeriodsPerWeek).toBe(25);
  expect((await admin.send(applyFix, fix)).statusCode).toBe(409);
  expect((await again.job()).status).toBe('running');
});

test('a fix is refused once the set-up has changed', async () => {
  const { admin, fix, schoolId } = await failWithFix([raise('t1', 25)]);
  const changed = await db.transaction(tx =>
    changeSetup(tx, schoolId, school => ({
      ...school,
      requirements: school.requirements.slice(1),
    })),
  );
  expect((await admin.send(applyFix, fix)).statusCode).toBe(409);
  expect(await loadSchool(db, schoolId)).toEqual(changed);
});

test('a fix that cannot be made whole is not made at all', async () => {
  const { admin, fix, schoolId, setup } = await failWithFix([
    raise('t1', 25),
    raise('t2', -1),
  ]);
  expect((await admin.send(applyFix, fix)).statusCode).toBe(422);
  expect(await loadSchool(db, schoolId)).toEqual(setup);
});

test.each([
  ['running', 0, 'running'],
  ['running', 31, 'failed'],
  ['queued', 31, 'queued'],
  ['queued', 121, 'failed'],
])(
  'a %s job, silent for %i s, reads as %s',
  async (status, seconds, expected) => {
    const school = await make.school();
    const job = await school.admin.call(
      getJob,
      await silentJob(school, status, seconds),
    );
    expect(job.status).toBe(expected);
  },
);

test("a dead worker's draft is kept, and its job does not block the next", async () => {
  const school = await make.school();
  const versionId = await school.draft();
  const dead = await silentJob(school, 'running', 31, versionId);
  expect((await run(school)).params).not.toEqual(dead.params);
  expect(await school.admin.call(getJob, dead)).toMatchObject({
    status: 'succeeded',
    versionId,
  });
});

test('a search that never answers does not leave its job running', async () => {
  const { reaches } = await run(await make.school());
  const now = performance.now.bind(performance);
  const later = vi
    .spyOn(performance, 'now')
    .mockImplementation(() => now() + 200_000);
  onTestFinished(() => later.mockRestore());
  await reaches({ status: 'failed', failure: 'interrupted' });
});

import { editDraft } from '@chalkweek/contract/api/edits';
import {
  cancelJob,
  getLatestJob,
  startGeneration,
  takeJobResult,
} from '@chalkweek/contract/api/generation';
import { publishVersion } from '@chalkweek/contract/api/publishing';
import { getVersion, listVersions } from '@chalkweek/contract/api/versions';
import { validate } from '@chalkweek/engine/validate';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { smallSchool, smallTimetable } from '../test/smallSchool';
import { beginDraftEdit } from '../versions/drafts';
import { versions } from '../versions/tables';
import { serverWithScriptedSearch } from './test/scriptedSearch';

const { database, db, make, run, worker } = await serverWithScriptedSearch();

const [good, poor] = [smallTimetable(0), smallTimetable(2)];
const scoreOf = lessons => validate(smallSchool(), lessons).score;

async function runWithPoorDraft() {
  const school = await make.school();
  const search = await run(school);
  search.find(poor);
  const { versionId } = await search.reaches({
    status: 'running',
    score: scoreOf(poor),
  });
  const storedScore = async () => scoreOf((await search.draft()).lessons);
  return { ...school, search, versionId, storedScore };
}

test('the first timetable is a draft at once, and better ones replace it', async () => {
  const { admin, params, search, versionId, storedScore } =
    await runWithPoorDraft();
  expect(await storedScore()).toEqual(scoreOf(poor));
  search.end('solved', good);
  await search.reaches({
    status: 'succeeded',
    progress: 100,
    versionId,
    score: scoreOf(good),
    firstPenalty: scoreOf(poor).penalty,
  });
  expect(await storedScore()).toEqual(scoreOf(good));
  expect(await admin.call(listVersions, { params })).toMatchObject([
    { number: 1, status: 'draft', authorName: admin.displayName },
  ]);
});

test('ten presses of Run start one job', async () => {
  const school = await make.school();
  const { admin, params } = school;
  expect(await admin.call(getLatestJob, { params })).toEqual({ job: null });
  const presses = await Promise.all(
    Array.from({ length: 10 }, () => run(school)),
  );
  const { job } = await admin.call(getLatestJob, { params });
  expect(new Set(presses.map(press => press.params.jobId))).toEqual(
    new Set([job.id]),
  );
});

test('taking it now keeps the draft and stops the search', async () => {
  const { admin, search, versionId, storedScore } = await runWithPoorDraft();
  expect(await admin.call(takeJobResult, search)).toMatchObject({
    status: 'succeeded',
    versionId,
  });
  search.find(good);
  await search.stopped;
  expect(await storedScore()).toEqual(scoreOf(poor));
});

test('there is nothing to take before the first timetable', async () => {
  const school = await make.school();
  expect(
    (await school.admin.send(takeJobResult, await run(school))).statusCode,
  ).toBe(409);
});

test('cancelling discards the draft and stops the search', async () => {
  const { admin, params, search } = await runWithPoorDraft();
  expect(await admin.call(cancelJob, search)).toMatchObject({
    status: 'cancelled',
    versionId: null,
  });
  search.find(good);
  await search.stopped;
  expect(await admin.call(listVersions, { params })).toEqual([]);
});

test('cancelling keeps a draft that an admin has edited', async () => {
  const { admin, params, schoolId, search, versionId } =
    await runWithPoorDraft();
  await db.transaction(tx => beginDraftEdit(tx, { id: versionId, schoolId }));
  await admin.call(cancelJob, search);
  expect(await admin.call(listVersions, { params })).toHaveLength(1);
});

const park = ({ admin, versionId }, lesson) =>
  admin.send(editDraft, {
    params: { versionId },
    body: { removed: [lesson], added: [] },
  });

test('a draft that is edited meanwhile is left alone', async () => {
  const school = await runWithPoorDraft();
  const { search, versionId } = school;
  expect((await park(school, good[0])).json().reason).toContain('Take it now');
  await park(school, poor[0]);
  search.end('solved', good);
  await search.reaches({ status: 'succeeded', versionId });
  expect((await search.draft()).lessons).toHaveLength(poor.length - 1);
});

test('a draft is published only once its run has stopped changing it', async () => {
  const { admin, search, versionId, storedScore } = await runWithPoorDraft();
  const publish = () => admin.send(publishVersion, { params: { versionId } });
  expect((await publish()).statusCode).toBe(409);
  await admin.call(takeJobResult, search);
  expect((await publish()).statusCode).toBe(200);
  search.find(good);
  await search.stopped;
  expect(await storedScore()).toEqual(scoreOf(poor));
});

test('a draft that is deleted meanwhile does not come back', async () => {
  const { search, versionId } = await runWithPoorDraft();
  await db.delete(versions).where(eq(versions.id, versionId));
  search.end('solved', good);
  expect(await search.reaches({ progress: 100 })).toMatchObject({
    versionId: null,
  });
});

test('a repair makes a new draft, and lists what moved', async () => {
  const school = await make.school();
  const versionId = await school.published(good);
  const search = await run(school, { from: { mode: 'repair', versionId } });
  expect(search.options.start).toEqual({
    mode: 'repair',
    lessons: expect.arrayContaining(good),
  });
  const moved = { ...good[0], slotIndex: 3 };
  search.end('solved', good.with(0, moved));
  await search.reaches({ status: 'succeeded' });
  expect(await search.draft()).toMatchObject({
    number: 2,
    generationReport: { moved: [{ from: good[0], to: moved }] },
  });
});

test('improving goes on to the limit, keeps locks, and leaves its source as it was', async () => {
  const school = await make.school();
  const versionId = await school.draft(
    poor.with(0, { ...poor[0], locked: true }),
  );
  const source = () => school.admin.call(getVersion, { params: { versionId } });
  const before = await source();
  const search = await run(school, { from: { mode: 'improve', versionId } });
  expect(search.options).toMatchObject({ until: 'time-is-up', seconds: 120 });
  expect(
    search.options.start.lessons.filter(lesson => lesson.locked),
  ).toHaveLength(1);
  search.end('solved', good);
  await search.reaches({ status: 'succeeded' });
  expect(await source()).toEqual(before);
});

test("a run cannot start from another school's version", async () => {
  const { admin, params } = await make.school();
  const from = {
    mode: 'repair',
    versionId: await (await make.school()).draft(),
  };
  expect(
    (await admin.send(startGeneration, { params, body: { from } })).statusCode,
  ).toBe(404);
});

test('a result that comes while the database is down is stored once it is back', async () => {
  const { search } = await runWithPoorDraft();
  await database.goDown();
  search.end('solved', good);
  await expect(search.job()).rejects.toThrow('503');
  await database.comeBack();
  await search.reaches({ status: 'succeeded', score: scoreOf(good) });
});

test('a worker that is shut down keeps its best, and leaves no job running', async () => {
  const { search } = await runWithPoorDraft();
  const emptyHanded = await run(await make.school());
  search.find(good);
  await worker.stop();
  expect(await search.job()).toMatchObject({
    status: 'succeeded',
    score: scoreOf(good),
  });
  expect(await emptyHanded.job()).toMatchObject({
    status: 'failed',
    failure: 'interrupted',
  });
});

import { getJob, openAttempt } from '@chalkweek/contract/api/generation';
import {
  duplicateVersion,
  publishVersion,
} from '@chalkweek/contract/api/publishing';
import { getVersion } from '@chalkweek/contract/api/versions';
import { namesOf } from '@chalkweek/engine/names';
import { indexSchool } from '@chalkweek/engine/schoolIndex';
import { expect, test } from 'vitest';
import { serverWithScriptedSearch } from '../generation/test/scriptedSearch';
import { editing } from '../setup/test/editing';
import { smallSchool, smallTimetable } from '../test/smallSchool';

const { make, run } = await serverWithScriptedSearch();

const [{ slots: SLOTS }] = smallSchool().templates;
const EARLY = { start: '07:00', end: '07:50' };
const WITH_ASSEMBLY = [
  { ...EARLY, label: 'Assembly', kind: 'activity' },
  ...SLOTS,
];

function inWords({ school, lessons }) {
  const names = namesOf(indexSchool(school));
  return lessons
    .map(lesson => `${lesson.requirementId} ${names.slot(lesson)}`)
    .sort();
}

const AS_MADE = inWords({ school: smallSchool(), lessons: smallTimetable() });

async function retimable() {
  const school = editing(await make.school());
  const open = versionId =>
    school.admin.call(getVersion, { params: { versionId } });
  return {
    ...school,
    open,
    weekIn: async versionId => inWords(await open(versionId)),
    async retime(slots) {
      const { statusCode } = await school.edit('templates', 'day', { slots });
      expect(statusCode).toBe(200);
    },
  };
}

test("a draft's lessons stay with their periods when a slot is put before them", async () => {
  const { draft, published, open, retime, weekIn } = await retimable();
  const neighbour = await retimable();
  const [own, theirs] = [await draft(), await neighbour.draft()];
  const frozen = await open(await published());
  await retime(WITH_ASSEMBLY);
  expect(await weekIn(own)).toEqual(AS_MADE);
  expect(await neighbour.weekIn(theirs)).toEqual(AS_MADE);
  expect(await open(frozen.id)).toEqual(frozen);
});

test("a removed period's lessons do not land on the next period's", async () => {
  const { draft, retime, weekIn } = await retimable();
  const versionId = await draft();
  await retime(SLOTS.toSpliced(1, 1));
  expect(await weekIn(versionId)).toEqual(
    AS_MADE.filter(lesson => !lesson.endsWith('P2')),
  );
});

test('a day that is cut short by mistake gets its lessons back with its periods', async () => {
  const { draft, retime, weekIn } = await retimable();
  const versionId = await draft();
  await retime(SLOTS.slice(0, 2));
  await retime(SLOTS.map(({ index, ...slot }) => slot));
  expect(await weekIn(versionId)).toEqual(AS_MADE);
});

test("a frozen version is duplicated, repaired and published again in today's periods", async () => {
  const school = await retimable();
  const { admin, published, retime, weekIn } = school;
  const params = { versionId: await published() };
  await published(smallTimetable(1), '2020-02-03');
  await retime(WITH_ASSEMBLY);

  for (const endpoint of [duplicateVersion, publishVersion]) {
    const { id } = await admin.call(endpoint, { params });
    expect(await weekIn(id)).toEqual(AS_MADE);
  }
  const search = await run(school, { from: { mode: 'repair', ...params } });
  expect(inWords({ ...search, ...search.options.start })).toEqual(AS_MADE);
});

test('a copy keeps its clock times where the periods were only renumbered', async () => {
  const { admin, published, open, retime } = await retimable();
  const params = { versionId: await published() };
  await retime(
    [{ ...EARLY, kind: 'teaching' }, ...SLOTS].map((slot, position) => ({
      ...slot,
      label: `P${position + 1}`,
    })),
  );
  const copy = await open((await admin.call(duplicateVersion, { params })).id);
  expect(inWords(copy)).toEqual(
    inWords({ ...copy, lessons: smallTimetable(1) }),
  );
});

test('a run does not write the old periods over its retimed draft', async () => {
  const school = await retimable();
  const search = await run(school);
  search.find(smallTimetable());
  await search.reaches({ versionId: expect.any(String) });
  await school.retime(WITH_ASSEMBLY);
  search.end('solved', smallTimetable());
  const { versionId } = await search.reaches({ status: 'succeeded' });
  expect(await school.weekIn(versionId)).toEqual(AS_MADE);
});

test('no draft is made of a search in periods that have since moved', async () => {
  const school = await retimable();
  const failed = await run(school);
  failed.end('not-found', smallTimetable().slice(1));
  await failed.reaches({ hasAttempt: true });
  const running = await run(school);
  await school.retime(WITH_ASSEMBLY);

  expect((await school.admin.send(openAttempt, failed)).statusCode).toBe(409);
  expect(await school.admin.call(getJob, running)).toMatchObject({
    status: 'failed',
    error: 'The timings changed during this run. Run it again.',
  });
});

import { expect, test } from 'vitest';
import { changeSetup } from '../setup/changeSetup';
import { editing } from '../setup/test/editing';
import { serverForSuite } from '../test/suite';
import { coverSchool, FRIDAY, MONDAY, TUESDAY } from './test/coverSchool';

const server = await serverForSuite();

const scores = list => list.map(({ teacherId, score }) => [teacherId, score]);
const ids = list => list.map(({ teacherId }) => teacherId);

async function adaAwayAllWeek() {
  const school = await coverSchool(server);
  await school.away('ada', MONDAY, { endDate: '2030-01-14' });
  return school;
}

const edit = ({ schoolId }, change) =>
  server.db.transaction(tx =>
    changeSetup(tx, schoolId, setup => {
      change(setup);
      return setup;
    }),
  );

test('subject teachers come first, then the score, then the name', async () => {
  const { suggest } = await adaAwayAllWeek();
  const ranked = await suggest(0, TUESDAY);
  expect(scores(ranked)).toEqual([
    ['ben', 92.5], // 50 + 30 × (1 − 2/8) + 20
    ['eve', 70], // 50 + 30 × (1 − 1/1) + 20
    ['cleo', 50], // 30 + 20
    ['dev', 50],
    ['fay', 48.5], // 30 × (1 − 1/20) + 20
  ]);
  expect(ranked[0]).toMatchObject({
    teachesSubject: true,
    periods: 2,
    maxPeriodsPerWeek: 8,
    coversThisWeek: 0,
  });
});

test("each live cover in the lesson's week costs four points, past five too", async () => {
  const { suggest, assign, answer, cleo } = await adaAwayAllWeek();
  const cleoFor = async (nth, date) =>
    (await suggest(nth, date)).find(({ teacherId }) => teacherId === 'cleo');
  await answer(cleo, await assign('cleo', 0), 'declined');
  expect((await assign('cleo', 0)).score).toBe(50);
  expect((await assign('cleo', 1)).score).toBe(46);
  await assign('cleo', 2);
  await assign('cleo', 3);
  await assign('cleo', 0, TUESDAY);
  await assign('cleo', 0, FRIDAY);
  // 30 + 20 × (1 − 6/5)
  expect(await cleoFor(1, FRIDAY)).toMatchObject({
    score: 26,
    coversThisWeek: 6,
  });
  expect(await cleoFor(0, '2030-01-14')).toMatchObject({ score: 50 });
});

test('the total is clamped, and an overloaded specialist still leads', async () => {
  const school = await coverSchool(server);
  await school.away('ben', TUESDAY);
  await edit(school, ({ teachers }) => {
    teachers[0].maxPeriodsPerWeek = 1;
    teachers[2].maxPeriodsPerWeek = 0;
  });
  expect(scores(await school.suggest(0, TUESDAY))).toEqual([
    ['eve', 70],
    ['ada', 0], // 50 + 30 × (1 − 7/1) + 20 is below 0
    ['cleo', 50],
    ['fay', 48.5],
    ['dev', 20],
  ]);
});

test('whoever is teaching, unavailable, off that day, covering or on leave is left out', async () => {
  const { suggest, assign, away } = await adaAwayAllWeek();
  expect(ids(await suggest(0))).toEqual(['cleo', 'dev', 'fay']);
  expect(ids(await suggest(2))).toEqual(['ben', 'cleo', 'dev']);

  await away('ben');
  await assign('cleo', 4);
  await away('dev', MONDAY, { slotIndexes: [0] });
  expect(ids(await suggest(0))).toEqual(['fay']);
  expect(ids(await suggest(1))).toEqual(['dev', 'cleo']);
  await away('fay');
  expect(await suggest(0)).toEqual([]);
});

test('unavailability keeps its period when the timings change after publishing', async () => {
  const school = await adaAwayAllWeek();
  await edit(school, ({ templates: [full], teachers }) => {
    const early = {
      label: 'P0',
      start: '07:00',
      end: '07:50',
      kind: 'teaching',
    };
    full.slots = [early, ...full.slots].map((slot, index) => ({
      ...slot,
      index,
    }));
    teachers.at(-1).unavailable = [{ weekday: 1, slotIndex: 4 }];
  });
  expect(ids(await school.suggest(2))).not.toContain('fay');
  expect(ids(await school.suggest(3))).toContain('fay');
});

test('unavailability keeps its period when an assembly pushes the day back', async () => {
  const school = await adaAwayAllWeek();
  const anHourOn = clock =>
    `${+clock.slice(0, 2) + 1}${clock.slice(2)}`.padStart(5, '0');
  const slots = [
    { label: 'Assembly', start: '08:00', end: '08:50', kind: 'activity' },
    ...school.setup.templates[0].slots.map(slot => ({
      ...slot,
      start: anHourOn(slot.start),
      end: anHourOn(slot.end),
    })),
  ];
  const saved = await editing(school).edit('templates', 'full', { slots });
  expect(saved.statusCode).toBe(200);
  expect(ids(await school.suggest(2))).not.toContain('fay');
  expect(ids(await school.suggest(3))).toContain('fay');
});

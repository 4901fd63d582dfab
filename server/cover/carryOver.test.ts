import { publishVersion } from '@chalkweek/contract/api/publishing';
import { addDays, holdingOn } from '@chalkweek/contract/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeSetup } from '../setup/changeSetup';
import { editing } from '../setup/test/editing';
import { serverForSuite } from '../test/suite';
import {
  coverLessons,
  coverSchool,
  FRIDAY,
  MONDAY,
  newsOf,
  TUESDAY,
} from './test/coverSchool';
import { versionsInForce } from './versionsInForce';

const server = await serverForSuite();
const { db, clock } = server;

async function publish({ admin, draft }, lessons, startDate) {
  const params = { versionId: await draft(lessons) };
  return admin.call(publishVersion, { params, body: { startDate } });
}

const withMoves = slotOf =>
  coverLessons().map(lesson => ({
    ...lesson,
    slotIndex: slotOf[lesson.requirementId] ?? lesson.slotIndex,
  }));

const coverOn = async ({ missed }, date) =>
  (await missed(date)).map(
    ({ lesson, substitution }) =>
      `${lesson.slot.label} ${substitution?.status ?? 'uncovered'}`,
  );

test('a version published in the middle of leave keeps what still fits and cancels the rest', async () => {
  const school = await coverSchool(server);
  const { away, assign, answer, ada, ben, cleo, admin } = school;
  await away('ada', MONDAY, { endDate: FRIDAY });
  await assign('dev', 3, MONDAY);
  await answer(cleo, await assign('cleo', 0, FRIDAY), 'accepted');
  const lost = [
    await assign('cleo', 1, FRIDAY),
    await assign('ben', 0, TUESDAY),
  ];

  await publish(
    school,
    withMoves({ 'ada-1.4': 5, 'ada-5.1': 2, 'ben-2.1': 0 }),
    TUESDAY,
  );

  expect(await coverOn(school, MONDAY)).toContain('P4 proposed');
  expect(await coverOn(school, TUESDAY)).toEqual(['P1 uncovered']);
  expect(await coverOn(school, FRIDAY)).toEqual([
    'F1 accepted',
    'F3 uncovered',
  ]);
  expect(await Promise.all(lost.map(school.statusOf))).toEqual([
    'cancelled',
    'cancelled',
  ]);
  for (const substitute of [ben, cleo])
    expect(await newsOf(substitute)).toContain(
      'Cover cancelled: 9A Mathematics',
    );
  expect(await newsOf(ada)).toContain('Cover for your lesson was cancelled');
  expect(await newsOf(admin)).toContain('2 substitutions were cancelled');
});

test("publishing at noon leaves the morning's completed cover completed", async () => {
  const school = await coverSchool(server);
  await school.away('ada');
  const covers = [
    await school.assign('cleo', 0),
    await school.assign('cleo', 1),
  ];
  for (const cover of covers)
    await school.answer(school.cleo, cover, 'accepted');
  clock.set(`${MONDAY}T12:00:00Z`);

  await publish(school, withMoves({ 'ada-1.1': 5 }), MONDAY);
  expect(await Promise.all(covers.map(school.statusOf))).toEqual([
    'completed',
    'completed',
  ]);
  expect(await coverOn(school, MONDAY)).toContain('P1 completed');
});

test('cover and part-day leave keep their hours when a new version renumbers the slots', async () => {
  const school = await coverSchool(server);
  await school.away('ada', FRIDAY, { slotIndexes: [0, 1] });
  await school.assign('cleo', 0, FRIDAY);
  await school.assign('cleo', 1, FRIDAY);
  await db.transaction(tx =>
    changeSetup(tx, school.schoolId, setup => {
      const [, short] = setup.templates;
      const early = {
        label: 'F0',
        start: '08:00',
        end: '08:30',
        kind: 'teaching',
      };
      short.slots = [early, ...short.slots].map((slot, index) => ({
        ...slot,
        index,
      }));
      return setup;
    }),
  );
  await publish(school, withMoves({ 'ada-5.0': 1, 'ada-5.1': 2 }), TUESDAY);
  expect(await coverOn(school, FRIDAY)).toEqual(['F1 proposed', 'F2 proposed']);
});

test("a renumbered cover does not collide with the morning's completed one", async () => {
  const school = await coverSchool(server);
  await school.away('ada');
  await school.answer(school.cleo, await school.assign('cleo', 2), 'accepted');
  await school.assign('cleo', 3);
  clock.set(`${MONDAY}T11:05:00Z`);
  const slots = school.setup.templates[0].slots.toSpliced(2, 1);
  await editing(school).edit('templates', 'full', { slots });

  await publish(school, withMoves({ 'ada-1.3': 4, 'ada-1.4': 3 }), MONDAY);
  expect(await coverOn(school, MONDAY)).toContain('P4 proposed');
});

test('on any date, the last published of the versions that have started holds', () => {
  const anyDate = fc.nat(6).map(days => addDays(MONDAY, days));
  return fc.assert(
    fc.asyncProperty(
      fc.array(anyDate, { maxLength: 4 }),
      anyDate,
      async (starts, from) => {
        const school = await coverSchool(server);
        const published = [];
        for (const startDate of [MONDAY, ...starts])
          published.push(await publish(school, coverLessons(), startDate));

        const [inForce] = (
          await versionsInForce(db, [school.schoolId], { from })
        ).values();
        for (let days = 0; days < 7; days++) {
          const date = addDays(from, days);
          expect(holdingOn(inForce, date).id).toBe(
            published.findLast(({ startDate }) => startDate <= date).id,
          );
        }
      },
    ),
    { seed: 1, numRuns: 12 },
  );
});

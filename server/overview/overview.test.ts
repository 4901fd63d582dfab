import { requestLeave } from '@chalkweek/contract/api/leave';
import { getOverview, listWorkloads } from '@chalkweek/contract/api/overview';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  coverSchool,
  FRIDAY,
  MONDAY,
  TUESDAY,
} from '../cover/test/coverSchool';
import { changeSetup } from '../setup/changeSetup';
import { smallSchool } from '../test/smallSchool';
import { serverForSuite } from '../test/suite';
import { utilisationOf } from './utilisation';

const server = await serverForSuite();
const { db, make } = server;

const overviewOf = ({ admin, params }) => admin.call(getOverview, { params });

test('utilisation rounds as whole numbers would: 23 of 40 is 58%', () => {
  expect(utilisationOf({ assigned: 23, maximum: 40 })).toBe(58);
  fc.assert(
    fc.property(
      fc.nat(210),
      fc.integer({ min: 1, max: 210 }),
      (assigned, maximum) => {
        const exact = BigInt(200 * assigned + maximum) / BigInt(2 * maximum);
        expect(utilisationOf({ assigned, maximum })).toBe(Number(exact));
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test("loads come from the published version alone, against today's maximums", async () => {
  const school = await make.school();
  const { admin, params, schoolId } = school;
  await school.draft();
  expect(await admin.call(listWorkloads, { params })).toMatchObject({
    isPublished: false,
    teachers: Array(3).fill({ assigned: 0, utilisation: 0 }),
  });

  await school.published();
  await school.published();
  await (await make.school()).published();
  await db.transaction(tx =>
    changeSetup(tx, schoolId, setup => {
      setup.teachers[0].maxPeriodsPerWeek = 8;
      setup.teachers.push({ id: 'head', name: 'Head', maxPeriodsPerWeek: 0 });
      return setup;
    }),
  );
  const { teachers } = await admin.call(listWorkloads, { params });
  expect(teachers.map(load => [load.assigned, load.utilisation])).toEqual([
    [10, 125],
    [10, 50],
    [10, 50],
    [0, 0],
  ]);
  expect((await overviewOf(school)).utilisation).toBe(75);
});

test('an empty school has nothing counted', async () => {
  await make.school();
  expect(await overviewOf(await make.emptySchool())).toMatchObject({
    counts: {
      timings: 0,
      subjects: 0,
      classes: 0,
      teachers: 0,
      requirements: 0,
    },
    utilisation: null,
    published: null,
    draft: null,
  });
});

test('only school days that have periods count as timings', async () => {
  const setup = smallSchool();
  setup.templates.push({ id: 'blank', name: 'Blank', slots: [] });
  setup.dayAssignments[0].templateId = 'blank';
  setup.dayAssignments.pop();
  expect((await overviewOf(await make.school({ setup }))).counts).toEqual({
    timings: 3,
    subjects: 3,
    classes: 2,
    teachers: 3,
    requirements: 6,
  });
});

test('a draft is reported while it is newer than the published version', async () => {
  const school = await make.school();
  await school.draft();
  expect(await overviewOf(school)).toMatchObject({
    published: null,
    draft: { number: 1 },
    utilisation: null,
  });
  await school.published();
  expect(await overviewOf(school)).toMatchObject({
    published: { number: 2 },
    draft: null,
    utilisation: 50,
  });
  await school.draft();
  await school.draft();
  expect(await overviewOf(school)).toMatchObject({
    published: { number: 2 },
    draft: { number: 4 },
  });
});

test('leave, requests and cover show in the figures', async () => {
  const school = await coverSchool(server);
  await school.away('ada');
  await school.away('eve', TUESDAY);
  await school.assign('cleo', 0);
  await school.ben.call(requestLeave, {
    params: school.params,
    body: { teacherId: 'ben', startDate: FRIDAY, endDate: FRIDAY },
  });
  expect(await overviewOf(school)).toMatchObject({
    today: MONDAY,
    onLeaveToday: 1,
    uncovered: 4,
    firstUncoveredDate: MONDAY,
    leaveRequests: 1,
  });
});

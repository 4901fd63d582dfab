import {
  getAnalytics,
  listSchools,
} from '@chalkweek/contract/api/organisations';
import { addDays } from '@chalkweek/contract/calendar';
import { expect, test, vi } from 'vitest';
import {
  coverLessons,
  coverSchool,
  coverSetup,
  MONDAY,
} from '../cover/test/coverSchool';
import { changeSetup } from '../setup/changeSetup';
import { smallTimetable } from '../test/smallSchool';
import { serverForSuite } from '../test/suite';

const server = await serverForSuite();
const { clock, db, make } = server;

const analyticsOf = ({ orgAdmin, orgId }) =>
  orgAdmin.call(getAnalytics, { params: { orgId } });

test('each week has the utilisation of the version that held, as it was published', async () => {
  clock.set(`${MONDAY}T12:00:00Z`);
  const school = await make.school();
  await make.emptySchool({ name: 'New School', orgId: school.orgId });
  const setMaximums = maxPeriodsPerWeek =>
    db.transaction(tx =>
      changeSetup(tx, school.schoolId, setup => ({
        ...setup,
        teachers: setup.teachers.map(row => ({ ...row, maxPeriodsPerWeek })),
      })),
    );
  await school.published(smallTimetable(), '2029-12-17');
  await setMaximums(40);
  await school.published(smallTimetable(), '2030-01-02');
  await setMaximums(10);
  await school.published(smallTimetable(), '2030-01-14');

  const { mondays, schools } = await analyticsOf(school);
  expect([mondays[0], mondays[11]]).toEqual(['2029-10-22', MONDAY]);
  expect(schools.map(({ utilisation }) => utilisation)).toEqual([
    [...Array(8).fill(null), 50, 50, 25, 25],
    Array(12).fill(null),
  ]);
});

test('substitutions count in their week, unless declined or cancelled', async () => {
  const school = await coverSchool(server);
  const nextMonday = addDays(MONDAY, 7);
  await school.away('ada', MONDAY, { endDate: nextMonday });
  await school.answer(school.cleo, await school.assign('cleo', 0), 'accepted');
  await school.answer(school.cleo, await school.assign('cleo', 1), 'declined');
  await school.answer(
    school.admin,
    await school.assign('cleo', 2),
    'cancelled',
  );
  await school.assign('dev', 3);
  await school.assign('dev', 0, nextMonday);

  clock.advance({ weeks: 2 });
  expect(
    (await analyticsOf(school)).schools[0].substitutions.slice(-4),
  ).toEqual([0, 2, 1, 0]);
});

test('where Sunday is a school day, it opens the week', async () => {
  const toSunday = row => (row.weekday === 5 ? { ...row, weekday: 7 } : row);
  const setup = coverSetup();
  const school = await coverSchool(server, {
    setup: {
      ...setup,
      timezone: 'Asia/Riyadh',
      weekDays: [1, 2, 3, 4, 7],
      dayAssignments: setup.dayAssignments.map(toSunday),
    },
    lessons: coverLessons().map(toSunday),
  });
  await school.away('ada', '2030-01-13');
  await school.assign('cleo', 0, '2030-01-13');

  clock.set('2030-01-12T22:00:00Z');
  const { mondays, schools } = await analyticsOf(school);
  expect(mondays.at(-1)).toBe('2030-01-14');
  expect(schools[0].substitutions.slice(-2)).toEqual([0, 1]);
});

test.each([listSchools, getAnalytics])(
  '$path takes no more queries for more schools and versions',
  async endpoint => {
    clock.set(`${MONDAY}T12:00:00Z`);
    async function queriesFor(size) {
      const { orgAdmin, orgId } = await make.emptySchool();
      for (let schools = 0; schools < size; schools++) {
        const { published } = await make.school({ orgId });
        for (let week = size; week > 0; week--)
          await published(smallTimetable(), addDays(MONDAY, -7 * week));
      }
      const query = vi.spyOn(db.$client, 'query');
      await orgAdmin.call(endpoint, { params: { orgId } });
      const { length } = query.mock.calls;
      query.mockRestore();
      return length;
    }
    const forOne = await queriesFor(1);
    expect(forOne).toBeGreaterThan(0);
    expect(await queriesFor(4)).toBe(forOne);
  },
);

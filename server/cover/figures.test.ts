import {
  closeDates,
  listClosedDates,
  reopenDates,
} from '@chalkweek/contract/api/cover';
import { addDays, datesFromTo, weekdayOf } from '@chalkweek/contract/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForSuite } from '../test/suite';
import { loadCoverFigures } from './figures';
import {
  coverLessons,
  coverSchool,
  FRIDAY,
  MONDAY,
  newsOf,
  TUESDAY,
} from './test/coverSchool';

const server = await serverForSuite();

async function figuresOf(...schools) {
  const figures = await loadCoverFigures(
    server.db,
    server.clock,
    schools.map(({ schoolId }) => ({
      id: schoolId,
      timezone: 'Europe/London',
    })),
  );
  return [...figures.values()];
}

test('each school has its own count of who is away and what is uncovered', async () => {
  const busy = await coverSchool(server);
  const empty = await server.make.emptySchool();
  await busy.away('ada', '2030-01-01', { endDate: TUESDAY });
  await busy.away('ada');
  await busy.away('dev');
  for (const nth of [0, 1, 2, 3]) await busy.assign('cleo', nth);
  expect(await figuresOf(busy, empty)).toEqual([
    { onLeaveToday: 2, uncovered: 1, firstUncoveredDate: TUESDAY },
    { onLeaveToday: 0, uncovered: 0, firstUncoveredDate: null },
  ]);
});

test('a closed date has no lessons to cover until it is reopened', async () => {
  const school = await coverSchool(server);
  const { admin, params, missed } = school;
  await school.away('ada', MONDAY, { endDate: FRIDAY });
  const cover = await school.assign('cleo', 0);
  const dates = { startDate: MONDAY, endDate: TUESDAY };
  await admin.call(closeDates, { params, body: dates });
  await admin.call(closeDates, { params, body: { ...dates, note: 'Snow' } });

  expect(await admin.call(listClosedDates, { params })).toEqual([
    { date: MONDAY, note: 'Snow' },
    { date: TUESDAY, note: 'Snow' },
  ]);
  expect(await missed()).toEqual([]);
  expect(await school.statusOf(cover)).toBe('cancelled');
  expect(await newsOf(school.cleo)).toContain(
    'Cover cancelled: 9A Mathematics',
  );
  expect(await figuresOf(school)).toMatchObject([{ uncovered: 2 }]);

  await admin.call(reopenDates, { params, query: dates });
  expect(await figuresOf(school)).toMatchObject([{ uncovered: 7 }]);
});

test('however leave overlaps, each missed lesson from today on counts once', () => {
  const anyLeave = fc.record({
    teacherId: fc.constantFrom('ada', 'ben', 'fay'),
    start: fc.integer({ min: -10, max: 20 }),
    length: fc.nat(12),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(anyLeave, { maxLength: 6 }), async drawn => {
      const school = await coverSchool(server);
      const expected = new Set();
      for (const { teacherId, start, length } of drawn) {
        const [from, endDate] = [start, start + length].map(days =>
          addDays(MONDAY, days),
        );
        await school.away(teacherId, from, { endDate });
        for (const date of datesFromTo(from, endDate).filter(
          each => each >= MONDAY,
        ))
          for (const lesson of coverLessons())
            if (
              lesson.teacherId === teacherId &&
              lesson.weekday === weekdayOf(date)
            )
              expected.add(date + lesson.requirementId);
      }
      expect(await figuresOf(school)).toMatchObject([
        { uncovered: expected.size },
      ]);
    }),
    { seed: 1, numRuns: 15 },
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { requirement, school } from '../test/builders';
import { exhaustive } from '../test/exhaustive';
import { plantedSchool } from '../test/plantedSchool';
import { tinySchool } from '../test/tinySchool';
import { validate } from '../validate';
import { attemptTimetable } from './attempt';

const TINY_SCHOOLS = Number(process.env.TINY_SCHOOLS ?? 150);

const attempt = (setup, seed, maxSteps) =>
  attemptTimetable(setup, { seed, deadline: Infinity, maxSteps });

const brokenRules = (setup, lessons) =>
  validate(setup, lessons).violations.map(({ rule }) => rule);

test(
  'solves exactly the tiny schools that exhaustive search solves',
  { timeout: 0 },
  () => {
    let solved = 0;
    for (let seed = 0; seed < TINY_SCHOOLS; seed++) {
      const tiny = tinySchool(seed);
      const { complete, lessons } = attempt(tiny, seed, 10_000);
      if (complete) {
        expect(brokenRules(tiny, lessons), tiny.name).toEqual([]);
        solved++;
      } else {
        expect(exhaustive(tiny), tiny.name).toBeNull();
      }
    }
    expect(solved).toBeGreaterThan(TINY_SCHOOLS / 4);
  },
);

test('solves schools that were built around a timetable', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 4, max: 24 }), (seed, classes) => {
      const planted = plantedSchool(seed, classes);
      expect(brokenRules(planted, attempt(planted, seed, 2e6).lessons)).toEqual(
        [],
      );
    }),
    { seed: 1, numRuns: 25, endOnFailure: true },
  );
});

test('a best attempt lacks lessons, and breaks no other rule', () => {
  const ofLack = ['periods-per-week', 'doubles-missing', 'fixed-slot'];
  for (let seed = 0; seed < TINY_SCHOOLS; seed++) {
    const tiny = tinySchool(seed);
    const rules = brokenRules(tiny, attempt(tiny, seed, 500).lessons);
    expect(
      rules.filter(rule => !ofLack.includes(rule)),
      tiny.name,
    ).toEqual([]);
  }
});

test('a best attempt says how many periods are unmet', () => {
  const overfull = school({
    requirements: [requirement('q', { periodsPerWeek: 7 })],
  });
  expect(attempt(overfull, 1, 500)).toMatchObject({
    complete: false,
    unmet: [{ requirementId: 'q', periods: 2 }],
  });
});

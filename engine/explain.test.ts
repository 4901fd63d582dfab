import { describe, expect, test } from 'vitest';
import { applyChanges } from './changes';
import { explainAttempt, explainProven, explainStall } from './explain';
import { precheck } from './precheck';
import {
  at,
  combination,
  lesson,
  requirement,
  room,
  school,
  teacher,
  timesOf,
  week,
} from './test/builders';
import { plantedSchool } from './test/plantedSchool';
import { attemptAt, isSolved, provenCauses, UNHURRIED } from './test/rounds';

const onlyAt = (...open: [number, number][]) => ({
  unavailable: timesOf(school()).filter(
    time =>
      !open.some(
        ([weekday, slot]) =>
          weekday === time.weekday && slot === time.slotIndex,
      ),
  ),
});
const history = { subjectId: 'history', teacherId: 'ben' };
const double = {
  periodsPerWeek: 2,
  maxPerDay: 2,
  allowDouble: true,
  doublesPerWeek: 1,
};
const twoMornings = onlyAt([1, 0], [2, 0]);

const IMPOSSIBLE = {
  'too few free slots': {
    teachers: [
      teacher('Ada', twoMornings),
      teacher('Ben', { subjectIds: ['maths'] }),
    ],
    requirements: [requirement('m', { periodsPerWeek: 3 })],
  },
  'too few working days': {
    teachers: [teacher('Ada', { maxDaysPerWeek: 3 })],
    requirements: [requirement('m', { periodsPerWeek: 4 })],
  },
  'one crowded day': {
    teachers: [
      teacher('Ada', { unavailable: [1, 2, 4, 5].map(slot => at(3, slot)) }),
    ],
    requirements: ['8a', '8b'].map(classId =>
      requirement(`m${classId}`, { classId, periodsPerWeek: 5 }),
    ),
  },
  'two teachers in one window': {
    teachers: ['Ada', 'Ben'].map(name => teacher(name, twoMornings)),
    requirements: [
      requirement('m', { periodsPerWeek: 2 }),
      requirement('h', history),
    ],
  },
  'a room that is seldom open': {
    rooms: [
      room('Lab', { ...twoMornings, capacity: 30 }),
      room('Cupboard', { capacity: 4 }),
      room('Hall'),
    ],
    requirements: [requirement('m', { periodsPerWeek: 3, roomIds: ['lab'] })],
  },
  'two clubs for one teacher': {
    requirements: ['8a', '8b'].map(classId =>
      requirement(`m${classId}`, { classId, fixedSlots: [at(3, 6)] }),
    ),
  },
  'a lesson fixed to a break': {
    requirements: [requirement('m', { fixedSlots: [at(1, 3)] })],
  },
  'specialists without the hours': {
    teachers: [
      ...['Ada', 'Ben'].map(name =>
        teacher(name, { subjectIds: ['maths'], maxPeriodsPerWeek: 5 }),
      ),
      teacher('Cleo'),
    ],
    requirements: ['8a', '8b', '8c'].map(classId =>
      requirement(`m${classId}`, {
        classId,
        teacherId: undefined,
        periodsPerWeek: 3,
      }),
    ),
  },
  'a week that is too short': {
    ...week('t', 'tt'),
    requirements: [
      requirement('m', { periodsPerWeek: 2 }),
      requirement('h', { ...history, periodsPerWeek: 2 }),
    ],
  },
  'single lessons that break up doubles': {
    ...week('tttt', 'tttt'),
    requirements: [
      requirement('m', { ...double, periodsPerWeek: 4, doublesPerWeek: 2 }),
      requirement('s', { ...double, subjectId: 'science', teacherId: 'cleo' }),
      requirement('h', { ...history, periodsPerWeek: 2 }),
    ],
  },
  'lessons that clash in pairs': {
    teachers: ['Ada', 'Ben', 'Cleo'].map(name => teacher(name, twoMornings)),
    classes: [
      ...school().classes,
      combination('AB', ['8a', '8b']),
      combination('BC', ['8b', '8c']),
      combination('CA', ['8c', '8a']),
    ],
    requirements: Object.entries({ ab: 'ada', bc: 'ben', ca: 'cleo' }).map(
      ([classId, teacherId]) =>
        requirement(`m${classId}`, { classId, teacherId }),
    ),
  },
  'a fault that only a search shows': {
    teachers: [
      teacher('Ada', onlyAt([1, 0], [1, 1], [1, 2])),
      teacher('Ben', onlyAt([1, 1])),
      teacher('Cleo'),
    ],
    requirements: [
      requirement('s', {
        subjectId: 'science',
        teacherId: 'cleo',
        periodsPerWeek: 4,
      }),
      requirement('m', double),
      requirement('h', history),
    ],
  },
};

describe.each(Object.entries(IMPOSSIBLE))('%s', (_, setup) => {
  const impossible = school(setup);

  test('is one sentence, with the gentlest fix first', () => {
    const words = provenCauses(impossible).map(cause => [
      cause.message,
      ...cause.fixes.map(fix => fix.message),
    ]);
    expect(words).toHaveLength(1);
    expect(words[0]).toMatchSnapshot();
  });

  test('has a timetable after any one of its fixes', () => {
    const [{ fixes }] = provenCauses(impossible);
    expect(fixes).not.toEqual([]);
    for (const fix of fixes)
      expect(isSolved(applyChanges(impossible, fix.changes)), fix.message).toBe(
        true,
      );
  });
});

test('a proof by search holds only the lessons that it needs', () => {
  const tangled = school(IMPOSSIBLE['a fault that only a search shows']);
  expect(precheck(tangled).problems).toEqual([]);
  expect(
    explainStall(
      tangled,
      attemptAt(tangled),
      UNHURRIED,
    )[0].requirementIds.sort(),
  ).toEqual(['h', 'm']);
});

test('with no time left, a counted cause still comes back, and no untried fix', () => {
  expect(
    explainProven(school(IMPOSSIBLE['too few free slots']), { deadline: 0 }),
  ).toMatchObject([{ requirementIds: ['m'], fixes: [] }]);
});

test('a poor attempt at a solvable school yields no proof, and lists all that it left out', () => {
  const solvable = plantedSchool(1, 6);
  const ids = solvable.requirements.map(row => row.id);
  const unmet = solvable.requirements.map(row => ({
    requirementId: row.id,
    periods: row.periodsPerWeek,
  }));
  const attempt = { complete: false, lessons: [], unmet, hardest: ids };
  expect(explainStall(solvable, attempt, UNHURRIED)).toEqual([]);
  const causes = explainAttempt(solvable, attempt);
  expect(causes.length).toBeLessThan(10);
  expect(causes.flatMap(cause => cause.requirementIds).sort()).toEqual(
    [...ids].sort(),
  );
});

test('an unmet requirement comes with what is in its way, and a change that lets it in', () => {
  const tight = school({
    ...week('ttt'),
    teachers: [teacher('Ada', { unavailable: [at(1, 2)] }), teacher('Ben')],
    requirements: [
      requirement('m'),
      requirement('h', history),
      requirement('n', { classId: '8b' }),
    ],
  });
  const lessons = [lesson('h', 1, 0, { teacherId: 'ben' }), lesson('n', 1, 1)];
  const unmet = [{ requirementId: 'm', periods: 1 }];
  expect(
    explainAttempt(tight, { complete: false, lessons, unmet, hardest: [] }),
  ).toMatchObject([
    {
      message:
        '8A Maths is 1 period short: in each period left free for 8A, Ada is teaching or Ada is unavailable.',
      fixes: [
        {
          message: 'Make Ada available on Monday P3.',
          changes: [{ table: 'teachers', id: 'ada', set: { unavailable: [] } }],
        },
      ],
    },
  ]);
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { generate } from './generate';
import { movedLessons } from './search/moved';
import {
  at,
  lesson,
  requirement,
  school,
  teacher,
  week,
} from './test/builders';
import { plantedSchool, plantedTimetable } from './test/plantedSchool';
import { tinySchool } from './test/tinySchool';
import { attemptTimetable } from './search/attempt';
import { validate } from './validate';

const firstValid = (setup, seed = 1, start) =>
  generate(setup, { seed, seconds: 100, until: 'first-valid', start });
const repair = (setup, lessons) =>
  firstValid(setup, 1, { mode: 'repair', lessons });
const penaltyOf = (setup, lessons) => validate(setup, lessons).score.penalty;

/** Runs until a timetable better than the first is reported. */
function improveOnce(setup, start) {
  const reported = [];
  const outcome = generate(
    setup,
    { seed: 1, seconds: 100, until: 'time-is-up', start },
    {
      onTimetable: lessons => reported.push(lessons),
      isCancelled: () => reported.length > 1,
    },
  );
  return { first: reported[0], last: outcome.lessons };
}

describe('a fresh run', () => {
  const planted = plantedSchool(1, 12);

  test('gives one timetable for one seed, and another for another', () => {
    expect(firstValid(planted, 7).lessons).toEqual(
      firstValid(planted, 7).lessons,
    );
    expect(firstValid(planted, 7).lessons).not.toEqual(
      firstValid(planted, 8).lessons,
    );
  });

  test('reports its first timetable, and keeps a better one when cancelled', () => {
    const { first, last } = improveOnce(planted);
    expect(first).toEqual(firstValid(planted).lessons);
    expect(validate(planted, last).violations).toEqual([]);
    expect(penaltyOf(planted, last)).toBeLessThan(penaltyOf(planted, first));
  });

  test('ends by itself on the best that a tiny school allows', () => {
    const tiny = school({
      ...week('ttt', 'ttt'),
      requirements: [requirement('q', { periodsPerWeek: 2 })],
    });
    const { lessons } = generate(tiny, {
      seed: 1,
      seconds: 1e6,
      until: 'gains-dry-up',
    });
    expect(lessons).toEqual(
      expect.arrayContaining([lesson('q', 1, 0), lesson('q', 2, 0)]),
    );
  });

  test('proves an overfull school impossible, and keeps its best attempt', () => {
    const outcome = firstValid(
      school({ requirements: [requirement('q', { periodsPerWeek: 6 })] }),
    );
    expect(outcome).toMatchObject({
      status: 'impossible',
      causes: [{ requirementIds: ['q'] }],
    });
    expect(outcome.lessons).toHaveLength(5);
  });
});

test('improving moves anything but the locked lessons', () => {
  const { school: planted, lessons: unlocked } = plantedTimetable(2, 12);
  const lessons = unlocked.map((own, i) =>
    i % 7 === 0 ? { ...own, locked: true } : own,
  );
  const { first, last } = improveOnce(planted, { mode: 'improve', lessons });
  const isLocked = ({ locked }) => locked;
  expect(movedLessons(lessons, first)).toEqual([]);
  expect(validate(planted, last).violations).toEqual([]);
  expect(penaltyOf(planted, last)).toBeLessThan(penaltyOf(planted, lessons));
  expect(movedLessons(lessons.filter(isLocked), last.filter(isLocked))).toEqual(
    [],
  );
});

describe('a repair', () => {
  const withAda = fields => [
    teacher('Ada', fields),
    teacher('Ben'),
    teacher('Cleo'),
  ];
  const fullDay = fields =>
    school({
      ...week('ttt'),
      teachers: withAda({ unavailable: [at(1, 0)] }),
      requirements: [
        requirement('maths'),
        requirement('history', { subjectId: 'history', teacherId: 'ben' }),
        requirement('science', { subjectId: 'science', teacherId: 'cleo' }),
      ],
      ...fields,
    });
  const before = (...lockedIds) =>
    [
      lesson('maths', 1, 0),
      lesson('history', 1, 1, { teacherId: 'ben' }),
      lesson('science', 1, 2, { teacherId: 'cleo' }),
    ].map(own =>
      lockedIds.includes(own.requirementId) ? { ...own, locked: true } : own,
    );

  test('moves nothing in a timetable that is valid, whatever is locked', () => {
    const timetables = Array.from({ length: 200 }, (_, seed) => {
      const setup = seed < 10 ? plantedSchool(seed, 8) : tinySchool(seed);
      return {
        setup,
        ...attemptTimetable(setup, {
          seed,
          deadline: Infinity,
          maxSteps: 2000,
        }),
      };
    }).filter(({ complete }) => complete);
    expect(timetables.length).toBeGreaterThan(50);
    timetables.forEach(({ setup, lessons }, run) => {
      const locked = lessons.map((own, i) => ({
        ...own,
        locked: (i + run) % 4 === 0,
      }));
      expect(
        movedLessons(lessons, repair(setup, locked).lessons),
        setup.name,
      ).toEqual([]);
    });
  });

  test('moves few lessons when a teacher loses a slot', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(), (seed, pick) => {
        const { school: planted, lessons } = plantedTimetable(seed, 8);
        const { teacherId, weekday, slotIndex } =
          lessons[pick % lessons.length];
        const away = planted.teachers.find(({ id }) => id === teacherId);
        away.unavailable = [
          ...(away.unavailable ?? []),
          at(weekday, slotIndex),
        ];
        fc.pre(
          attemptTimetable(planted, {
            seed,
            deadline: Infinity,
            maxSteps: 20_000,
          }).complete,
        );
        const repaired = repair(planted, lessons).lessons;
        expect(validate(planted, repaired).violations).toEqual([]);
        expect(movedLessons(lessons, repaired).length).toBeLessThan(
          lessons.length / 8,
        );
      }),
      { seed: 1, numRuns: 10, endOnFailure: true },
    );
  });

  test('swaps with the lesson that is not locked', () => {
    expect(repair(fullDay(), before('history')).lessons).toEqual([
      lesson('maths', 1, 2),
      lesson('history', 1, 1, { teacherId: 'ben', locked: true }),
      lesson('science', 1, 0, { teacherId: 'cleo' }),
    ]);
  });

  test('names a locked lesson that cannot stay, and does not move it', () => {
    expect(repair(fullDay(), before('maths'))).toMatchObject({
      status: 'impossible',
      causes: [
        {
          message: expect.stringMatching(
            /^Ada is unavailable on Monday.* Unlock that lesson/,
          ),
        },
      ],
    });
  });

  test('says when locks leave no way, and offers no fix that would turn them into fixed slots', () => {
    const { status, causes } = repair(fullDay(), before('history', 'science'));
    expect(status).toBe('impossible');
    expect(causes[0].message).toContain('unlocking');
    expect(JSON.stringify(causes)).not.toContain('fixedSlots');
  });

  test('refuses locks that, with a fixed slot, are more than the periods', () => {
    const setup = school({
      requirements: [requirement('maths', { fixedSlots: [at(2, 0)] })],
    });
    expect(
      repair(setup, [lesson('maths', 1, 0, { locked: true })]).status,
    ).toBe('impossible');
  });

  test('changes a room rather than a time, and drops what left the curriculum', () => {
    const setup = school({
      requirements: [
        requirement('maths', { roomIds: ['hall', 'studio'] }),
        requirement('other', {
          classId: '8b',
          teacherId: 'ben',
          roomIds: ['hall', 'studio'],
        }),
      ],
    });
    const other = lesson('other', 1, 0, { teacherId: 'ben', roomId: 'hall' });
    const lessons = [
      lesson('maths', 1, 0, { roomId: 'lab' }),
      other,
      lesson('gone', 2, 0, { locked: true }),
    ];
    expect(repair(setup, lessons).lessons).toEqual([
      lesson('maths', 1, 0, { roomId: 'studio' }),
      other,
    ]);
  });

  test('gives a leaver’s lessons to the colleague who is free then', () => {
    const setup = school({
      teachers: ['Ben', 'Cleo'].map(name =>
        teacher(name, { subjectIds: ['maths'] }),
      ),
      requirements: [
        requirement('maths', { teacherId: undefined }),
        requirement('ben', { classId: '8b', teacherId: 'ben' }),
        requirement('cleo', {
          classId: '8c',
          teacherId: 'cleo',
          periodsPerWeek: 2,
        }),
      ],
    });
    const lessons = [
      lesson('maths', 1, 0),
      lesson('ben', 1, 0, { teacherId: 'ben' }),
      lesson('cleo', 2, 0, { teacherId: 'cleo' }),
      lesson('cleo', 4, 0, { teacherId: 'cleo' }),
    ];
    expect(movedLessons(lessons, repair(setup, lessons).lessons)).toEqual([
      { from: lessons[0], to: lesson('maths', 1, 0, { teacherId: 'cleo' }) },
    ]);
  });
});

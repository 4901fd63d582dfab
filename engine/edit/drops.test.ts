import type { School, Time } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { expect, test } from 'vitest';
import { indexSchool, timeKey } from '../schoolIndex';
import {
  at,
  lesson,
  requirement,
  school,
  teacher,
  week,
} from '../test/builders';
import { bestChain } from './chain';
import { type Drop, dropsOf, whyStuck } from './drops';
import { pieceOf } from './pieces';
import { indexTimetable } from './timetable';
import { trayOf } from './tray';

const BEN = { teacherId: 'ben' };
const DOUBLE = {
  periodsPerWeek: 2,
  maxPerDay: 2,
  allowDouble: true,
  doublesPerWeek: 1,
};
const maths = requirement('maths');
const history = requirement('history', { subjectId: 'history', ...BEN });
const other = requirement('other', { classId: '8b' });

/** Holds the first lesson, in 8A's week. */
function draft(fields: Partial<School>, lessons: Lesson[]) {
  const timetable = indexTimetable(indexSchool(school(fields)), lessons);
  const first = () => pieceOf(timetable, lessons[0]);
  const drop = (time: Time, piece = first(), grip = 0) =>
    dropsOf(timetable, piece, timetable.of('classes', '8a'), grip).get(
      timeKey(time),
    );
  return { timetable, first, drop };
}

const outcome = (drop?: Drop) =>
  drop && 'reason' in drop
    ? drop.reason()
    : drop?.edit.added.map(own =>
        `${own.requirementId} ${own.weekday}.${own.slotIndex} ${own.roomId ?? ''}`.trim(),
      );

test('a free period takes a lesson, and tells how the score would change', () => {
  const { drop } = draft({ requirements: [maths] }, [lesson('maths', 1, 1)]);
  expect(outcome(drop(at(2, 0)))).toEqual(['maths 2.0']);
  expect(drop(at(2, 0))).toMatchObject({ change: -10 });
  expect(drop(at(2, 2))).toMatchObject({ change: 10 });
  expect(outcome(drop(at(2, 6)))).toMatch('not fixed to this activity slot');
});

test('a refusal names what is in the way', () => {
  const { drop } = draft({ requirements: [maths, other] }, [
    lesson('maths', 1, 0),
    lesson('other', 2, 0),
  ]);
  expect(outcome(drop(at(2, 0)))).toBe(
    'Ada already teaches 8B Maths on Tuesday, P1, 08:00–08:45',
  );
});

test('a drop on a lesson swaps the two, unless it is locked or just the same', () => {
  const twice = { periodsPerWeek: 2 };
  const { drop } = draft(
    {
      requirements: [
        { ...maths, ...twice },
        { ...history, ...twice },
      ],
    },
    [
      lesson('maths', 1, 0),
      lesson('history', 2, 0, BEN),
      lesson('history', 3, 0, { ...BEN, locked: true }),
      lesson('maths', 4, 0),
    ],
  );
  expect(outcome(drop(at(2, 0)))).toEqual(['maths 2.0', 'history 1.0']);
  expect(outcome(drop(at(3, 0)))).toMatch(
    '8A History on Wednesday P1 is locked',
  );
  expect(drop(at(4, 0))).toBeUndefined();
});

test('a block moves as one, with its members in other classes', () => {
  const requirements = [maths, { ...history, classId: '8b' }].map(row => ({
    ...row,
    blockId: 'b',
  }));
  const { drop } = draft({ requirements }, [
    lesson('maths', 1, 0),
    lesson('history', 1, 0, BEN),
  ]);
  expect(outcome(drop(at(2, 1)))).toEqual(['maths 2.1', 'history 2.1']);
});

test('a required double moves as one, and never across a break', () => {
  const { drop, first } = draft(
    { requirements: [{ ...maths, ...DOUBLE }, history] },
    [
      lesson('maths', 1, 0),
      lesson('maths', 1, 1),
      lesson('history', 1, 2, BEN),
    ],
  );
  expect(outcome(drop(at(2, 1)))).toEqual(['maths 2.1', 'maths 2.2']);
  expect(outcome(drop(at(2, 2)))).toEqual(['maths 2.1', 'maths 2.2']);
  expect(outcome(drop(at(2, 1), first(), 1))).toEqual([
    'maths 2.0',
    'maths 2.1',
  ]);
  expect(outcome(drop(at(1, 1)))).toEqual([
    'maths 1.1',
    'maths 1.2',
    'history 1.0',
  ]);
});

test('a single dropped on half of a double displaces both halves', () => {
  const { drop } = draft({ requirements: [{ ...maths, ...DOUBLE }, history] }, [
    lesson('history', 2, 0, BEN),
    lesson('maths', 1, 0),
    lesson('maths', 1, 1),
  ]);
  expect(outcome(drop(at(1, 1)))).toEqual([
    'history 1.1',
    'maths 2.0',
    'maths 2.1',
  ]);
});

test('a lesson keeps its room if it can, and otherwise takes another', () => {
  const roomIds = ['hall', 'lab'];
  const { drop } = draft(
    {
      requirements: [
        { ...maths, roomIds },
        { ...other, ...BEN, roomIds },
      ],
    },
    [
      lesson('maths', 1, 0, { roomId: 'lab' }),
      lesson('other', 2, 0, { ...BEN, roomId: 'lab' }),
    ],
  );
  expect(outcome(drop(at(3, 0)))).toEqual(['maths 3.0 lab']);
  expect(outcome(drop(at(2, 0)))).toEqual(['maths 2.0 hall']);
});

test('a rule that was broken before does not stop a move', () => {
  const teachers = [
    teacher('Ada', { maxPeriodsPerWeek: 0, unavailable: [at(3, 0)] }),
  ];
  const { drop } = draft({ teachers, requirements: [maths] }, [
    lesson('maths', 1, 0),
  ]);
  expect(outcome(drop(at(2, 0)))).toEqual(['maths 2.0']);
  expect(outcome(drop(at(3, 0)))).toMatch('Ada is unavailable');
});

test('a fixed lesson says so as it is picked up', () => {
  const { timetable, first } = draft(
    { requirements: [{ ...maths, fixedSlots: [at(1, 0)] }] },
    [lesson('maths', 1, 0)],
  );
  expect(whyStuck(timetable, first())).toMatch('8A Maths is fixed to Monday');
});

test('the tray holds missing doubles and singles, and lessons whose period is gone', () => {
  const { timetable, drop } = draft(
    { requirements: [{ ...maths, ...DOUBLE, periodsPerWeek: 5 }, history] },
    [lesson('maths', 1, 0), lesson('history', 1, 9, BEN)],
  );
  const tray = trayOf(timetable);
  expect(tray.map(({ count }) => count)).toEqual([1, 1, 2]);
  expect(tray.map(({ piece }) => outcome(drop(at(2, 0), piece)))).toEqual([
    ['history 2.0'],
    ['maths 2.0', 'maths 2.1'],
    ['maths 2.0'],
  ]);
  // The lesson that it lands on takes its place in the tray.
  expect(drop(at(1, 0), tray[0].piece)).toMatchObject({
    moves: [{ to: at(1, 0) }, { to: null }],
    edit: {},
  });
});

test('a chain makes room where a swap clashes, but moves nothing that is locked', () => {
  const chainWith = (locked: boolean) => {
    const { timetable, first } = draft(
      {
        ...week('tt'),
        requirements: [
          maths,
          history,
          other,
          { ...history, id: 'last', classId: '8b' },
        ],
      },
      [
        lesson('maths', 1, 0),
        lesson('history', 1, 1, BEN),
        lesson('other', 1, 1),
        lesson('last', 1, 0, { ...BEN, locked }),
      ],
    );
    return outcome(bestChain(timetable, { piece: first(), to: at(1, 1) }));
  };
  expect(new Set(chainWith(false))).toEqual(
    new Set(['maths 1.1', 'history 1.0', 'other 1.0', 'last 1.1']),
  );
  expect(chainWith(true)).toBeUndefined();
});

test('a chain is found among daily lessons, though most free periods are on the wrong day', () => {
  const daily = [maths, history, other].map(row => ({
    ...row,
    periodsPerWeek: 5,
  }));
  const { timetable, first } = draft(
    { ...week(...Array(5).fill('tttttttt')), requirements: daily },
    [1, 2, 3, 4, 5].flatMap(day => [
      lesson('maths', day, 0),
      lesson('history', day, 1, BEN),
      lesson('other', day, 1),
    ]),
  );
  expect(
    new Set(outcome(bestChain(timetable, { piece: first(), to: at(1, 1) }))),
  ).toEqual(new Set(['maths 1.1', 'history 1.0', 'other 1.0']));
});

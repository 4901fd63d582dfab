import type { School } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { describe, expect, test } from 'vitest';
import { describeViolation } from './rules/describe';
import type { RuleName } from './rules/violation';
import { indexSchool } from './schoolIndex';
import {
  at,
  combination,
  group,
  lesson,
  requirement,
  room,
  school,
  teacher,
} from './test/builders';
import { validate } from './validate';

const rulesBroken = (setup: Partial<School>, lessons: Lesson[]) =>
  validate(school(setup), lessons).violations.map(found => found.rule);

const maths = (fields = {}) => ({ requirements: [requirement('m', fields)] });
const twice = (fields = {}) =>
  maths({ periodsPerWeek: 2, maxPerDay: 2, allowDouble: true, ...fields });
const ada = (fields: object) => ({ teachers: [teacher('Ada', fields)] });
const mathsAt = (...times: [number, number][]) =>
  times.map(time => lesson('m', ...time));
const mondayP1 = { unavailable: [at(1, 0)] };
const ben = { teacherId: 'ben' };
const lab = { roomId: 'lab' };
const history = { subjectId: 'history', ...ben };
const specialists = {
  teachers: [
    teacher('Ada', { subjectIds: ['maths'] }),
    teacher('Ben', { subjectIds: ['maths'] }),
    teacher('Cleo'),
  ],
};

interface Case {
  setup: Partial<School>;
  broken: Lesson[];
  sound: Lesson[];
  says: string;
  /** Rules that cannot help breaking with it. */
  also?: RuleName[];
}

const CASES: Record<RuleName, Case> = {
  'teacher-clash': {
    setup: {
      requirements: [requirement('m'), requirement('n', { classId: '8b' })],
    },
    broken: [lesson('m', 2, 2), lesson('n', 2, 2)],
    sound: [lesson('m', 2, 2), lesson('n', 3, 2)],
    says: 'Ada already teaches 8A Maths on Tuesday, P3, 09:30–10:15',
  },
  'class-clash': {
    setup: { requirements: [requirement('m'), requirement('h', history)] },
    broken: [lesson('m', 1, 0), lesson('h', 1, 0, ben)],
    sound: [lesson('m', 1, 0), lesson('h', 1, 1, ben)],
    says: '8A already has Maths on Monday',
  },
  'room-clash': {
    setup: {
      requirements: [
        requirement('m', { roomIds: ['lab'] }),
        requirement('h', {
          ...history,
          classId: '8b',
          roomIds: ['lab', 'hall'],
        }),
      ],
    },
    broken: [lesson('m', 1, 0, lab), lesson('h', 1, 0, { ...ben, ...lab })],
    sound: [
      lesson('m', 1, 0, lab),
      lesson('h', 1, 0, { ...ben, roomId: 'hall' }),
    ],
    says: 'Lab is already in use for 8A Maths',
  },
  'teacher-unavailable': {
    setup: { ...maths(), ...ada(mondayP1) },
    broken: mathsAt([1, 0]),
    sound: mathsAt([2, 0]),
    says: 'Ada is unavailable on Monday, P1',
  },
  'class-unavailable': {
    setup: { ...maths(), classes: [group('8A', mondayP1)] },
    broken: mathsAt([1, 0]),
    sound: mathsAt([1, 1]),
    says: '8A is unavailable on Monday, P1',
  },
  'room-unavailable': {
    setup: { ...maths({ roomIds: ['lab'] }), rooms: [room('Lab', mondayP1)] },
    broken: [lesson('m', 1, 0, lab)],
    sound: [lesson('m', 1, 1, lab)],
    says: 'Lab is unavailable on Monday, P1',
  },
  'requirement-unavailable': {
    setup: maths(mondayP1),
    broken: mathsAt([1, 0]),
    sound: mathsAt([1, 1]),
    says: '8A Maths cannot be taught on Monday, P1',
  },
  'slot-kind': {
    setup: maths(),
    broken: mathsAt([1, 3]),
    sound: mathsAt([1, 4]),
    says: '8A Maths cannot be in a break',
  },
  'periods-per-week': {
    setup: twice(),
    broken: mathsAt([1, 0]),
    sound: mathsAt([1, 0], [2, 0]),
    says: '8A Maths needs 2 periods a week, but has 1',
  },
  'max-per-day': {
    setup: twice({ maxPerDay: 1 }),
    broken: mathsAt([1, 0], [1, 2]),
    sound: mathsAt([1, 0], [2, 2]),
    says: '8A Maths has 2 periods on Monday, but may have only 1 a day',
  },
  'fixed-slot': {
    setup: maths({ fixedSlots: [at(3, 1)] }),
    broken: mathsAt([3, 0]),
    sound: mathsAt([3, 1]),
    says: '8A Maths is fixed to Wednesday, P2',
  },
  'double-not-allowed': {
    setup: twice({ allowDouble: false }),
    broken: mathsAt([1, 1], [1, 2]),
    sound: mathsAt([1, 2], [1, 4]),
    says: '8A Maths may not have two periods in a row',
  },
  'doubles-missing': {
    setup: twice({ doublesPerWeek: 1 }),
    broken: mathsAt([1, 2], [1, 4]),
    sound: mathsAt([1, 1], [1, 2]),
    says: '8A Maths needs a double period, but has none',
  },
  'wrong-teacher': {
    setup: { ...maths(), ...specialists },
    broken: [lesson('m', 1, 0, ben)],
    sound: mathsAt([1, 0]),
    says: '8A Maths is taught by Ada, not Ben',
  },
  'one-teacher': {
    setup: { ...twice({ teacherId: undefined }), ...specialists },
    broken: [lesson('m', 1, 0), lesson('m', 2, 0, ben)],
    sound: [lesson('m', 1, 0, ben), lesson('m', 2, 0, ben)],
    says: '8A Maths needs one teacher all week, but has Ada and Ben',
  },
  'wrong-room': {
    setup: maths({ roomIds: ['lab', 'hall'] }),
    broken: [lesson('m', 1, 0, { roomId: 'studio' })],
    sound: [lesson('m', 1, 0, { roomId: 'hall' })],
    says: 'must be in Lab or Hall',
  },
  'block-apart': {
    setup: {
      requirements: [
        requirement('m', { blockId: 'b' }),
        requirement('h', { ...history, blockId: 'b' }),
      ],
    },
    broken: [lesson('m', 1, 0), lesson('h', 1, 1, ben)],
    sound: [lesson('m', 1, 0), lesson('h', 1, 0, ben)],
    says: '8A Maths and 8A History run together',
  },
  'teacher-week-load': {
    setup: {
      ...twice({ teacherId: undefined }),
      teachers: specialists.teachers.map((row, i) => ({
        ...row,
        maxPeriodsPerWeek: i + 1,
      })),
    },
    broken: mathsAt([1, 0], [2, 0]),
    sound: [lesson('m', 1, 0, ben), lesson('m', 2, 0, ben)],
    says: 'Ada has 2 periods, but may teach only 1 a week',
  },
  'teacher-day-load': {
    setup: { ...twice(), ...ada({ maxPeriodsPerDay: 1 }) },
    broken: mathsAt([1, 0], [1, 2]),
    sound: mathsAt([1, 0], [2, 2]),
    says: 'Ada has 2 periods on Monday, but may teach only 1 a day',
  },
  'teacher-days': {
    setup: { ...twice(), ...ada({ maxDaysPerWeek: 1 }) },
    broken: mathsAt([1, 0], [2, 2]),
    sound: mathsAt([1, 0], [1, 2]),
    says: 'Ada teaches on 2 days, but works only 1 a week',
  },
  'teacher-consecutive': {
    setup: { ...twice(), ...ada({ maxConsecutive: 1 }) },
    broken: mathsAt([1, 1], [1, 2]),
    sound: mathsAt([1, 2], [1, 4]),
    says: 'Ada has 2 periods in a row on Monday, but may have only 1',
  },
  'unknown-requirement': {
    setup: maths(),
    broken: [lesson('m', 1, 0), lesson('gone', 1, 0)],
    sound: mathsAt([1, 0]),
    says: 'is no longer in the curriculum',
  },
  'unknown-teacher': {
    setup: maths(),
    broken: [lesson('m', 1, 0, { teacherId: 'gone' })],
    sound: mathsAt([1, 0]),
    says: 'The teacher of 8A Maths has been removed',
    also: ['wrong-teacher'],
  },
  'unknown-room': {
    setup: maths({ roomIds: ['lab'] }),
    broken: [lesson('m', 1, 0, { roomId: 'gone' })],
    sound: [lesson('m', 1, 0, lab)],
    says: 'The room of 8A Maths on Monday',
    also: ['wrong-room'],
  },
};

describe.each(Object.entries(CASES))(
  '%s',
  (rule, { setup, broken, sound, says, also = [] }) => {
    test('is caught, and put in plain words', () => {
      expect(rulesBroken(setup, broken)).toEqual([rule, ...also]);
      const [found] = validate(school(setup), broken).violations;
      expect(describeViolation(indexSchool(school(setup)), found)).toContain(
        says,
      );
    });
    test('does not fire on a near miss', () =>
      expect(rulesBroken(setup, sound)).toEqual([]));
  },
);

test('a combination’s lesson occupies its linked classes and no others', () => {
  const withHistoryFor = (classId: string) =>
    rulesBroken(
      {
        classes: [...school().classes, combination('Band', ['8a', '8b'])],
        requirements: [
          requirement('m', { classId: 'band' }),
          requirement('h', { ...history, classId }),
        ],
      },
      [lesson('m', 1, 0), lesson('h', 1, 0, ben)],
    );
  expect(withHistoryFor('8b')).toEqual(['class-clash']);
  expect(withHistoryFor('8c')).toEqual([]);
});

test('an activity slot takes only a lesson fixed there, which counts towards its teacher’s limits', () => {
  const club = twice({ fixedSlots: [at(1, 6)] });
  const lessons = mathsAt([1, 5], [1, 6]);
  expect(rulesBroken(twice(), lessons)).toEqual(['slot-kind']);
  expect(rulesBroken(club, lessons)).toEqual([]);
  expect(
    rulesBroken(
      { ...club, ...ada({ maxPeriodsPerDay: 1, maxConsecutive: 1 }) },
      lessons,
    ),
  ).toEqual(['teacher-day-load', 'teacher-consecutive']);
});

test('doubles are separate pairs, each in one room', () => {
  const twoDoubles = twice({
    periodsPerWeek: 4,
    maxPerDay: 4,
    doublesPerWeek: 2,
  });
  expect(
    rulesBroken(twoDoubles, mathsAt([1, 0], [1, 1], [1, 2], [2, 0])),
  ).toEqual(['doubles-missing']);
  const roomy = twice({ doublesPerWeek: 1, roomIds: ['lab', 'hall'] });
  expect(
    rulesBroken(roomy, [
      lesson('m', 1, 0, lab),
      lesson('m', 1, 1, { roomId: 'hall' }),
    ]),
  ).toEqual(['doubles-missing']);
});

test('with no teacher named, the teacher must have the subject', () => {
  const setup = { ...maths({ teacherId: undefined }), ...specialists };
  expect(
    rulesBroken(setup, [lesson('m', 1, 0, { teacherId: 'cleo' })]),
  ).toEqual(['wrong-teacher']);
});

test('a lesson has a room exactly when its requirement lists some', () => {
  expect(rulesBroken(maths(), [lesson('m', 1, 0, lab)])).toEqual([
    'wrong-room',
  ]);
  expect(rulesBroken(maths({ roomIds: ['lab'] }), mathsAt([1, 0]))).toEqual([
    'wrong-room',
  ]);
});

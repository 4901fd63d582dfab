import { expect, test } from 'vitest';
import { precheck } from './precheck';
import {
  at,
  requirement,
  room,
  school,
  teacher,
  timesOf,
  week,
} from './test/builders';

const messagesOf = (findings: { message: string }[]) =>
  findings.map(finding => finding.message);

const firstPeriodsOnly = {
  unavailable: timesOf(school()).filter(time => time.slotIndex > 0),
};

test('what is missing is named, and nothing else is said until it is there', () => {
  expect(
    precheck(
      school({
        weekDays: [],
        teachers: [],
        requirements: [requirement('m', { teacherId: undefined })],
      }),
    ),
  ).toEqual({
    missing: ['timings', 'teachers'],
    problems: [],
    warnings: [],
  });
});

test('independent problems are listed together, each once', () => {
  const { problems } = precheck(
    school({
      teachers: [
        teacher('Ada', firstPeriodsOnly),
        teacher('Ben', { maxPeriodsPerWeek: 2 }),
        teacher('Cleo', { unavailable: [at(1, 0)] }),
      ],
      requirements: [
        requirement('m', { periodsPerWeek: 6, maxPerDay: 2 }),
        requirement('h', {
          subjectId: 'history',
          teacherId: 'ben',
          periodsPerWeek: 3,
        }),
        requirement('s', { subjectId: 'science', teacherId: undefined }),
        requirement('n', {
          classId: '8b',
          teacherId: 'cleo',
          fixedSlots: [at(1, 0)],
        }),
      ],
    }),
  );
  expect(messagesOf(problems)).toEqual([
    'Nobody teaches Science, so it has no teacher for 8A.',
    'Ben has 3 periods, but may teach only 2 a week.',
    '8B Maths is fixed to Monday, P1, 08:00–08:45, when Cleo is unavailable.',
    'Ada has 6 periods to teach, but is available for only 5.',
  ]);
  expect(problems[3].mentions).toEqual([
    { table: 'teachers', id: 'ada', name: 'Ada' },
  ]);
});

test('one mistake made for several classes is one problem', () => {
  const requirements = ['8a', '8b', '8c'].map(classId =>
    requirement(`m${classId}`, { classId, periodsPerWeek: 6 }),
  );
  expect(messagesOf(precheck(school({ requirements })).problems)).toEqual([
    '8A Maths needs 6 periods at no more than 1 a day, but the week has only 5 days. The same goes for 8B Maths and 8C Maths.',
  ]);
});

test('a teacher or room with no time to spare gets a warning', () => {
  const { problems, warnings } = precheck(
    school({
      teachers: [teacher('Ada', firstPeriodsOnly)],
      rooms: [room('Lab', firstPeriodsOnly)],
      requirements: [requirement('m', { periodsPerWeek: 5, roomIds: ['lab'] })],
    }),
  );
  expect(problems).toEqual([]);
  expect(messagesOf(warnings)).toEqual([
    'Ada has 5 periods to teach, and no time to spare.',
    'Lab is needed for 5 of its 5 periods.',
  ]);
});

test('a class with a full week gets none', () => {
  const requirements = ['ada', 'ben'].map(teacherId =>
    requirement(teacherId, { teacherId, periodsPerWeek: 5 }),
  );
  expect(
    precheck(school({ ...week(...Array(5).fill('tt')), requirements })),
  ).toEqual({ missing: [], problems: [], warnings: [] });
});

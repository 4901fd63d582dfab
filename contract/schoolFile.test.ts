import { expect, test } from 'vitest';
import { LIMITS } from './limits';
import { parseSchoolFile } from './schoolFile';

const lesson = {
  classId: 'a',
  subjectId: 'maths',
  periodsPerWeek: 2,
  maxPerDay: 2,
};

const FILE = {
  format: 1,
  name: 'Hill School',
  timezone: 'Europe/London',
  weekDays: [1],
  templates: [
    {
      id: 'day',
      name: 'Day',
      slots: [
        {
          index: 0,
          label: 'P1',
          start: '08:00',
          end: '08:45',
          kind: 'teaching',
        },
        {
          index: 1,
          label: 'P2',
          start: '08:45',
          end: '09:30',
          kind: 'teaching',
        },
      ],
    },
  ],
  dayAssignments: [{ weekday: 1, templateId: 'day' }],
  subjects: [{ id: 'maths', name: 'Maths', code: 'MA', colour: '#4F46E5' }],
  classes: [
    { id: 'a', name: '8A', stage: '' },
    { id: 'b', name: '8B', stage: '' },
    {
      id: 'year',
      name: 'Year 8',
      stage: '',
      isCombination: true,
      linkedClassIds: ['a', 'b'],
    },
  ],
  teachers: [{ id: 'ada', name: 'Ada', maxPeriodsPerWeek: 20 }],
  requirements: [
    { id: 'q1', ...lesson, allowDouble: true, doublesPerWeek: 1 },
    { id: 'q2', ...lesson, blockId: 'sets' },
    { id: 'q3', ...lesson, blockId: 'sets' },
  ],
};

function problemsOf(data: unknown) {
  const parsed = parseSchoolFile(data);
  return parsed.ok ? [] : parsed.problems;
}

function fileWith(path: string, value: unknown) {
  const file = structuredClone(FILE);
  const keys = path.match(/\w+/g)!;
  Reflect.set(
    keys.slice(0, -1).reduce((parent, key) => Reflect.get(parent, key), file),
    keys.at(-1)!,
    value,
  );
  return file;
}

test('a well-formed file passes even if it has no timetable, and unknown fields are dropped', () => {
  expect(parseSchoolFile({ ...FILE, notes: 'ours' })).toEqual({
    ok: true,
    school: { ...FILE, rooms: [] },
  });
});

test.each([[null], [[]], ['text'], [3]])('%j is not a school file', data => {
  expect(problemsOf(data)).toEqual([
    { path: '', message: 'This is not a school file.' },
  ]);
});

test('a problem names its row and field', () => {
  expect(problemsOf(fileWith('teachers[0].maxPeriodsPerWeek', '20'))).toEqual([
    {
      path: 'teachers[0].maxPeriodsPerWeek',
      message: 'Teachers, row 1 (“Ada”), maxPeriodsPerWeek: Must be a number.',
    },
  ]);
});

const monday = (slotIndex: number) => ({ weekday: 1, slotIndex });

test.each([
  ['format', 2, 'Must be 1'],
  ['name', undefined, 'required'],
  ['timezone', '+01:00', 'time zone by its name'],
  ['weekDays', [1, 1], 'listed twice'],
  ['templates[0].slots[1].index', 5, 'Must be 1'],
  ['templates[0].slots[1].start', '08:30', 'P2 starts before P1 ends'],
  ['templates[0].slots[1].end', '08:45', 'P2 must end after it starts'],
  ['templates[0].slots[1].end', '9.30', 'HH:MM'],
  ['dayAssignments[0].templateId', 'x', 'no template with the id “x”'],
  ['classes[2].id', 'a', 'already has the id “a”'],
  ['classes[2].linkedClassIds', ['a'], 'two or more'],
  ['classes[2].linkedClassIds', ['a', 'year'], 'Year 8 is a combination'],
  ['classes[2].unavailable', [monday(0)], 'Set them on its classes'],
  ['classes[0].linkedClassIds', ['b'], 'Only a combination'],
  ['teachers[0].email', 'ada', 'e-mail address'],
  ['teachers[0].subjectIds', ['x'], 'no subject'],
  ['teachers[0].unavailable', [monday(2)], 'Monday has slots 0 to 1 only'],
  [
    'teachers[0].unavailable',
    [{ weekday: 6, slotIndex: 0 }],
    'Saturday has no periods',
  ],
  ['teachers[0].name', 'a'.repeat(LIMITS.nameLength + 1), 'at most 200'],
  ['requirements[0].classId', 'x', 'no class'],
  ['requirements[0].teacherId', 'x', 'no teacher'],
  ['requirements[0].roomIds', ['x'], 'no room'],
  ['requirements[0].periodsPerWeek', 1.5, 'whole number'],
  ['requirements[0].fixedSlots', [monday(0), monday(0)], 'listed twice'],
  ['requirements[0].allowDouble', false, 'Allow double periods'],
  ['requirements[0].maxPerDay', 1, 'at least 2 periods a day'],
  ['requirements[0].doublesPerWeek', 2, 'at least 4 periods'],
  ['requirements[2].periodsPerWeek', 1, 'same as in “q2”'],
])('a bad %s is refused (%#)', (path, value, words) => {
  const [problem] = problemsOf(fileWith(path, value));
  expect(problem.path).toContain(path);
  expect(problem.message).toContain(words);
});

test.each([
  'templates',
  'subjects',
  'rooms',
  'classes',
  'teachers',
  'requirements',
] as const)('too many %s are refused before any row is read', table => {
  expect(
    problemsOf(fileWith(table, Array(LIMITS[table] + 1).fill(null))),
  ).toEqual([
    {
      path: table,
      message: `${table}: There can be at most ${LIMITS[table]}.`,
    },
  ]);
});

test('a school may have the most requirements and lessons, and not a lesson more', () => {
  const periodsPerWeek = LIMITS.lessons / LIMITS.requirements;
  const rows = Array.from({ length: LIMITS.requirements }, (_, i) => ({
    ...lesson,
    id: `q${i}`,
    periodsPerWeek,
  }));
  expect(problemsOf(fileWith('requirements', rows))).toEqual([]);
  rows[0].periodsPerWeek++;
  expect(problemsOf(fileWith('requirements', rows))[0].message).toContain(
    `at most ${LIMITS.lessons}`,
  );
});

test('a file full of faults reports the first fifty', () => {
  expect(problemsOf(fileWith('teachers', Array(1000).fill({})))).toHaveLength(
    50,
  );
});

import { type Edit, editDraft } from '@chalkweek/contract/api/edits';
import { getVersion } from '@chalkweek/contract/api/versions';
import type { Lesson } from '@chalkweek/contract/timetable';
import { amended } from '@chalkweek/engine/edit/amend';
import { reversed } from '@chalkweek/engine/edit/apply';
import { validate } from '@chalkweek/engine/validate';
import { expect, test } from 'vitest';
import { changeSetup } from '../setup/changeSetup';
import { smallSchool, smallTimetable } from '../test/smallSchool';
import { serverForSuite } from '../test/suite';

const { app, make } = await serverForSuite();

const lessonsOf = (id: string) =>
  smallTimetable().filter(lesson => lesson.requirementId === id);
const [maths] = lessonsOf('9a-maths');
const change = (lesson: Lesson, to: Partial<Lesson>): Edit => ({
  removed: [lesson],
  added: [{ ...lesson, ...to }],
});

async function openDraft(setup = smallSchool()) {
  const school = await make.school({ setup });
  const params = { versionId: await school.draft() };
  const read = () => school.admin.call(getVersion, { params });
  return {
    school,
    read,
    async send(body: Edit, user = school.admin) {
      const reply = await user.send(editDraft, { params, body });
      return reply.statusCode === 204
        ? 'saved'
        : `${reply.statusCode} ${reply.json().reason}`;
    },
    async brokenRules() {
      const draft = await read();
      return validate(draft.school, draft.lessons).violations.map(
        ({ rule }) => rule,
      );
    },
  };
}

test('a move is saved, and the same move made on an old copy is not', async () => {
  const { send, read } = await openDraft();
  expect(await send(change(maths, { slotIndex: 4 }))).toBe('saved');
  expect(await send(change(maths, { slotIndex: 5 }))).toMatch(
    '409 Someone else',
  );
  const { lessons } = await read();
  expect(lessons).toHaveLength(30);
  expect(lessons).toContainEqual({
    ...maths,
    slotIndex: 4,
    id: expect.any(String),
  });
});

test.each([
  [{ slotIndex: 1 }, 'Ada Okafor already teaches 9B Mathematics on Monday, P2'],
  [{ slotIndex: 20 }, 'a period that no longer exists'],
  [{ weekday: 2, slotIndex: 5 }, 'may have only 1 a day'],
  [{ roomId: 'nowhere' }, 'has been removed'],
  [{ teacherId: 'nobody' }, 'has been removed'],
  [{ requirementId: 'nothing' }, 'no longer in the curriculum'],
])('%o is refused, and nothing changes', async (to, reason) => {
  const { send, read } = await openDraft();
  const before = await read();
  expect(await send(change(maths, to))).toMatch(new RegExp(`^422 .*${reason}`));
  expect(await read()).toEqual(before);
});

test('two admins editing at once cannot make a clash between them', async () => {
  const { school, send, brokenRules } = await openDraft();
  const { orgId, schoolId } = school;
  const colleague = await make.user([
    { role: 'school_admin', orgId, schoolId },
  ]);
  const races = [0, 1, 2, 3, 4].map(day =>
    Promise.all([
      send(change(lessonsOf('9a-maths')[day], { slotIndex: 4 })),
      send(change(lessonsOf('9b-maths')[day], { slotIndex: 4 }), colleague),
    ]),
  );
  for (const answers of await Promise.all(races)) {
    expect(answers.sort()).toEqual([
      expect.stringMatching('422 Ada Okafor already teaches'),
      'saved',
    ]);
  }
  expect(await brokenRules()).toEqual([]);
});

test('a parked lesson that two admins place at once is placed once', async () => {
  const { send, brokenRules } = await openDraft();
  expect(await send({ removed: [maths], added: [] })).toBe('saved');
  expect(await brokenRules()).toEqual(['periods-per-week']);
  const answers = await Promise.all(
    [3, 5].map(slotIndex =>
      send({ removed: [], added: [{ ...maths, slotIndex }] }),
    ),
  );
  expect(answers.sort()).toEqual([
    '422 9A Mathematics needs 5 periods a week, but has 6',
    'saved',
  ]);
  expect(await brokenRules()).toEqual([]);
});

test('a draft that the set-up has broken can be mended a step at a time', async () => {
  const setup = smallSchool();
  setup.teachers[0].unavailable = [1, 2].map(weekday => ({
    weekday,
    slotIndex: 0,
  }));
  const { send, brokenRules } = await openDraft(setup);
  expect(await send(change(maths, { slotIndex: 4 }))).toBe('saved');
  expect(await brokenRules()).toEqual(['teacher-unavailable']);
});

test('an edit is judged by a set-up that changed since the last one', async () => {
  const { school, send } = await openDraft();
  const move = change(maths, { slotIndex: 4 });
  expect(await send(move)).toBe('saved');
  await app.services.db.transaction(tx =>
    changeSetup(tx, school.schoolId, setup => {
      setup.teachers[0].unavailable = [{ weekday: 1, slotIndex: 0 }];
      return setup;
    }),
  );
  expect(await send(reversed(move))).toMatch('422 Ada Okafor is unavailable');
});

test('a locked lesson stays until it is unlocked', async () => {
  const { send } = await openDraft();
  const lock = change(maths, { locked: true });
  expect(await send(lock)).toBe('saved');
  expect(await send(change(lock.added[0], { slotIndex: 4 }))).toMatch(
    'is locked',
  );
  expect(await send(reversed(lock))).toBe('saved');
  expect(await send(change(maths, { slotIndex: 4 }))).toBe('saved');
});

test('a new teacher takes the lessons and the requirement together, or neither', async () => {
  const setup = smallSchool();
  setup.teachers.push({ id: 't4', name: 'Dev Rao', maxPeriodsPerWeek: 5 });
  const { send, read, brokenRules } = await openDraft(setup);
  const giveTo = (to: string) => ({
    ...amended(lessonsOf('9a-maths'), { teacherId: to }),
    staffing: { requirementId: '9a-maths', from: 't1', to },
  });
  const named = async () => (await read()).school.requirements[0].teacherId;

  expect(await send(giveTo('t3'))).toMatch('422 Chen Wei already teaches');
  expect(await send({ ...giveTo('t4'), removed: [], added: [] })).toMatch(
    '422',
  );
  expect(await named()).toBe('t1');
  expect(await send(giveTo('t4'))).toBe('saved');
  expect(await named()).toBe('t4');
  expect(await brokenRules()).toEqual([]);
  expect(await send(reversed(giveTo('t4')))).toBe('saved');
  expect(await named()).toBe('t1');
});

test('a published version cannot be edited', async () => {
  const school = await make.school();
  const params = { versionId: await school.published() };
  await expect(
    school.admin.call(editDraft, {
      params,
      body: change(maths, { slotIndex: 4 }),
    }),
  ).rejects.toThrow(/409.*never change/);
});

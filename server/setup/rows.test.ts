import { resources } from '@chalkweek/contract/api/setup';
import { listMembers } from '@chalkweek/contract/api/team';
import { getVersion } from '@chalkweek/contract/api/versions';
import { ROW_LISTS } from '@chalkweek/contract/school';
import { expect, test } from 'vitest';
import { minutesFromNow } from '../clock';
import { substitutions } from '../cover/tables';
import { serverForSuite } from '../test/suite';
import { editing } from './test/editing';
import { NEW_ROWS } from './test/newRows';

const { make, db, clock } = await serverForSuite();
const school = async () => editing(await make.school());
const firstSlotOn = weekday => ({ weekday, slotIndex: 0 });

test.each(ROW_LISTS)('%s can be added, listed and deleted', async list => {
  const { add, remove, row, admin, params } = await school();
  const { id, updatedAt } = (await add(list, NEW_ROWS[list])).json();
  const listed = await admin.call(resources[list].list, { params });
  expect(listed.at(-1)).toMatchObject({ ...NEW_ROWS[list], id, updatedAt });
  await remove(list, id);
  expect(await row(list, id)).toBeUndefined();
  expect((await remove(list, id)).statusCode).toBe(404);
});

test.each([
  [
    'templates',
    {
      slots: [{ label: 'P1', start: '09:00', end: '08:00', kind: 'teaching' }],
    },
    'slots.0.end',
  ],
  ['subjects', { name: ' mathematics ' }, 'name'],
  [
    'rooms',
    { unavailable: [{ weekday: 1, slotIndex: 9 }] },
    'unavailable.0.slotIndex',
  ],
  [
    'classes',
    { isCombination: true, linkedClassIds: ['9a'] },
    'linkedClassIds',
  ],
  ['teachers', { subjectIds: ['latin'] }, 'subjectIds.0'],
  ['requirements', { teacherId: 'nobody' }, 'teacherId'],
  ['requirements', { allowDouble: true, maxPerDay: 1 }, 'maxPerDay'],
  ['requirements', { fixedSlots: [1, 2, 3].map(firstSlotOn) }, 'fixedSlots'],
  [
    'requirements',
    { fixedSlots: [firstSlotOn(1)], unavailable: [firstSlotOn(1)] },
    'fixedSlots',
  ],
  ['requirements', { doublesPerWeek: 2 }, 'doublesPerWeek'],
  ['requirements', { runsWith: ['9b-english'] }, 'periodsPerWeek'],
])('%s: %j is refused at %s', async (list, fault, field) => {
  const { add, read } = await school();
  const before = await read();
  const answer = await add(list, { ...NEW_ROWS[list], ...fault });
  expect(answer.statusCode).toBe(422);
  expect(Object.keys(answer.json().fields)).toEqual([field]);
  expect(await read()).toEqual(before);
});

test('of two edits of one copy, the second is refused and shown the first', async () => {
  const { edit, row } = await school();
  const { updatedAt } = await row('rooms', 'lab');
  const answers = await Promise.all(
    [10, 20].map(capacity => edit('rooms', 'lab', { capacity, updatedAt })),
  );
  const refused = answers.filter(({ statusCode }) => statusCode === 409);
  expect(refused.map(answer => answer.json().current)).toEqual([
    await row('rooms', 'lab'),
  ]);
});

test('a deletion is refused with what uses the row', async () => {
  const { add, remove } = await school();
  await add('classes', {
    name: 'Band',
    stage: '',
    isCombination: true,
    linkedClassIds: ['9a', '9b'],
  });
  const usesOf = async (list, id) => (await remove(list, id)).json().problems;
  expect(await usesOf('rooms', 'lab')).toEqual(['9A Science', '9B Science']);
  expect(await usesOf('subjects', 'maths')).toContain('Ada Okafor');
  expect(await usesOf('classes', '9a')).toContain('Band');
  expect(await usesOf('teachers', 't2')).toContain('9B English');
  expect(await usesOf('templates', 'day')).toContain('Friday');
});

test('the published version holds a teacher, and history does not', async () => {
  const { remove, published } = await school();
  await published();
  await remove('requirements', '9a-english');
  await remove('requirements', '9b-english');
  expect((await remove('teachers', 't2')).json().problems).toEqual([
    'published version 1',
  ]);
  await published([], '2020-02-03');
  expect((await remove('teachers', 't2')).statusCode).toBe(204);
});

test.each([
  [60, 422],
  [-60, 204],
])(
  'deleting a substitute whose cover ends in %i minutes gives %i',
  async (minutes, status) => {
    const { add, remove, published, admin, schoolId } = await school();
    const { lessons } = await admin.call(getVersion, {
      params: { versionId: await published() },
    });
    const { id } = (await add('teachers', NEW_ROWS.teachers)).json();
    const endsAt = minutesFromNow(clock, minutes);
    await db.insert(substitutions).values({
      schoolId,
      lessonId: lessons[0].id,
      lesson: {},
      date: endsAt.slice(0, 10),
      endsAt,
      absentTeacherId: 't1',
      absentTeacherName: 'Ada Okafor',
      substituteTeacherId: id,
      substituteTeacherName: 'Dara Novak',
      score: 50,
    });
    expect((await remove('teachers', id)).statusCode).toBe(status);
  },
);

test('a new address is invited, and one that a colleague has saves nothing', async () => {
  const { add, edit, row, admin, params } = await school();
  const email = `dara-${params.schoolId}@example.org`;
  await add('teachers', { ...NEW_ROWS.teachers, email });
  expect(await admin.call(listMembers, { params })).toContainEqual(
    expect.objectContaining({
      email,
      teacherName: 'Dara Novak',
      status: 'invited',
    }),
  );
  expect(
    (await edit('teachers', 't2', { email })).json().fields,
  ).toHaveProperty('email');
  expect(await row('teachers', 't2')).not.toHaveProperty('email');
});

test('a combination never links another, whichever is made first', async () => {
  const { add, edit } = await school();
  const combining = (...linkedClassIds) => ({
    stage: '',
    isCombination: true,
    linkedClassIds,
  });
  const band = (
    await add('classes', { name: 'Band', ...combining('9a', '9b') })
  ).json();
  const other = (await add('classes', NEW_ROWS.classes)).json();
  const nested = await add('classes', {
    name: 'Choir',
    ...combining(band.id, other.id),
  });
  expect(nested.json().reason).toMatch(/^Band is a combination/);
  const turned = await edit('classes', '9a', combining('9b', other.id));
  expect(turned.json().fields.isCombination).toMatch(/^Band links this class/);
});

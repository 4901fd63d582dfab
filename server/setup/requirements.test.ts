import { copyRequirements } from '@chalkweek/contract/api/setup';
import { expect, test } from 'vitest';
import { serverForSuite } from '../test/suite';
import { editing } from './test/editing';
import { NEW_ROWS } from './test/newRows';

const { make } = await serverForSuite();
const school = async () => editing(await make.school());

test.each([
  [{ periodsPerWeek: 5 }, { maxPerDay: 1 }],
  [{ periodsPerWeek: 11 }, { maxPerDay: 3 }],
  [{ doublesPerWeek: 1 }, { maxPerDay: 2, allowDouble: true }],
])('%j defaults to %j', async (given, expected) => {
  const { add, row } = await school();
  const { id } = (
    await add('requirements', { ...NEW_ROWS.requirements, ...given })
  ).json();
  expect(await row('requirements', id)).toMatchObject(expected);
});

test('a block is joined whole, changes together, and is left one at a time', async () => {
  const { edit, read } = await school();
  const members = async () =>
    (await read()).requirements.filter(row => row.blockId);
  await edit('requirements', '9a-maths', { runsWith: ['9a-english'] });
  await edit('requirements', '9a-science', { runsWith: ['9a-english'] });
  await edit('requirements', '9a-maths', { periodsPerWeek: 3 });
  expect((await members()).map(row => row.periodsPerWeek)).toEqual([3, 3, 3]);

  await edit('requirements', '9a-maths', { runsWith: [], periodsPerWeek: 4 });
  expect((await members()).map(row => row.periodsPerWeek)).toEqual([3, 3]);
  await edit('requirements', '9a-english', { runsWith: [] });
  expect(await members()).toEqual([]);
});

test('a copy skips the subjects that a class has, and gets blocks of its own', async () => {
  const { add, edit, read, admin, schoolId } = await school();
  const { id: classId } = (await add('classes', NEW_ROWS.classes)).json();
  await add('requirements', { ...NEW_ROWS.requirements, classId });
  await edit('requirements', '9a-science', { runsWith: ['9a-english'] });
  const copy = () =>
    admin.call(copyRequirements, {
      params: { schoolId, id: '9a' },
      body: { classIds: [classId], keepTeachers: false },
    });
  expect([await copy(), await copy()]).toEqual([{ added: 2 }, { added: 0 }]);

  const { requirements } = await read();
  const block = requirements.filter(
    row => row.blockId === requirements.at(-1).blockId,
  );
  expect(block.map(row => [row.classId, row.subjectId, row.teacherId])).toEqual(
    [
      [classId, 'english', undefined],
      [classId, 'science', undefined],
    ],
  );
});

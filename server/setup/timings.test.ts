import { assignDay } from '@chalkweek/contract/api/setup';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { smallSchool } from '../test/smallSchool';
import { serverForSuite } from '../test/suite';
import { editing } from './test/editing';
import { withTemplate } from './timings';

const { make } = await serverForSuite();

const at = (weekday, slotIndex) => ({ weekday, slotIndex });
const [{ slots: SLOTS, name }] = smallSchool().templates;
const ASSEMBLY = {
  label: 'Assembly',
  start: '07:30',
  end: '08:00',
  kind: 'activity',
};

async function markedSchool() {
  const setup = smallSchool();
  setup.teachers[0].unavailable = [at(5, 1)];
  setup.teachers[1].unavailable = SLOTS.map(({ index }) => at(5, index));
  setup.requirements[0].fixedSlots = [at(1, 0), at(5, 5)];
  return editing(await make.school({ setup }));
}

test('marks follow their period past a new slot, and a day off stays whole', async () => {
  const { edit, read } = await markedSchool();
  await edit('templates', 'day', { slots: [ASSEMBLY, ...SLOTS] });
  const { teachers, requirements } = await read();
  expect(teachers[0].unavailable).toEqual([at(5, 2)]);
  expect(teachers[1].unavailable).toHaveLength(7);
  expect(requirements[0].fixedSlots).toEqual([at(1, 1), at(5, 6)]);
});

test('a day given a shorter template names what would be lost, and waits for a yes', async () => {
  const { add, read, admin, params } = await markedSchool();
  const periods = SLOTS.slice(0, 3).map(slot => ({
    ...slot,
    label: `Lesson ${slot.index + 1}`,
  }));
  const { id } = (
    await add('templates', { name: 'Short', slots: [ASSEMBLY, ...periods] })
  ).json();
  const before = await read();
  const assign = dropLost =>
    admin.send(assignDay, {
      params,
      body: { ...before.dayAssignments[4], templateId: id, dropLost },
    });

  expect((await assign(false)).json().problems).toEqual([
    '9A Mathematics is fixed on Friday P6',
  ]);
  expect(await read()).toEqual(before);

  await assign(true);
  const { teachers, requirements } = await read();
  expect(teachers[0].unavailable).toEqual([at(5, 2)]);
  expect(requirements[0].fixedSlots).toEqual([at(1, 0)]);
  expect((await assign(true)).statusCode).toBe(409);
});

test('whatever slots are removed or renamed, the marks that remain keep their start times', () => {
  const kept = fc.subarray(SLOTS, { minLength: 1 });
  fc.assert(
    fc.property(fc.subarray(SLOTS), kept, (marked, slots) => {
      const school = smallSchool();
      school.rooms[0].unavailable = marked.map(({ index }) => at(2, index));
      const renumbered = slots.map((slot, position) => ({
        ...slot,
        label: `P${position + 1}`,
      }));
      const { rooms } = withTemplate(school, 'day', {
        name,
        slots: renumbered,
        dropLost: true,
      }).school;
      expect(rooms[0].unavailable.map(time => slots[time.slotIndex])).toEqual(
        marked.filter(slot => slots.includes(slot)),
      );
    }),
    { seed: 5 },
  );
});

import { expect, test } from 'vitest';
import { describeChange } from './describeChange';

const names = { room: id => `Room ${id}`, teacher: id => `Teacher ${id}` };
const first = { label: 'P1', start: '08:00', end: '08:45', kind: 'teaching' };
const second = { ...first, label: 'P2', start: '08:45', end: '09:30' };

test.each([
  [
    { maxDaysPerWeek: 3 },
    { maxDaysPerWeek: 4 },
    ['Maximum days a week: 3 → 4'],
  ],
  [{ teacherId: 'A' }, {}, ['Teacher: Teacher A → none']],
  [
    { roomIds: ['1', '2'] },
    { roomIds: ['3', '1'] },
    ['Rooms: remove Room 2', 'Rooms: add Room 3'],
  ],
  [
    { slots: [first] },
    { slots: [first, second] },
    [expect.stringMatching(/add P2.*08:45–09:30/)],
  ],
  [{ allowDouble: false, roomIds: [] }, {}, []],
])('%j to %j', (before, after, lines) => {
  expect(describeChange(names, before, after)).toEqual(lines);
});

import { addDays } from '@chalkweek/contract/calendar';
import { todayIn } from './dates';
import { sortNaturally } from './names';

test("today is the school's date", () => {
  const now = new Date('2027-01-04T11:30:00Z');
  expect(todayIn('Pacific/Auckland', now)).toBe('2027-01-05');
  expect(todayIn('America/Lima', now)).toBe('2027-01-04');
});

test('days are added across a clock change and a month', () => {
  expect(addDays('2027-03-27', 5)).toBe('2027-04-01');
});

test('9A sorts before 10A', () => {
  expect(sortNaturally(['10A', '9b', '9A'], name => name)).toEqual([
    '9A',
    '9b',
    '10A',
  ]);
});

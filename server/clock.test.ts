import { expect, test } from 'vitest';
import { schoolToday } from './clock';

test.each([
  ['2027-01-07T12:00:00Z', 'Pacific/Auckland', '2027-01-08'],
  ['2027-01-07T03:00:00Z', 'America/Los_Angeles', '2027-01-06'],
  ['2027-03-27T23:30:00Z', 'Europe/London', '2027-03-27'],
  ['2027-03-28T23:30:00Z', 'Europe/London', '2027-03-29'],
])('at %s the date in %s is %s', (instant, timezone, date) => {
  expect(schoolToday({ now: () => new Date(instant) }, { timezone })).toBe(
    date,
  );
});

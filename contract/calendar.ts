import moment from 'moment';

// A date on a school's calendar is YYYY-MM-DD text, so no zone can shift it.
export const DATE_FORMAT = 'YYYY-MM-DD';
const SUNDAY = 7;

const day = (date: string) => moment.utc(Date.parse(date));

export const addDays = (date: string, days: number) =>
  day(date).add(days, 'days').format(DATE_FORMAT);

export const daysBetween = (from: string, to: string) =>
  day(to).diff(day(from), 'days');

/** Both ends are included. */
export const datesFromTo = (from: string, to: string) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, days) =>
    addDays(from, days),
  );

/** 1 is Monday. */
export const weekdayOf = (date: string) => day(date).isoWeekday();

/** "Mon 4 Jan 2027" */
export const formatDate = (date: string) => day(date).format('ddd D MMM YYYY');

/** "4 Jan" */
export const formatDayAndMonth = (date: string) => day(date).format('D MMM');

/** Monday, unless a run of school days goes through Sunday: then that run's first. */
export function firstWeekday(weekDays: readonly number[]) {
  let lastDayOff = SUNDAY;
  while (weekDays.includes(lastDayOff)) lastDayOff--;
  return (lastDayOff % 7) + 1;
}

/** The first date of the school week that holds a date. */
export const weekStartOf = (date: string, weekDays: readonly number[]) =>
  addDays(date, -((weekdayOf(date) - firstWeekday(weekDays) + 7) % 7));

/** Of timetables in the order in which they take over, the one that holds on a date. */
export const holdingOn = <Dated extends { startDate: string }>(
  timetables: readonly Dated[],
  date: string,
) => timetables.filter(({ startDate }) => startDate <= date).pop();

import type { DateRange, Leave, Timings } from './api/leave';
import { datesFromTo, holdingOn, weekdayOf } from './calendar';
import type { Slot } from './school';
import { t } from './words';

export const overlaps = (a: Slot, b: Slot) =>
  a.start < b.end && b.start < a.end;

export const spans = ({ startDate, endDate }: DateRange, date: string) =>
  startDate <= date && date <= endDate;

/** By the clock, so part-day leave means the same hours under a later timetable. */
export const isAwayIn = (
  leave: DateRange & Pick<Leave, 'slots'>,
  date: string,
  slot: Slot,
) =>
  spans(leave, date) &&
  (leave.slots?.some(picked => overlaps(picked, slot)) ?? true);

/** Leave that began before today is on record, and only an admin can undo it. */
export const teacherMayCancel = (
  { status, startDate }: Pick<Leave, 'status' | 'startDate'>,
  today: string,
) => status === 'requested' || (status === 'approved' && startDate >= today);

export function schoolDayOn(timings: readonly Timings[], date: string) {
  const weekday = weekdayOf(date);
  return holdingOn(timings, date)?.days.find(day => day.weekday === weekday);
}

/** The slots that part-day leave on some dates is picked from, or why there are none. */
export function partDayChoices(
  timings: readonly Timings[],
  { startDate, endDate }: DateRange,
): { slots: Slot[]; problem?: string } {
  const days = datesFromTo(startDate, endDate).flatMap(
    date => schoolDayOn(timings, date) ?? [],
  );
  if (days.length === 0)
    return { slots: [], problem: t('cover.refused.noPeriods') };
  const clocks = new Set(days.map(day => JSON.stringify(day.slots)));
  return clocks.size > 1
    ? { slots: [], problem: t('cover.refused.mixedClocks') }
    : { slots: days[0].slots.filter(({ kind }) => kind !== 'break') };
}

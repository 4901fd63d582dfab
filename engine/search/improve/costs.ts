import { sumBy } from '@chalkweek/contract/collections';
import { SCORE_WEIGHTS } from '@chalkweek/contract/timetable';
import { countBits, highestBit, type Week } from '../bits';

const { classGaps, unevenDays, teacherGaps, longDays, missedDays, closePairs } =
  SCORE_WEIGHTS;
const SUNDAY_AND_MONDAY = 0b1000001;

const slotsBeforeLast = (taken: number) => (1 << highestBit(taken | 1)) - 1;

/** `open` is the day's available teaching slots, and `even` the even day's length. */
export function classDayCost(
  taken: number,
  open: number,
  even: number,
): number {
  const gaps = countBits(open & ~taken & slotsBeforeLast(taken));
  const periods = countBits(taken & open);
  const uneven =
    periods >= even - 1
      ? Math.max(0, periods - even)
      : Math.min(even - 1, countBits(open)) - periods;
  return classGaps * gaps + unevenDays * uneven;
}

export function teacherDayCost(
  taken: number,
  open: number,
  even: number,
): number {
  // Negating sets exactly the free slots after the first lesson, and that lesson.
  const gaps = countBits(open & ~taken & -taken & slotsBeforeLast(taken));
  const excess = Math.max(0, countBits(taken & open) - even - 1);
  return teacherGaps * gaps + longDays * excess;
}

/** `days` has a bit for each day on which the course meets. */
export function courseCost(
  days: number,
  meetings: number,
  teachingDays: number,
): number {
  const used = countBits(days);
  const isClosePair =
    meetings === 2 &&
    used === 2 &&
    ((days & (days >> 1)) !== 0 || days === SUNDAY_AND_MONDAY);
  return isClosePair
    ? closePairs
    : missedDays * Math.max(0, Math.min(meetings, teachingDays) - used);
}

/** The shortest day at which `periods` fit into the roomiest `days` of `open`. */
export function evenDayOf(open: Week, days: number, periods: number): number {
  const room = open
    .map(countBits)
    .sort((a, b) => b - a)
    .slice(0, days);
  const fitting = (length: number) =>
    sumBy(room, slots => Math.min(slots, length));
  let even = 0;
  while (even < room[0] && fitting(even) < periods) even++;
  return even;
}

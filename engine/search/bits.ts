import type { Time } from '@chalkweek/contract/school';

// A day is the bits of one integer, slot 0 lowest. A time is day × 32 + slot,
// and a cell, one resource's day, is resource × 8 + day.

export const DAYS = 7;
export const CELLS_PER_RESOURCE = 8;
export const TIMES_PER_RESOURCE = 256;
export const NONE = -1;

export const timeAt = (day: number, slot: number) => (day << 5) | slot;
export const dayOf = (time: number) => time >> 5;
export const slotOf = (time: number) => time & 31;
export const cellOf = (resource: number, day: number) => (resource << 3) | day;
export const resourceOfCell = (cell: number) => cell >> 3;
export const dayOfCell = (cell: number) => cell & 7;

export const encodeTime = ({ weekday, slotIndex }: Time) =>
  timeAt(weekday - 1, slotIndex);

export const decodeTime = (time: number): Time => ({
  weekday: dayOf(time) + 1,
  slotIndex: slotOf(time),
});

/** The slots that `length` periods from `start` take on their day. */
export const spanOf = (start: number, length: number) =>
  ((1 << length) - 1) << slotOf(start);

export const highestBit = (mask: number) => 31 - Math.clz32(mask);
export const lowestBit = (mask: number) => highestBit(mask & -mask);

export function countBits(mask: number): number {
  const pairs = mask - ((mask >> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}

/** The unbroken run of `mask` that holds `span`. */
export function runAround(mask: number, span: number): number {
  let run = span;
  for (;;) {
    const wider = (run | (run << 1) | (run >> 1)) & mask;
    if (wider === run) return run;
    run = wider;
  }
}

/** How many separate pairs of neighbouring slots `mask` holds. */
export function countPairs(mask: number): number {
  let pairs = 0;
  for (let starts = mask & (mask >> 1); starts !== 0; pairs++) {
    starts &= ~(3 << lowestBit(starts));
  }
  return pairs;
}

/** One mask a day. */
export type Week = number[];

export function weekOf(times: readonly Time[] = []): Week {
  const week = [0, 0, 0, 0, 0, 0, 0];
  for (let i = 0; i < times.length; i++) {
    week[times[i].weekday - 1] |= 1 << times[i].slotIndex;
  }
  return week;
}

export const countWeek = (week: Week) =>
  week.reduce((sum, mask) => sum + countBits(mask), 0);

/** Every time at which `length` periods in a row fit into `week`. */
export function startsIn(week: Week, length: number): number[] {
  const starts: number[] = [];
  for (let day = 0; day < DAYS; day++) {
    let mask = week[day] & (week[day] >> (length - 1));
    for (; mask !== 0; mask &= mask - 1) {
      starts.push(timeAt(day, lowestBit(mask)));
    }
  }
  return starts;
}

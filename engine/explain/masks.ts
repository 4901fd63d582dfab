import { sumBy } from '@chalkweek/contract/collections';
import type { Time } from '@chalkweek/contract/school';
import { decodeTime, startsIn, type Week } from '../search/bits';

/** Positions in a `Week`, Monday first. */
export const EACH_DAY = [0, 1, 2, 3, 4, 5, 6];

export const total = (amounts: readonly number[]) =>
  sumBy(amounts, amount => amount);

export const totalOfLargest = (amounts: readonly number[], count = Infinity) =>
  total(
    count < amounts.length
      ? [...amounts].sort((a, b) => b - a).slice(0, count)
      : amounts,
  );

export const timesIn = (week: Week): Time[] =>
  startsIn(week, 1).map(decodeTime);

export function unionOf(weeks: readonly Week[]): Week {
  const union = [0, 0, 0, 0, 0, 0, 0];
  for (const week of weeks) {
    for (let day = 0; day < union.length; day++) union[day] |= week[day];
  }
  return union;
}

/** The most slots of `mask` that can be used with no more than `run` in a row. */
export function mostInRuns(mask: number, run: number): number {
  let used = 0;
  for (let inRow = 0; mask !== 0; mask >>= 1) {
    inRow = mask & 1 && inRow < run ? inRow + 1 : 0;
    if (inRow > 0) used++;
  }
  return used;
}

export function longestRun(mask: number): number {
  let length = 0;
  for (; mask !== 0; length++) mask &= mask >> 1;
  return length;
}

/** The free slots that would join `busy` ones into more than `run` in a row. */
export function slotsPastRun(busy: number, run: number): number {
  let past = 0;
  for (
    let beside = ((busy << 1) | (busy >> 1)) & ~busy;
    beside !== 0;
    beside &= beside - 1
  ) {
    const slot = beside & -beside;
    if (longestRun(busy | slot) > run) past |= slot;
  }
  return past;
}

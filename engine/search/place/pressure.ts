import { countWeek, DAYS, weekOf, type Week } from '../bits';
import type { Model } from '../model/types';

const TIGHTNESS_POWER = 1.2;
const POOL_TIGHTNESS = 0.4;
const SIZE_POWER = 0.75;
const LEAST_SIZE = 0.25;

export interface Pressure {
  /** The slots that any of the resource's meetings could take. */
  usable: Week;
  /** The share of them that must be taken. */
  tightness: number;
}

/** By resource: how full its week has to be. */
export function pressuresOf({ resources, units }: Model): Pressure[] {
  const usable = resources.map(() => weekOf());
  const periods = new Int32Array(resources.length);
  for (const unit of units) {
    for (const resource of unit.uses) {
      if (resource === unit.resource) continue;
      periods[resource] += unit.periods;
      for (let day = 0; day < DAYS; day++)
        usable[resource][day] |= unit.open[day];
    }
  }
  return usable.map((week, resource) => ({
    usable: week,
    tightness:
      periods[resource] && Math.min(1, periods[resource] / countWeek(week)),
  }));
}

/** By meeting: how much scarce time it takes. One period of a full class and a full teacher is 1. */
export function sizesOf(
  { meetings, units }: Model,
  pressures: Pressure[],
): Float64Array {
  const scarcity = pressures.map(
    ({ tightness }) => tightness ** TIGHTNESS_POWER,
  );
  const sizes = new Float64Array(meetings.length);
  for (const unit of units) {
    let scarce = unit.pools.length * POOL_TIGHTNESS;
    for (const resource of unit.uses) scarce += scarcity[resource];
    for (const { index, length } of unit.meetings) {
      sizes[index] = Math.max(
        LEAST_SIZE,
        ((length * scarce) / 2) ** SIZE_POWER,
      );
    }
  }
  return sizes;
}

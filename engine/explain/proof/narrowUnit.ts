import { countBits } from '../../search/bits';
import { EACH_DAY, mostInRuns, total } from '../masks';
import { doublesOn, type Unit } from '../units';
import type { Bounds } from './bounds';

function narrowSlots(unit: Unit, day: number, bounds: Bounds) {
  const taken = unit.taken[day];
  if (!unit.allowDouble)
    bounds.keepOpen(unit, day, ~((taken << 1) | (taken >> 1)));
  if (countBits(taken) >= unit.most[day]) bounds.keepOpen(unit, day, taken);
  const open = unit.open[day];
  bounds.atLeast(unit, day, countBits(taken));
  bounds.atMost(
    unit,
    day,
    unit.allowDouble ? countBits(open) : mostInRuns(open, 1),
  );
  if (unit.least[day] >= countBits(open)) bounds.take(unit, day, open);
}

/** A day takes what the others cannot, and no more than they leave. */
function narrowDays(unit: Unit, bounds: Bounds) {
  const spare = total(unit.most) - unit.periods;
  const unsettled = unit.periods - total(unit.least);
  for (const day of EACH_DAY) {
    const least = unit.least[day];
    bounds.atLeast(unit, day, unit.most[day] - spare);
    bounds.atMost(unit, day, least + unsettled);
  }
}

const pairable = ({ starts }: Unit, day: number) =>
  starts[day] | (starts[day] << 1);

function narrowDoubles(unit: Unit, bounds: Bounds): boolean {
  for (const day of EACH_DAY) {
    const { open, taken, most } = unit;
    bounds.keepStarts(
      unit,
      day,
      most[day] < 2 ? 0 : open[day] & (open[day] >> 1),
    );
    if (most[day] - countBits(taken[day]) < 2) {
      bounds.keepStarts(unit, day, taken[day] | (taken[day] >> 1));
    }
  }
  const doubles = EACH_DAY.map(day => doublesOn(unit, day));
  const lone = EACH_DAY.map(day =>
    countBits(unit.taken[day] & ~pairable(unit, day)),
  );
  const singles = EACH_DAY.map(day =>
    Math.max(lone[day], unit.least[day] - 2 * doubles[day]),
  );
  const spareDoubles = total(doubles) - unit.doubles;
  const spareSingles = unit.periods - 2 * unit.doubles - total(singles);
  if (spareDoubles < 0 || spareSingles < 0) return false;

  for (const day of EACH_DAY) {
    const certain = 2 * Math.max(0, doubles[day] - spareDoubles) + lone[day];
    const mostSingles = singles[day] + spareSingles;
    bounds.atLeast(unit, day, certain);
    bounds.atMost(unit, day, 2 * doubles[day] + mostSingles);
    if (mostSingles === 0)
      bounds.atLeast(unit, day, unit.least[day] + (unit.least[day] % 2));
    if (mostSingles === lone[day] || certain === unit.most[day]) {
      bounds.keepOpen(unit, day, unit.taken[day] | pairable(unit, day));
    }
  }
  return true;
}

/** Draws what follows from a unit's own rules. False if they cannot be kept. */
export function narrowUnit(unit: Unit, bounds: Bounds): boolean {
  for (const day of EACH_DAY) narrowSlots(unit, day, bounds);
  narrowDays(unit, bounds);
  if (unit.doubles > 0 && !narrowDoubles(unit, bounds)) return false;
  const { open, taken, least, most } = unit;
  return EACH_DAY.every(
    day => (taken[day] & ~open[day]) === 0 && least[day] <= most[day],
  );
}

import { cellOf, countBits, DAYS, NONE, runAround } from '../bits';
import { UNLIMITED } from '../model/resources';
import type { Resource } from '../model/types';
import type { Victims } from './victims';

/**
 * Adds the victims that let `resource` take `span` on `day` within one of its
 * limits. Returns false if no ejection would do.
 */
type Limit = (
  victims: Victims,
  resource: Resource,
  day: number,
  span: number,
) => boolean;

const keepRunShort: Limit = (victims, { index, maxRun }, day, span) => {
  let taken = victims.board.busy[cellOf(index, day)];
  while (countBits(runAround(taken | span, span)) > maxRun) {
    taken = victims.remaining(index, day);
    const run = runAround(taken | span, span);
    if (countBits(run) <= maxRun) break;
    if (run === span) return false;
    victims.addCheapestHolder(index, day, run ^ span);
  }
  return true;
};

const keepDayShort: Limit = (victims, { index, maxPerDay }, day, span) => {
  let taken = victims.board.busy[cellOf(index, day)];
  while (countBits(taken | span) > maxPerDay) {
    taken = victims.remaining(index, day);
    if (countBits(taken | span) <= maxPerDay) break;
    if (taken === 0) return false;
    victims.addCheapestHolder(index, day, taken);
  }
  return true;
};

const keepDaysFew: Limit = (victims, { index, maxDays }, day) => {
  if (victims.board.busy[cellOf(index, day)] !== 0) return true;
  let days = 1;
  let cheapestDay = NONE;
  let leastCost = 0;
  for (let other = 0; other < DAYS; other++) {
    const taken = victims.remaining(index, other);
    if (taken === 0) continue;
    days++;
    const cost = victims.costOfHolders(index, other, taken);
    if (cheapestDay === NONE || cost < leastCost) {
      cheapestDay = other;
      leastCost = cost;
    }
  }
  if (days > maxDays) {
    victims.addHolders(
      index,
      cheapestDay,
      victims.remaining(index, cheapestDay),
    );
  }
  return true;
};

/** Matters only in a best attempt, where a teacher was given more than a week holds. */
const keepWeekShort: Limit = (victims, { index, maxPerWeek }, _day, span) => {
  let periods = countBits(span);
  for (let day = 0; day < DAYS; day++) {
    periods += countBits(victims.remaining(index, day));
  }
  return periods <= maxPerWeek;
};

export const keepLimits: Limit = (victims, resource, day, span) =>
  (resource.maxRun === UNLIMITED ||
    keepRunShort(victims, resource, day, span)) &&
  keepDayShort(victims, resource, day, span) &&
  (resource.maxDays === UNLIMITED ||
    keepDaysFew(victims, resource, day, span)) &&
  (resource.load <= resource.maxPerWeek ||
    keepWeekShort(victims, resource, day, span));

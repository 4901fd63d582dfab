import { DAYS, encodeTime, lowestBit, timeAt } from '../search/bits';
import { Allotment, type Supply } from './allotment';
import { EACH_DAY, unionOf } from './masks';
import { sharedHours, type Contest } from './model';
import { periodsWithin, type Hours } from './pools';

/** How many of the rows are available at each time. */
export function placesOf(rows: Hours[]): Int16Array {
  const places = new Int16Array(timeAt(DAYS, 0)).fill(rows.length);
  for (const { unavailable } of rows) {
    if (!unavailable) continue;
    for (const time of new Set(unavailable.map(encodeTime))) places[time]--;
  }
  return places;
}

function supplyOf({ rows, units }: Contest): Supply {
  const vacant = unionOf(units.map(unit => unit.open));
  if (rows.length === 1) {
    // Its units' open slots already leave out the times when it is unavailable.
    const dayRoom = vacant.map(slots => periodsWithin(rows[0], slots));
    return { places: placesOf([{}]), vacant, dayRoom };
  }
  const places = placesOf(rows);
  const dayRoom = EACH_DAY.map(day => {
    let room = 0;
    for (let slots = vacant[day]; slots !== 0; slots &= slots - 1) {
      const here = places[timeAt(day, lowestBit(slots))];
      if (here === 0) vacant[day] &= ~(slots & -slots);
      room += here;
    }
    return room;
  });
  return { places, vacant, dayRoom };
}

/** The fullest allotment that uses only the given days. */
export function allot(contest: Contest, days?: readonly number[]): Allotment {
  const supply = supplyOf(contest);
  if (days)
    supply.dayRoom = supply.dayRoom.map((room, day) =>
      days.includes(day) ? room : 0,
    );
  return new Allotment(contest.units, supply);
}

function choices(days: number[], count: number): number[][] {
  if (count === 0) return [[]];
  return days.flatMap((day, position) =>
    choices(days.slice(position + 1), count - 1).map(rest => [day, ...rest]),
  );
}

export const daysInUse = ({ units }: Contest) =>
  EACH_DAY.filter(day => units.some(unit => unit.least[day] > 0));

/** The fullest allotment over every choice of a part-time teacher's working days. */
export function allotOnBestDays(contest: Contest): Allotment {
  const { maxDaysPerWeek } = sharedHours(contest);
  if (!maxDaysPerWeek) return allot(contest);
  const settled = daysInUse(contest);
  const optional = EACH_DAY.filter(
    day =>
      !settled.includes(day) && contest.units.some(unit => unit.most[day] > 0),
  );
  let best: Allotment | undefined;
  for (const chosen of choices(optional, maxDaysPerWeek - settled.length)) {
    const allotment = allot(contest, [...settled, ...chosen]);
    if (!best || allotment.shortfall < best.shortfall) best = allotment;
    if (best.shortfall === 0) break;
  }
  return best ?? allot(contest);
}

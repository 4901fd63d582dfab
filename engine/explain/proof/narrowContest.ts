import { countBits, lowestBit } from '../../search/bits';
import { slotNode, unitNode, type Allotment } from '../allotment';
import { countDoubles } from '../counting/doubles';
import { EACH_DAY, longestRun, slotsPastRun, unionOf } from '../masks';
import { sharedHours, type Contest } from '../model';
import { allot, allotOnBestDays, daysInUse } from '../supply';
import type { Bounds } from './bounds';
import { componentFinder } from './cycles';

const isComplete = ({ shortfall, overbooked }: Allotment) =>
  shortfall === 0 && !overbooked;

/**
 * Any other complete allotment differs from this one by cycles of the flow. So a
 * choice that lies on no cycle is the same in all of them, and in every timetable.
 */
function narrowByMatching(contest: Contest, bounds: Bounds): boolean {
  const allotment = allot(contest);
  if (!isComplete(allotment)) return false;
  const componentOf = componentFinder(node => allotment.successors(node));
  // The flow reads the bounds, so they change only once it has been read in full.
  const findings = [];
  for (const [position, unit] of contest.units.entries()) {
    for (const day of EACH_DAY) {
      let undecided = unit.open[day] & ~unit.taken[day];
      if (undecided === 0) continue;
      const own = componentOf(unitNode(position, day));
      let settled = 0;
      for (; undecided !== 0; undecided &= undecided - 1) {
        const slot = lowestBit(undecided);
        if (componentOf(slotNode(day, slot)) !== own) settled |= 1 << slot;
      }
      const isCountSettled = componentOf(unitNode(position)) !== own;
      findings.push({
        unit,
        day,
        settled,
        isCountSettled,
        held: allotment.heldBy(position, day),
      });
    }
  }
  for (const { unit, day, settled, isCountSettled, held } of findings) {
    bounds.take(unit, day, settled & held);
    bounds.keepOpen(unit, day, ~settled | held);
    if (isCountSettled) {
      bounds.atLeast(unit, day, countBits(held));
      bounds.atMost(unit, day, countBits(held));
    }
  }
  return true;
}

function narrowWorkingDays(
  contest: Contest,
  mostDays: number,
  bounds: Bounds,
): boolean {
  const used = daysInUse(contest);
  if (used.length === mostDays) {
    for (const day of EACH_DAY.filter(other => !used.includes(other))) {
      for (const unit of contest.units) bounds.atMost(unit, day, 0);
    }
  }
  return used.length <= mostDays;
}

function narrowRuns(
  { units }: Contest,
  mostInRow: number,
  bounds: Bounds,
): boolean {
  return unionOf(units.map(unit => unit.taken)).every((busy, day) => {
    const barred = slotsPastRun(busy, mostInRow);
    for (const unit of units) bounds.keepOpen(unit, day, ~barred);
    return longestRun(busy) <= mostInRow;
  });
}

/** Draws what follows from units sharing a teacher, class or rooms. False if they cannot. */
export function narrowContest(contest: Contest, bounds: Bounds): boolean {
  const { maxDaysPerWeek, maxConsecutive } = sharedHours(contest);
  const doubles = countDoubles(contest);
  if (doubles.needed > doubles.room) return false;
  if (maxDaysPerWeek && !isComplete(allotOnBestDays(contest))) return false;
  return (
    narrowByMatching(contest, bounds) &&
    (!maxDaysPerWeek || narrowWorkingDays(contest, maxDaysPerWeek, bounds)) &&
    (!maxConsecutive || narrowRuns(contest, maxConsecutive, bounds))
  );
}

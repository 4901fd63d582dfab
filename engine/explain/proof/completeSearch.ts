import { append } from '@chalkweek/contract/collections';
import { countWeek } from '../../search/bits';
import { EACH_DAY } from '../masks';
import type { Contest } from '../model';
import type { Unit } from '../units';
import { Bounds } from './bounds';
import { narrowContest } from './narrowContest';
import { narrowUnit } from './narrowUnit';

/** Only `impossible` is a proof. `unrefuted`: an arrangement passed. `unknown`: the budget ran out. */
export type Verdict = 'impossible' | 'unrefuted' | 'unknown';

export interface Budget {
  /** A `performance.now()` value. */
  deadline: number;
  /** How many more choices may be tried. The search counts it down. */
  choices: number;
}

const FIRST_RUN_CHOICES = 50;

const unsettledDay = ({ least, most }: Unit) =>
  EACH_DAY.findIndex(day => least[day] < most[day]);

/** Tries every arrangement of the units' times, drawing all that follows after each choice. */
export class CompleteSearch {
  private readonly bounds = new Bounds();
  private readonly contestsOf = new Map<Unit, Contest[]>();
  /** How often each unit was in a dead end. The search goes where the trouble is. */
  private readonly failures = new Map<Unit, number>();
  private choicesThisRun = 0;
  private daysFirst = false;

  constructor(
    private readonly units: Unit[],
    contests: Contest[],
    private readonly budget: Budget,
  ) {
    for (const contest of contests) {
      for (const unit of new Set(contest.units))
        append(this.contestsOf, unit, contest);
    }
  }

  run(): Verdict {
    for (const unit of this.units) this.bounds.changed.add(unit);
    if (!this.propagate()) return 'impossible';
    // Some faults lie in how periods fall on days and some in the slots, so runs alternate.
    for (let length = FIRST_RUN_CHOICES; !this.isSpent(); length *= 1.5) {
      this.choicesThisRun = length;
      const verdict = this.explore();
      if (verdict !== 'unknown') return verdict;
      this.daysFirst = !this.daysFirst;
    }
    return 'unknown';
  }

  private isLate() {
    return performance.now() >= this.budget.deadline;
  }

  private isSpent() {
    return this.budget.choices <= 0 || this.isLate();
  }

  /** A refuted choice leaves its opposite in force, so the top level keeps it for later runs. */
  private explore(): Verdict {
    const { bounds } = this;
    for (let unit = this.nextUnit(); unit; unit = this.nextUnit()) {
      if (this.choicesThisRun-- <= 0 || this.isSpent()) return 'unknown';
      this.budget.choices--;
      const { choose, refuse } = this.choiceFor(unit);
      const { mark } = bounds;
      choose();
      const verdict = this.propagate() ? this.explore() : 'impossible';
      bounds.undoTo(mark);
      if (verdict !== 'impossible') return verdict;
      refuse();
      if (!this.propagate()) return 'impossible';
    }
    return 'unrefuted';
  }

  private nextUnit() {
    let best: Unit | undefined;
    let bestUrgency = -Infinity;
    for (const unit of this.units) {
      const freedom = countWeek(unit.open) - unit.periods;
      if (freedom <= 0) continue;
      const trouble = (1 + (this.failures.get(unit) ?? 0)) / freedom;
      const canWait = this.daysFirst && unsettledDay(unit) < 0;
      const urgency = canWait ? -1 / trouble : trouble;
      if (urgency > bestUrgency) [best, bestUrgency] = [unit, urgency];
    }
    return best;
  }

  private choiceFor(unit: Unit) {
    const { bounds } = this;
    const unsettled = unsettledDay(unit);
    if (unsettled >= 0) {
      const least = unit.least[unsettled];
      return {
        choose: () => bounds.atLeast(unit, unsettled, least + 1),
        refuse: () => bounds.atMost(unit, unsettled, least),
      };
    }
    const day = unit.open.findIndex(
      (open, other) => open !== unit.taken[other],
    );
    const undecided = unit.open[day] & ~unit.taken[day];
    const slot = undecided & -undecided;
    return {
      choose: () => bounds.take(unit, day, slot),
      refuse: () => bounds.keepOpen(unit, day, ~slot),
    };
  }

  /** False at a dead end. Units go first: they are cheap, and contests rely on their bounds. */
  private propagate(): boolean {
    const { bounds } = this;
    const waiting = new Set<Contest>();
    while (!this.isLate()) {
      for (const unit of bounds.changed) {
        bounds.changed.delete(unit);
        if (!narrowUnit(unit, bounds)) return this.deadEnd([unit]);
        this.contestsOf.get(unit)?.forEach(contest => waiting.add(contest));
      }
      const [contest] = waiting;
      if (!contest) break;
      waiting.delete(contest);
      if (!narrowContest(contest, bounds)) return this.deadEnd(contest.units);
    }
    return true;
  }

  private deadEnd(units: Unit[]) {
    for (const unit of units)
      this.failures.set(unit, (this.failures.get(unit) ?? 0) + 1);
    return false;
  }
}

import { sumBy } from '@chalkweek/contract/collections';
import { NONE } from '../bits';
import type { Board } from '../board';
import type { Budget } from '../budget';
import { Ledger } from '../improve/ledger';
import type { Meeting } from '../model/types';
import { NO_CEILING, Obstacles } from '../place/obstacles';
import type { Random } from '../random';
import { Trial } from '../trial';
import type { Homes } from './homes';

const MOVED_LESSON_COST = 12;
/** A lesson that has moved already can move again for less. */
const STRAY_LESSON_COST = 4;
const MOST_NOISE = 40;
const LONGEST_WALK = 24;
const WALKS_IN_VAIN = 500;
const WALKS_IN_VAIN_PER_STRAY = 100;
const MOST_WALKS_IN_VAIN = 20000;

/**
 * Brings a complete board closer to an earlier timetable. A walk lifts a moved
 * meeting and re-places whatever gives way, each at home if it can be. The walk
 * is kept if it leaves fewer lessons moved, or as many and no higher penalty.
 */
export class Homing {
  private movedLessons = 0;
  private strays: Meeting[] = [];
  private readonly ledger: Ledger;
  /** By meeting: its moved lessons, and what it costs to eject. */
  private readonly away: Int32Array;
  private readonly weights: Int32Array;
  private readonly obstacles: Obstacles;
  private readonly trial: Trial;

  constructor(
    private readonly board: Board,
    private readonly homes: Homes,
    private readonly random: Random,
  ) {
    this.ledger = new Ledger(board);
    this.away = new Int32Array(board.starts.length);
    this.weights = new Int32Array(board.starts.length);
    this.obstacles = new Obstacles(board, this.weights, random, homes);
    this.trial = new Trial(board);
    for (const meeting of board.model.meetings) this.weigh(meeting);
    this.countStrays();
  }

  private get patience(): number {
    return Math.min(
      WALKS_IN_VAIN + WALKS_IN_VAIN_PER_STRAY * this.strays.length,
      MOST_WALKS_IN_VAIN,
    );
  }

  /** Ends when gains dry up, which depends on the seed and not on the clock. */
  run(budget: Budget): { moved: number; penalty: number } {
    let inVain = 0;
    while (
      this.movedLessons > 0 &&
      inVain++ < this.patience &&
      !budget.isOver
    ) {
      const moved = this.walk(this.random.pick(this.strays));
      if (moved < this.movedLessons) inVain = 0;
      if (!this.keepIfNoWorse(moved)) this.undo();
    }
    return { moved: this.movedLessons, penalty: this.ledger.penalty };
  }

  /** Returns how many lessons it leaves moved, or Infinity if it gave up. */
  private walk(first: Meeting): number {
    const { board, obstacles, trial, away, weights } = this;
    const noise = MOST_NOISE * this.random.fraction();
    const waiting = [first];
    let moved = this.movedLessons - away[first.index];
    let last = first;
    trial.note(first);
    board.lift(first);
    for (let leg = 0; leg < LONGEST_WALK; leg++) {
      const meeting = waiting.pop()!;
      const left = leg === 0 ? trial.starts[first.index] : NONE;
      // Or the meeting just ejected would take its place straight back.
      weights[last.index] += NO_CEILING;
      const start = this.cheapestStart(meeting, noise, left);
      const fits = start !== NONE && obstacles.find(meeting, start, NO_CEILING);
      weights[last.index] -= NO_CEILING;
      if (!fits) break;

      for (const index of obstacles.victims.list.subarray(
        0,
        obstacles.victims.count,
      )) {
        trial.note(board.model.meetings[index]);
        waiting.push(board.model.meetings[index]);
        moved -= away[index];
      }
      obstacles.force(meeting, start);
      moved += this.weigh(meeting);
      last = meeting;
      if (waiting.length === 0) return moved;
      const evicted = sumBy(waiting, ({ index }) => Number(away[index] === 0));
      if (moved + evicted > this.movedLessons) break;
    }
    return Infinity;
  }

  private cheapestStart(meeting: Meeting, noise: number, left: number): number {
    const { homes, obstacles, random } = this;
    let best = NONE;
    let leastCost = NO_CEILING;
    for (const start of meeting.starts) {
      const offTime = homes.lessonsOffTime(meeting, start);
      if (start === left && offTime > 0) continue;
      const cost = MOVED_LESSON_COST * offTime + noise * random.fraction();
      if (
        cost < leastCost &&
        obstacles.find(meeting, start, Math.floor(leastCost - cost))
      ) {
        best = start;
        leastCost = cost + obstacles.victims.cost;
      }
    }
    return best;
  }

  private keepIfNoWorse(moved: number): boolean {
    const { ledger, trial } = this;
    if (moved > this.movedLessons) return false;
    ledger.flipTrial(trial);
    if (ledger.price() > 0 && moved === this.movedLessons) {
      ledger.erase();
      return false;
    }
    ledger.commit();
    trial.keep();
    this.countStrays();
    return true;
  }

  private undo(): void {
    const noted = this.trial.noted.slice(0, this.trial.count);
    this.trial.undo();
    for (const meeting of noted) this.weigh(meeting);
  }

  private weigh(meeting: Meeting): number {
    const away = this.homes.lessonsAway(meeting, this.board);
    const atHome = meeting.length * meeting.unit.posts.length - away;
    this.away[meeting.index] = away;
    this.weights[meeting.index] =
      MOVED_LESSON_COST * atHome + STRAY_LESSON_COST * away;
    return away;
  }

  private countStrays(): void {
    this.strays = this.board.model.meetings.filter(
      ({ index }) => this.away[index] > 0,
    );
    this.movedLessons = sumBy(this.strays, ({ index }) => this.away[index]);
  }
}

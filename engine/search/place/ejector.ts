import { NONE } from '../bits';
import type { Board } from '../board';
import type { Guide } from '../improve/guide';
import type { Meeting } from '../model/types';
import type { Random } from '../random';
import type { Homes } from '../repair/homes';
import { BASE_WEIGHT, Conflicts } from './conflicts';
import { Holes } from './holes';
import { NO_CEILING, Obstacles } from './obstacles';
import { pressuresOf, sizesOf } from './pressure';

const FADE_STEPS_PER_MEETING = 6;
const LEAST_FADE_STEPS = 1000;
const KEPT_BY_FADING = 0.6;
const HOME_GAIN = 2;

/** Puts a meeting where the least is in its way, and learns from what it had to eject. */
export class Ejector {
  readonly obstacles: Obstacles;
  private readonly conflicts: Conflicts;
  private readonly holes: Holes;
  /** By placed meeting: its weight, and what its place gained. */
  private readonly prices: Int32Array;
  private readonly fadeEvery: number;
  private placements = 0;

  constructor(
    private readonly board: Board,
    private readonly random: Random,
    private readonly homes: Homes | null,
    private readonly guide: Guide | null,
  ) {
    const pressures = pressuresOf(board.model);
    this.conflicts = new Conflicts(sizesOf(board.model, pressures));
    this.holes = new Holes(board, pressures);
    this.prices = this.conflicts.weights.slice();
    this.obstacles = new Obstacles(board, this.prices, random, homes);
    this.fadeEvery = Math.max(
      LEAST_FADE_STEPS,
      FADE_STEPS_PER_MEETING * board.starts.length,
    );
    this.repriceAll();
  }

  /** Low for a meeting that has few places, or has proved hard to place. */
  ease({ starts, index }: Meeting): number {
    return (starts.length * BASE_WEIGHT) / this.conflicts.weights[index];
  }

  /** Adds to `waiting` whatever is ejected, or the meeting itself if it can go nowhere. */
  place(meeting: Meeting, waiting: Meeting[]): void {
    const { obstacles } = this;
    const start = this.cheapestStart(meeting);
    // Rooms are drawn at random, so a second look can fail where the first did not.
    if (start === NONE || !obstacles.find(meeting, start, NO_CEILING)) {
      waiting.push(meeting);
      return;
    }
    obstacles.force(meeting, start);
    this.reprice(meeting, start);
    const { list, count } = obstacles.victims;
    for (let v = 0; v < count; v++) {
      const victim = this.board.model.meetings[list[v]];
      this.conflicts.record(meeting, start, victim);
      waiting.push(victim);
    }
    if (count > 0) this.holes.deepenAround(meeting);
    if (++this.placements % this.fadeEvery === 0) this.fade();
  }

  private cheapestStart(meeting: Meeting): number {
    const { conflicts, guide, obstacles } = this;
    const { meetings } = this.board.model;
    const { victims } = obstacles;
    const { starts } = meeting;
    const reach = guide?.reach(meeting) ?? 0;
    let best = NONE;
    let leastCost = NO_CEILING;
    let ties = 0;
    for (let i = 0; i < starts.length; i++) {
      const start = starts[i];
      const gain = this.gain(meeting, start);
      if (!obstacles.find(meeting, start, leastCost + gain + reach)) continue;
      let cost = victims.cost - gain;
      if (guide !== null) cost += guide.cost(meeting, start, victims);
      for (let v = 0; v < victims.count; v++) {
        cost += conflicts.repeatCost(meeting, start, meetings[victims.list[v]]);
      }
      if (cost < leastCost) {
        leastCost = cost;
        ties = 0;
      }
      if (cost === leastCost && this.random.below(++ties) === 0) best = start;
    }
    return best;
  }

  private gain(meeting: Meeting, start: number): number {
    const isHome =
      this.homes !== null && this.homes.lessonsOffTime(meeting, start) === 0;
    return (
      this.holes.gain(meeting, start) + (isHome ? HOME_GAIN * BASE_WEIGHT : 0)
    );
  }

  private fade(): void {
    this.conflicts.fade(KEPT_BY_FADING);
    this.holes.fade(KEPT_BY_FADING);
    this.guide?.fade();
    this.repriceAll();
  }

  private reprice(meeting: Meeting, start: number): void {
    this.prices[meeting.index] =
      this.conflicts.weights[meeting.index] + this.gain(meeting, start);
  }

  private repriceAll(): void {
    const { model, starts } = this.board;
    for (let i = 0; i < starts.length; i++) {
      if (starts[i] !== NONE) this.reprice(model.meetings[i], starts[i]);
    }
  }
}

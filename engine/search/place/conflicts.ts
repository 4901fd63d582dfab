import { TIMES_PER_RESOURCE } from '../bits';
import type { Meeting, Model } from '../model/types';

const WEIGHT_PER_PERIOD = 32;
const GROWTH_PER_PERIOD = 2;
const REPEAT_COST = 16;
const TABLE_BITS = 16;

/** The periods that a meeting takes from teachers, classes and rooms. */
export const sizeOf = ({ length, unit }: Meeting) =>
  length * (unit.uses.length - 1 + unit.pools.length);

/** What the search has learnt from its ejections so far. */
export class Conflicts {
  /** By meeting: what it costs to eject. It grows each time, so hard ones come to stay. */
  readonly weights: Int32Array;
  /** How often one unit, at one time, ejected another. A shared hash bucket only adds noise. */
  private readonly repeats = new Int32Array(1 << TABLE_BITS);

  constructor(private readonly model: Model) {
    this.weights = new Int32Array(
      model.meetings.map(meeting => WEIGHT_PER_PERIOD * sizeOf(meeting)),
    );
  }

  /** The price of making the same ejection again, which breaks cycles. */
  repeatCost(meeting: Meeting, start: number, victim: Meeting): number {
    return this.repeats[bucketOf(meeting, start, victim)];
  }

  record(meeting: Meeting, start: number, victim: Meeting): void {
    this.repeats[bucketOf(meeting, start, victim)] += REPEAT_COST;
    this.weights[victim.index] += GROWTH_PER_PERIOD * sizeOf(victim);
  }

  /** Halves all that was learnt, since it was about timetables long left behind. */
  fade(): void {
    const { repeats, weights } = this;
    for (let i = 0; i < repeats.length; i++) repeats[i] >>= 1;
    for (const meeting of this.model.meetings) {
      const base = WEIGHT_PER_PERIOD * sizeOf(meeting);
      weights[meeting.index] = (weights[meeting.index] + base) >> 1;
    }
  }
}

function bucketOf(meeting: Meeting, start: number, victim: Meeting): number {
  const placement = meeting.unit.resource * TIMES_PER_RESOURCE + start;
  const mixed = Math.imul(placement, 0x9e3779b1) ^ victim.unit.resource;
  return Math.imul(mixed, 0x85ebca6b) >>> (32 - TABLE_BITS);
}

import { TIMES_PER_RESOURCE } from '../bits';
import type { Meeting } from '../model/types';

/** What it costs at first to eject a meeting of size 1. */
export const BASE_WEIGHT = 256;
const WEIGHT_GROWTH = 7;
const REPEAT_COST = 104;
const TABLE_BITS = 16;

/** What the search has learnt from its ejections so far. */
export class Conflicts {
  /** By meeting: what it costs to eject. It grows each time, so hard ones come to stay. */
  readonly weights: Int32Array;
  /** How often one unit, at one time, ejected another. A shared hash bucket only adds noise. */
  private readonly repeats = new Int32Array(1 << TABLE_BITS);

  constructor(private readonly sizes: Float64Array) {
    this.weights = new Int32Array(sizes.map(size => BASE_WEIGHT * size));
  }

  /** The price of making the same ejection again, which breaks cycles. */
  repeatCost(meeting: Meeting, start: number, victim: Meeting): number {
    return this.repeats[bucketOf(meeting, start, victim)];
  }

  record(meeting: Meeting, start: number, victim: Meeting): void {
    const size = this.sizes[victim.index];
    this.repeats[bucketOf(meeting, start, victim)] +=
      REPEAT_COST * Math.sqrt(size * this.sizes[meeting.index]);
    this.weights[victim.index] += Math.round(WEIGHT_GROWTH * size);
  }

  /** Keeps only a share of what was learnt, since it was about timetables long left behind. */
  fade(kept: number): void {
    const { repeats, weights, sizes } = this;
    for (let i = 0; i < repeats.length; i++) repeats[i] *= kept;
    for (let i = 0; i < weights.length; i++) {
      weights[i] = kept * weights[i] + (1 - kept) * BASE_WEIGHT * sizes[i];
    }
  }
}

function bucketOf(meeting: Meeting, start: number, victim: Meeting): number {
  const placement = meeting.unit.resource * TIMES_PER_RESOURCE + start;
  const mixed = Math.imul(placement, 0x9e3779b1) ^ victim.unit.resource;
  return Math.imul(mixed, 0x85ebca6b) >>> (32 - TABLE_BITS);
}

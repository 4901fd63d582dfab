import {
  cellOf,
  DAYS,
  lowestBit,
  timeAt,
  TIMES_PER_RESOURCE,
  type Week,
} from '../bits';
import type { Board } from '../board';
import type { Meeting } from '../model/types';
import type { Pressure } from './pressure';

const HOLE_GROWTH = 13;

/**
 * A teacher, class or room with no slot to spare must fill every one. The
 * longer such a slot stays empty, the more a meeting gains by taking it.
 */
export class Holes {
  /** By resource: the slots that it must fill, or null if it has some to spare. */
  private readonly mustFill: (Week | null)[];
  private readonly depths: Int32Array;

  constructor(
    private readonly board: Board,
    pressures: Pressure[],
  ) {
    this.mustFill = pressures.map(({ usable, tightness }) =>
      tightness === 1 ? usable : null,
    );
    const lastFull = this.mustFill.findLastIndex(week => week !== null);
    this.depths = new Int32Array((lastFull + 1) * TIMES_PER_RESOURCE);
  }

  gain({ unit: { uses }, length }: Meeting, start: number): number {
    const { mustFill, depths } = this;
    let gain = 0;
    for (let i = 0; i < uses.length; i++) {
      if (mustFill[uses[i]] === null) continue;
      const first = uses[i] * TIMES_PER_RESOURCE + start;
      gain += length === 1 ? depths[first] : depths[first] + depths[first + 1];
    }
    return gain;
  }

  /** Deepens the holes that a meeting has just passed over. */
  deepenAround({ unit: { uses } }: Meeting): void {
    for (let i = 0; i < uses.length; i++) {
      const week = this.mustFill[uses[i]];
      if (week === null) continue;
      for (let day = 0; day < DAYS; day++) {
        let empty = week[day] & ~this.board.busy[cellOf(uses[i], day)];
        for (; empty !== 0; empty &= empty - 1) {
          const time = timeAt(day, lowestBit(empty));
          this.depths[uses[i] * TIMES_PER_RESOURCE + time] += HOLE_GROWTH;
        }
      }
    }
  }

  fade(kept: number): void {
    const { depths } = this;
    for (let i = 0; i < depths.length; i++) depths[i] *= kept;
  }
}

import {
  cellOf,
  countBits,
  dayOf,
  DAYS,
  lowestBit,
  spanOf,
  timeAt,
} from '../bits';
import type { Meeting } from '../model/types';
import { drawAllowance, type Move, type Workbench } from './move';

/** A large block is worth a long chain, since nothing shorter can move it. */
const LINKS_PER_RESOURCE = 8;

/**
 * A Kempe chain. A meeting goes to another time, whatever it meets there comes
 * back the other way, and so on until nothing clashes.
 */
export class Swap implements Move {
  private readonly chain: Int32Array;
  private length = 0;
  private longest = 0;
  /** By meeting: how far it is to move, or 0. */
  private readonly shifts: Int32Array;

  constructor(private readonly bench: Workbench) {
    this.chain = new Int32Array(bench.board.starts.length);
    this.shifts = new Int32Array(bench.board.starts.length);
  }

  attempt(meeting: Meeting, temperature: number): void {
    const { board, ledger, random } = this.bench;
    const shift = random.pick(meeting.starts) - board.starts[meeting.index];
    this.longest =
      LINKS_PER_RESOURCE * (meeting.unit.uses.length - 1) * meeting.length;
    if (shift !== 0 && this.link(meeting, shift) && this.grow()) {
      const change = this.price();
      const isWanted =
        change <= 0 || change <= drawAllowance(random, temperature);
      if (isWanted && this.carryOut()) ledger.commit();
      else ledger.erase();
    }
    while (this.length > 0) this.shifts[this.chain[--this.length]] = 0;
  }

  /** Adds a meeting to the chain, unless a glance shows that it cannot go. */
  private link(meeting: Meeting, shift: number): boolean {
    const { starts, busy, model } = this.bench.board;
    const { unit, index, length } = meeting;
    const target = starts[index] + shift;
    const day = dayOf(target);
    const span = spanOf(target, length);
    if (day < 0 || day >= DAYS || (unit.open[day] & span) !== span)
      return false;
    const own = busy[cellOf(unit.resource, day)];
    const overfillsDay =
      day !== dayOf(starts[index]) &&
      countBits(own | span) > model.resources[unit.resource].maxPerDay;
    const changesNothing = this.length === 0 && (own & span) === span;
    if (overfillsDay || changesNothing || this.length === this.longest)
      return false;
    this.shifts[index] = shift;
    this.chain[this.length++] = index;
    return true;
  }

  private grow(): boolean {
    const { board } = this.bench;
    const { meetings } = board.model;
    const { shifts } = this;
    for (let i = 0; i < this.length; i++) {
      const { index, length, unit } = meetings[this.chain[i]];
      const { uses } = unit;
      const target = board.starts[index] + shifts[index];
      const day = dayOf(target);
      const span = spanOf(target, length);
      for (let u = 0; u < uses.length; u++) {
        let clashes = board.busy[cellOf(uses[u], day)] & span;
        for (; clashes !== 0; clashes &= clashes - 1) {
          const other = board.holder(uses[u], timeAt(day, lowestBit(clashes)));
          if (
            shifts[other] === 0 &&
            !this.link(meetings[other], -shifts[index])
          )
            return false;
        }
      }
    }
    return true;
  }

  private price(): number {
    const { board, ledger } = this.bench;
    for (let i = 0; i < this.length; i++) {
      const index = this.chain[i];
      const meeting = board.model.meetings[index];
      ledger.flip(meeting, board.starts[index]);
      ledger.flip(meeting, board.starts[index] + this.shifts[index]);
    }
    return ledger.price();
  }

  /** Few chains get this far, so only now are rooms found and all rules checked. */
  private carryOut(): boolean {
    const { board, obstacles, trial } = this.bench;
    const { meetings } = board.model;
    for (let i = 0; i < this.length; i++) {
      trial.note(meetings[this.chain[i]]);
      board.lift(meetings[this.chain[i]]);
    }
    for (let i = 0; i < this.length; i++) {
      const index = this.chain[i];
      if (
        !obstacles.placeIfFree(
          meetings[index],
          trial.starts[index] + this.shifts[index],
        )
      ) {
        trial.undo();
        return false;
      }
    }
    trial.keep();
    return true;
  }
}

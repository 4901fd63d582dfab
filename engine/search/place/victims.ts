import { cellOf, lowestBit, NONE, timeAt } from '../bits';
import type { Board } from '../board';

/** The meetings that would have to make way for one placement. */
export class Victims {
  readonly list: Int32Array;
  count = 0;
  /** The sum of their weights. */
  cost = 0;
  private readonly isListed: Uint8Array;

  constructor(
    readonly board: Board,
    /** By meeting: what it costs to eject. */
    readonly weights: Int32Array,
  ) {
    this.list = new Int32Array(weights.length);
    this.isListed = new Uint8Array(weights.length);
  }

  clear(): void {
    while (this.count > 0) this.isListed[this.list[--this.count]] = 0;
    this.cost = 0;
  }

  add(meeting: number): void {
    if (this.isListed[meeting] === 1) return;
    this.isListed[meeting] = 1;
    this.list[this.count++] = meeting;
    this.cost += this.weights[meeting];
  }

  /** Adds whoever holds any of `slots`, which must all be busy. */
  addHolders(resource: number, day: number, slots: number): void {
    for (let left = slots; left !== 0; left &= left - 1) {
      this.add(this.board.holder(resource, timeAt(day, lowestBit(left))));
    }
  }

  addCheapestHolder(resource: number, day: number, slots: number): void {
    let cheapest = NONE;
    for (let left = slots; left !== 0; left &= left - 1) {
      const holder = this.board.holder(resource, timeAt(day, lowestBit(left)));
      if (cheapest === NONE || this.weights[holder] < this.weights[cheapest]) {
        cheapest = holder;
      }
    }
    this.add(cheapest);
  }

  /** What `addHolders` would add to the cost. */
  costOfHolders(resource: number, day: number, slots: number): number {
    let cost = 0;
    let previous = NONE;
    for (let left = slots; left !== 0; left &= left - 1) {
      const holder = this.board.holder(resource, timeAt(day, lowestBit(left)));
      if (holder !== previous && this.isListed[holder] === 0) {
        cost += this.weights[holder];
      }
      previous = holder;
    }
    return cost;
  }

  /** The slots of a resource's day that stay taken once the victims are gone. */
  remaining(resource: number, day: number): number {
    let slots = this.board.busy[cellOf(resource, day)];
    for (let left = slots; left !== 0; left &= left - 1) {
      const holder = this.board.holder(resource, timeAt(day, lowestBit(left)));
      if (this.isListed[holder] === 1) slots ^= left & -left;
    }
    return slots;
  }
}

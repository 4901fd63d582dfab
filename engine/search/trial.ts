import { NONE } from './bits';
import type { Board } from './board';
import type { Meeting } from './model/types';

/** Remembers where meetings were, so that a run of changes to a board can be taken back. */
export class Trial {
  /** The first `count` are the meetings noted since the last `keep` or `undo`. */
  readonly noted: Meeting[];
  count = 0;
  /** By meeting, for those noted: where it was. */
  readonly starts: Int32Array;
  private readonly rooms: Int32Array;
  private readonly isNoted: Uint8Array;

  constructor(readonly board: Board) {
    this.noted = board.model.meetings.slice();
    this.starts = board.starts.slice();
    this.rooms = board.rooms.slice();
    this.isNoted = new Uint8Array(board.starts.length);
  }

  has(meeting: number): boolean {
    return this.isNoted[meeting] === 1;
  }

  /** To be called before a meeting is lifted or placed. */
  note(meeting: Meeting): void {
    if (this.isNoted[meeting.index] === 1) return;
    this.isNoted[meeting.index] = 1;
    this.noted[this.count++] = meeting;
    this.starts[meeting.index] = this.board.starts[meeting.index];
    copyRooms(meeting, this.board.rooms, this.rooms);
  }

  keep(): void {
    while (this.count > 0) this.isNoted[this.noted[--this.count].index] = 0;
  }

  undo(): void {
    const { board, noted } = this;
    for (let i = 0; i < this.count; i++) {
      if (board.starts[noted[i].index] !== NONE) board.lift(noted[i]);
    }
    for (let i = 0; i < this.count; i++) {
      const start = this.starts[noted[i].index];
      copyRooms(noted[i], this.rooms, board.rooms);
      if (start !== NONE) board.place(noted[i], start);
    }
    this.keep();
  }
}

function copyRooms(
  { firstRoom, unit }: Meeting,
  from: Int32Array,
  to: Int32Array,
): void {
  for (let i = firstRoom; i < firstRoom + unit.pools.length; i++)
    to[i] = from[i];
}

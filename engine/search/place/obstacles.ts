import { cellOf, dayOf, NONE, spanOf } from '../bits';
import type { Board } from '../board';
import type { Meeting, Post } from '../model/types';
import type { Random } from '../random';
import type { Homes } from '../repair/homes';
import { keepLimits } from './limits';
import { leavesPinsCovered } from './pins';
import { Victims } from './victims';

export const NO_CEILING = 1 << 28;
/** Beside the victims' weights: what it costs a lesson to leave its earlier room. */
export const ROOM_CHANGE_COST = 10;

/** Finds what stands in the way of a placement, under every hard rule. */
export class Obstacles {
  readonly victims: Victims;
  /** The room chosen from each pool by the last `find`. */
  private readonly rooms: number[] = [];

  constructor(
    private readonly board: Board,
    weights: Int32Array,
    private readonly random: Random,
    private readonly homes: Homes | null = null,
  ) {
    this.victims = new Victims(board, weights);
  }

  /**
   * Lists the victims of placing an unplaced meeting at one of its starts.
   * Returns false if none would do, or if they cost more than `ceiling`.
   */
  find(meeting: Meeting, start: number, ceiling: number): boolean {
    const { board, victims } = this;
    const { uses, limited, pools, pins } = meeting.unit;
    const day = dayOf(start);
    const span = spanOf(start, meeting.length);
    victims.clear();
    for (let i = 0; i < uses.length; i++) {
      const clashes = board.busy[cellOf(uses[i], day)] & span;
      if (clashes === 0) continue;
      victims.addHolders(uses[i], day, clashes);
      if (victims.cost > ceiling) return false;
    }
    for (let i = 0; i < limited.length; i++) {
      if (!keepLimits(victims, limited[i], day, span)) return false;
      if (victims.cost > ceiling) return false;
    }
    for (let pool = 0; pool < pools.length; pool++) {
      if (!this.chooseRoom(meeting, pool, start)) return false;
      if (victims.cost > ceiling) return false;
    }
    return pins === null || leavesPinsCovered(board, meeting, pins, day, span);
  }

  /** Makes the placement that `find` last allowed. */
  force(meeting: Meeting, start: number): void {
    const { board, victims } = this;
    for (let i = 0; i < victims.count; i++) {
      board.lift(board.model.meetings[victims.list[i]]);
    }
    for (let pool = 0; pool < meeting.unit.pools.length; pool++) {
      board.rooms[meeting.firstRoom + pool] = this.rooms[pool];
    }
    board.place(meeting, start);
  }

  /** Places a meeting only if nothing is in its way. */
  placeIfFree(meeting: Meeting, start: number): boolean {
    const span = spanOf(start, meeting.length);
    const isOpen = (meeting.unit.open[dayOf(start)] & span) === span;
    if (!isOpen || !this.find(meeting, start, 0)) return false;
    this.force(meeting, start);
    return true;
  }

  /** Takes a free room of the pool, or else the one that is cheapest to empty. */
  private chooseRoom(meeting: Meeting, pool: number, start: number): boolean {
    const { board, victims } = this;
    const post = meeting.unit.pools[pool];
    const { rooms } = post;
    const day = dayOf(start);
    const span = spanOf(start, meeting.length);
    const first = this.random.below(rooms.length);
    const home = this.homes === null ? NONE : this.homes.roomAt(post, start);
    let chosen = NONE;
    let leastCost = 1;
    for (let i = 0; i < rooms.length && leastCost > 0; i++) {
      const room = rooms[(first + i) % rooms.length];
      if ((board.model.resources[room].available[day] & span) !== span)
        continue;
      if (pool > 0 && this.rooms.lastIndexOf(room, pool - 1) !== NONE) continue;
      if (!keepsLockedRoom(post, room, start, meeting.length)) continue;
      const taken = board.busy[cellOf(room, day)] & span;
      const cost =
        victims.costOfHolders(room, day, taken) +
        (home === NONE || home === room ? 0 : ROOM_CHANGE_COST);
      if (chosen === NONE || cost < leastCost) {
        chosen = room;
        leastCost = cost;
      }
    }
    if (chosen === NONE) return false;
    this.rooms[pool] = chosen;
    victims.addHolders(chosen, day, board.busy[cellOf(chosen, day)] & span);
    return true;
  }
}

function keepsLockedRoom(
  { locks }: Post,
  room: number,
  start: number,
  length: number,
): boolean {
  return (
    locks === null ||
    ((locks.get(start) ?? room) === room &&
      (locks.get(start + length - 1) ?? room) === room)
  );
}

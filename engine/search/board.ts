import {
  cellOf,
  CELLS_PER_RESOURCE,
  dayOf,
  NONE,
  spanOf,
  TIMES_PER_RESOURCE,
} from './bits';
import type { Meeting, Model } from './model/types';

/** Where every meeting sits, and who holds each post. */
export interface Layout {
  starts: Int32Array;
  rooms: Int32Array;
  teachers: Int32Array;
}

/** A timetable in the making. It may lack meetings, but breaks no other rule. */
export class Board {
  /** By meeting: its first period's time, or NONE. */
  readonly starts: Int32Array;
  /** From a meeting's `firstRoom` on: the room chosen from each of its pools. */
  readonly rooms: Int32Array;
  /** By cell: the slots that are taken. */
  readonly busy: Int32Array;
  /** Who takes each resource's times. Stale wherever `busy` is clear. */
  private readonly holders: Uint16Array;
  /** Hears of each meeting that is placed or lifted. */
  onFlip: ((meeting: Meeting, start: number) => void) | null = null;

  constructor(readonly model: Model) {
    const { meetings, resources, roomChoices } = model;
    this.starts = new Int32Array(meetings.length).fill(NONE);
    this.rooms = new Int32Array(roomChoices).fill(NONE);
    this.busy = new Int32Array(resources.length * CELLS_PER_RESOURCE);
    this.holders = new Uint16Array(resources.length * TIMES_PER_RESOURCE);
  }

  /** The index of the meeting that takes a busy time. */
  holder(resource: number, time: number): number {
    return this.holders[resource * TIMES_PER_RESOURCE + time];
  }

  /** Puts a meeting in the rooms that `rooms` holds for it. */
  place(meeting: Meeting, start: number): void {
    this.starts[meeting.index] = start;
    this.flip(meeting, start);
  }

  lift(meeting: Meeting): void {
    this.flip(meeting, this.starts[meeting.index]);
    this.starts[meeting.index] = NONE;
  }

  save(): Layout {
    return {
      starts: this.starts.slice(),
      rooms: this.rooms.slice(),
      teachers: new Int32Array(this.model.posts.map(post => post.teacher)),
    };
  }

  clear(): void {
    for (const meeting of this.model.meetings) {
      if (this.starts[meeting.index] !== NONE) this.lift(meeting);
    }
  }

  /** The board must be empty. */
  fill({ starts, rooms }: Layout): void {
    this.rooms.set(rooms);
    for (const meeting of this.model.meetings) {
      const start = starts[meeting.index];
      if (start !== NONE) this.place(meeting, start);
    }
  }

  private flip(meeting: Meeting, start: number): void {
    const { busy, holders } = this;
    const { index, length, firstRoom } = meeting;
    const { uses, pools } = meeting.unit;
    const day = dayOf(start);
    const span = spanOf(start, length);
    for (let i = 0; i < uses.length + pools.length; i++) {
      const resource =
        i < uses.length ? uses[i] : this.rooms[firstRoom + i - uses.length];
      const first = resource * TIMES_PER_RESOURCE + start;
      busy[cellOf(resource, day)] ^= span;
      holders[first] = holders[first + length - 1] = index;
    }
    this.onFlip?.(meeting, start);
  }
}

import type { Requirement, School } from '@chalkweek/contract/school';
import type { Week } from '../bits';

/**
 * Whatever holds one lesson at a time: a teacher, a room, a cohort of classes
 * with the same week, or a unit, whose own meetings must not overlap.
 */
export interface Resource {
  index: number;
  kind: 'teacher' | 'room' | 'cohort' | 'unit';
  /** How many classes a cohort stands for. */
  copies: number;
  available: Week;
  /** The periods given to it. */
  load: number;
  maxPerWeek: number;
  maxPerDay: number;
  maxDays: number;
  maxRun: number;
}

/** One requirement's part in a unit. */
export interface Post {
  index: number;
  requirement: Requirement;
  unit: Unit;
  /** Who may teach it, and who does. */
  candidates: number[];
  teacher: number;
  rooms: number[];
  /** From the time of each locked lesson to the room that it must keep, if any. */
  locks: Map<number, number | undefined> | null;
}

/** A block, or a requirement that is in none. */
export interface Unit {
  resource: number;
  posts: Post[];
  /** The posts with a choice of rooms. */
  pools: Post[];
  meetings: Meeting[];
  periods: number;
  /** Its fixed slots, or null without any. */
  pins: Week | null;
  /** What it occupies, and when it may sit, whoever teaches it. */
  alwaysUses: number[];
  alwaysOpen: Week;
  /** The same with today's teachers. */
  uses: number[];
  open: Week;
  /** Those of `uses` that have a limit beyond one lesson at a time. */
  limited: Resource[];
}

/** What the search moves: one period of a unit, or a required double. */
export interface Meeting {
  index: number;
  unit: Unit;
  length: number;
  /** Every time at which it fits into its unit's `open`. */
  starts: number[];
  /** Where the board keeps the first of its chosen rooms. */
  firstRoom: number;
}

/** A school as the search sees it. Teachers are the first resources, then rooms. */
export interface Model {
  school: School;
  teaching: Week;
  resources: Resource[];
  units: Unit[];
  posts: Post[];
  meetings: Meeting[];
  /** How many rooms are chosen over all meetings. */
  roomChoices: number;
}

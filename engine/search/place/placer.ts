import { NONE } from '../bits';
import type { Board } from '../board';
import { refreshUnit } from '../model/refresh';
import type { Meeting, Unit } from '../model/types';
import type { Random } from '../random';
import { Conflicts, sizeOf } from './conflicts';
import { Obstacles } from './obstacles';
import type { Staffing } from './staffing';

const NO_CEILING = 1 << 29;
const FADE_STEPS_PER_MEETING = 10;
const LEAST_FADE_STEPS = 1000;
const EJECTIONS_PER_RESTAFFING = 30;
const EJECTIONS_PER_REPINNING = 30;

/**
 * Completes a board: it takes a waiting meeting, puts it where the least is in
 * its way, and sends whatever was there back to wait.
 */
export class Placer {
  steps = 0;
  /** By meeting: how often it has been ejected. */
  readonly ejections: Int32Array;
  /** Not yet tried, the hardest last. */
  private readonly untried: Meeting[];
  private readonly waiting: Meeting[] = [];
  private readonly conflicts: Conflicts;
  private readonly obstacles: Obstacles;
  private readonly fadeEvery: number;

  constructor(
    private readonly board: Board,
    private readonly staffing: Staffing,
    private readonly random: Random,
  ) {
    const { meetings } = board.model;
    const ease = meetings.map(
      meeting => meeting.starts.length / sizeOf(meeting) + random.fraction(),
    );
    this.untried = meetings
      .filter(meeting => board.starts[meeting.index] === NONE)
      .sort((a, b) => ease[b.index] - ease[a.index]);
    this.ejections = new Int32Array(meetings.length);
    this.conflicts = new Conflicts(board.model);
    this.obstacles = new Obstacles(board, this.conflicts.weights, random);
    this.fadeEvery = Math.max(
      LEAST_FADE_STEPS,
      FADE_STEPS_PER_MEETING * meetings.length,
    );
  }

  get unplaced(): number {
    return this.untried.length + this.waiting.length;
  }

  step(): void {
    const meeting = this.untried.pop() ?? this.takeWaiting();
    const start = this.cheapestStart(meeting);
    if (start === NONE) {
      this.waiting.push(meeting);
      this.noteTrouble(meeting);
    } else {
      this.displace(meeting, start);
    }
    if (++this.steps % this.fadeEvery === 0) this.conflicts.fade();
  }

  private takeWaiting(): Meeting {
    const { waiting } = this;
    const index = this.random.below(waiting.length);
    const meeting = waiting[index];
    waiting[index] = waiting[waiting.length - 1];
    waiting.pop();
    return meeting;
  }

  private cheapestStart(meeting: Meeting): number {
    const { conflicts, obstacles } = this;
    const { meetings } = this.board.model;
    const { victims } = obstacles;
    const { starts } = meeting;
    let best = NONE;
    let leastCost = NO_CEILING;
    let ties = 0;
    for (let i = 0; i < starts.length; i++) {
      const start = starts[i];
      if (!obstacles.find(meeting, start, leastCost)) continue;
      let cost = victims.cost;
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

  private displace(meeting: Meeting, start: number): void {
    const { meetings } = this.board.model;
    const { victims } = this.obstacles;
    // Rooms are drawn at random, so a second look can fail where the first did not.
    if (!this.obstacles.find(meeting, start, NO_CEILING)) {
      this.waiting.push(meeting);
      return;
    }
    this.obstacles.force(meeting, start);
    for (let v = 0; v < victims.count; v++) {
      const victim = meetings[victims.list[v]];
      this.conflicts.record(meeting, start, victim);
      this.waiting.push(victim);
    }
    if (victims.count > 0) this.noteTrouble(meeting);
  }

  /** A meeting that keeps finding no room reopens the choices made for its unit. */
  private noteTrouble({ index, unit }: Meeting): void {
    const count = ++this.ejections[index];
    if (unit.pins !== null && count % EJECTIONS_PER_REPINNING === 0) {
      for (const [meeting] of this.liftAll(unit)) this.waiting.push(meeting);
    }
    if (this.staffing.hasChoices && count % EJECTIONS_PER_RESTAFFING === 0) {
      this.restaff(unit);
    }
  }

  private restaff(troubled: Unit): void {
    const changed = this.staffing.change(this.random.pick(troubled.posts));
    const lifted = changed.flatMap(({ unit }) => this.liftAll(unit));
    for (const { unit } of changed) refreshUnit(this.board.model, unit);
    for (const [meeting, start] of lifted) {
      if (!this.obstacles.placeIfFree(meeting, start))
        this.waiting.push(meeting);
    }
  }

  private liftAll(unit: Unit): [Meeting, number][] {
    const lifted = unit.meetings
      .map((meeting): [Meeting, number] => [
        meeting,
        this.board.starts[meeting.index],
      ])
      .filter(([, start]) => start !== NONE);
    for (const [meeting] of lifted) this.board.lift(meeting);
    return lifted;
  }
}

import { NONE } from '../bits';
import type { Board } from '../board';
import type { Guide } from '../improve/guide';
import { refreshUnit } from '../model/refresh';
import type { Meeting, Unit } from '../model/types';
import type { Random } from '../random';
import type { Homes } from '../repair/homes';
import { Ejector } from './ejector';
import type { Staffing } from './staffing';

/** Taken in turn, one a restart: a tight school needs long with the same teachers. */
const TROUBLE_PER_RESTAFFING = [30, 150, 600];
const TROUBLE_PER_REPINNING = 30;
const ORDER_NOISE = 2;

/**
 * Completes a board: it takes a waiting meeting, puts it where the least is in
 * its way, and sends whatever was there back to wait.
 */
export class Placer {
  mayRestaff = true;
  /** By meeting: how often it has found no free place. */
  readonly trouble: Int32Array;
  /** Not yet tried, the hardest last. */
  private untried: Meeting[] = [];
  private waiting: Meeting[] = [];
  private readonly ejector: Ejector;
  private lineUps = 0;
  private restaffEvery = 0;

  constructor(
    private readonly board: Board,
    private readonly staffing: Staffing,
    private readonly random: Random,
    homes: Homes | null,
    guide: Guide | null,
  ) {
    this.trouble = new Int32Array(board.starts.length);
    this.ejector = new Ejector(board, random, homes, guide);
    this.lineUp();
  }

  get unplaced(): number {
    return this.untried.length + this.waiting.length;
  }

  get hasTriedAll(): boolean {
    return this.untried.length === 0;
  }

  /** Queues whatever the board lacks. */
  lineUp(): void {
    const { model, starts } = this.board;
    const ease = model.meetings.map(
      meeting =>
        this.ejector.ease(meeting) + ORDER_NOISE * this.random.fraction(),
    );
    this.restaffEvery =
      TROUBLE_PER_RESTAFFING[this.lineUps++ % TROUBLE_PER_RESTAFFING.length];
    this.waiting = [];
    this.untried = model.meetings
      .filter(meeting => starts[meeting.index] === NONE)
      .sort((a, b) => ease[b.index] - ease[a.index]);
  }

  step(): void {
    const meeting = this.untried.pop() ?? this.takeWaiting();
    const others = this.waiting.length;
    this.ejector.place(meeting, this.waiting);
    if (this.waiting.length > others) this.noteTrouble(meeting);
  }

  private takeWaiting(): Meeting {
    const { waiting } = this;
    const index = this.random.below(waiting.length);
    const meeting = waiting[index];
    waiting[index] = waiting[waiting.length - 1];
    waiting.pop();
    return meeting;
  }

  /** A meeting that keeps finding no room reopens the choices made for its unit. */
  private noteTrouble({ index, unit }: Meeting): void {
    const count = ++this.trouble[index];
    if (unit.pins !== null && count % TROUBLE_PER_REPINNING === 0) {
      for (const [meeting] of this.liftAll(unit)) this.waiting.push(meeting);
    }
    if (this.mayRestaff && count % this.restaffEvery === 0) this.restaff(unit);
  }

  private restaff(troubled: Unit): void {
    const changed = this.staffing.change(this.random.pick(troubled.posts));
    const lifted = changed.flatMap(({ unit }) => this.liftAll(unit));
    for (const { unit } of changed) refreshUnit(this.board.model, unit);
    for (const [meeting, start] of lifted) {
      if (!this.ejector.obstacles.placeIfFree(meeting, start))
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

import { groupBy, sumBy, unique } from '@chalkweek/contract/collections';
import {
  cellOf,
  CELLS_PER_RESOURCE,
  countBits,
  dayOf,
  dayOfCell,
  DAYS,
  NONE,
  resourceOfCell,
  spanOf,
} from '../bits';
import type { Board } from '../board';
import type { Meeting, Resource, Unit } from '../model/types';
import type { Victims } from '../place/victims';
import type { Trial } from '../trial';
import { classDayCost, courseCost, evenDayOf, teacherDayCost } from './costs';

/**
 * The running penalty of a complete board. Each teacher, cohort and course has
 * an account. A move is pencilled in with `flip` and priced from the days it
 * changed; the board itself is touched only if the move is taken.
 */
export class Ledger {
  penalty = 0;
  private readonly firstCohort: number;
  private readonly firstCourse: number;
  private readonly teachingDays: number;
  /** By unit's resource: the accounts that its meetings count in. */
  private readonly accounts: number[][];
  /** By account: an even day's length, or a course's meetings. */
  private readonly targets: Int32Array;
  private readonly copies: Int32Array;
  /** By account: the last of its meetings to be quoted. */
  private readonly quotedFor: Int32Array;
  // By cell. A course's spare eighth cell has a bit for each day that it uses.
  private readonly open: Int32Array;
  private readonly taken: Int32Array;
  private readonly costs: Int32Array;
  private readonly pencilled: Int32Array;
  private readonly pencilledCosts: Int32Array;
  private readonly isTouched: Uint8Array;
  private readonly touched: Int32Array;
  private touchedCount = 0;
  private change = 0;

  constructor(board: Board) {
    const { resources, units, posts, meetings, teaching, school } = board.model;
    const courses = groupBy(posts, ({ requirement }) =>
      JSON.stringify([requirement.classId, requirement.subjectId]),
    );
    const size = resources.length + courses.size;
    const cells = size * CELLS_PER_RESOURCE;
    this.firstCohort = school.teachers.length;
    this.firstCourse = resources.length;
    this.teachingDays = teaching.filter(slots => slots !== 0).length;
    this.accounts = resources.map(() => []);
    this.targets = new Int32Array(size);
    this.copies = new Int32Array(size);
    this.quotedFor = new Int32Array(size).fill(NONE);
    this.open = new Int32Array(cells);
    this.taken = new Int32Array(cells);
    this.costs = new Int32Array(cells);
    this.pencilled = new Int32Array(cells);
    this.pencilledCosts = new Int32Array(cells);
    this.isTouched = new Uint8Array(cells);
    this.touched = new Int32Array(cells);

    const isPerson = ({ kind }: Resource) =>
      kind === 'teacher' || kind === 'cohort';
    for (const resource of resources.filter(isPerson))
      this.openAccount(board, resource);
    for (const { resource, uses } of units) {
      this.accounts[resource] = uses.filter(used => isPerson(resources[used]));
    }
    [...courses.values()].forEach((course, i) =>
      this.openCourse(
        this.firstCourse + i,
        unique(course.map(post => post.unit)),
      ),
    );
    // An empty day can cost something too.
    for (let cell = 0; cell < cells; cell++) {
      this.costs[cell] = this.costOf(cell, 0);
      this.penalty += this.costs[cell];
    }
    for (const meeting of meetings)
      this.flip(meeting, board.starts[meeting.index]);
    this.price();
    this.commit();
  }

  /** Pencils a meeting in at `start`, or out if it is there. */
  flip(meeting: Meeting, start: number): void {
    const { pencilled } = this;
    const accounts = this.accounts[meeting.unit.resource];
    const day = dayOf(start);
    const span = spanOf(start, meeting.length);
    for (let i = 0; i < accounts.length; i++) {
      const account = accounts[i];
      const cell = cellOf(account, day);
      const before = pencilled[cell];
      this.pencil(cell, span);
      if (account >= this.firstCourse && (before === 0 || before === span)) {
        this.pencil(cellOf(account, DAYS), 1 << day);
      }
    }
  }

  /** Pencils in the difference between a trial's start and its board now. */
  flipTrial({ noted, count, starts, board }: Trial): void {
    for (let i = 0; i < count; i++) {
      const { index } = noted[i];
      this.flip(noted[i], starts[index]);
      if (board.starts[index] !== NONE)
        this.flip(noted[i], board.starts[index]);
    }
  }

  /** What the pencilled moves would add to the penalty. */
  price(): number {
    const { touched, pencilled, taken, costs, pencilledCosts } = this;
    let change = 0;
    for (let i = 0; i < this.touchedCount; i++) {
      const cell = touched[i];
      const cost =
        pencilled[cell] === taken[cell]
          ? costs[cell]
          : this.costOf(cell, pencilled[cell]);
      pencilledCosts[cell] = cost;
      change += cost - costs[cell];
    }
    this.change = change;
    return change;
  }

  /**
   * What a placement would add to the penalty, with nothing pencilled in. With
   * victims it is an estimate, as each account is priced for one meeting only.
   */
  quote(
    meeting: Meeting,
    start: number,
    { board, list, count }: Victims,
  ): number {
    const own = this.accounts[meeting.unit.resource];
    const span = spanOf(start, meeting.length);
    let change = 0;
    for (let i = 0; i < own.length; i++) {
      const cell = cellOf(own[i], dayOf(start));
      this.quotedFor[own[i]] = meeting.index;
      change += this.changeTo(cell, this.taken[cell] | span);
    }
    for (let v = 0; v < count; v++) {
      const { unit, length } = board.model.meetings[list[v]];
      const from = board.starts[list[v]];
      const accounts = this.accounts[unit.resource];
      for (let i = 0; i < accounts.length; i++) {
        if (this.quotedFor[accounts[i]] === meeting.index) continue;
        const cell = cellOf(accounts[i], dayOf(from));
        change += this.changeTo(cell, this.taken[cell] & ~spanOf(from, length));
      }
    }
    return change;
  }

  /** Whether a meeting's teachers, classes or course bear a penalty on its day. */
  blames(meeting: Meeting, start: number): boolean {
    const accounts = this.accounts[meeting.unit.resource];
    for (let i = 0; i < accounts.length; i++) {
      const day = accounts[i] < this.firstCourse ? dayOf(start) : DAYS;
      if (this.costs[cellOf(accounts[i], day)] > 0) return true;
    }
    return false;
  }

  /** Keeps what was last priced. */
  commit(): void {
    this.penalty += this.change;
    while (this.touchedCount > 0) {
      const cell = this.touched[--this.touchedCount];
      this.isTouched[cell] = 0;
      this.taken[cell] = this.pencilled[cell];
      this.costs[cell] = this.pencilledCosts[cell];
    }
  }

  erase(): void {
    while (this.touchedCount > 0) {
      const cell = this.touched[--this.touchedCount];
      this.isTouched[cell] = 0;
      this.pencilled[cell] = this.taken[cell];
    }
  }

  private pencil(cell: number, bits: number): void {
    this.pencilled[cell] ^= bits;
    if (this.isTouched[cell] === 0) {
      this.isTouched[cell] = 1;
      this.touched[this.touchedCount++] = cell;
    }
  }

  private changeTo(cell: number, taken: number): number {
    const account = resourceOfCell(cell);
    const before = this.taken[cell];
    if (taken === before) return 0;
    if (account < this.firstCourse)
      return this.costOf(cell, taken) - this.costs[cell];
    if (taken !== 0 && before !== 0) return 0;
    const days = cellOf(account, DAYS);
    return (
      courseCost(
        this.taken[days] ^ (1 << dayOfCell(cell)),
        this.targets[account],
        this.teachingDays,
      ) - this.costs[days]
    );
  }

  private costOf(cell: number, taken: number): number {
    const account = resourceOfCell(cell);
    const target = this.targets[account];
    if (account < this.firstCohort)
      return teacherDayCost(taken, this.open[cell], target);
    if (account < this.firstCourse) {
      return (
        this.copies[account] * classDayCost(taken, this.open[cell], target)
      );
    }
    return cell === cellOf(account, DAYS)
      ? courseCost(taken, target, this.teachingDays)
      : 0;
  }

  private openAccount({ model, busy }: Board, resource: Resource): void {
    const { index, available, maxDays, copies } = resource;
    const open = model.teaching.map((slots, day) => slots & available[day]);
    const periods = sumBy(open, (slots, day) =>
      countBits(slots & busy[cellOf(index, day)]),
    );
    this.open.set(open, cellOf(index, 0));
    this.targets[index] = evenDayOf(open, maxDays, periods);
    this.copies[index] = copies;
  }

  private openCourse(account: number, units: Unit[]): void {
    this.targets[account] = sumBy(units, unit => unit.meetings.length);
    for (const { resource } of units) this.accounts[resource].push(account);
  }
}

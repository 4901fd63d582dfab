import {
  cellOf,
  countBits,
  DAYS,
  lowestBit,
  NONE,
  timeAt,
  TIMES_PER_RESOURCE,
} from '../bits';
import type { Meeting } from '../model/types';
import { drawAllowance, type Move, type Workbench } from './move';

const LONGEST_RELAY = 20;
const MOST_WAITING = 2;
const FREE_STARTS_TRIED = 2;
const TAKEN_STARTS_TRIED = 6;
const NOISE_PER_DEGREE = 4;
const SLACK = 1;
const SLACK_PER_DEGREE = 3;

/** Times to draw from, each at most once. */
class Bag {
  private readonly times = new Int32Array(TIMES_PER_RESOURCE);
  size = 0;

  add(day: number, slots: number): void {
    for (let left = slots; left !== 0; left &= left - 1) {
      this.times[this.size++] = timeAt(day, lowestBit(left));
    }
  }

  take(position: number): number {
    const time = this.times[position];
    this.times[position] = this.times[--this.size];
    return time;
  }
}

/**
 * An ejection chain. A meeting takes another's place, that one takes a third's,
 * and so on, each choosing by the score, until the last finds a free place.
 */
export class Relay implements Move {
  private readonly waiting: Meeting[] = [];
  private readonly free = new Bag();
  /** Where only its teachers, or only its classes, are busy. */
  private readonly halfFree = new Bag();
  private readonly taken = new Bag();
  /** The highest penalty that this relay may end on. */
  private bound = 0;
  private noise = 0;
  private choice = NONE;
  private choiceCost = 0;

  constructor(private readonly bench: Workbench) {}

  attempt(first: Meeting, temperature: number): void {
    const { board, ledger, random, trial } = this.bench;
    const { waiting } = this;
    this.bound = ledger.penalty + drawAllowance(random, temperature);
    this.noise = NOISE_PER_DEGREE * temperature;
    this.eject(first);
    // The hole that a waiting meeting leaves costs about this, until it is filled.
    const holeCost = Math.max(0, ledger.price());
    ledger.commit();
    board.lift(first);
    for (let leg = 0; leg < LONGEST_RELAY && this.pass(waiting.pop()!); leg++) {
      if (waiting.length === 0) return trial.keep();
      if (
        ledger.penalty >
        this.bound +
          holeCost * waiting.length +
          SLACK +
          SLACK_PER_DEGREE * temperature
      )
        break;
    }
    this.takeBack();
  }

  /** Places a meeting at the best of a few starts. Returns false if none will do. */
  private pass(meeting: Meeting): boolean {
    const { board, ledger, obstacles } = this.bench;
    this.sortStarts(meeting);
    this.choice = NONE;
    if (!this.weigh(meeting, this.free, FREE_STARTS_TRIED)) {
      this.weigh(meeting, this.halfFree, TAKEN_STARTS_TRIED);
      if (this.choice === NONE)
        this.weigh(meeting, this.taken, TAKEN_STARTS_TRIED);
    }
    if (this.choice === NONE || !this.allows(meeting, this.choice))
      return false;
    const { list, count } = obstacles.victims;
    for (let v = 0; v < count; v++) this.eject(board.model.meetings[list[v]]);
    ledger.flip(meeting, this.choice);
    ledger.price();
    ledger.commit();
    obstacles.force(meeting, this.choice);
    return this.waiting.length > 0 || ledger.penalty <= this.bound;
  }

  private eject(meeting: Meeting): void {
    const { board, ledger, trial } = this.bench;
    trial.note(meeting);
    ledger.flip(meeting, board.starts[meeting.index]);
    this.waiting.push(meeting);
  }

  private sortStarts({ unit, length }: Meeting): void {
    const { busy, model } = this.bench.board;
    const { uses, open, posts, resource, meetings } = unit;
    const { maxPerDay } = model.resources[resource];
    // Ejecting one of its own changes nothing, unless a double and a single trade days.
    const isMixed = meetings[0].length !== meetings[meetings.length - 1].length;
    this.free.size = this.halfFree.size = this.taken.size = 0;
    for (let day = 0; day < DAYS; day++) {
      const own = isMixed ? 0 : busy[cellOf(resource, day)];
      if (open[day] === 0 || (own !== 0 && countBits(own) + length > maxPerDay))
        continue;
      const slots = open[day] & ~own;
      let teachersFree = slots;
      let othersFree = slots;
      for (let u = 0; u < posts.length; u++)
        teachersFree &= ~busy[cellOf(uses[u], day)];
      for (let u = posts.length; u < uses.length; u++)
        othersFree &= ~busy[cellOf(uses[u], day)];
      teachersFree &= teachersFree >> (length - 1);
      othersFree &= othersFree >> (length - 1);
      this.free.add(day, teachersFree & othersFree);
      this.halfFree.add(day, teachersFree ^ othersFree);
      this.taken.add(
        day,
        slots & (slots >> (length - 1)) & ~(teachersFree | othersFree),
      );
    }
  }

  /** Keeps the cheapest start as the choice. Returns true at one that ends the relay. */
  private weigh(meeting: Meeting, bag: Bag, tries: number): boolean {
    const { ledger, obstacles, random, trial } = this.bench;
    for (let i = 0; i < tries && bag.size > 0; i++) {
      const start = bag.take(random.below(bag.size));
      if (start === trial.starts[meeting.index] || !this.allows(meeting, start))
        continue;
      const change = ledger.quote(meeting, start, obstacles.victims);
      const ends = obstacles.victims.count + this.waiting.length === 0;
      if (ends && ledger.penalty + change > this.bound) continue;
      const cost = change + this.noise * random.fraction();
      if (ends || this.choice === NONE || cost < this.choiceCost) {
        this.choice = start;
        this.choiceCost = cost;
      }
      if (ends) return true;
    }
    return false;
  }

  /** A placement may eject only a few meetings, and none that this relay has placed. */
  private allows(meeting: Meeting, start: number): boolean {
    const { obstacles, trial } = this.bench;
    if (!obstacles.find(meeting, start, MOST_WAITING - this.waiting.length))
      return false;
    const { list, count } = obstacles.victims;
    for (let v = 0; v < count; v++) if (trial.has(list[v])) return false;
    return true;
  }

  private takeBack(): void {
    const { ledger, trial } = this.bench;
    while (this.waiting.length > 0) this.waiting.pop();
    ledger.flipTrial(trial);
    ledger.price();
    ledger.commit();
    trial.undo();
  }
}

import { sumBy } from '@chalkweek/contract/collections';
import type { School } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { NONE } from './bits';
import type { Layout } from './board';
import type { Guide } from './improve/guide';
import { lessonsOf } from './lessons';
import type { Unit } from './model/types';
import { Placer } from './place/placer';
import { beginSearch, returnTo, type Search } from './search';

const STEPS_BETWEEN_CLOCK_READS = 64;
const PATIENCE_PER_MEETING = 15;
const PATIENCE_GROWTH = 1.5;
/** A repair starts over often, since a long wander leaves many lessons moved. */
const REPAIR_PATIENCE_GROWTH = 1.01;
const REPAIR_STEPS_BEFORE_RESTAFFING = 50000;

export interface Attempt {
  complete: boolean;
  lessons: Lesson[];
  unmet: { requirementId: string; periods: number }[];
  /** The requirements that met trouble, the most often first. */
  hardest: string[];
}

/**
 * The search for a first timetable. It can be paused, and keeps its fullest
 * board. When it is stuck it starts over, the hardest meetings first.
 */
export class FirstSearch {
  private readonly placer: Placer;
  private readonly origin: Layout;
  private steps = 0;
  private fullest: Layout | null = null;
  private leastUnplaced = Infinity;
  private leastSinceRestart = Infinity;
  private stepsInVain = 0;
  private patience: number;

  constructor(
    private readonly search: Search,
    private readonly guide: Guide | null = null,
  ) {
    const { board, staffing, random, homes } = search;
    this.origin = board.save();
    this.placer = new Placer(board, staffing, random, homes, guide);
    this.placer.mayRestaff = !homes && !guide;
    this.patience = PATIENCE_PER_MEETING * this.placer.unplaced;
  }

  /** Returns whether the board is complete. */
  run(shouldPause: (steps: number) => boolean): boolean {
    const { placer } = this;
    while (placer.unplaced > 0) {
      placer.step();
      if (placer.hasTriedAll) this.review();
      if (
        ++this.steps % STEPS_BETWEEN_CLOCK_READS === 0 &&
        shouldPause(this.steps)
      )
        break;
    }
    return placer.unplaced === 0;
  }

  bestAttempt(): Attempt {
    const { placer } = this;
    const { board } = this.search;
    const { posts } = board.model;
    const layout = this.fullest ?? board.save();
    const missing = ({ meetings }: Unit) =>
      sumBy(meetings, ({ index, length }) =>
        layout.starts[index] === NONE ? length : 0,
      );
    const trouble = ({ meetings }: Unit) =>
      Math.max(...meetings.map(({ index }) => placer.trouble[index]));
    return {
      complete: placer.unplaced === 0,
      lessons: lessonsOf(board.model, layout),
      unmet: posts
        .map(post => ({
          requirementId: post.requirement.id,
          periods: missing(post.unit),
        }))
        .filter(({ periods }) => periods > 0),
      hardest: posts
        .map(post => ({ id: post.requirement.id, count: trouble(post.unit) }))
        .filter(({ count }) => count > 0)
        .sort((a, b) => b.count - a.count)
        .map(({ id }) => id),
    };
  }

  private review(): void {
    const { unplaced } = this.placer;
    if (unplaced < this.leastUnplaced) {
      this.leastUnplaced = unplaced;
      this.fullest = this.search.board.save();
    }
    if (unplaced < this.leastSinceRestart) {
      this.leastSinceRestart = unplaced;
      this.stepsInVain = 0;
    } else if (++this.stepsInVain > this.patience) {
      this.restart();
    }
  }

  private restart(): void {
    const { placer, search } = this;
    const isGentle =
      search.homes !== null && this.steps < REPAIR_STEPS_BEFORE_RESTAFFING;
    placer.mayRestaff = !isGentle && !this.guide;
    this.patience *= isGentle ? REPAIR_PATIENCE_GROWTH : PATIENCE_GROWTH;
    this.leastSinceRestart = Infinity;
    if (search.homes) returnTo(search, this.origin);
    else search.board.clear();
    placer.lineUp();
  }
}

interface AttemptOptions {
  seed: number;
  /** A `performance.now()` value. */
  deadline: number;
  /** A step is one placement. */
  maxSteps?: number;
}

/** A quick try at any valid timetable. A failure proves nothing. */
export function attemptTimetable(
  school: School,
  { seed, deadline, maxSteps = Infinity }: AttemptOptions,
): Attempt {
  const search = new FirstSearch(beginSearch(school, seed));
  search.run(steps => steps >= maxSteps || performance.now() >= deadline);
  return search.bestAttempt();
}

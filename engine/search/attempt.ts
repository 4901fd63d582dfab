import type { School } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { NONE } from './bits';
import { Board, type Layout } from './board';
import { lessonsOf } from './lessons';
import { compile } from './model/compile';
import type { Unit } from './model/types';
import { Placer } from './place/placer';
import { Staffing } from './place/staffing';
import { Random } from './random';

const STEPS_BETWEEN_CLOCK_READS = 64;

export interface Attempt {
  complete: boolean;
  lessons: Lesson[];
  unmet: { requirementId: string; periods: number }[];
  /** The requirements that met trouble, the most often first. */
  hardest: string[];
}

/** The search for a first timetable. It can be paused, and keeps its fullest board. */
export class FirstSearch {
  private readonly placer: Placer;
  private fullest: Layout | null = null;
  private leastUnplaced = Infinity;

  constructor(
    private readonly board: Board,
    staffing: Staffing,
    random: Random,
  ) {
    this.placer = new Placer(board, staffing, random);
  }

  /** Returns whether the board is complete. */
  run(shouldPause: (steps: number) => boolean): boolean {
    const { placer, board } = this;
    while (placer.unplaced > 0) {
      placer.step();
      const triedAll = placer.steps >= board.starts.length;
      if (triedAll && placer.unplaced < this.leastUnplaced) {
        this.leastUnplaced = placer.unplaced;
        this.fullest = board.save();
      }
      if (
        placer.steps % STEPS_BETWEEN_CLOCK_READS === 0 &&
        shouldPause(placer.steps)
      )
        break;
    }
    return placer.unplaced === 0;
  }

  bestAttempt(): Attempt {
    const { placer, board } = this;
    const { posts } = board.model;
    const complete = placer.unplaced === 0;
    const layout = (!complete && this.fullest) || board.save();
    const missing = ({ meetings }: Unit) =>
      meetings.reduce(
        (sum, { index, length }) =>
          sum + (layout.starts[index] === NONE ? length : 0),
        0,
      );
    const trouble = ({ meetings }: Unit) =>
      Math.max(...meetings.map(({ index }) => placer.ejections[index]));
    return {
      complete,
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
  const model = compile(school);
  const random = new Random(seed);
  const search = new FirstSearch(
    new Board(model),
    new Staffing(model, random),
    random,
  );
  search.run(steps => steps >= maxSteps || performance.now() >= deadline);
  return search.bestAttempt();
}

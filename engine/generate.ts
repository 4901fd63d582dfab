import type { GenerationResult } from '@chalkweek/contract/report';
import type { School } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { FirstSearch } from './search/attempt';
import { Board } from './search/board';
import { Annealer } from './search/improve/annealer';
import { lessonsOf } from './search/lessons';
import { compile } from './search/model/compile';
import { Staffing } from './search/place/staffing';
import { Random } from './search/random';

export interface GenerateOptions {
  seed: number;
  /** The whole budget, explanation included. */
  seconds: number;
  until: 'first-valid' | 'gains-dry-up' | 'time-is-up';
  /** Both keep locked lessons. A repair also moves as few others as it can. */
  start?: { mode: 'repair' | 'improve'; lessons: Lesson[] };
}

export interface GenerateHooks {
  isCancelled?(): boolean;
  onTimetable?(lessons: Lesson[]): void;
}

export type Outcome = Omit<GenerationResult, 'score'>;

export function generate(
  school: School,
  options: GenerateOptions,
  hooks: GenerateHooks = {},
): Outcome {
  const began = performance.now();
  const deadline = began + options.seconds * 1000;
  const isOver = () => performance.now() >= deadline || !!hooks.isCancelled?.();
  const model = compile(school);
  const random = new Random(options.seed);
  const board = new Board(model);
  const search = new FirstSearch(board, new Staffing(model, random), random);
  if (!search.run(isOver)) {
    return {
      status: 'not-found',
      lessons: search.bestAttempt().lessons,
      firstValidMs: null,
      causes: [],
    };
  }
  const found = performance.now();
  hooks.onTimetable?.(lessonsOf(model, board.save()));
  const annealer = new Annealer(board, random);
  const length =
    options.until === 'time-is-up'
      ? deadline - found
      : options.until === 'first-valid'
        ? 0
        : 1000;
  while (annealer.canGain && !isOver() && performance.now() < found + length) {
    annealer.runBatch(3 * 0.05 ** ((performance.now() - found) / length));
  }
  return {
    status: 'solved',
    lessons: lessonsOf(model, annealer.best),
    firstValidMs: found - began,
    causes: [],
  };
}

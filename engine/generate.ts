import type { GenerationResult } from '@chalkweek/contract/report';
import type { School } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { type Failure, findFirstTimetable } from './firstTimetable';
import { brokenLocks, withLockAdvice, withLocksFixed } from './locks';
import { Budget } from './search/budget';
import { runTournament } from './search/improve/tournament';
import { lessonsOf } from './search/lessons';
import type { Peers, Scored } from './search/peers';
import { closestRepair } from './search/repair/repair';
import { beginSearch } from './search/search';

const LEAST_MS_BETWEEN_REPORTS = 400;
/** Whoever checks and stores each report must be able to keep up. */
const MS_BETWEEN_REPORTS_PER_MEETING = 0.2;

export interface GenerateOptions {
  seed: number;
  /** The whole budget, explanation included. */
  seconds: number;
  /** A repair ends when it can move no fewer lessons, whatever this says. */
  until: 'first-valid' | 'gains-dry-up' | 'time-is-up';
  /** Both keep locked lessons. A repair also moves as few others as it can. */
  start?: { mode: 'repair' | 'improve'; lessons: Lesson[] };
}

interface GenerateHooks {
  isCancelled?(): boolean;
  /** Gets the first valid timetable at once, and then better ones. */
  onTimetable?(lessons: Lesson[]): void;
  peers?: Peers;
}

export type Outcome = Omit<GenerationResult, 'score'>;

const failed = (failure: Failure): Outcome => ({
  ...failure,
  firstValidMs: null,
});

export function generate(
  school: School,
  { seed, seconds, until, start }: GenerateOptions,
  { isCancelled, onTimetable, peers }: GenerateHooks = {},
): Outcome {
  const budget = new Budget(seconds, isCancelled);
  const locked = start?.lessons.filter(lesson => lesson.locked) ?? [];
  const broken = brokenLocks(school, locked);
  if (broken.length > 0)
    return failed({ status: 'impossible', lessons: [], causes: broken });

  const search = beginSearch(
    withLocksFixed(school, locked),
    seed,
    start?.lessons,
  );
  const { board, homes } = search;
  const failure = findFirstTimetable(search, budget, peers);
  if (failure) {
    return failed({
      ...failure,
      causes: failure.causes.map(cause => withLockAdvice(cause, locked)),
    });
  }

  const firstValidMs = Math.round(budget.spent);
  const solved = (layout = board.save()): Outcome => ({
    status: 'solved',
    lessons: lessonsOf(board.model, layout),
    firstValidMs,
    causes: [],
  });
  if (homes && start?.mode === 'repair') {
    return solved(closestRepair(search, homes, budget));
  }
  if (until === 'first-valid') return solved();

  const reportEvery = Math.max(
    LEAST_MS_BETWEEN_REPORTS,
    MS_BETWEEN_REPORTS_PER_MEETING * board.starts.length,
  );
  let reported: Scored = { layout: board.save(), penalty: Infinity };
  let reportedAt = budget.spent;
  const report = () => onTimetable?.(lessonsOf(board.model, reported.layout));
  peers?.send({ ...reported, temperature: Infinity });
  report();
  const onBatch = (best: Scored) => {
    if (best === reported || budget.spent < reportedAt + reportEvery) return;
    reported = best;
    reportedAt = budget.spent;
    report();
  };
  return solved(
    runTournament(search, budget, { until, peers, onBatch }).layout,
  );
}

import type { School } from '@chalkweek/contract/school';
import { attemptTimetable, type Attempt } from '../search/attempt';
import { periodsOf } from './counting/staffing';

export interface Effort {
  /** A `performance.now()` value. */
  deadline: number;
  seed: number;
}

const STEPS_A_LESSON = 100;
const LEAST_STEPS = 1000;
const LEISURE_MS = 2000;

export const isPast = (deadline: number) => performance.now() >= deadline;

/** The moment by which this share of the time left will have gone. */
export function shareOf(deadline: number, share: number) {
  const now = performance.now();
  return now + (deadline - now) * share;
}

/** Until when polish is worth the wait: a shorter proof, a second and third fix. */
export const leisureUntil = (deadline: number) =>
  Math.min(
    deadline,
    Math.max(performance.now() + LEISURE_MS, shareOf(deadline, 0.01)),
  );

/** A short run of the generator's own search. A failure proves nothing. */
export const quickTry = (school: School, { deadline, seed }: Effort): Attempt =>
  attemptTimetable(school, {
    deadline,
    seed,
    maxSteps: LEAST_STEPS + STEPS_A_LESSON * periodsOf(school.requirements),
  });

import { randomUUID } from 'node:crypto';
import type { GenerationResult } from '@chalkweek/contract/report';
import type { School } from '@chalkweek/contract/school';
import type { Lesson, Score } from '@chalkweek/contract/timetable';
import type { GenerateOptions } from '@chalkweek/engine/generate';
import { validate } from '@chalkweek/engine/validate';
import { bestResult } from './bestResult';
import { runThread } from './threads';

export interface RunOptions extends GenerateOptions {
  threads: number;
  /** Ends the run early, with the best so far. */
  signal?: AbortSignal;
  /** Called with the first valid timetable, and then with better ones. */
  onTimetable?(best: { lessons: Lesson[]; score: Score }): void;
}

/** Runs the generator in worker threads, off the caller's event loop. */
export async function runGeneration(
  school: School,
  { threads, signal, onTimetable, seed, ...options }: RunOptions,
): Promise<GenerationResult> {
  const stop = new Int32Array(new SharedArrayBuffer(4));
  const stopAll = () => Atomics.store(stop, 0, 1);
  if (signal?.aborted) stopAll();
  signal?.addEventListener('abort', stopAll);
  const repaired =
    options.start?.mode === 'repair' ? options.start.lessons : undefined;
  const task = {
    ...options,
    school,
    stop,
    channelName: threads > 1 && !repaired ? randomUUID() : undefined,
  };
  let leastPenalty = Infinity;
  const report = (lessons: Lesson[]) => {
    const { score } = validate(school, lessons);
    if (score.penalty >= leastPenalty) return;
    leastPenalty = score.penalty;
    onTimetable?.({ lessons, score });
  };
  const outcomes = await Promise.all(
    Array.from({ length: threads }, (_, thread) =>
      runThread(
        {
          ...task,
          seed: seed + thread * 1000,
          // The first thread takes over the others' gains, so it speaks for all.
          reportsProgress: !!onTimetable && thread === 0,
        },
        report,
      ).finally(stopAll),
    ),
  );
  return bestResult(school, outcomes, repaired);
}

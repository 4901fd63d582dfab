import { Worker } from 'node:worker_threads';
import type { GenerationResult } from '@chalkweek/contract/report';
import type { School } from '@chalkweek/contract/school';
import type { Lesson, Score } from '@chalkweek/contract/timetable';
import type { GenerateOptions, Outcome } from '@chalkweek/engine/generate';
import { validate } from '@chalkweek/engine/validate';
import type { ThreadMessage, ThreadTask } from './messages';

export interface RunOptions extends GenerateOptions {
  threads: number;
  /** Ends the run early, with the best so far. */
  signal?: AbortSignal;
  /** Called with the first valid timetable, and then with better ones. */
  onTimetable?(best: { lessons: Lesson[]; score: Score }): void;
}

function runThread(task: ThreadTask, onTimetable: (lessons: Lesson[]) => void) {
  return new Promise<Outcome>((resolve, reject) => {
    new Worker(new URL('./thread.js', import.meta.url), {
      workerData: task,
      execArgv: [],
    })
      .on('error', reject)
      .on('message', (message: ThreadMessage) =>
        message.type === 'done'
          ? resolve(message.outcome)
          : onTimetable(message.lessons),
      );
  });
}

/** Runs the generator in worker threads, off the caller's event loop. */
export async function runGeneration(
  school: School,
  { threads, signal, onTimetable, seconds, seed, ...options }: RunOptions,
): Promise<GenerationResult> {
  const stop = new Int32Array(new SharedArrayBuffer(4));
  const stopAll = () => Atomics.store(stop, 0, 1);
  if (signal?.aborted) stopAll();
  signal?.addEventListener('abort', stopAll);
  const task = {
    ...options,
    school,
    stop,
    endsAt: Date.now() + seconds * 1000,
    reportsProgress: !!onTimetable,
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
      runThread({ ...task, seed: seed + thread * 1000 }, report).finally(
        stopAll,
      ),
    ),
  );
  const outcome =
    outcomes.find(({ status }) => status !== 'not-found') ?? outcomes[0];
  return { ...outcome, score: validate(school, outcome.lessons).score };
}

import { randomUUID } from 'node:crypto';
import { Worker } from 'node:worker_threads';
import type { GenerationResult } from '@chalkweek/contract/report';
import type { School } from '@chalkweek/contract/school';
import type { Lesson, Score } from '@chalkweek/contract/timetable';
import type { GenerateOptions, Outcome } from '@chalkweek/engine/generate';
import { movedLessons } from '@chalkweek/engine/search/moved';
import { validate } from '@chalkweek/engine/validate';
import type { ThreadMessage, ThreadTask } from './messages';

const BEST_FIRST: Outcome['status'][] = ['solved', 'impossible', 'not-found'];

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
  const repaired =
    options.start?.mode === 'repair' ? options.start.lessons : undefined;
  const task = {
    ...options,
    school,
    stop,
    endsAt: Date.now() + seconds * 1000,
    channel: threads > 1 && !repaired ? randomUUID() : undefined,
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
  return bestOf(school, outcomes, repaired);
}

function bestOf(
  school: School,
  outcomes: Outcome[],
  repaired?: Lesson[],
): GenerationResult {
  const results = outcomes.map(outcome => {
    const { violations, score } = validate(school, outcome.lessons);
    if (outcome.status === 'solved' && violations.length > 0) {
      throw new Error(`The search broke the rule ${violations[0].rule}`);
    }
    return { ...outcome, score };
  });
  const moved = ({ lessons }: Outcome) =>
    repaired ? movedLessons(repaired, lessons).length : 0;
  return results.sort(
    (a, b) =>
      BEST_FIRST.indexOf(a.status) - BEST_FIRST.indexOf(b.status) ||
      b.lessons.length - a.lessons.length ||
      moved(a) - moved(b) ||
      a.score.penalty - b.score.penalty,
  )[0];
}

import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Lesson } from '@chalkweek/contract/timetable';
import type { Outcome } from '@chalkweek/engine/generate';
import type { ThreadMessage, ThreadTask } from './messages';

/** Threads wait between runs, since starting one takes longer than most first timetables. */
const idle = new Set<Worker>();

export function prepareThreads(count: number) {
  while (idle.size < count) {
    const thread = new Worker(new URL('./thread.js', import.meta.url), {
      execArgv: [],
    });
    thread.on('error', () => idle.delete(thread)).unref();
    idle.add(thread);
  }
}

export async function runThread(
  task: ThreadTask,
  onTimetable: (lessons: Lesson[]) => void,
): Promise<Outcome> {
  prepareThreads(1);
  const [thread] = idle;
  idle.delete(thread);
  thread.ref();
  thread.postMessage(task);
  for await (const [message] of on(thread, 'message') as AsyncIterable<
    [ThreadMessage]
  >) {
    if (message.type === 'timetable') {
      onTimetable(message.lessons);
      continue;
    }
    thread.unref();
    idle.add(thread);
    return message.outcome;
  }
  throw new Error('A search thread ended without a result');
}

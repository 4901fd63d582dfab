import { parentPort, workerData } from 'node:worker_threads';
import { generate } from '@chalkweek/engine/generate';
import type { ThreadMessage, ThreadTask } from './messages';

const { school, endsAt, reportsProgress, stop, ...options }: ThreadTask =
  workerData;
const send = (message: ThreadMessage) => parentPort?.postMessage(message);

const outcome = generate(
  school,
  { ...options, seconds: (endsAt - Date.now()) / 1000 },
  {
    isCancelled: () => Atomics.load(stop, 0) === 1,
    onTimetable: reportsProgress
      ? lessons => send({ type: 'timetable', lessons })
      : undefined,
  },
);
send({ type: 'done', outcome });

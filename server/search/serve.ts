import { parentPort, workerData } from 'node:worker_threads';
import { generate } from '@chalkweek/engine/generate';
import type { ThreadMessage, ThreadTask } from './messages';
import { peersOn } from './peers';

const {
  school,
  endsAt,
  reportsProgress,
  stop,
  channel,
  ...options
}: ThreadTask = workerData;
const send = (message: ThreadMessage) => parentPort?.postMessage(message);

const outcome = generate(
  school,
  { ...options, seconds: (endsAt - Date.now()) / 1000 },
  {
    isCancelled: () => Atomics.load(stop, 0) === 1,
    peers: channel ? peersOn(channel) : undefined,
    onTimetable: reportsProgress
      ? lessons => send({ type: 'timetable', lessons })
      : undefined,
  },
);
send({ type: 'done', outcome });

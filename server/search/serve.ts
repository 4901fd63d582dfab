import { BroadcastChannel, parentPort } from 'node:worker_threads';
import { generate } from '@chalkweek/engine/generate';
import type { ThreadMessage, ThreadTask } from './messages';
import { peersOn } from './peers';

const send = (message: ThreadMessage) => parentPort?.postMessage(message);

function serve({
  school,
  reportsProgress,
  stop,
  channelName,
  ...options
}: ThreadTask) {
  const channel = channelName ? new BroadcastChannel(channelName) : undefined;
  const outcome = generate(school, options, {
    isCancelled: () => Atomics.load(stop, 0) === 1,
    peers: channel && peersOn(channel),
    onTimetable: reportsProgress
      ? lessons => send({ type: 'timetable', lessons })
      : undefined,
  });
  channel?.close();
  send({ type: 'done', outcome });
}

parentPort?.on('message', serve);

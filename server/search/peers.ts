import {
  type BroadcastChannel,
  type MessagePort,
  receiveMessageOnPort,
} from 'node:worker_threads';
import type { Peers, Scored } from '@chalkweek/engine/search/peers';

export function peersOn(channel: BroadcastChannel): Peers {
  // Node reads a BroadcastChannel here too, though its types do not say so.
  const next = () => receiveMessageOnPort(channel as unknown as MessagePort);
  return {
    send: timetable => channel.postMessage(timetable),
    receive() {
      const timetables: Scored[] = [];
      for (let got = next(); got; got = next()) timetables.push(got.message);
      return timetables;
    },
  };
}

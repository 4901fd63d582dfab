import {
  type BroadcastChannel,
  type MessagePort,
  receiveMessageOnPort,
} from 'node:worker_threads';
import type { Offer, Peers } from '@chalkweek/engine/search/peers';

export function peersOn(channel: BroadcastChannel): Peers {
  // Node reads a BroadcastChannel here too, though its types do not say so.
  const next = () => receiveMessageOnPort(channel as unknown as MessagePort);
  return {
    send: offer => channel.postMessage(offer),
    receive() {
      const offers: Offer[] = [];
      for (let got = next(); got; got = next()) offers.push(got.message);
      return offers;
    },
  };
}

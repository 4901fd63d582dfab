import { setTimeout } from 'node:timers/promises';

/** Waits that long, or until the signal. */
export const pause = (ms: number, signal: AbortSignal) =>
  setTimeout(ms, undefined, { signal }).catch(() => {});

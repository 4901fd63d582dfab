import { cellOf, countBits, countPairs, DAYS, NONE, type Week } from '../bits';
import type { Board } from '../board';
import type { Meeting } from '../model/types';

/**
 * Whether, with `meeting` on `span`, the unit's other unplaced meetings can
 * still cover its empty fixed slots. Either a single or a double may cover one.
 */
export function leavesPinsCovered(
  board: Board,
  meeting: Meeting,
  pins: Week,
  day: number,
  span: number,
): boolean {
  const { resource, meetings } = meeting.unit;
  let empty = 0;
  let emptyPairs = 0;
  for (let other = 0; other < DAYS; other++) {
    const taken =
      board.busy[cellOf(resource, other)] | (other === day ? span : 0);
    empty += countBits(pins[other] & ~taken);
    emptyPairs += countPairs(pins[other] & ~taken);
  }
  let waiting = 0;
  let waitingDoubles = 0;
  for (const other of meetings) {
    if (other === meeting || board.starts[other.index] !== NONE) continue;
    waiting++;
    waitingDoubles += other.length - 1;
  }
  return empty <= waiting + Math.min(waitingDoubles, emptyPairs);
}

import { sumBy } from '@chalkweek/contract/collections';
import {
  SCORE_WEIGHTS,
  type Score,
  type ScorePart,
} from '@chalkweek/contract/timetable';
import type { Bookings } from '../bookings';
import { classGaps, longDays, teacherGaps, unevenDays } from './days';
import type { Share } from './share';
import { closePairs, missedDays } from './spread';

/** Works out each part's shares and sums them up in the caller's own way. */
export const forEachPart = <Summary>(
  bookings: Bookings,
  summarise: (shares: Share[], part: ScorePart) => Summary,
): Record<ScorePart, Summary> => ({
  classGaps: summarise(classGaps(bookings), 'classGaps'),
  missedDays: summarise(missedDays(bookings), 'missedDays'),
  unevenDays: summarise(unevenDays(bookings), 'unevenDays'),
  longDays: summarise(longDays(bookings), 'longDays'),
  closePairs: summarise(closePairs(bookings), 'closePairs'),
  teacherGaps: summarise(teacherGaps(bookings), 'teacherGaps'),
});

export function scoreOf(bookings: Bookings): Score {
  let penalty = 0;
  const parts = forEachPart(bookings, (shares, part) => {
    const total = sumBy(shares, share => share.amount);
    penalty += SCORE_WEIGHTS[part] * total;
    return total;
  });
  return { penalty, ...parts };
}

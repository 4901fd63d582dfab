import { groupBy, sumBy } from '@chalkweek/contract/collections';
import type { Lesson, ScorePart } from '@chalkweek/contract/timetable';
import { t } from '@chalkweek/contract/words';
import { bookLessons } from '../bookings';
import type { SchoolIndex } from '../schoolIndex';
import { forEachPart } from './parts';
import type { Share } from './share';

export interface Bearer extends Share {
  name: string;
}

/** For each part of the score, the classes or teachers who bear most of it, worst first. */
export function scoreBearers(
  index: SchoolIndex,
  lessons: readonly Lesson[],
  most = 3,
): Record<ScorePart, Bearer[]> {
  return forEachPart(bookLessons(index, lessons), shares => {
    const borne = shares.filter(share => share.amount > 0);
    return [...groupBy(borne, share => share.id)]
      .map(([id, own]) => ({
        table: own[0].table,
        id,
        name: index[own[0].table].get(id)?.name ?? id,
        amount: sumBy(own, share => share.amount),
      }))
      .sort((a, b) => b.amount - a.amount)
      .slice(0, most);
  });
}

/** "3 gaps in classes' days" */
export const describeScorePart = (part: ScorePart, count: number): string =>
  t(`rules.score.${part}`, { count });

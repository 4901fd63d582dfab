import { unique } from '@chalkweek/contract/collections';
import { factLine } from '@chalkweek/contract/phrases';
import type { Slot } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import type { WeekCell, WeekLesson } from './types';

export const shortDayName = (weekday: number): string =>
  t('grid.week.shortDays', { returnObjects: true })[weekday - 1];

export const spanOf = ({ start, end }: Slot) => `${start}–${end}`;

export const detailLine = ({ details }: Pick<WeekLesson, 'details'>) =>
  factLine(...details);

/** Lessons that run together, in the two lines that a table's cell has. */
export function summarise(lessons: readonly WeekLesson[], compact: boolean) {
  const isShort = compact || unique(lessons.map(own => own.title)).length > 1;
  const titles = lessons.map(({ title, code }) => (isShort && code) || title);
  const leading = lessons.map(({ details }) => details.find(Boolean));
  return {
    title: unique(titles).join(' / '),
    detail:
      lessons.length === 1 && !compact
        ? detailLine(lessons[0])
        : unique(leading).join(', '),
  };
}

/** "Monday, P1, 08:00–08:50, Mathematics, Ada Okafor" */
export const spokenCell = (dayName: string, slot: Slot, cell: WeekCell) =>
  [
    dayName,
    slot.label,
    spanOf(slot),
    ...cell.lessons.flatMap(({ title, details }) => [title, ...details]),
    cell.unavailable && t('grid.week.unavailable'),
    cell.locked && t('grid.week.locked'),
    cell.note,
    cell.hint ?? cell.mark?.label,
  ]
    .filter(Boolean)
    .join(', ');

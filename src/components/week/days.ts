import type { School, Slot } from '@chalkweek/contract/school';
import type { WeekDay } from './types';

/** A school's days, Monday first, each with its own template's slots. */
export const daysOf = ({
  weekDays,
  dayAssignments,
  templates,
}: Pick<School, 'weekDays' | 'dayAssignments' | 'templates'>): WeekDay[] =>
  [...weekDays].sort().map(weekday => {
    const assigned = dayAssignments.find(day => day.weekday === weekday);
    const template = templates.find(({ id }) => id === assigned?.templateId);
    return { weekday, slots: template?.slots ?? [] };
  });

/** A day's slots by how many teaching periods come before them. */
function stretchesOf(slots: readonly Slot[]) {
  const stretches: { others: Slot[]; teaching?: Slot }[] = [{ others: [] }];
  for (const slot of slots) {
    const last = stretches[stretches.length - 1];
    if (slot.kind === 'teaching') {
      last.teaching = slot;
      stretches.push({ others: [] });
    } else {
      last.others.push(slot);
    }
  }
  return stretches;
}

/**
 * The rows of a table with a column for each day. Every day's nth teaching
 * period shares a row, whatever breaks or activities come before it.
 */
export function rowsOf(days: readonly WeekDay[]) {
  const columns = days.map(day => stretchesOf(day.slots));
  const rows: (Slot | undefined)[][] = [];
  for (let nth = 0; columns.some(column => column[nth]); nth++) {
    const level = columns.map(column => column.at(nth));
    for (let other = 0; level.some(own => own?.others[other]); other++) {
      rows.push(level.map(own => own?.others[other]));
    }
    rows.push(level.map(own => own?.teaching));
  }
  return rows.filter(row => row.some(Boolean));
}

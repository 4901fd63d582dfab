import type { Substitution } from '@chalkweek/contract/api/cover';
import moment from 'moment-timezone';
import { type Clock, schoolToday } from '../clock';
import type { PublishedLesson } from './publishedSetup';
import type { SubstitutionRow } from './tables';

type Zoned = { timezone: string };

export const isCompleted = (row: SubstitutionRow, clock: Clock) =>
  row.status === 'accepted' && new Date(row.endsAt) <= clock.now();

/** Gives each stored row as it stands now, by the school's clock. */
export function substitutionReader(clock: Clock, school: Zoned) {
  const today = schoolToday(clock, school);
  return (row: SubstitutionRow): Substitution => {
    if (isCompleted(row, clock)) return { ...row, status: 'completed' };
    const isActive = row.status === 'accepted' && row.date <= today;
    return isActive ? { ...row, status: 'active' } : row;
  };
}

/** The columns that tie a substitution to a lesson on a date. */
export const lessonColumns = (
  { id, details }: PublishedLesson,
  date: string,
  { timezone }: Zoned,
) => ({
  lessonId: id,
  lesson: details,
  date,
  endsAt: moment.tz(`${date} ${details.slot.end}`, timezone).toISOString(),
});

export const teachersIn = (rows: SubstitutionRow[]) =>
  rows.flatMap(row => [row.absentTeacherId, row.substituteTeacherId]);

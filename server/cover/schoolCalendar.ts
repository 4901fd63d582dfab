import type { ClosedDate } from '@chalkweek/contract/api/cover';
import { holdingOn, weekdayOf } from '@chalkweek/contract/calendar';
import { groupBy } from '@chalkweek/contract/collections';
import { and, gte, inArray, lte } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { found } from '../http/refusal';
import {
  lessonsOf,
  loadTimetables,
  type PublishedTimetable,
} from './publishedTimetable';
import { closedDates } from './tables';
import { type Period, versionsInForce } from './versionsInForce';

/** What a school teaches on each date of a period. */
export interface SchoolCalendar {
  timetables: PublishedTimetable[];
  closed: Map<string, ClosedDate>;
}

export const loadClosedDates = (
  db: Queryable,
  schoolIds: string[],
  { from, to }: Period,
) =>
  db
    .select()
    .from(closedDates)
    .where(
      and(
        inArray(closedDates.schoolId, schoolIds),
        gte(closedDates.date, from),
        to ? lte(closedDates.date, to) : undefined,
      ),
    )
    .orderBy(closedDates.date);

/** One for each school, in the same order. */
export async function loadCalendars(
  db: Queryable,
  schoolIds: string[],
  period: Period,
): Promise<SchoolCalendar[]> {
  const inForce = await versionsInForce(db, schoolIds, period);
  const timetables = await loadTimetables(
    db,
    [...inForce.values()].flat().map(({ id }) => id),
  );
  const closed = groupBy(
    await loadClosedDates(db, schoolIds, period),
    ({ schoolId }) => schoolId,
  );
  return schoolIds.map(schoolId => ({
    timetables:
      inForce.get(schoolId)?.map(({ id }) => found(timetables.get(id))) ?? [],
    closed: new Map(closed.get(schoolId)?.map(row => [row.date, row])),
  }));
}

export async function loadCalendar(
  db: Queryable,
  schoolId: string,
  period: Period,
) {
  const [calendar] = await loadCalendars(db, [schoolId], period);
  return calendar;
}

/** Gives a teacher's lessons on that date, in the order of the day. */
export function lessonsOn(calendar: SchoolCalendar, date: string) {
  const timetable = holdingOn(calendar.timetables, date);
  const weekday = weekdayOf(date);
  return (teacherId: string) =>
    timetable && !calendar.closed.has(date)
      ? lessonsOf(timetable, teacherId).filter(
          lesson => lesson.weekday === weekday,
        )
      : [];
}

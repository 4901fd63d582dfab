import { addDays, datesFromTo } from '@chalkweek/contract/calendar';
import { groupBy, sumBy } from '@chalkweek/contract/collections';
import { and, gte, inArray } from 'drizzle-orm';
import { type Clock, schoolToday } from '../clock';
import type { Queryable } from '../db/database';
import { absencesOn, loadApprovedLeave } from './absences';
import { loadCalendars, type SchoolCalendar } from './schoolCalendar';
import { isLive, type LeaveRow, substitutions } from './tables';

interface CoverFigures {
  onLeaveToday: number;
  /** Lessons from today on whose teacher is away and that nobody is asked to cover. */
  uncovered: number;
  firstUncoveredDate: string | null;
}

const occasionKey = (lessonId: string, date: string) => lessonId + date;

/** Each date from today on that has leave, once. The leave is in order of its start. */
function* datesWithLeave(approved: LeaveRow[], today: string) {
  let next = today;
  for (const { startDate, endDate } of approved) {
    if (endDate < next) continue;
    yield* datesFromTo(startDate > next ? startDate : next, endDate);
    next = addDays(endDate, 1);
  }
}

function figuresOf(
  calendar: SchoolCalendar,
  approved: LeaveRow[],
  covered: Set<string>,
  today: string,
): CoverFigures {
  const days = Array.from(datesWithLeave(approved, today), date => ({
    date,
    uncovered: absencesOn(calendar, approved, date)
      .flatMap(({ missed }) => missed)
      .filter(({ id }) => !covered.has(occasionKey(id, date))).length,
  }));
  return {
    onLeaveToday: absencesOn(calendar, approved, today).length,
    uncovered: sumBy(days, day => day.uncovered),
    firstUncoveredDate: days.find(day => day.uncovered > 0)?.date ?? null,
  };
}

/** By school id. The number of queries is the same for any number of schools. */
export async function loadCoverFigures(
  db: Queryable,
  clock: Clock,
  schools: { id: string; timezone: string }[],
): Promise<Map<string, CoverFigures>> {
  if (schools.length === 0) return new Map();
  const ids = schools.map(({ id }) => id);
  const todays = schools.map(school => schoolToday(clock, school));
  const [from] = todays.toSorted();
  const calendars = await loadCalendars(db, ids, { from });
  const approved = groupBy(
    await loadApprovedLeave(db, ids, { from }),
    ({ schoolId }) => schoolId,
  );
  const { lessonId, date, schoolId } = substitutions;
  const live = await db
    .select({ lessonId, date })
    .from(substitutions)
    .where(and(inArray(schoolId, ids), gte(date, from), isLive));
  const covered = new Set(live.map(row => occasionKey(row.lessonId, row.date)));
  return new Map(
    ids.map((id, at) => [
      id,
      figuresOf(calendars[at], approved.get(id) ?? [], covered, todays[at]),
    ]),
  );
}

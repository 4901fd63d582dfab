import type { Schedule } from '@chalkweek/contract/api/schedule';
import { addDays } from '@chalkweek/contract/calendar';
import { sumBy } from '@chalkweek/contract/collections';
import { and, eq, gte, or, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { preparedOnce } from '../db/database';
import type { Services } from '../services';
import { asLeave, loadLeaveOf } from './leaveRecords';
import { LESSONS_KEPT, lessonsOf } from './publishedTimetable';
import type { ScheduleStamp } from './scheduleStamp';
import { loadCalendar, type SchoolCalendar } from './schoolCalendar';
import { substitutionReader } from './substitutionState';
import { substitutions } from './tables';

const PAST_DAYS = 14;
/** Keeps a schedule within what a device stores for reading offline. */
const MOST_SUBSTITUTIONS = 300;

const queries = preparedOnce(db => {
  const schoolId = sql.placeholder('schoolId');
  const teacherId = sql.placeholder('teacherId');
  return {
    leave: loadLeaveOf(db, schoolId, teacherId).prepare('schedule_leave'),
    covers: db
      .select()
      .from(substitutions)
      .where(
        and(
          eq(substitutions.schoolId, schoolId),
          gte(substitutions.date, sql.placeholder('from')),
          or(
            eq(substitutions.substituteTeacherId, teacherId),
            and(
              eq(substitutions.absentTeacherId, teacherId),
              eq(substitutions.status, 'accepted'),
            ),
          ),
        ),
      )
      .orderBy(substitutions.endsAt, substitutions.createdAt)
      .limit(MOST_SUBSTITUTIONS)
      .prepare('schedule_covers'),
  };
});

// A school's teachers all ask at once, as after publishing, and share one read.
// The key holds all that a calendar depends on, so no copy can go stale.
const calendars = new LRUCache<
  string,
  SchoolCalendar,
  () => Promise<SchoolCalendar>
>({
  maxSize: LESSONS_KEPT,
  sizeCalculation: ({ timetables, closed }) =>
    sumBy(timetables, ({ lessons }) => lessons.size) + closed.size + 1,
  fetchMethod: (_key, _stale, { context: load }) => load(),
  ignoreFetchAbort: true,
});

export async function loadSchedule(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  stamp: ScheduleStamp,
): Promise<Schedule> {
  const { schoolId, teacherId, today, unread, schoolTag } = stamp;
  const calendar = await calendars.forceFetch(schoolId + schoolTag, {
    context: () => loadCalendar(db, schoolId, { from: addDays(today, -6) }),
  });
  const asked = { schoolId, teacherId, from: addDays(today, -PAST_DAYS) };
  const leave = await queries(db).leave.execute(asked);
  const covers = await queries(db).covers.execute(asked);

  return {
    today,
    unread,
    timetables: calendar.timetables.map(timetable => ({
      startDate: timetable.startDate,
      days: timetable.days,
      lessons: lessonsOf(timetable, teacherId),
    })),
    closedDates: [...calendar.closed.values()],
    leave: leave.map(asLeave),
    duties: covers
      .filter(row => row.substituteTeacherId === teacherId)
      .map(substitutionReader(clock, stamp)),
    standIns: covers.filter(row => row.absentTeacherId === teacherId),
  };
}

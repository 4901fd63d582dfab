import type { Schedule } from '@chalkweek/contract/api/schedule';
import { addDays } from '@chalkweek/contract/calendar';
import { and, eq, gte, type SQL } from 'drizzle-orm';
import { schoolToday } from '../clock';
import type { Services } from '../services';
import { asLeave, loadLeaveOf } from './leaveRecords';
import { lessonsOf } from './publishedTimetable';
import { loadCalendar } from './schoolCalendar';
import { substitutionReader } from './substitutionState';
import { substitutions } from './tables';

const PAST_DUTY_DAYS = 14;
/** Keeps a schedule within what a device stores for reading offline. */
const MOST_SUBSTITUTIONS = 250;

export async function loadSchedule(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  { schoolId, teacherId }: { schoolId: string; teacherId: string },
  timezone: string,
): Promise<Omit<Schedule, 'unread'>> {
  const today = schoolToday(clock, { timezone });
  const earliestWeekStart = addDays(today, -6);
  const calendar = await loadCalendar(db, schoolId, {
    from: earliestWeekStart,
  });
  const leave = await loadLeaveOf(db, schoolId, teacherId);
  const substitutionsFrom = (from: string, ...matching: SQL[]) =>
    db
      .select()
      .from(substitutions)
      .where(
        and(
          eq(substitutions.schoolId, schoolId),
          gte(substitutions.date, from),
          ...matching,
        ),
      )
      .orderBy(substitutions.endsAt, substitutions.createdAt)
      .limit(MOST_SUBSTITUTIONS);
  const duties = await substitutionsFrom(
    addDays(today, -PAST_DUTY_DAYS),
    eq(substitutions.substituteTeacherId, teacherId),
  );

  return {
    today,
    timetables: calendar.timetables.map(timetable => ({
      startDate: timetable.startDate,
      days: timetable.days,
      lessons: lessonsOf(timetable, teacherId),
    })),
    closedDates: [...calendar.closed.values()],
    leave: leave.map(asLeave),
    duties: duties.map(substitutionReader(clock, { timezone })),
    standIns: await substitutionsFrom(
      earliestWeekStart,
      eq(substitutions.absentTeacherId, teacherId),
      eq(substitutions.status, 'accepted'),
    ),
  };
}

import type { Schedule } from '@chalkweek/contract/api/schedule';
import { addDays } from '@chalkweek/contract/calendar';
import { groupBy, sumBy } from '@chalkweek/contract/collections';
import { and, eq, gte, or, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { type Database, preparedOnce } from '../db/database';
import type { Services } from '../services';
import { lessons } from '../versions/tables';
import { loadLeaveOf } from './leaveRecords';
import { leaveSeenBy } from './privacy';
import { describeLessons, readSetups } from './publishedSetup';
import type { ScheduleStamp } from './scheduleStamp';
import { loadClosedDates } from './schoolCalendar';
import { substitutionReader } from './substitutionState';
import { substitutions } from './tables';
import { versionsInForce } from './versionsInForce';

const PAST_DAYS = 14;
/** Keeps a schedule within what a device stores for reading offline. */
const MOST_SUBSTITUTIONS = 300;
const COURSES_KEPT = 100_000;

const queries = preparedOnce(db => {
  const schoolId = sql.placeholder('schoolId');
  const teacherId = sql.placeholder('teacherId');
  // Shown the list's length, PostgreSQL would plan the query anew each time.
  const versionIds = sql`(select ${sql.placeholder('versionIds')}::uuid[])::uuid[]`;
  return {
    lessons: db
      .select()
      .from(lessons)
      .where(
        and(
          sql`${lessons.versionId} = any(${versionIds})`,
          eq(lessons.teacherId, teacherId),
        ),
      )
      .prepare('schedule_lessons'),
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

/** The part of a schedule that is the same for the whole school. */
async function loadCommon(db: Database, { schoolId, today }: ScheduleStamp) {
  const fromThisWeek = { from: addDays(today, -6) };
  const inForce = await versionsInForce(db, [schoolId], fromThisWeek);
  const versionIds = inForce.get(schoolId)?.map(({ id }) => id) ?? [];
  return {
    versionIds,
    setups: await readSetups(db, versionIds),
    closedDates: await loadClosedDates(db, [schoolId], fromThisWeek),
  };
}
type Common = Awaited<ReturnType<typeof loadCommon>>;

// A school's teachers all ask at once, as after publishing, and share one read.
// The key holds all that it depends on, so no copy can go stale.
const commons = new LRUCache<string, Common, () => Promise<Common>>({
  maxSize: COURSES_KEPT,
  sizeCalculation: ({ setups, closedDates }) =>
    sumBy(setups, ({ courses }) => courses.size) + closedDates.length + 1,
  fetchMethod: (_key, _stale, { context: load }) => load(),
  ignoreFetchAbort: true,
});

export async function loadSchedule(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  stamp: ScheduleStamp,
): Promise<Schedule> {
  const { schoolId, teacherId, today, unread, schoolTag } = stamp;
  const { versionIds, setups, closedDates } = await commons.forceFetch(
    schoolId + schoolTag,
    { context: () => loadCommon(db, stamp) },
  );
  const asked = { schoolId, teacherId, from: addDays(today, -PAST_DAYS) };
  const own = groupBy(
    await queries(db).lessons.execute({ versionIds, teacherId }),
    ({ versionId }) => versionId,
  );
  const leave = await queries(db).leave.execute(asked);
  const covers = await queries(db).covers.execute(asked);

  return {
    today,
    unread,
    timetables: setups.map(setup => ({
      startDate: setup.startDate,
      days: setup.days,
      lessons: describeLessons(setup, own.get(setup.id)),
    })),
    closedDates,
    leave: leave.map(row => leaveSeenBy({ ...stamp, roles: ['teacher'] }, row)),
    duties: covers
      .filter(row => row.substituteTeacherId === teacherId)
      .map(substitutionReader(clock, stamp)),
    standIns: covers.filter(row => row.absentTeacherId === teacherId),
  };
}

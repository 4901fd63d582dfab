import { and, eq, sql } from 'drizzle-orm';
import { memberships } from '../accounts/tables';
import { schoolToday } from '../clock';
import { preparedOnce } from '../db/database';
import { accessDenied } from '../http/refusal';
import { unreadCountOf } from '../notifications/inbox';
import { schools } from '../organisations/tables';
import type { Services } from '../services';
import { versions } from '../versions/tables';
import { scheduleRevisions, substitutions } from './tables';

const userId = sql.placeholder('userId');
const now = sql`${sql.placeholder('now')}::timestamptz`;

/** Changes when a duty becomes completed, which no write marks. */
const nextDutyEnd = sql<string | null>`(
  select extract(epoch from min(${substitutions.endsAt})) from ${substitutions}
  where ${substitutions.schoolId} = ${memberships.schoolId}
    and ${substitutions.substituteTeacherId} = ${memberships.teacherId}
    and ${substitutions.date} between ${now}::date - 2 and ${now}::date + 2
    and ${substitutions.status} = 'accepted'
    and ${substitutions.endsAt} > ${now})`;

const stampQuery = preparedOnce(db =>
  db
    .select({
      timezone: schools.timezone,
      teacherSince: memberships.createdAt,
      closedDatesRevision: schools.closedDatesRevision,
      versionId: versions.id,
      revision: scheduleRevisions.revision,
      unread: unreadCountOf(userId),
      nextDutyEnd,
    })
    .from(memberships)
    .innerJoin(schools, eq(schools.id, memberships.schoolId))
    .leftJoin(
      versions,
      and(
        eq(versions.schoolId, schools.id),
        sql`${versions.status} = 'published'`,
      ),
    )
    .leftJoin(
      scheduleRevisions,
      and(
        eq(scheduleRevisions.schoolId, schools.id),
        eq(scheduleRevisions.teacherId, memberships.teacherId),
      ),
    )
    .where(
      and(
        eq(memberships.userId, userId),
        eq(memberships.schoolId, sql.placeholder('schoolId')),
        eq(memberships.teacherId, sql.placeholder('teacherId')),
        sql`${memberships.status} = 'active'`,
      ),
    )
    .prepare('schedule_stamp'),
);

/** Checks that the user is this teacher, and gives a stamp that changes whenever their schedule does. */
export async function readScheduleStamp(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  asked: { userId: string; schoolId: string; teacherId: string },
) {
  const [row] = await stampQuery(db).execute({ ...asked, now: clock.now() });
  if (!row) throw accessDenied();
  const today = schoolToday(clock, row);
  const schoolTag = [today, row.versionId, row.closedDatesRevision].join('_');
  return { ...asked, ...row, today, schoolTag };
}

export type ScheduleStamp = Awaited<ReturnType<typeof readScheduleStamp>>;

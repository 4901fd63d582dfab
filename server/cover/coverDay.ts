import type { CoverDay, MissedLesson } from '@chalkweek/contract/api/cover';
import { groupBy } from '@chalkweek/contract/collections';
import { nameOrder } from '@chalkweek/contract/nameOrder';
import { and, eq, ne } from 'drizzle-orm';
import { type Clock, schoolToday } from '../clock';
import type { Queryable } from '../db/database';
import type { ScopedSchool } from '../http/access';
import { absencesOn, loadApprovedLeave } from './absences';
import { asLeave } from './leaveRecords';
import type { PublishedLesson } from './publishedSetup';
import { loadCalendar } from './schoolCalendar';
import { substitutionReader } from './substitutionState';
import { substitutions } from './tables';

export async function loadCoverDay(
  db: Queryable,
  clock: Clock,
  school: Pick<ScopedSchool, 'id' | 'timezone'>,
  date = schoolToday(clock, school),
): Promise<CoverDay> {
  const day = { from: date, to: date };
  const calendar = await loadCalendar(db, school.id, day);
  const approved = await loadApprovedLeave(db, [school.id], day);
  const rows = await db
    .select()
    .from(substitutions)
    .where(
      and(
        eq(substitutions.schoolId, school.id),
        eq(substitutions.date, date),
        ne(substitutions.status, 'cancelled'),
      ),
    )
    .orderBy(substitutions.createdAt);
  const askedFor = groupBy(
    rows.map(substitutionReader(clock, school)),
    ({ lessonId }) => lessonId,
  );

  function withCover({ id, details }: PublishedLesson): MissedLesson {
    const asked = askedFor.get(id) ?? [];
    return {
      lessonId: id,
      lesson: details,
      substitution: asked.find(({ status }) => status !== 'declined') ?? null,
      declinedBy: asked
        .filter(({ status }) => status === 'declined')
        .map(row => ({
          teacherId: row.substituteTeacherId,
          name: row.substituteTeacherName,
        })),
    };
  }

  return {
    date,
    today: schoolToday(clock, school),
    closed: calendar.closed.get(date) ?? null,
    hasTimetable: calendar.timetables.length > 0,
    absences: absencesOn(calendar, approved, date)
      .map(({ teacherId, leave, missed }) => ({
        teacherId,
        teacherName: leave[leave.length - 1].teacherName,
        leave: leave.map(asLeave),
        lessons: missed.map(withCover),
      }))
      .sort((a, b) => nameOrder.compare(a.teacherName, b.teacherName)),
  };
}

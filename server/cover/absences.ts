import { groupBy } from '@chalkweek/contract/collections';
import { isAwayIn, spans } from '@chalkweek/contract/leaveRules';
import { and, eq, gte, inArray, lte } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { lessonsOn, type SchoolCalendar } from './schoolCalendar';
import { type LeaveRow, leaves } from './tables';
import type { Period } from './versionsInForce';

export const loadApprovedLeave = (
  db: Queryable,
  schoolIds: string[],
  { from, to }: Period,
) =>
  db
    .select()
    .from(leaves)
    .where(
      and(
        inArray(leaves.schoolId, schoolIds),
        eq(leaves.status, 'approved'),
        gte(leaves.endDate, from),
        to ? lte(leaves.startDate, to) : undefined,
      ),
    )
    .orderBy(leaves.startDate, leaves.createdAt);

/** Each teacher who is away on a date, with the lessons that they miss. Overlapping leave counts once. */
export function absencesOn(
  calendar: SchoolCalendar,
  approved: LeaveRow[],
  date: string,
) {
  const lessonsOfTeacher = lessonsOn(calendar, date);
  const byTeacher = groupBy(
    approved.filter(leave => spans(leave, date)),
    ({ teacherId }) => teacherId,
  );
  return Array.from(byTeacher, ([teacherId, leave]) => ({
    teacherId,
    leave,
    missed: lessonsOfTeacher(teacherId).filter(({ details }) =>
      leave.some(period => isAwayIn(period, date, details.slot)),
    ),
  }));
}

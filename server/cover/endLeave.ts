import { addDays } from '@chalkweek/contract/calendar';
import { and, eq, gte, or } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { leaves } from './tables';

/** Nobody is away from a school that they have left. The days before today stay on record. */
export async function endLeaveOf(
  tx: Transaction,
  teacher: { schoolId: string; id: string },
  today: string,
) {
  const { schoolId, teacherId, status, startDate, endDate } = leaves;
  const isTheirs = and(
    eq(schoolId, teacher.schoolId),
    eq(teacherId, teacher.id),
  );
  const isApproved = eq(status, 'approved');
  const hasNotBegun = or(
    eq(status, 'requested'),
    and(isApproved, gte(startDate, today)),
  );
  await tx
    .update(leaves)
    .set({ status: 'cancelled' })
    .where(and(isTheirs, hasNotBegun));
  await tx
    .update(leaves)
    .set({ endDate: addDays(today, -1) })
    .where(and(isTheirs, isApproved, gte(endDate, today)));
}

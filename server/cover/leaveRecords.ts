import type { Leave } from '@chalkweek/contract/api/leave';
import { and, desc, eq, gte, or, type Placeholder, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { found } from '../http/refusal';
import { type LeaveRow, leaves } from './tables';

const LATEST_SHOWN = 100;

export const asLeave = (row: LeaveRow): Leave => ({
  ...row,
  slotIndexes: row.slots?.map(({ index }) => index) ?? null,
});

export async function loadLeave(db: Queryable, leaveId: string) {
  const [row] = await db.select().from(leaves).where(eq(leaves.id, leaveId));
  return found(row);
}

export const loadLeaveOf = (
  db: Queryable,
  schoolId: string | Placeholder,
  teacherId: string | Placeholder,
) =>
  db
    .select()
    .from(leaves)
    .where(and(eq(leaves.schoolId, schoolId), eq(leaves.teacherId, teacherId)))
    .orderBy(desc(leaves.endDate), desc(leaves.createdAt))
    .limit(LATEST_SHOWN);

/** Requests that wait for an answer, and approved leave that is not over. */
export const loadOpenLeave = (db: Queryable, schoolId: string, today: string) =>
  db
    .select()
    .from(leaves)
    .where(
      and(
        eq(leaves.schoolId, schoolId),
        or(
          sql`status = 'requested'`,
          and(eq(leaves.status, 'approved'), gte(leaves.endDate, today)),
        ),
      ),
    )
    .orderBy(leaves.startDate, leaves.createdAt);

import { and, eq, gte, inArray, lte, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import type { CoverChange } from './context';
import { tellSubstitutes } from './coverNotices';
import { markSchedulesChanged } from './scheduleChanges';
import { isCompleted, teachersIn } from './substitutionState';
import { isLive, type SubstitutionRow, substitutions } from './tables';
import type { Period } from './versionsInForce';

/** Those that are proposed or accepted, completed ones included, earliest first. */
export const loadLiveCovers = (
  db: Queryable,
  schoolId: string,
  { from, to }: Period,
  only?: SQL,
) =>
  db
    .select()
    .from(substitutions)
    .where(
      and(
        eq(substitutions.schoolId, schoolId),
        gte(substitutions.date, from),
        to ? lte(substitutions.date, to) : undefined,
        isLive,
        only,
      ),
    )
    .orderBy(substitutions.endsAt, substitutions.createdAt);

/** Cancels all but the completed ones, tells their substitutes why, and returns them. */
export async function cancelCovers(
  change: CoverChange,
  live: SubstitutionRow[],
  cause: string,
) {
  const ids = live
    .filter(row => !isCompleted(row, change.clock))
    .map(({ id }) => id);
  if (ids.length === 0) return [];
  const cancelled = await change.tx
    .update(substitutions)
    .set({ status: 'cancelled' })
    .where(inArray(substitutions.id, ids))
    .returning();
  await markSchedulesChanged(change, teachersIn(cancelled));
  await tellSubstitutes(change, 'dutyCancelled', cancelled, cause);
  return cancelled;
}

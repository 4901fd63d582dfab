import { eq, sql } from 'drizzle-orm';
import { schools } from '../organisations/tables';
import type { CoverChange } from './context';
import { scheduleRevisions } from './tables';

/** Makes these teachers' next poll read their schedule afresh. */
export async function markSchedulesChanged(
  { tx, school }: CoverChange,
  teacherIds: string[],
) {
  if (teacherIds.length === 0) return;
  const { schoolId, teacherId, revision } = scheduleRevisions;
  await tx
    .insert(scheduleRevisions)
    .values(
      Array.from(new Set(teacherIds), id => ({
        schoolId: school.id,
        teacherId: id,
      })),
    )
    .onConflictDoUpdate({
      target: [schoolId, teacherId],
      set: { revision: sql`${revision} + 1` },
    });
}

export const markEverySchedule = ({ tx, school }: CoverChange) =>
  tx
    .update(schools)
    .set({ closedDatesRevision: sql`${schools.closedDatesRevision} + 1` })
    .where(eq(schools.id, school.id));

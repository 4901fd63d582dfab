import { sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import type { ScopedSchool } from '../http/access';
import { lockSchool } from '../organisations/lockSchool';
import type { Services } from '../services';
import { scheduleRevisions } from './tables';

/** What a change to a school's cover works with. The transaction holds the school's lock. */
export interface CoverChange extends Pick<Services, 'clock' | 'settings'> {
  tx: Transaction;
  school: Omit<ScopedSchool, 'orgId'>;
}

export const changeCover = <Result>(
  { db, clock, settings, school }: Services & Pick<CoverChange, 'school'>,
  work: (change: CoverChange) => Promise<Result>,
) =>
  db.transaction(async tx =>
    work({ tx, clock, settings, school: await lockSchool(tx, school.id) }),
  );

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

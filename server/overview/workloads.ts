import { and, count, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { teachers } from '../setup/tables';
import { isPublishedIn } from '../versions/published';
import { lessons, versions } from '../versions/tables';
import { utilisationOf } from './utilisation';

/** Today's teachers of these schools, with their periods in the published version. */
export async function loadWorkloads(db: Queryable, schoolIds: string[]) {
  const taught = db
    .select({
      schoolId: versions.schoolId,
      teacherId: lessons.teacherId,
      periods: count().as('periods'),
    })
    .from(versions)
    .innerJoin(lessons, eq(lessons.versionId, versions.id))
    .where(isPublishedIn(schoolIds))
    .groupBy(versions.schoolId, lessons.teacherId)
    .as('taught');
  const rows = await db
    .select({
      schoolId: teachers.schoolId,
      teacherId: teachers.id,
      name: teachers.name,
      maximum: teachers.maxPeriodsPerWeek,
      periods: taught.periods,
    })
    .from(teachers)
    .leftJoin(
      taught,
      and(
        eq(taught.schoolId, teachers.schoolId),
        eq(taught.teacherId, teachers.id),
      ),
    )
    .where(inArray(teachers.schoolId, schoolIds))
    .orderBy(teachers.position);
  return rows.map(({ periods, ...teacher }) => {
    const load = { ...teacher, assigned: periods ?? 0 };
    return { ...load, utilisation: utilisationOf(load) };
  });
}

import { sumBy } from '@chalkweek/contract/collections';
import { LIMITS } from '@chalkweek/contract/limits';
import type { School } from '@chalkweek/contract/school';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../db/database';
import { found } from '../http/refusal';
import { schools } from '../organisations/tables';
import { loadSchool, SETUP_LISTS } from './loadSchool';

const recent = new LRUCache<string, { stamp: string; school: School }>({
  maxSize: 5 * LIMITS.requirements,
  sizeCalculation: ({ school }) =>
    1 + sumBy(SETUP_LISTS, list => school[list].length),
});

/**
 * Today's set-up, for a caller that will not change the object. The last copy
 * serves again only while the database shows that the school has not changed.
 */
export async function readSchool(
  db: Queryable,
  schoolId: string,
): Promise<School> {
  const [row] = await db
    .select({ revision: schools.setupRevision, at: schools.updatedAt })
    .from(schools)
    .where(eq(schools.id, schoolId));
  const stamp = JSON.stringify(found(row));
  const kept = recent.get(schoolId);
  if (kept?.stamp === stamp) return kept.school;
  const school = await loadSchool(db, schoolId);
  recent.set(schoolId, { stamp, school });
  return school;
}

import { sumBy } from '@chalkweek/contract/collections';
import { LIMITS } from '@chalkweek/contract/limits';
import type { School } from '@chalkweek/contract/school';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../db/database';
import { found } from '../http/refusal';
import { schools } from '../organisations/tables';
import { loadSchool, SETUP_LISTS } from './loadSchool';

export interface Revision {
  /** It is read first, so the set-up is never older than this says. */
  setupRevision: number;
  school: School;
}

const recent = new LRUCache<string, Revision & { stamp: string }>({
  maxSize: 5 * LIMITS.requirements,
  sizeCalculation: ({ school }) =>
    1 + sumBy(SETUP_LISTS, list => school[list].length),
});

/**
 * Today's set-up, for a caller that will not change the object. The same one
 * serves again only while the database shows that the school has not changed.
 */
export async function readRevision(
  db: Queryable,
  schoolId: string,
): Promise<Revision> {
  // A revision that was rolled back is given out again, but not at the same instant.
  const [row] = await db
    .select({ setupRevision: schools.setupRevision, at: schools.updatedAt })
    .from(schools)
    .where(eq(schools.id, schoolId));
  const stamp = JSON.stringify(found(row));
  const kept = recent.get(schoolId);
  if (kept?.stamp === stamp) return kept;
  const school = await loadSchool(db, schoolId);
  const revision = { stamp, setupRevision: row.setupRevision, school };
  recent.set(schoolId, revision);
  return revision;
}

export const readSchool = async (db: Queryable, schoolId: string) =>
  (await readRevision(db, schoolId)).school;

import type { Setup } from '@chalkweek/contract/api/setup';
import { sumBy } from '@chalkweek/contract/collections';
import { LIMITS } from '@chalkweek/contract/limits';
import type { School } from '@chalkweek/contract/school';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../db/database';
import { found } from '../http/refusal';
import { schools } from '../organisations/tables';
import { asSchoolFile, loadSetup, SETUP_LISTS } from './loadSchool';

export interface Revision {
  /** It is read first, so the set-up is never older than this says. */
  setupRevision: number;
  school: School;
  /** The same, with each row's `updatedAt`. */
  setup: Setup;
}

const recent = new LRUCache<string, Revision & { stamp: string }>({
  maxSize: 5 * LIMITS.requirements,
  sizeCalculation: ({ school }) =>
    1 + sumBy(SETUP_LISTS, list => school[list].length),
});

/** Changes with the set-up. A revision that was rolled back is given out again, but not at the same instant. */
export async function readSetupStamp(db: Queryable, schoolId: string) {
  const [stamp] = await db
    .select({ setupRevision: schools.setupRevision, at: schools.updatedAt })
    .from(schools)
    .where(eq(schools.id, schoolId));
  return found(stamp);
}

/**
 * Today's set-up, for a caller that will not change the object. The same one
 * serves again only while the database shows that the school has not changed.
 */
export async function readRevision(
  db: Queryable,
  schoolId: string,
): Promise<Revision> {
  const { setupRevision, at } = await readSetupStamp(db, schoolId);
  const stamp = `${setupRevision} ${at}`;
  const kept = recent.get(schoolId);
  if (kept?.stamp === stamp) return kept;
  const setup = await loadSetup(db, schoolId);
  const revision = { stamp, setupRevision, setup, school: asSchoolFile(setup) };
  recent.set(schoolId, revision);
  return revision;
}

export const readSetup = async (db: Queryable, schoolId: string) =>
  (await readRevision(db, schoolId)).setup;

export const readSchool = async (db: Queryable, schoolId: string) =>
  (await readRevision(db, schoolId)).school;

import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { found } from '../http/refusal';
import { schools } from './tables';

/**
 * Makes a school's writers take turns until the transaction ends, so that what
 * one has checked still holds when it saves. Taken before any other lock, it
 * cannot deadlock. Readers never wait for it.
 */
export async function lockSchool(tx: Transaction, schoolId: string) {
  const [school] = await tx
    .select()
    .from(schools)
    .where(eq(schools.id, schoolId))
    .for('no key update');
  return found(school);
}

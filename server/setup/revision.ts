import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { found } from '../http/refusal';
import { schools } from '../organisations/tables';

/** Read it before the set-up, which is then never older than its revision says. */
export async function readSetupRevision(db: Queryable, schoolId: string) {
  const [school] = await db
    .select({ setupRevision: schools.setupRevision })
    .from(schools)
    .where(eq(schools.id, schoolId));
  return found(school).setupRevision;
}

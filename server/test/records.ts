import type { School } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { and, eq } from 'drizzle-orm';
import { memberships, users } from '../accounts/tables';
import type { Queryable } from '../db/database';
import { organisations, schools } from '../organisations/tables';
import { changeSetup } from '../setup/changeSetup';
import { loadSchool } from '../setup/loadSchool';
import { createDraft } from '../versions/drafts';
import { versions } from '../versions/tables';

// These write straight to the database, for tests and for the demo data.

export type Post = Omit<typeof memberships.$inferInsert, 'userId' | 'status'>;

export async function addOrganisation(db: Queryable, name: string) {
  const [{ id }] = await db.insert(organisations).values({ name }).returning();
  return id;
}

/** Given only a name and a zone, the school is empty. */
export async function addSchool(
  db: Queryable,
  orgId: string,
  school: School | Pick<School, 'name' | 'timezone'>,
) {
  const { name, timezone } = school;
  const [{ id }] = await db
    .insert(schools)
    .values({ orgId, name, timezone })
    .returning();
  if ('format' in school)
    await db.transaction(tx => changeSetup(tx, id, () => school));
  return id;
}

export async function addUser(
  db: Queryable,
  user: typeof users.$inferInsert,
  posts: Post[],
) {
  const [{ id }] = await db.insert(users).values(user).returning();
  for (const post of posts) {
    await db
      .insert(memberships)
      .values({ ...post, userId: id, status: 'active' });
  }
  return id;
}

/** A draft or, with `startDate`, the published version. */
export function addVersion(
  db: Queryable,
  {
    lessons,
    startDate,
    ...details
  }: {
    schoolId: string;
    createdBy: string;
    lessons: Lesson[];
    note?: string;
    startDate?: string;
  },
) {
  const { schoolId } = details;
  return db.transaction(async tx => {
    const { id } = await createDraft(tx, details, lessons);
    if (!startDate) return id;
    await tx
      .update(versions)
      .set({ status: 'archived' })
      .where(
        and(eq(versions.schoolId, schoolId), eq(versions.status, 'published')),
      );
    const publishedAt = `${startDate}T00:00:00Z`;
    await tx
      .update(versions)
      .set({
        status: 'published',
        startDate,
        publishedAt,
        createdAt: publishedAt,
        snapshot: await loadSchool(tx, schoolId),
      })
      .where(eq(versions.id, id));
    return id;
  });
}

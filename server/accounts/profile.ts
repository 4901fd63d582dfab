import type { Membership, Profile } from '@chalkweek/contract/api/me';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { found } from '../http/refusal';
import { organisations, schools } from '../organisations/tables';
import { memberships, users } from './tables';

const profileColumns = {
  id: users.id,
  email: users.email,
  displayName: users.displayName,
};

export async function loadProfile(
  db: Queryable,
  userId: string,
): Promise<Profile> {
  const [profile] = await db
    .select(profileColumns)
    .from(users)
    .where(eq(users.id, userId));
  return found(profile);
}

export const loadMemberships = (
  db: Queryable,
  userId: string,
): Promise<Membership[]> =>
  db
    .select({
      id: memberships.id,
      role: memberships.role,
      orgId: memberships.orgId,
      orgName: organisations.name,
      schoolId: memberships.schoolId,
      schoolName: schools.name,
      timezone: schools.timezone,
      teacherId: memberships.teacherId,
    })
    .from(memberships)
    .innerJoin(organisations, eq(organisations.id, memberships.orgId))
    .leftJoin(schools, eq(schools.id, memberships.schoolId))
    .where(
      and(eq(memberships.userId, userId), eq(memberships.status, 'active')),
    )
    .orderBy(
      organisations.name,
      memberships.role,
      schools.name,
      memberships.id,
    );

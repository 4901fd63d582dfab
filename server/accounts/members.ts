import { and, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { organisations, schools } from '../organisations/tables';
import { memberships, users } from './tables';

export interface InSchool {
  id: string;
  orgId: string;
}

/** Invited or active. */
export const isLive = ne(memberships.status, 'removed');
export const isInvited = eq(memberships.status, 'invited');

/** A teacher's e-mail is kept as it was typed, and an account's in lower case. */
export const addressOf = (teacher: { email?: string | null }) =>
  teacher.email?.toLowerCase() ?? null;

export const ownersOf = (db: Queryable, membershipIds: string[]) =>
  db
    .select({ id: memberships.userId })
    .from(memberships)
    .where(inArray(memberships.id, membershipIds));

/**
 * Makes changes to a user's roles and links take turns, whichever school they come
 * from. Users are locked after any school, in the order of their addresses.
 */
export async function lockUsers(tx: Transaction, which: SQL) {
  const locked = await tx
    .select({ id: users.id })
    .from(users)
    .where(which)
    .orderBy(sql`${users.email} collate "C"`)
    .for('no key update');
  return locked.map(({ id }) => id);
}

export async function findOpenInvite(db: Queryable, membershipId: string) {
  const rows = await db
    .select({
      userId: users.id,
      email: users.email,
      role: memberships.role,
      place: sql<string>`coalesce(${schools.name}, ${organisations.name})`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(organisations, eq(organisations.id, memberships.orgId))
    .leftJoin(schools, eq(schools.id, memberships.schoolId))
    .where(and(eq(memberships.id, membershipId), isInvited));
  return rows.at(0);
}

import type { Teacher } from '@chalkweek/contract/school';
import { and, eq, inArray, not, notExists, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { notifications } from '../notifications/tables';
import { signIns } from '../sessions/tables';
import { addressOf, isLive, lockUsers, ownersOf } from './members';
import { links, memberships, users } from './tables';

/** Takes roles away, with their open invites. The caller holds the school's lock. */
export async function revokeMemberships(tx: Transaction, ids: string[]) {
  if (ids.length === 0) return;
  const userIds = await lockUsers(tx, inArray(users.id, ownersOf(tx, ids)));

  await tx
    .update(memberships)
    .set({ status: 'removed' })
    .where(inArray(memberships.id, ids));
  await tx.delete(links).where(inArray(links.membershipId, ids));
  await forgetSchoolsLeft(tx, userIds);
  await closeAccountsWithNoRole(tx, userIds);
}

function forgetSchoolsLeft(tx: Transaction, userIds: string[]) {
  const rolesThere = tx
    .select()
    .from(memberships)
    .where(
      and(
        eq(memberships.userId, notifications.userId),
        eq(memberships.schoolId, notifications.schoolId),
        isLive,
      ),
    );
  return tx
    .delete(notifications)
    .where(and(inArray(notifications.userId, userIds), notExists(rolesThere)));
}

/**
 * Schools hand a leaver's address to a newcomer. Giving it up here means that a
 * later invite makes a new account, which the leaver's password and devices do
 * not open. The old row stays, to name the author of past work.
 */
async function closeAccountsWithNoRole(tx: Transaction, userIds: string[]) {
  const roles = tx
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, users.id), isLive));
  const closed = await tx
    .update(users)
    .set({ email: sql`${users.id} || '@closed.invalid'`, passwordHash: null })
    .where(and(inArray(users.id, userIds), notExists(roles)))
    .returning({ id: users.id });
  const closedIds = closed.map(({ id }) => id);
  await tx.delete(signIns).where(inArray(signIns.userId, closedIds));
  await tx.delete(links).where(inArray(links.userId, closedIds));
}

/** Whoever signs in as a teacher stops doing so once the teacher goes, or has another address. */
export async function revokeChangedTeachers(
  tx: Transaction,
  schoolId: string,
  before: Teacher[],
  after: Teacher[],
) {
  const addresses = new Map(after.map(row => [row.id, addressOf(row)]));
  const changedIds = before
    .filter(row => addresses.get(row.id) !== addressOf(row))
    .map(({ id }) => id);
  if (changedIds.length === 0) return;
  const ofChanged = and(
    eq(memberships.schoolId, schoolId),
    inArray(memberships.teacherId, changedIds),
  );
  const holders = await tx
    .select({
      id: memberships.id,
      teacherId: sql<string>`${memberships.teacherId}`,
      email: users.email,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(ofChanged, isLive));
  await revokeMemberships(
    tx,
    holders
      .filter(({ teacherId, email }) => addresses.get(teacherId) !== email)
      .map(({ id }) => id),
  );
  // A removal keeps a teacher out of "Invite all", but it was of the old address.
  await tx.delete(memberships).where(and(ofChanged, not(isLive)));
}

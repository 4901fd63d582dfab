import { t } from '@chalkweek/contract/words';
import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { notify } from '../notifications/notify';
import { isInvited } from './members';
import { loadProfile } from './profile';
import { memberships } from './tables';

/**
 * An invite's link accepts that invite, and any other link all that are open.
 * A password accepts none, since it does not show who reads the mailbox today.
 */
export async function acceptInvites(
  tx: Transaction,
  { userId, membershipId }: { userId: string; membershipId: string | null },
) {
  const accepted = await tx
    .update(memberships)
    .set({ status: 'active' })
    .where(
      and(
        eq(memberships.userId, userId),
        membershipId ? eq(memberships.id, membershipId) : undefined,
        isInvited,
      ),
    )
    .returning();
  for (const membership of accepted) await announceAdmin(tx, membership);
  return accepted;
}

async function announceAdmin(
  tx: Transaction,
  { id, userId, schoolId, role }: typeof memberships.$inferSelect,
) {
  if (!schoolId || role !== 'school_admin') return;
  const { displayName: name, email } = await loadProfile(tx, userId);
  const others = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.schoolId, schoolId),
        eq(memberships.role, role),
        eq(memberships.status, 'active'),
        ne(memberships.id, id),
      ),
    );
  await notify(
    tx,
    { userIds: others.map(other => other.userId) },
    {
      schoolId,
      type: 'invite',
      refId: id,
      title: t('accounts.notices.adminJoined.title', { name }),
      body: t('accounts.notices.adminJoined.body', { email }),
    },
  );
}

import { t } from '@chalkweek/contract/words';
import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { conflict } from '../http/refusal';
import { organisations } from '../organisations/tables';
import { invite } from './invites';
import { isLive } from './members';
import { revokeMemberships } from './revoke';
import { memberships, users } from './tables';

export type AdminOrder = {
  name: string;
  email: string;
  /** Two customers may have one name, so joining an organisation is never assumed. */
  existing?: boolean;
  remove?: boolean;
};

async function removeAdmin(tx: Transaction, orgId: string, order: AdminOrder) {
  const admins = await tx
    .select({
      id: memberships.id,
      status: memberships.status,
      email: users.email,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.orgId, orgId),
        eq(memberships.role, 'org_admin'),
        isLive,
      ),
    );
  const leaver = admins.find(({ email }) => email === order.email);
  if (!leaver) throw conflict(t('accounts.command.notAdmin', order));
  const active = admins.filter(({ status }) => status === 'active');
  if (active.length === 1 && active[0] === leaver)
    throw conflict(t('accounts.command.lastAdmin', order));
  await revokeMemberships(tx, [leaver.id]);
}

/** Carries out the operator's command, and says what came of it. */
export async function changeOrganisationAdmins(
  tx: Transaction,
  order: AdminOrder,
) {
  const { name, email, existing, remove } = order;
  await tx.execute(
    sql`lock table ${organisations} in share row exclusive mode`,
  );
  const known = await tx
    .select()
    .from(organisations)
    .where(eq(organisations.name, name));
  if (known.length > 0 && !existing)
    throw conflict(t('accounts.command.taken', order));
  if (known.length === 0 && existing)
    throw conflict(t('accounts.command.unknown', order));
  const [{ id: orgId }] = existing
    ? known
    : await tx.insert(organisations).values({ name }).returning();

  if (remove) {
    await removeAdmin(tx, orgId, order);
    return t('accounts.command.removed', order);
  }
  const sent = await invite(tx, { role: 'org_admin', orgId }, [{ email }]);
  return t(sent ? 'accounts.command.done' : 'accounts.command.isAdmin', order);
}

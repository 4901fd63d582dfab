import type { Link } from '@chalkweek/contract/api/auth';
import { t } from '@chalkweek/contract/words';
import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import { type Clock, minutesFromNow } from '../clock';
import type { Queryable, Transaction } from '../db/database';
import { conflict, Refusal } from '../http/refusal';
import { hashToken, randomToken } from '../sessions/secrets';
import { findOpenInvite, lockUsers } from './members';
import { loadMemberships } from './profile';
import { links, users } from './tables';

type NewLink = Omit<typeof links.$inferInsert, 'tokenHash' | 'expiresAt'>;

export const INVITE_DAYS = 7;
export const LINK_MINUTES = {
  'sign-in': 15,
  reset: 60,
  invite: INVITE_DAYS * 24 * 60,
};

const gone = () => new Refusal(410, { reason: t('accounts.refused.linkGone') });

const hasToken = (token: string) => eq(links.tokenHash, hashToken(token));

/** Stores the link's hash, and gives its token. */
export async function issueLink(db: Queryable, clock: Clock, link: NewLink) {
  const isExpired = lte(links.expiresAt, clock.now().toISOString());
  await db.delete(links).where(and(eq(links.userId, link.userId), isExpired));
  const token = randomToken();
  await db.insert(links).values({
    ...link,
    tokenHash: hashToken(token),
    expiresAt: minutesFromNow(clock, LINK_MINUTES[link.purpose]),
  });
  return token;
}

/** Someone who has only ever used sign-in links has an account too. */
const hasAccount = async (db: Queryable, user: typeof users.$inferSelect) =>
  user.passwordHash !== null || (await loadMemberships(db, user.id)).length > 0;

export async function findLink(
  db: Queryable,
  clock: Clock,
  token: string,
): Promise<Link & { userId: string; membershipId: string | null }> {
  const [row] = await db
    .select({ link: links, user: users })
    .from(links)
    .innerJoin(users, eq(users.id, links.userId))
    .where(
      and(hasToken(token), gt(links.expiresAt, clock.now().toISOString())),
    );
  if (!row) throw gone();
  const { purpose, userId, membershipId } = row.link;
  const { email, displayName } = row.user;
  const holder = { userId, membershipId, email, displayName };
  if (purpose !== 'invite') return { ...holder, use: purpose };

  const invite = membershipId && (await findOpenInvite(db, membershipId));
  if (!invite) throw gone();
  const use = (await hasAccount(db, row.user)) ? 'add-role' : 'create-account';
  return { ...holder, use, invite };
}

/** Uses a link up. Its user stays locked until the transaction ends. */
export async function spendLink(
  tx: Transaction,
  clock: Clock,
  token: string,
  uses: Link['use'][],
) {
  const owner = tx
    .select({ id: links.userId })
    .from(links)
    .where(hasToken(token));
  await lockUsers(tx, inArray(users.id, owner));
  const link = await findLink(tx, clock, token);
  if (!uses.includes(link.use)) throw conflict(t('accounts.refused.wrongLink'));
  await tx.delete(links).where(hasToken(token));
  return link;
}

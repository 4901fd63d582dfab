import { lte } from 'drizzle-orm';
import { type Clock, minutesFromNow } from '../clock';
import type { Queryable } from '../db/database';
import { hashToken, randomToken } from '../sessions/secrets';
import { links } from './tables';

type NewLink = Omit<typeof links.$inferInsert, 'tokenHash' | 'expiresAt'>;

export const INVITE_DAYS = 7;
export const LINK_MINUTES = {
  'sign-in': 15,
  reset: 60,
  invite: INVITE_DAYS * 24 * 60,
};

/** Stores the link's hash, and gives its token. */
export async function issueLink(db: Queryable, clock: Clock, link: NewLink) {
  await db.delete(links).where(lte(links.expiresAt, clock.now().toISOString()));
  const token = randomToken();
  await db.insert(links).values({
    ...link,
    tokenHash: hashToken(token),
    expiresAt: minutesFromNow(clock, LINK_MINUTES[link.purpose]),
  });
  return token;
}

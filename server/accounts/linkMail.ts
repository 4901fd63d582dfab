import { t } from '@chalkweek/contract/words';
import { eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import type { Mail } from '../mail/mailer';
import type { Services } from '../services';
import { INVITE_DAYS, issueLink, LINK_MINUTES } from './links';
import { findOpenInvite, lockUsers, ownersOf } from './members';
import { users } from './tables';

type InviteOrder = { purpose: 'invite'; membershipId: string };
type RequestedLinkOrder = { purpose: 'sign-in' | 'reset'; to: string };

/**
 * What is queued in place of a mail with a link. The link is made as the mail
 * goes out, so no token is ever stored, and none expires while it waits.
 */
export type LinkOrder = InviteOrder | RequestedLinkOrder;

type NewUrl = (userId: string) => Promise<string>;

const PAGES = {
  'sign-in': 'magic-link',
  reset: 'set-password',
  invite: 'set-password',
};

async function inviteMail(
  tx: Transaction,
  { membershipId }: InviteOrder,
  newUrl: NewUrl,
): Promise<Mail | null> {
  await lockUsers(tx, inArray(users.id, ownersOf(tx, [membershipId])));
  const invite = await findOpenInvite(tx, membershipId);
  if (!invite) return null;
  const { place } = invite;
  return {
    to: invite.email,
    subject: t('mail.invite.subject', { place }),
    text: t('mail.invite.text', {
      place,
      role: t(`accounts.aRole.${invite.role}`),
      url: await newUrl(invite.userId),
      days: INVITE_DAYS,
    }),
  };
}

async function requestedMail(
  tx: Transaction,
  { purpose, to }: RequestedLinkOrder,
  newUrl: NewUrl,
): Promise<Mail | null> {
  const [userId] = await lockUsers(tx, eq(users.email, to));
  if (!userId) return null;
  return {
    to,
    subject: t(`mail.${purpose}.subject`),
    text: t(`mail.${purpose}.text`, {
      url: await newUrl(userId),
      minutes: LINK_MINUTES[purpose],
    }),
  };
}

/** Null if the address has no account, or the invite is no longer open. */
export const writeLinkMail = (
  { db, clock, settings }: Services,
  order: LinkOrder,
) =>
  db.transaction(tx => {
    async function newUrl(userId: string) {
      const token = await issueLink(tx, clock, { ...order, userId });
      return `${settings.publicUrl}/${PAGES[order.purpose]}?token=${token}`;
    }
    return order.purpose === 'invite'
      ? inviteMail(tx, order, newUrl)
      : requestedMail(tx, order, newUrl);
  });

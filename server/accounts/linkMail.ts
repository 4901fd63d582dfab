import { t } from '@chalkweek/contract/words';
import { eq } from 'drizzle-orm';
import type { Mail } from '../mail/mailer';
import type { Services } from '../services';
import { INVITE_DAYS, issueLink, LINK_MINUTES, type NewLink } from './links';
import { findOpenInvite } from './members';
import { users } from './tables';

type InviteOrder = { purpose: 'invite'; membershipId: string };
type RequestedLinkOrder = { purpose: 'sign-in' | 'reset'; to: string };

/**
 * What is queued in place of a mail with a link. The link is made as the mail
 * goes out, so no token is ever stored, and none expires while it waits.
 */
export type LinkOrder = InviteOrder | RequestedLinkOrder;

const PAGES = {
  'sign-in': 'magic-link',
  reset: 'set-password',
  invite: 'set-password',
};

async function newUrl({ db, clock, settings }: Services, link: NewLink) {
  const token = await issueLink(db, clock, link);
  return `${settings.publicUrl}/${PAGES[link.purpose]}?token=${token}`;
}

async function inviteMail(services: Services, order: InviteOrder) {
  const invite = await findOpenInvite(services.db, order.membershipId);
  if (!invite) return null;
  const { place } = invite;
  return {
    to: invite.email,
    subject: t('mail.invite.subject', { place }),
    text: t('mail.invite.text', {
      place,
      role: t(`accounts.aRole.${invite.role}`),
      url: await newUrl(services, { ...order, userId: invite.userId }),
      days: INVITE_DAYS,
    }),
  };
}

async function requestedMail(
  services: Services,
  { purpose, to }: RequestedLinkOrder,
) {
  const [user] = await services.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, to));
  if (!user) return null;
  return {
    to,
    subject: t(`mail.${purpose}.subject`),
    text: t(`mail.${purpose}.text`, {
      url: await newUrl(services, { purpose, userId: user.id }),
      minutes: LINK_MINUTES[purpose],
    }),
  };
}

/** Null if the address has no account, or the invite is no longer open. */
export const writeLinkMail = (
  services: Services,
  order: LinkOrder,
): Promise<Mail | null> =>
  order.purpose === 'invite'
    ? inviteMail(services, order)
    : requestedMail(services, order);

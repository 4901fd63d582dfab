import { t } from '@chalkweek/contract/words';
import { and, eq } from 'drizzle-orm';
import type { Mail } from '../mail/mailer';
import { organisations, schools } from '../organisations/tables';
import type { Services } from '../services';
import { INVITE_DAYS, issueLink, LINK_MINUTES } from './links';
import { memberships, users } from './tables';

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

async function newUrl(
  { db, clock, settings }: Services,
  link: Parameters<typeof issueLink>[2],
) {
  const token = await issueLink(db, clock, link);
  return `${settings.publicUrl}/${PAGES[link.purpose]}?token=${token}`;
}

async function inviteMail(services: Services, order: InviteOrder) {
  const [invite] = await services.db
    .select({
      userId: users.id,
      to: users.email,
      role: memberships.role,
      orgName: organisations.name,
      schoolName: schools.name,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(organisations, eq(organisations.id, memberships.orgId))
    .leftJoin(schools, eq(schools.id, memberships.schoolId))
    .where(
      and(
        eq(memberships.id, order.membershipId),
        eq(memberships.status, 'invited'),
      ),
    );
  if (!invite) return null;
  const place = invite.schoolName ?? invite.orgName;
  return {
    to: invite.to,
    subject: t('mail.invite.subject', { place }),
    text: t('mail.invite.text', {
      place,
      role: t(`mail.invite.as.${invite.role}`),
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

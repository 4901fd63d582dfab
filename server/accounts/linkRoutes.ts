import {
  acceptInvite,
  readLink,
  redeemLink,
  requestMagicLink,
  requestPasswordReset,
  setPassword,
} from '@chalkweek/contract/api/auth';
import { and, eq, ne } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { type Call, route } from '../http/route';
import { enqueue } from '../queue/queues';
import { deliverSession } from '../sessions/delivery';
import { limiterFor } from '../sessions/rateLimits';
import { hashPassword } from '../sessions/secrets';
import { startSignIn } from '../sessions/signIns';
import { signIns } from '../sessions/tables';
import { acceptInvites } from './accept';
import { findLink, spendLink } from './links';
import { links, users } from './tables';

export function linkRoutes(app: FastifyInstance) {
  const requests = limiterFor(app, 'linkRequests');

  // Only the worker looks the address up, so not even the time taken tells who has an account.
  const orderLink =
    (purpose: 'sign-in' | 'reset') =>
    async ({
      db,
      body,
      reply,
    }: Pick<Call<typeof requestMagicLink>, 'db' | 'body' | 'reply'>) => {
      await requests.count(reply);
      await db.transaction(tx =>
        enqueue(tx, 'mail', [{ purpose, to: body.email }]),
      );
    };
  route(app, requestMagicLink, orderLink('sign-in'));
  route(app, requestPasswordReset, orderLink('reset'));

  route(app, readLink, ({ db, clock, body }) =>
    findLink(db, clock, body.token),
  );

  route(app, redeemLink, async ({ db, clock, body, reply }) => {
    const session = await db.transaction(async tx => {
      const link = await spendLink(tx, clock, body.token, ['sign-in']);
      await acceptInvites(tx, link);
      return startSignIn(tx, clock, link.userId);
    });
    return deliverSession(reply, body.client, session);
  });

  route(app, setPassword, async ({ db, clock, body, reply }) => {
    const { token, password, displayName } = body;
    // Hashing is slow: a stranger must not cause it, and no connection should wait for it.
    const { userId } = await findLink(db, clock, token);
    const passwordHash = await hashPassword(password);
    const session = await db.transaction(async tx => {
      const link = await spendLink(tx, clock, token, [
        'reset',
        'create-account',
      ]);
      await tx
        .update(users)
        .set({ passwordHash, displayName })
        .where(eq(users.id, userId));
      await tx.delete(signIns).where(eq(signIns.userId, userId));
      await tx
        .delete(links)
        .where(and(eq(links.userId, userId), ne(links.purpose, 'invite')));
      await acceptInvites(tx, link);
      return startSignIn(tx, clock, userId);
    });
    return deliverSession(reply, body.client, session);
  });

  route(app, acceptInvite, ({ db, clock, body }) =>
    db.transaction(async tx => {
      const link = await spendLink(tx, clock, body.token, ['add-role']);
      const [{ id }] = await acceptInvites(tx, link);
      return { membershipId: id };
    }),
  );
}

import { login, logout, refresh } from '@chalkweek/contract/api/auth';
import { t } from '@chalkweek/contract/words';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { users } from '../accounts/tables';
import { signInNeeded } from '../http/refusal';
import { route } from '../http/route';
import { clearRefreshCookie, deliverSession, presentedToken } from './delivery';
import { limiterFor } from './rateLimits';
import { passwordMatches } from './secrets';
import { endSignIn, renewSignIn, startSignIn } from './signIns';

const wrongCredentials = () => signInNeeded(t('server.wrongCredentials'));

export function sessionRoutes(app: FastifyInstance) {
  const wrongPasswords = limiterFor(app, 'wrongPasswords');

  route(app, login, async ({ db, clock, body, reply }) => {
    // Counted first and given back if right, so that guesses sent together cannot slip past.
    await wrongPasswords.count(reply);
    const [user] = await db
      .select()
      .from(users)
      .where(eq(users.email, body.email));
    if (!(await passwordMatches(user?.passwordHash, body.password))) {
      throw wrongCredentials();
    }
    await wrongPasswords.refund(reply);
    const session = await db.transaction(async tx => {
      // A reset may have ended every sign-in while the old password was being checked.
      const [latest] = await tx
        .select()
        .from(users)
        .where(eq(users.id, user.id))
        .for('share');
      if (latest.passwordHash !== user.passwordHash) throw wrongCredentials();
      return startSignIn(tx, clock, user.id);
    });
    return deliverSession(reply, body.client, session);
  });

  route(app, refresh, async ({ db, clock, body, request, reply }) => {
    const { client, token } = presentedToken(request, body);
    const session =
      token &&
      (await db.transaction(tx => renewSignIn(tx, clock, token, client)));
    if (!session) throw signInNeeded();
    return deliverSession(reply, client, session);
  });

  route(app, logout, async ({ db, clock, body, request, reply }) => {
    const { token } = presentedToken(request, body);
    if (token) await endSignIn(db, clock, token);
    clearRefreshCookie(reply);
  });
}

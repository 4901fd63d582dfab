import { login, logout, refresh } from '@chalkweek/contract/api/auth';
import { getProfile, listMemberships } from '@chalkweek/contract/api/me';
import { t } from '@chalkweek/contract/words';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { loadMemberships, loadProfile } from '../accounts/profile';
import { users } from '../accounts/tables';
import { signInNeeded } from '../http/refusal';
import { route } from '../http/route';
import { clearRefreshCookie, deliverSession, presentedToken } from './delivery';
import { passwordMatches } from './secrets';
import { endSignIn, renewSignIn, startSignIn } from './signIns';

export function sessionRoutes(app: FastifyInstance) {
  route(app, login, async ({ db, clock, body, reply }) => {
    const [user] = await db
      .select()
      .from(users)
      .where(eq(users.email, body.email));
    if (!(await passwordMatches(user?.passwordHash, body.password))) {
      throw signInNeeded(t('server.wrongCredentials'));
    }
    const session = await db.transaction(tx => startSignIn(tx, clock, user.id));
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

  route(app, getProfile, ({ db, caller }) => loadProfile(db, caller.userId));

  route(app, listMemberships, ({ db, caller }) =>
    loadMemberships(db, caller.userId),
  );
}

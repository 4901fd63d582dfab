import { logout, refresh, type Session } from '@chalkweek/contract/api/auth';
import { t } from '@chalkweek/contract/words';
import { ApiError, hasStatus } from '../errors';
import type { Api } from '../services';
import { keepRefreshToken, readRefreshToken } from './refreshToken';
import { createTransport } from './transport';

/** One user's time at the device. A call belongs to the visit that it began in, and is never repeated in another. */
interface Visit {
  userId?: string;
  token?: string;
  renewal?: Promise<Session>;
}

const signedOut = () =>
  new ApiError(401, { reason: t('common.errors.signedOut') });

export function createHttpApi(baseUrl: string): Api {
  const { send, forgetReplies } = createTransport(baseUrl);
  let current: Visit | undefined;
  let reportLost = () => {};

  function changeVisit(next?: Visit) {
    current = next;
    forgetReplies();
  }

  const endIfRefused = (visit: Visit) => (error: unknown) => {
    if (visit === current && hasStatus(error, 401)) {
      changeVisit();
      reportLost();
    }
    throw error;
  };

  async function exchangeTokens(visit: Visit) {
    const refreshToken = await readRefreshToken();
    const session = await send(refresh, { body: { refreshToken } });
    visit.userId ??= session.user.id;
    // Tabs share one cookie, so somebody else may have signed in from another.
    if (visit !== current || visit.userId !== session.user.id) {
      throw signedOut();
    }
    await keepRefreshToken(session.refreshToken);
    visit.token = session.sessionToken;
    return session;
  }

  /** However many calls wait, there is one exchange. */
  const renew = (visit: Visit) =>
    (visit.renewal ??= exchangeTokens(visit)
      .catch(endIfRefused(visit))
      .finally(() => (visit.renewal = undefined)));

  return {
    async call(endpoint, input) {
      if (endpoint.access === 'public') {
        return send(endpoint, input);
      }
      const visit = current;
      const firstToken = visit?.token;
      if (firstToken) {
        try {
          return await send(endpoint, input, firstToken);
        } catch (error) {
          if (!hasStatus(error, 401)) {
            throw error;
          }
        }
      }
      if (!visit || visit !== current) {
        throw signedOut();
      }
      if (visit.token === firstToken) {
        await renew(visit);
      }
      return send(endpoint, input, visit.token).catch(endIfRefused(visit));
    },

    async startSession({ user, sessionToken, refreshToken }) {
      changeVisit({ userId: user.id, token: sessionToken });
      await keepRefreshToken(refreshToken);
    },

    async resumeSession(userId) {
      const visit = { userId };
      changeVisit(visit);
      return (await renew(visit)).user;
    },

    async endSession() {
      changeVisit();
      await send(logout, { body: { refreshToken: await readRefreshToken() } });
      await keepRefreshToken(undefined);
    },

    onSessionLost(listener) {
      reportLost = listener;
    },
  };
}

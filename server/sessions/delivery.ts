import type { Client, Session } from '@chalkweek/contract/api/auth';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { usesHttps } from '../settings';
import type { IssuedSession } from './signIns';
import { LIFETIME_MINUTES } from './tokens';

const COOKIE = 'chalkweek_refresh';

const cookieOptions = (reply: FastifyReply) =>
  ({
    path: '/api/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: usesHttps(reply.server.services.settings),
  }) as const;

/** The reply to a sign-in. A browser's scripts never see the refresh token. */
export function deliverSession(
  reply: FastifyReply,
  client: Client,
  session: IssuedSession,
): Session {
  if (client === 'phone') return session;
  const { refreshToken, ...rest } = session;
  reply.setCookie(COOKIE, refreshToken, {
    ...cookieOptions(reply),
    maxAge: LIFETIME_MINUTES.refresh * 60,
  });
  return rest;
}

export function presentedToken(
  request: FastifyRequest,
  body: { refreshToken?: string },
): { client: Client; token?: string } {
  return body.refreshToken
    ? { client: 'phone', token: body.refreshToken }
    : { client: 'web', token: request.cookies[COOKIE] };
}

export function clearRefreshCookie(reply: FastifyReply) {
  reply.clearCookie(COOKIE, cookieOptions(reply));
}

import { and, eq, gt } from 'drizzle-orm';
import { type Clock, minutesFromNow } from '../clock';
import type { Transaction } from '../db/database';
import { hashToken, randomToken } from './secrets';
import { tokens } from './tables';

export const LIFETIME_MINUTES = { session: 60, refresh: 60 * 24 * 60 };
type TokenKind = keyof typeof LIFETIME_MINUTES;

export const isUnexpired = (clock: Clock) =>
  gt(tokens.expiresAt, clock.now().toISOString());

export const isToken = (clock: Clock, kind: TokenKind, token: string) =>
  and(
    eq(tokens.hash, hashToken(token)),
    eq(tokens.kind, kind),
    isUnexpired(clock),
  );

export async function issueTokens(
  tx: Transaction,
  clock: Clock,
  signInId: string,
) {
  const sessionToken = randomToken();
  const refreshToken = randomToken();
  const row = (kind: TokenKind, token: string) => ({
    hash: hashToken(token),
    kind,
    signInId,
    expiresAt: minutesFromNow(clock, LIFETIME_MINUTES[kind]),
  });
  await tx
    .insert(tokens)
    .values([row('session', sessionToken), row('refresh', refreshToken)]);
  return { sessionToken, refreshToken };
}

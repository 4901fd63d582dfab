import type { Client, Session } from '@chalkweek/contract/api/auth';
import { and, eq, inArray, isNull, not, notExists } from 'drizzle-orm';
import { loadProfile } from '../accounts/profile';
import type { Clock } from '../clock';
import type { Queryable, Transaction } from '../db/database';
import { signIns, tokens } from './tables';
import { issueTokens, isToken, isUnexpired } from './tokens';

export type IssuedSession = Required<Session>;

/** A browser's tabs share one cookie, and may each send it before any gets the next. */
const TABS_OVERLAP_MS = 20_000;

export async function startSignIn(
  tx: Transaction,
  clock: Clock,
  userId: string,
): Promise<IssuedSession> {
  const liveTokens = tx
    .select()
    .from(tokens)
    .where(and(eq(tokens.signInId, signIns.id), isUnexpired(clock)));
  await tx
    .delete(signIns)
    .where(and(eq(signIns.userId, userId), notExists(liveTokens)));
  const [signIn] = await tx.insert(signIns).values({ userId }).returning();
  return issueSession(tx, clock, signIn);
}

/** Null if the token is refused. The caller still commits, since a replay ends the sign-in. */
export async function renewSignIn(
  tx: Transaction,
  clock: Clock,
  refreshToken: string,
  client: Client,
): Promise<IssuedSession | null> {
  const [signIn] = await tx
    .select()
    .from(signIns)
    .where(issued(tx, clock, refreshToken))
    .for('update');
  if (!signIn) return null;
  const [token] = await tx
    .select()
    .from(tokens)
    .where(isToken(clock, 'refresh', refreshToken));
  if (!token) return null;

  if (!token.spentAt) {
    await retireTokens(tx, clock, signIn.id);
  } else if (
    clock.now().getTime() - Date.parse(token.spentAt) >
    TABS_OVERLAP_MS
  ) {
    // Two parties hold this token, and there is no telling which one stole it.
    await endSignIn(tx, clock, refreshToken);
    return null;
  } else if (client !== 'web') {
    return null;
  }
  return issueSession(tx, clock, signIn);
}

export async function endSignIn(
  db: Queryable,
  clock: Clock,
  refreshToken: string,
) {
  await db.delete(signIns).where(issued(db, clock, refreshToken));
}

const issued = (db: Queryable, clock: Clock, refreshToken: string) =>
  inArray(
    signIns.id,
    db
      .select({ id: tokens.signInId })
      .from(tokens)
      .where(isToken(clock, 'refresh', refreshToken)),
  );

async function issueSession(
  tx: Transaction,
  clock: Clock,
  signIn: typeof signIns.$inferSelect,
) {
  return {
    ...(await issueTokens(tx, clock, signIn.id)),
    user: await loadProfile(tx, signIn.userId),
  };
}

/** Spends the spare tokens that overlapping tabs were given too, so that one chain goes on. */
async function retireTokens(tx: Transaction, clock: Clock, signInId: string) {
  const ofSignIn = eq(tokens.signInId, signInId);
  await tx.delete(tokens).where(and(ofSignIn, not(isUnexpired(clock))));
  await tx
    .update(tokens)
    .set({ spentAt: clock.now().toISOString() })
    .where(and(ofSignIn, eq(tokens.kind, 'refresh'), isNull(tokens.spentAt)));
}

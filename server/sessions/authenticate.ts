import { and, eq, gt, sql } from 'drizzle-orm';
import { preparedOnce } from '../db/database';
import { signInNeeded } from '../http/refusal';
import type { Services } from '../services';
import { hashToken } from './secrets';
import { signIns, tokens } from './tables';

export interface SignedIn {
  userId: string;
  signInId: string;
}

const sessionQuery = preparedOnce(db =>
  db
    .select({ userId: signIns.userId, signInId: signIns.id })
    .from(tokens)
    .innerJoin(signIns, eq(signIns.id, tokens.signInId))
    .where(
      and(
        eq(tokens.hash, sql.placeholder('hash')),
        eq(tokens.kind, 'session'),
        gt(tokens.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('session'),
);

export async function authenticate(
  { db, clock }: Services,
  authorization = '',
): Promise<SignedIn> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw signInNeeded();
  const [signedIn] = await sessionQuery(db).execute({
    hash: hashToken(token),
    now: clock.now(),
  });
  if (!signedIn) throw signInNeeded();
  return signedIn;
}

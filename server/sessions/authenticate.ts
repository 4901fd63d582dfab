import { eq } from 'drizzle-orm';
import { signInNeeded } from '../http/refusal';
import type { Services } from '../services';
import { signIns, tokens } from './tables';
import { isToken } from './tokens';

export interface SignedIn {
  userId: string;
  signInId: string;
}

export async function authenticate(
  { db, clock }: Services,
  authorization = '',
): Promise<SignedIn> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw signInNeeded();
  const [signedIn] = await db
    .select({ userId: signIns.userId, signInId: signIns.id })
    .from(tokens)
    .innerJoin(signIns, eq(signIns.id, tokens.signInId))
    .where(isToken(clock, 'session', token));
  if (!signedIn) throw signInNeeded();
  return signedIn;
}

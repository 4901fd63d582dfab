import { createHash, randomBytes } from 'node:crypto';
import argon2 from 'argon2';

export const randomToken = () => randomBytes(32).toString('base64url');

/** A token is too random to guess, so a quick hash with no salt is enough. */
export const hashToken = (token: string) =>
  createHash('sha256').update(token).digest('base64url');

// Argon2id at 19 MiB: light enough for a whole staff room to sign in at once.
export const hashPassword = (password: string) =>
  argon2.hash(password, { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 });

export async function passwordMatches(
  hash: string | null | undefined,
  password: string,
) {
  if (hash) return argon2.verify(hash, password);
  // The same work, so that the time taken does not tell who has an account.
  await hashPassword(password);
  return false;
}

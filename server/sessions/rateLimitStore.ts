import { callbackify } from 'node:util';
import type { FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import { eq, inArray, lte, sql } from 'drizzle-orm';
import type { Services } from '../services';
import { rateLimits } from './tables';

/** Keeps the counts in PostgreSQL, where every API process shares them. */
export function sharedStore({
  db,
  clock,
}: Services): FastifyRateLimitStoreCtor {
  async function increment(key: string, windowMs: number) {
    const now = clock.now();
    const isOver = lte(rateLimits.resetsAt, now.toISOString());
    const resetsAt = new Date(now.getTime() + windowMs).toISOString();
    const [count] = await db
      .insert(rateLimits)
      .values({ key, attempts: 1, resetsAt })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          attempts: sql`case when ${isOver} then 1 else ${rateLimits.attempts} + 1 end`,
          resetsAt: sql`case when ${isOver} then ${resetsAt} else ${rateLimits.resetsAt} end`,
        },
      })
      .returning();
    if (count.attempts === 1) {
      const stale = db
        .select({ key: rateLimits.key })
        .from(rateLimits)
        .where(isOver)
        .for('update', { skipLocked: true });
      await db.delete(rateLimits).where(inArray(rateLimits.key, stale));
    }
    return {
      current: count.attempts,
      ttl: Date.parse(count.resetsAt) - now.getTime(),
    };
  }

  async function decrement(key: string) {
    const [count] = await db
      .update(rateLimits)
      .set({ attempts: sql`greatest(0, ${rateLimits.attempts} - 1)` })
      .where(eq(rateLimits.key, key))
      .returning();
    return { current: count?.attempts ?? 0, ttl: 0 };
  }

  type Done = (
    error: Error | null,
    count: { current: number; ttl: number },
  ) => void;
  return class {
    incr = (key: string, done: Done, windowMs: number) =>
      callbackify(increment)(key, windowMs, done);
    decr = (key: string, done: Done) => callbackify(decrement)(key, done);
    child = () => this;
  };
}

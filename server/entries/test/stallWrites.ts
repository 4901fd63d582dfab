import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

/** Holds up whoever writes to a table, so that a fault can strike at that very point. */
export async function stallWrites(databaseUrl: string, table: string) {
  const client = new pg.Client(databaseUrl).on('error', () => {});
  const release = () => client.end();
  await client.connect();
  onTestFinished(release);
  await client.query(`begin; lock table ${table} in share mode`);

  const waiting = () =>
    client.query(
      `select from pg_locks
       where relation = $1::regclass and pg_backend_pid() = any(pg_blocking_pids(pid))`,
      [table],
    );
  return {
    reached: () => expect.poll(waiting).not.toMatchObject({ rowCount: 0 }),
    release,
  };
}

import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { installQueues } from '../queue/queues';
import type { Database } from './database';

export const MIGRATIONS_FOLDER = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

/** Brings the database up to date. Processes that start together take turns. */
export async function migrateDatabase(db: Database) {
  const lockHolder = await db.$client.connect();
  try {
    await lockHolder.query(
      "select pg_advisory_lock(hashtext('chalkweek migrations'))",
    );
    await migrate(db, { migrationsFolder: MIGRATIONS_FOLDER });
    await installQueues(db);
  } finally {
    // Closing the connection frees its lock.
    lockHolder.release(true);
  }
}

import { DrizzleQueryError } from 'drizzle-orm';
import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The database, or a transaction in it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const MOST_ATTEMPTS = 3;

/** Two schools can wait for each other's users. PostgreSQL then undoes one, which starts again. */
async function outlastingDeadlocks<Result>(transaction: () => Promise<Result>) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await transaction();
    } catch (error) {
      const cause = driverError(error);
      const isDeadlock =
        cause instanceof pg.DatabaseError && cause.code === '40P01';
      if (!isDeadlock || attempt === MOST_ATTEMPTS) throw error;
    }
  }
}

export function openDatabase(url: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A machine that vanishes in a transaction would hold its school's lock for hours.
    idle_in_transaction_session_timeout: 60_000,
  });
  // Unheard, these events end the process when PostgreSQL restarts. The pool
  // replaces a lost connection, and a query that was using it rejects.
  pool.on('error', err => log.warn({ err }, 'Lost a database connection'));
  pool.on('connect', client => client.on('error', () => {}));

  const casing = 'snake_case';
  const db = drizzle({ client: pool, casing });
  // Drizzle's own version never gives back a connection on which BEGIN failed,
  // so each restart could leave the pool smaller.
  db.transaction = async (work, config) => {
    const client = await pool.connect().catch(cause => {
      throw new DrizzleQueryError('begin', [], cause);
    });
    try {
      return await outlastingDeadlocks(() =>
        drizzle({ client, casing }).transaction(work, config),
      );
    } finally {
      client.release();
    }
  };
  return db;
}

/** The driver's own error. Drizzle's wrapper quotes the query's parameters. */
export const driverError = (error: unknown) =>
  error instanceof DrizzleQueryError ? error.cause : error;

/** For queries that run on every request, where building one costs more than running it. */
export function preparedOnce<Queries>(prepare: (db: Database) => Queries) {
  const byDatabase = new WeakMap<Database, Queries>();
  return (db: Database) => {
    const queries = byDatabase.get(db) ?? prepare(db);
    byDatabase.set(db, queries);
    return queries;
  };
}

import { createHash, randomBytes } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type pg from 'pg';
import { openDatabase } from '../db/database';
import { migrateDatabase, MIGRATIONS_FOLDER } from '../db/migrate';
import { createLog } from '../log';
import { QUEUES } from '../queue/queues';
import {
  databaseAdvice,
  LOCAL_DATABASE_URL,
  onDatabaseServer,
  withDatabaseName,
} from './postgres';

const SERVER_URL = process.env.DATABASE_URL ?? LOCAL_DATABASE_URL;
const TEMPLATE_PREFIX = 'chalkweek_test_template_';

/** A migrated database to copy, made again whenever the migrations change. */
async function migratedTemplate(server: pg.Client) {
  const schema = JSON.stringify([
    readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }),
    QUEUES,
  ]);
  const name =
    TEMPLATE_PREFIX +
    createHash('sha1').update(schema).digest('hex').slice(0, 12);
  await server.query('select pg_advisory_lock(hashtext($1))', [
    TEMPLATE_PREFIX,
  ]);
  const { rows } = await server.query(
    'select datname from pg_database where starts_with(datname, $1)',
    [TEMPLATE_PREFIX],
  );
  if (rows.some(row => row.datname === name)) return name;

  for (const { datname } of rows)
    await server.query(`drop database ${datname} with (force)`);
  const unfinished = `${TEMPLATE_PREFIX}unfinished`;
  await server.query(
    `create database ${unfinished} template template0 encoding 'UTF8'`,
  );
  const db = openDatabase(
    withDatabaseName(SERVER_URL, unfinished),
    createLog('silent'),
  );
  await migrateDatabase(db).finally(() => db.$client.end());
  await server.query(`alter database ${unfinished} rename to ${name}`);
  return name;
}

export async function createTestDatabase({ migrated = true } = {}) {
  const name = `chalkweek_test_${randomBytes(6).toString('hex')}`;
  const run = (statement: string) =>
    onDatabaseServer(SERVER_URL, server => server.query(statement));
  await run('select').catch(error => {
    throw new Error(databaseAdvice(SERVER_URL, error));
  });
  await onDatabaseServer(SERVER_URL, async server => {
    const template = migrated ? await migratedTemplate(server) : 'template0';
    await server.query(
      `create database ${name} template ${template} encoding 'UTF8'`,
    );
  });
  return {
    url: withDatabaseName(SERVER_URL, name),
    drop: () => run(`drop database ${name} with (force)`),
    /** With `comeBack`, what a PostgreSQL restart does, to this database alone. */
    async goDown() {
      await run(`alter database ${name} allow_connections false`);
      await run(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
      );
    },
    comeBack: () => run(`alter database ${name} allow_connections true`),
  };
}

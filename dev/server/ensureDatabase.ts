import pg from 'pg';
import { onDatabaseServer } from '../../server/test/postgres';

const UNKNOWN_DATABASE = '3D000';

export async function ensureDatabase(url: string) {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE))
      throw error;
    const name = pg.escapeIdentifier(client.database ?? '');
    await onDatabaseServer(url, server =>
      server.query(
        `create database ${name} template template0 encoding 'UTF8'`,
      ),
    );
  } finally {
    await client.end();
  }
}

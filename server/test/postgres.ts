import pg from 'pg';

export const LOCAL_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/chalkweek';

export function withDatabaseName(url: string, name: string) {
  const address = new URL(url);
  address.pathname = name;
  return address.href;
}

/** Connects to the server's own `postgres` database, from which others are made and dropped. */
export async function onDatabaseServer<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
) {
  const client = new pg.Client({
    connectionString: withDatabaseName(url, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export function databaseAdvice(url: string, error: unknown) {
  const { host, port } = new pg.Client(url);
  const trouble =
    error instanceof pg.DatabaseError
      ? `refused (${error.message}):`
      : 'cannot be reached: start it, or';
  return `PostgreSQL at ${host}:${port} ${trouble} set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/chalkweek for a user who may create databases.`;
}

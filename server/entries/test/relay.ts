import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Another address for a database. To those who use it, `cut` and `restore` are a restart. */
export async function relayTo(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const callers = new Set<Socket>();
  let isCut = false;

  const relay = createServer({ noDelay: true }, caller => {
    if (isCut) return caller.destroy();
    callers.add(caller);
    pipeline(caller, connect({ ...target, noDelay: true }), caller, () =>
      callers.delete(caller),
    );
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    relay.close();
  });

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', `${(relay.address() as AddressInfo).port}`);
  return {
    url: url.href,
    cut() {
      isCut = true;
      for (const caller of callers) caller.destroy();
    },
    restore() {
      isCut = false;
    },
  };
}

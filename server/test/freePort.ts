import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Any free port or, given one, that port. Rejects if it is taken. */
export async function freePort(wanted = 0, host = '127.0.0.1') {
  const probe = createServer();
  await once(probe.listen(wanted, host), 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

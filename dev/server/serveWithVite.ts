import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { createServer as createVite } from 'vite';
import type { Settings } from '../../server/settings';
import { OUTBOX_PATH } from './outbox';

/** One port for both: the API's paths go to Fastify, and all others to Vite. */
export async function serveWithVite(
  app: FastifyInstance,
  { host, port, publicUrl }: Settings,
) {
  await app.ready();
  const server = createServer();
  const vite = await createVite({
    configFile: join(import.meta.dirname, '../../vite.config.mts'),
    root: join(import.meta.dirname, '../app'),
    clearScreen: false,
    server: {
      middlewareMode: true,
      ws: { server },
      allowedHosts: [new URL(publicUrl).hostname],
    },
  });
  server.on('request', (request, response) => {
    const forApi =
      request.url?.startsWith('/api/') || request.url === OUTBOX_PATH;
    (forApi ? app.routing : vite.middlewares)(request, response);
  });
  await once(server.listen(port, host), 'listening');

  return async () => {
    server.close();
    server.closeAllConnections();
    await vite.close();
    await app.close();
  };
}

import { fileURLToPath } from 'node:url';
import { startWorker } from '../worker';
import { createTestServer } from './server';

const BUILT_WEB_APP = fileURLToPath(new URL('../../dist/web', import.meta.url));

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** A test server with a worker, serving the built web app at `url` on a free port. */
export async function startStack({ webRoot = BUILT_WEB_APP } = {}) {
  const server = await createTestServer({}, webRoot);
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  server.services.settings.publicUrl = url;
  const worker = await startWorker(server.services);
  return {
    ...server,
    url,
    async stop() {
      await worker.stop();
      server.app.server.closeAllConnections();
      await server.stop();
    },
  };
}

import { fileURLToPath } from 'node:url';
import { buildApp } from '../app';
import { realServices, runProcess, settingsOrExit } from './runProcess';

/** After a restart every open app calls within seconds, and Node would queue only 511. */
const WAITING_CONNECTIONS = 4096;

const settings = settingsOrExit(process.env);
const services = realServices(settings);

await runProcess(services, async () => {
  // Built, this file is dist/server/api.js.
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  const app = buildApp(services, webRoot);
  await app.listen({
    host: settings.host,
    port: settings.port,
    backlog: WAITING_CONNECTIONS,
  });
  return () => {
    // Otherwise a connection that is busy now stays open after its answer.
    setInterval(() => app.server.closeIdleConnections(), 100);
    return app.close();
  };
});
services.log.info('The API is ready');

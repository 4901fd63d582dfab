import { fileURLToPath } from 'node:url';
import { buildApp } from '../app';
import { serveWebApp } from '../http/web';
import { realServices, runProcess, settingsOrExit } from './runProcess';

const settings = settingsOrExit(process.env);
const services = realServices(settings);

await runProcess(services, async () => {
  const app = buildApp(services);
  // Built, this file is dist/server/api.js.
  await serveWebApp(app, fileURLToPath(new URL('../web', import.meta.url)));
  await app.listen({ host: settings.host, port: settings.port });
  return () => app.close();
});
services.log.info('The API is ready');

import type { Endpoint } from '@chalkweek/contract/endpoint';
import { buildApp } from '../app';
import { realServices } from '../entries/runProcess';
import type { Services } from '../services';
import { readSettings } from '../settings';
import { buildersFor } from './builders';
import { clientOf } from './client';
import { testClock } from './clock';
import { createTestDatabase } from './database';
import { startSmtpCatcher } from './smtpCatcher';

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

/** The real app on a throwaway database, with a clock to set and its mail caught. */
export async function createTestServer(
  handedIn: Partial<Services> = {},
  webRoot?: string,
) {
  const database = await createTestDatabase();
  const smtp = await startSmtpCatcher();
  const clock = testClock();
  const env = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Chalkweek <timetable@example.org>',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    GENERATION_THREADS: '1',
  };
  const services = { ...realServices(readSettings(env)), clock, ...handedIn };
  const app = buildApp(services, webRoot);

  const routes: { name: string; endpoint?: Endpoint }[] = [];
  app.addHook('onRoute', ({ method, url, config }) => {
    if (method !== 'HEAD')
      routes.push({ name: `${method} ${url}`, endpoint: config?.endpoint });
  });

  return {
    app,
    services,
    db: services.db,
    database,
    env,
    clock,
    smtp,
    routes,
    anonymous: clientOf(app),
    make: buildersFor(app),
    async stop() {
      await app.close();
      await services.db.$client.end();
      await smtp.stop();
      await database.drop();
    },
  };
}

import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** All that the API and the worker need from outside. Each entry hands in its own. */
export interface Services {
  db: Database;
  mail: Mailer;
  clock: Clock;
  settings: Settings;
  log: Logger;
}

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
  }
}

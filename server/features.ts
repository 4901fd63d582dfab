import type { FastifyInstance } from 'fastify';
import { accountRoutes } from './accounts/routes';
import { coverRoutes } from './cover/routes';
import { editRoutes } from './edits/routes';
import { generationRoutes } from './generation/routes';
import { serviceRoutes } from './http/routes';
import { notificationRoutes } from './notifications/routes';
import { organisationRoutes } from './organisations/routes';
import { overviewRoutes } from './overview/routes';
import { publishingRoutes } from './publishing/routes';
import { schoolFileRoutes } from './schoolFile/routes';
import { sessionRoutes } from './sessions/routes';
import { setupRoutes } from './setup/routes';
import { sheetRoutes } from './sheet/routes';
import { versionRoutes } from './versions/routes';

export const FEATURES: ((app: FastifyInstance) => void | Promise<void>)[] = [
  serviceRoutes,
  sessionRoutes,
  accountRoutes,
  organisationRoutes,
  setupRoutes,
  schoolFileRoutes,
  sheetRoutes,
  generationRoutes,
  versionRoutes,
  publishingRoutes,
  editRoutes,
  overviewRoutes,
  coverRoutes,
  notificationRoutes,
];

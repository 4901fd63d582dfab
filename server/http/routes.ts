import { getHealth, getOpenApi } from '@chalkweek/contract/api/service';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { route } from './route';

export function serviceRoutes(app: FastifyInstance) {
  route(app, getHealth, async ({ db }) => {
    await db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });

  route(app, getOpenApi, async () => app.swagger());
}

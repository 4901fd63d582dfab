import { listWorkloads } from '@chalkweek/contract/api/overview';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { versions } from '../versions/tables';
import { isPublishedIn, loadWorkloads } from './workloads';

export function overviewRoutes(app: FastifyInstance) {
  route(app, listWorkloads, async ({ db, school }) => {
    const [published, teachers] = await Promise.all([
      db.$count(versions, isPublishedIn([school.id])),
      loadWorkloads(db, [school.id]),
    ]);
    return { isPublished: published > 0, teachers };
  });
}

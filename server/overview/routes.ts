import { getOverview, listWorkloads } from '@chalkweek/contract/api/overview';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { schools } from '../organisations/tables';
import { isPublishedIn } from '../versions/published';
import { versions } from '../versions/tables';
import { loadOverviews } from './overviews';
import { loadWorkloads } from './workloads';

export function overviewRoutes(app: FastifyInstance) {
  route(app, getOverview, async ({ db, clock, school }) => {
    const [overview] = await loadOverviews(
      db,
      clock,
      eq(schools.id, school.id),
    );
    return overview;
  });

  route(app, listWorkloads, async ({ db, school }) => {
    const [published, teachers] = await Promise.all([
      db.$count(versions, isPublishedIn([school.id])),
      loadWorkloads(db, [school.id]),
    ]);
    return { isPublished: published > 0, teachers };
  });
}

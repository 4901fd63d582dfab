import { getVersion, listVersions } from '@chalkweek/contract/api/versions';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { loadVersion, loadVersionSummaries } from './read';

export function versionRoutes(app: FastifyInstance) {
  route(app, listVersions, ({ db, school }) =>
    loadVersionSummaries(db, school.id),
  );

  route(app, getVersion, ({ db, school, params }) =>
    loadVersion(db, { id: params.versionId, schoolId: school.id }),
  );
}

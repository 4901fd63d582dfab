import { getVersion, listVersions } from '@chalkweek/contract/api/versions';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { unlessUnchanged } from '../http/unchanged';
import { loadVersion, loadVersionSummaries, readVersionStamp } from './read';

export function versionRoutes(app: FastifyInstance) {
  route(app, listVersions, ({ db, school }) =>
    loadVersionSummaries(db, school.id),
  );

  route(app, getVersion, async ({ db, school, params, reply }) => {
    const key = { id: params.versionId, schoolId: school.id };
    return unlessUnchanged(reply, await readVersionStamp(db, key), () =>
      loadVersion(db, key),
    );
  });
}

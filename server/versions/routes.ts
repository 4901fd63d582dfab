import {
  getVersion,
  listLessons,
  listVersions,
} from '@chalkweek/contract/api/versions';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { unlessUnchanged } from '../http/unchanged';
import { loadLessons } from './lessons';
import { isPublishedIn } from './published';
import { loadVersion, loadVersionSummaries, readVersionStamp } from './read';
import { versions } from './tables';

export function versionRoutes(app: FastifyInstance) {
  route(app, listVersions, ({ db, school }) =>
    loadVersionSummaries(db, school.id),
  );

  route(app, listLessons, async ({ db, school }) => {
    const [published] = await db
      .select({ id: versions.id })
      .from(versions)
      .where(isPublishedIn([school.id]));
    return published ? loadLessons(db, published.id) : [];
  });

  route(app, getVersion, async ({ db, school, params, reply }) => {
    const key = { id: params.versionId, schoolId: school.id };
    return unlessUnchanged(reply, await readVersionStamp(db, key), () =>
      loadVersion(db, key),
    );
  });
}

import {
  exportSchoolFile,
  importSchoolFile,
  isEmptySetup,
} from '@chalkweek/contract/api/schoolFile';
import { t } from '@chalkweek/contract/words';
import type { FastifyInstance } from 'fastify';
import { conflict } from '../http/refusal';
import { route } from '../http/route';
import { changeSetup } from '../setup/changeSetup';
import { countSetup } from '../setup/counts';
import { readSchool } from '../setup/readSchool';

export function schoolFileRoutes(app: FastifyInstance) {
  route(app, exportSchoolFile, ({ db, school }) => readSchool(db, school.id));

  route(app, importSchoolFile, async ({ db, school, body }) => {
    const imported = await db.transaction(tx =>
      changeSetup(tx, school.id, current => {
        if (!isEmptySetup(countSetup(current))) {
          throw conflict(t('server.schoolNotEmpty'));
        }
        return body;
      }),
    );
    return countSetup(imported);
  });
}

import { importSheet, previewSheet } from '@chalkweek/contract/api/sheet';
import { t } from '@chalkweek/contract/words';
import type { FastifyInstance } from 'fastify';
import type { Queryable } from '../db/database';
import { conflict, invalidFields } from '../http/refusal';
import { route } from '../http/route';
import { lockSchool } from '../organisations/lockSchool';
import { changeSetup } from '../setup/changeSetup';
import { readRevision } from '../setup/readSchool';
import { planImport } from './plan/planImport';
import { previewOf } from './preview';
import { readSheet, type Sheet } from './read/readSheet';

async function compare(db: Queryable, schoolId: string, sheet: Sheet) {
  const { school, setupRevision } = await readRevision(db, schoolId);
  const plan = planImport(structuredClone(school), sheet);
  return { next: plan.index.school, preview: previewOf(plan, setupRevision) };
}

const sheetIn = ({ file }: { file: string }) =>
  readSheet(Buffer.from(file, 'base64'));

export function sheetRoutes(app: FastifyInstance) {
  route(app, previewSheet, async ({ db, school, body }) => {
    const { preview } = await compare(db, school.id, await sheetIn(body));
    return preview;
  });

  route(app, importSheet, async ({ db, school, body }) => {
    const sheet = await sheetIn(body);
    return db.transaction(async tx => {
      const { setupRevision } = await lockSchool(tx, school.id);
      if (setupRevision !== (body.setupRevision ?? setupRevision))
        throw conflict(t('sheet.refused.setupChanged'));

      const { next, preview } = await compare(tx, school.id, sheet);
      if (preview.problemCount > 0) {
        const fields = preview.problems.map(({ message, ...place }) => [
          t('sheet.preview.place', place),
          message,
        ]);
        throw invalidFields(Object.fromEntries(fields));
      }
      await changeSetup(tx, school.id, () => next);
      return preview;
    });
  });
}

import { editDraft } from '@chalkweek/contract/api/edits';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { saveEdit } from './saveEdit';

export function editRoutes(app: FastifyInstance) {
  route(app, editDraft, ({ db, school, params, body }) =>
    db.transaction(tx =>
      saveEdit(tx, { id: params.versionId, schoolId: school.id }, body),
    ),
  );
}

import {
  deleteDraft,
  duplicateVersion,
  publishVersion,
} from '@chalkweek/contract/api/publishing';
import type { FastifyInstance } from 'fastify';
import { changeCover } from '../cover/context';
import { route } from '../http/route';
import { copyAsDraft, removeDraft } from '../versions/drafts';
import { publish } from './publish';

export function publishingRoutes(app: FastifyInstance) {
  route(app, publishVersion, ({ params, caller, body, ...call }) =>
    changeCover(call, change =>
      publish(change, { ...params, userId: caller.userId }, body ?? {}),
    ),
  );

  route(app, duplicateVersion, ({ db, school, params, caller }) =>
    db.transaction(tx =>
      copyAsDraft(
        tx,
        { id: params.versionId, schoolId: school.id },
        caller.userId,
      ),
    ),
  );

  route(app, deleteDraft, ({ db, school, params }) =>
    db.transaction(tx =>
      removeDraft(tx, { id: params.versionId, schoolId: school.id }),
    ),
  );
}

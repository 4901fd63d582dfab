import {
  applyFix,
  cancelJob,
  getJob,
  getLatestJob,
  getPrecheck,
  openAttempt,
  startGeneration,
  takeJobResult,
} from '@chalkweek/contract/api/generation';
import type { FastifyInstance } from 'fastify';
import { type Call, route } from '../http/route';
import {
  cancel,
  draftFromAttempt,
  fixAndRunAgain,
  takeResult,
} from './actions';
import { readJob, readLatestJob, withJob } from './jobs';
import { readPrecheck } from './prechecks';
import { startJob } from './start';

const jobOf = ({ params, school }: Call<typeof getJob>) => ({
  id: params.jobId,
  schoolId: school.id,
});

export function generationRoutes(app: FastifyInstance) {
  const { db } = app.services;

  route(app, getPrecheck, ({ school }) => readPrecheck(db, school.id));

  route(app, startGeneration, ({ school, caller, body }) =>
    db.transaction(tx =>
      startJob(tx, {
        schoolId: school.id,
        createdBy: caller.userId,
        mode: body.from?.mode ?? 'fresh',
        fromVersionId: body.from?.versionId ?? null,
      }),
    ),
  );

  route(app, getLatestJob, async ({ school }) => ({
    job: await readLatestJob(db, school.id),
  }));

  route(app, getJob, ({ params }) => readJob(db, params.jobId));

  route(app, takeJobResult, async call => {
    await withJob(db, jobOf(call), takeResult);
    return readJob(db, call.params.jobId);
  });

  route(app, cancelJob, async call => {
    await withJob(db, jobOf(call), cancel);
    return readJob(db, call.params.jobId);
  });

  route(app, openAttempt, call => withJob(db, jobOf(call), draftFromAttempt));

  route(app, applyFix, call =>
    withJob(db, jobOf(call), (tx, job) =>
      fixAndRunAgain(tx, job, call.body, call.caller.userId),
    ),
  );
}

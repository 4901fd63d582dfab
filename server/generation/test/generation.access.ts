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
import { validate } from '@chalkweek/engine/validate';
import type { AccessRow } from '../../test/accessTable';
import type { TestSchool } from '../../test/builders';
import type { TestServer } from '../../test/server';
import { generationJobs } from '../tables';

async function failedJob(
  { schoolId, admin, setup }: TestSchool,
  { db }: TestServer,
) {
  const [job] = await db
    .insert(generationJobs)
    .values({
      schoolId,
      createdBy: admin.id,
      mode: 'fresh',
      seed: 1,
      status: 'failed',
      setupRevision: 1,
      attempt: { lessons: [], score: validate(setup, []).score },
      causes: [
        {
          message: 'Too tight.',
          requirementIds: [],
          mentions: [],
          fixes: [{ message: 'Loosen it.', changes: [] }],
        },
      ],
    })
    .returning();
  return { params: { jobId: job.id } };
}

export const rows: AccessRow[] = [
  {
    endpoint: getPrecheck,
    allowed: ['school_admin', 'org_admin'],
    input: ({ params }) => ({ params }),
  },
  {
    endpoint: getLatestJob,
    allowed: ['school_admin', 'org_admin'],
    input: ({ params }) => ({ params }),
  },
  {
    endpoint: getJob,
    allowed: ['school_admin', 'org_admin'],
    input: failedJob,
  },
  {
    endpoint: startGeneration,
    allowed: ['school_admin'],
    input: ({ params }) => ({ params, body: {} }),
  },
  { endpoint: takeJobResult, allowed: ['school_admin'], input: failedJob },
  { endpoint: cancelJob, allowed: ['school_admin'], input: failedJob },
  { endpoint: openAttempt, allowed: ['school_admin'], input: failedJob },
  {
    endpoint: applyFix,
    allowed: ['school_admin'],
    input: async (school, server) => ({
      ...(await failedJob(school, server)),
      body: { causeIndex: 0, fixIndex: 0 },
    }),
  },
];

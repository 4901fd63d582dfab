import * as z from 'zod';
import { endpoint } from '../endpoint';
import { causeSchema, precheckSchema } from '../report';
import { scoreSchema } from '../timetable';
import {
  SCHOOL_EDITORS,
  SCHOOL_READERS,
  schoolParams,
  timestampSchema,
} from './common';
import { setupCountsSchema } from './schoolFile';
import { GENERATION_MODES } from './versions';

export const GENERATION_LIMIT_SECONDS = 120;
export const JOB_STATUSES = [
  'queued',
  'running',
  'succeeded',
  'failed',
  'cancelled',
] as const;
/** `impossible` is proven, `not-found` ran out of time, and `interrupted` was cut short. */
export const JOB_FAILURES = ['impossible', 'not-found', 'interrupted'] as const;

const jobParams = z.object({ jobId: z.uuid() });

export const generationJobSchema = z.object({
  id: z.uuid(),
  schoolId: z.uuid(),
  mode: z.enum(GENERATION_MODES),
  status: z.enum(JOB_STATUSES),
  /** The share of the time limit that is used, and 100 once the job has ended. */
  progress: z.int().min(0).max(100),
  /** The revision of the set-up that the run read. */
  setupRevision: z.int().nullable(),
  /** The draft, from the moment there is a valid timetable. */
  versionId: z.uuid().nullable(),
  /** The best so far. */
  score: scoreSchema.nullable(),
  firstPenalty: z.int().nullable(),
  firstValidMs: z.number().nullable(),
  failure: z.enum(JOB_FAILURES).nullable(),
  /** The failure in a sentence. */
  error: z.string().nullable(),
  causes: z.array(causeSchema),
  /** Whether a failed job's best attempt can be opened as a draft. */
  hasAttempt: z.boolean(),
  createdAt: timestampSchema,
  startedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export const getPrecheck = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/precheck',
  summary: 'List what is missing, impossible or tight in the set-up',
  access: SCHOOL_READERS,
  params: schoolParams,
  reply: precheckSchema.extend({
    counts: setupCountsSchema,
    /** Rises with every change to the set-up. */
    setupRevision: z.int(),
  }),
});

export const startGeneration = endpoint({
  method: 'POST',
  path: '/schools/:schoolId/generation-jobs',
  summary: 'Start a run that makes a new draft, or get the run under way',
  access: SCHOOL_EDITORS,
  params: schoolParams,
  body: z.object({
    /** `improve` lowers a draft's penalty. `repair` fits a version to today's set-up with few moves. */
    from: z
      .object({ mode: z.enum(['improve', 'repair']), versionId: z.uuid() })
      .optional(),
  }),
  reply: generationJobSchema,
});

export const getLatestJob = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/generation-jobs/latest',
  summary: "Read a school's most recent run",
  access: SCHOOL_READERS,
  params: schoolParams,
  reply: z.object({ job: generationJobSchema.nullable() }),
});

export const getJob = endpoint({
  method: 'GET',
  path: '/generation-jobs/:jobId',
  summary: "Read a run's status and progress",
  access: SCHOOL_READERS,
  params: jobParams,
  reply: generationJobSchema,
});

export const takeJobResult = endpoint({
  method: 'POST',
  path: '/generation-jobs/:jobId/take',
  summary: 'End a run now and keep its draft',
  access: SCHOOL_EDITORS,
  params: jobParams,
  reply: generationJobSchema,
});

export const cancelJob = endpoint({
  method: 'POST',
  path: '/generation-jobs/:jobId/cancel',
  summary: 'End a run now and discard its draft',
  access: SCHOOL_EDITORS,
  params: jobParams,
  reply: generationJobSchema,
});

export const openAttempt = endpoint({
  method: 'POST',
  path: '/generation-jobs/:jobId/attempt',
  summary: "Open a failed run's best attempt as a draft",
  access: SCHOOL_EDITORS,
  params: jobParams,
  reply: z.object({ versionId: z.uuid() }),
});

export const applyFix = endpoint({
  method: 'POST',
  path: '/generation-jobs/:jobId/fix',
  summary: "Apply one of a failed run's fixes to the set-up, and run again",
  access: SCHOOL_EDITORS,
  params: jobParams,
  body: z.object({ causeIndex: z.int().min(0), fixIndex: z.int().min(0) }),
  reply: generationJobSchema,
});

export type SetupCheck = z.infer<typeof getPrecheck.reply>;
export type GenerationJob = z.infer<typeof generationJobSchema>;

export const isUnderWay = ({ status }: Pick<GenerationJob, 'status'>) =>
  status === 'queued' || status === 'running';

import * as z from 'zod';
import { endpoint } from '../endpoint';
import {
  dateSchema,
  SCHOOL_READERS,
  schoolParams,
  timestampSchema,
} from './common';

const workloadSchema = z.object({
  teacherId: z.string(),
  name: z.string(),
  /** Periods a week in the published version. */
  assigned: z.int(),
  /** Today's `maxPeriodsPerWeek`. */
  maximum: z.int(),
  /** In per cent. It passes 100 where the maximum was lowered after publishing. */
  utilisation: z.int(),
});

const versionLabelSchema = z.object({ id: z.uuid(), number: z.int() });

export const overviewSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  timezone: z.string(),
  today: dateSchema,
  counts: z.object({
    /** School days that have periods. */
    timings: z.int(),
    subjects: z.int(),
    classes: z.int(),
    teachers: z.int(),
    requirements: z.int(),
  }),
  /** The teachers' mean, in per cent. Null until a version is published. */
  utilisation: z.int().nullable(),
  onLeaveToday: z.int(),
  /** Lessons from today on that need a substitute. */
  uncovered: z.int(),
  firstUncoveredDate: dateSchema.nullable(),
  leaveRequests: z.int(),
  published: versionLabelSchema
    .extend({ publishedAt: timestampSchema, startDate: dateSchema })
    .nullable(),
  /** The newest draft, if it is newer than the published version. */
  draft: versionLabelSchema.nullable(),
});

export const getOverview = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/overview',
  summary: "Read a school's key figures",
  access: SCHOOL_READERS,
  params: schoolParams,
  reply: overviewSchema,
});

export const listWorkloads = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/workloads',
  summary: "List each teacher's load in the published version",
  access: SCHOOL_READERS,
  params: schoolParams,
  reply: z.object({
    /** While false, every load is 0. */
    isPublished: z.boolean(),
    teachers: z.array(workloadSchema),
  }),
});

export type Overview = z.infer<typeof overviewSchema>;
export type Workload = z.infer<typeof workloadSchema>;

import * as z from 'zod';
import { endpoint } from '../endpoint';
import { SCHOOL_READERS, schoolParams } from './common';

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

export type Workload = z.infer<typeof workloadSchema>;

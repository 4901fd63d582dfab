import * as z from 'zod';
import { daysBetween } from '../calendar';
import { endpoint } from '../endpoint';
import { LIMITS } from '../limits';
import { idSchema, slotSchema, weekdaySchema } from '../school';
import { t } from '../words';
import {
  dateSchema,
  SCHOOL_EDITORS,
  SCHOOL_READERS,
  schoolParams,
  timestampSchema,
} from './common';

export const LEAVE_KINDS = ['leave', 'holiday'] as const;
export const LEAVE_STATUSES = [
  'requested',
  'approved',
  'rejected',
  'cancelled',
] as const;

const LONGEST_DAYS = 400;

/** Catches a mistyped year, and keeps date arithmetic within four digits. */
export const plausibleDateSchema = dateSchema.refine(
  date => date >= '2000' && date < '2200',
  { error: () => t('cover.refused.year') },
);

export const dateRangeSchema = z
  .object({ startDate: plausibleDateSchema, endDate: plausibleDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: () => t('cover.refused.endBeforeStart'),
  })
  .refine(
    ({ startDate, endDate }) =>
      !(daysBetween(startDate, endDate) >= LONGEST_DAYS),
    {
      path: ['endDate'],
      error: () => t('cover.refused.tooLong', { limit: LONGEST_DAYS }),
    },
  );

export const newLeaveSchema = dateRangeSchema.safeExtend({
  teacherId: idSchema,
  /** Null for whole days. */
  slotIndexes: z
    .array(slotSchema.shape.index)
    .min(1)
    .max(LIMITS.slotsPerDay)
    .nullable()
    .default(null),
  kind: z.enum(LEAVE_KINDS).default('leave'),
  reason: z.string().trim().max(500).default(''),
});

const leaveRequestSchema = newLeaveSchema.safeExtend({
  /** Made up by the device. However often it is sent, there is one request. */
  requestKey: z.string().min(1).max(64).optional(),
});

export const leaveSchema = z.object({
  id: z.uuid(),
  teacherId: z.string(),
  teacherName: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  slotIndexes: z.array(z.int()).nullable(),
  /** Those slots as they were picked. The teacher is away at these times. */
  slots: z.array(slotSchema).nullable(),
  kind: z.enum(LEAVE_KINDS),
  status: z.enum(LEAVE_STATUSES),
  reason: z.string(),
  updatedAt: timestampSchema,
});

/** The days and times of a published version, which hold from its start date. */
export const timingsSchema = z.object({
  startDate: dateSchema,
  days: z.array(
    z.object({
      weekday: weekdaySchema,
      slots: z.array(slotSchema),
    }),
  ),
});

/** With `updatedAt`, a change to a row that has changed since is refused. */
export const seenSchema = z.object({ updatedAt: timestampSchema.optional() });

const leaveParams = z.object({ leaveId: z.uuid() });

export const listLeave = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/leave',
  summary:
    "List waiting requests and coming leave or, given a teacher, that teacher's latest leave",
  access: SCHOOL_READERS,
  params: schoolParams,
  query: z.object({ teacherId: idSchema.optional() }),
  reply: z.array(leaveSchema),
});

export const getLeave = endpoint({
  method: 'GET',
  path: '/leave/:leaveId',
  summary: 'Read one period of leave. A teacher reads only their own',
  access: [...SCHOOL_READERS, 'teacher'],
  params: leaveParams,
  reply: leaveSchema,
});

export const listPublishedTimings = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/published-timings',
  summary: 'List the days and times that hold from a date on',
  access: SCHOOL_READERS,
  params: schoolParams,
  query: z.object({ from: plausibleDateSchema }),
  reply: z.array(timingsSchema),
});

export const recordLeave = endpoint({
  method: 'POST',
  path: '/schools/:schoolId/leave',
  summary: 'Record leave, which is approved at once',
  access: SCHOOL_EDITORS,
  params: schoolParams,
  body: newLeaveSchema,
  reply: leaveSchema,
});

export const requestLeave = endpoint({
  method: 'POST',
  path: '/schools/:schoolId/leave-requests',
  summary: 'Ask for leave for oneself',
  access: ['teacher'],
  params: schoolParams,
  body: leaveRequestSchema,
  reply: leaveSchema,
});

export const changeLeave = endpoint({
  method: 'PUT',
  path: '/leave/:leaveId',
  summary:
    'Approve, reject or cancel leave. A teacher can only cancel their own',
  access: ['school_admin', 'teacher'],
  params: leaveParams,
  body: seenSchema.extend({
    status: z.enum(['approved', 'rejected', 'cancelled']),
  }),
  reply: leaveSchema,
});

export type Leave = z.infer<typeof leaveSchema>;
export type NewLeave = z.infer<typeof newLeaveSchema>;
export type LeaveRequest = z.infer<typeof leaveRequestSchema>;
export type DateRange = z.infer<typeof dateRangeSchema>;
export type Timings = z.infer<typeof timingsSchema>;

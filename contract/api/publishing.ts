import * as z from 'zod';
import { endpoint } from '../endpoint';
import { dateSchema, SCHOOL_EDITORS } from './common';
import { versionParams, versionSummarySchema } from './versions';

export const MOST_DAYS_AHEAD = 366;

export const publicationSchema = z.object({
  /** Teachers read it in their notification. */
  note: z.string().trim().max(500).optional(),
  /** The school's today, by default. */
  startDate: dateSchema.optional(),
});

export const publishVersion = endpoint({
  method: 'POST',
  path: '/versions/:versionId/publish',
  summary:
    'Publish a draft, or a copy of an archived version, and notify every teacher',
  access: SCHOOL_EDITORS,
  params: versionParams,
  body: publicationSchema.nullish(),
  reply: versionSummarySchema,
});

export const duplicateVersion = endpoint({
  method: 'POST',
  path: '/versions/:versionId/duplicate',
  summary: "Copy a version's lessons into a new draft",
  access: SCHOOL_EDITORS,
  params: versionParams,
  reply: versionSummarySchema,
});

export const deleteDraft = endpoint({
  method: 'DELETE',
  path: '/versions/:versionId',
  summary: 'Delete a draft',
  access: SCHOOL_EDITORS,
  params: versionParams,
});

export type Publication = z.infer<typeof publicationSchema>;

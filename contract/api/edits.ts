import * as z from 'zod';
import { endpoint } from '../endpoint';
import { idSchema } from '../school';
import { lessonSchema } from '../timetable';
import { SCHOOL_EDITORS } from './common';
import { versionParams } from './versions';

export const MOST_EDITED_LESSONS = 2_000;

const lessonsSchema = z.array(lessonSchema).max(MOST_EDITED_LESSONS);

export const editSchema = z.object({
  removed: lessonsSchema.describe(
    'Lessons to take out. If the draft no longer has one exactly as given, the answer is 409.',
  ),
  added: lessonsSchema.describe('Lessons to put in'),
  staffing: z
    .object({
      requirementId: idSchema,
      from: idSchema.optional(),
      to: idSchema.optional(),
    })
    .optional()
    .describe('Changes the teacher that a requirement names'),
});

export const editDraft = endpoint({
  method: 'POST',
  path: '/versions/:versionId/edits',
  summary:
    "Change a draft's lessons, all or nothing, unless that adds a broken rule",
  access: SCHOOL_EDITORS,
  params: versionParams,
  body: editSchema,
});

export type Edit = z.infer<typeof editSchema>;

import * as z from 'zod';
import { endpoint } from '../endpoint';
import { schoolShape } from '../school';
import { lessonSchema, scoreSchema } from '../timetable';
import {
  dateSchema,
  SCHOOL_READERS,
  schoolParams,
  timestampSchema,
} from './common';

export const versionParams = z.object({ versionId: z.uuid() });

export const VERSION_STATUSES = ['draft', 'published', 'archived'] as const;
export const GENERATION_MODES = ['fresh', 'improve', 'repair'] as const;

export const storedLessonSchema = lessonSchema.extend({ id: z.uuid() });

/** How the generator left a version. Later edits do not change it. */
export const generationReportSchema = z.object({
  mode: z.enum(GENERATION_MODES),
  seed: z.int(),
  score: scoreSchema,
  /** Null for the best attempt of a run that failed. */
  firstValidMs: z.number().nullable(),
  /** After a repair: what differs from the version it started from. */
  moved: z
    .array(
      z.object({ from: lessonSchema.nullable(), to: lessonSchema.nullable() }),
    )
    .optional(),
});

export const versionSummarySchema = z.object({
  id: z.uuid(),
  schoolId: z.uuid(),
  number: z.int(),
  status: z.enum(VERSION_STATUSES),
  note: z.string(),
  authorName: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  publishedAt: timestampSchema.nullable(),
  /** The first day on which a published or archived version holds. */
  startDate: dateSchema.nullable(),
});

export const versionSchema = versionSummarySchema.extend({
  /** Today's set-up for a draft; otherwise the set-up as it was published. */
  school: schoolShape,
  lessons: z.array(storedLessonSchema),
  generationReport: generationReportSchema.nullable(),
});

export const listVersions = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/versions',
  summary: "List a school's timetable versions, newest first",
  access: SCHOOL_READERS,
  params: schoolParams,
  reply: z.array(versionSummarySchema),
});

export const getVersion = endpoint({
  method: 'GET',
  path: '/versions/:versionId',
  summary: 'Read a version with its lessons and the set-up they refer to',
  access: SCHOOL_READERS,
  params: versionParams,
  reply: versionSchema,
});

export const listLessons = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/lessons',
  summary: "List the lessons of a school's published version",
  access: SCHOOL_READERS,
  params: schoolParams,
  reply: z.array(storedLessonSchema),
});

export type StoredLesson = z.infer<typeof storedLessonSchema>;
export type GenerationReport = z.infer<typeof generationReportSchema>;
export type VersionSummary = z.infer<typeof versionSummarySchema>;
export type Version = z.infer<typeof versionSchema>;

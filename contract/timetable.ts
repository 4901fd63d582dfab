import * as z from 'zod';
import { LIMITS } from './limits';
import { idSchema, timeSchema } from './school';

export const lessonSchema = z.object({
  requirementId: idSchema,
  ...timeSchema.shape,
  teacherId: idSchema,
  roomId: idSchema.optional(),
  locked: z.boolean().optional(),
});

export const timetableSchema = z.object({
  lessons: z.array(lessonSchema).max(LIMITS.lessons),
});

export const SCORE_WEIGHTS = {
  classGaps: 10,
  missedDays: 3,
  unevenDays: 3,
  longDays: 2,
  closePairs: 1,
  teacherGaps: 1,
} as const;

export const SCORE_PARTS = Object.keys(SCORE_WEIGHTS) as ScorePart[];

export const scoreSchema = z.object({
  penalty: z.int(),
  classGaps: z.int(),
  missedDays: z.int(),
  unevenDays: z.int(),
  longDays: z.int(),
  closePairs: z.int(),
  teacherGaps: z.int(),
});

export type Lesson = z.infer<typeof lessonSchema>;
export type ScorePart = keyof typeof SCORE_WEIGHTS;
export type Score = z.infer<typeof scoreSchema>;

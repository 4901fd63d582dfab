import * as z from 'zod';
import { idSchema, ROW_LISTS } from './school';
import type { Lesson, Score } from './timetable';

const tableSchema = z.enum(ROW_LISTS);

/** `set` replaces those fields of the row, and null removes one. */
export const changeSchema = z.object({
  table: tableSchema,
  id: idSchema,
  set: z.record(z.string(), z.unknown()),
});

export const fixSchema = z.object({
  message: z.string(),
  changes: z.array(changeSchema),
});

/** A row that a message names, so that a screen can link to it. */
export const mentionSchema = z.object({
  table: tableSchema,
  id: idSchema,
  name: z.string(),
});

export const findingSchema = z.object({
  message: z.string(),
  requirementIds: z.array(idSchema),
  mentions: z.array(mentionSchema),
});

export const causeSchema = findingSchema.extend({ fixes: z.array(fixSchema) });

export const precheckSchema = z.object({
  /** The parts of the set-up that are empty. Only these block a run. */
  missing: z.array(
    z.enum(['timings', 'subjects', 'classes', 'teachers', 'requirements']),
  ),
  /** Each proves that no timetable exists. */
  problems: z.array(findingSchema),
  /** Possible, but very tight. */
  warnings: z.array(findingSchema),
});

export type Change = z.infer<typeof changeSchema>;
export type Fix = z.infer<typeof fixSchema>;
export type Mention = z.infer<typeof mentionSchema>;
export type Finding = z.infer<typeof findingSchema>;
export type Cause = z.infer<typeof causeSchema>;
export type Precheck = z.infer<typeof precheckSchema>;

export interface GenerationResult {
  status: 'solved' | 'impossible' | 'not-found';
  /** The timetable or, without one, the best attempt. */
  lessons: Lesson[];
  score: Score;
  firstValidMs: number | null;
  causes: Cause[];
}

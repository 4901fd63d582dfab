import * as z from 'zod';

export const timestampSchema = z.iso.datetime();
/** A day on the school's calendar, as YYYY-MM-DD. */
export const dateSchema = z.iso.date();

export const schoolParams = z.object({ schoolId: z.uuid() });

/** Who may change a school's set-up and timetables. */
export const SCHOOL_EDITORS = ['school_admin'] as const;
/** Who may read them. */
export const SCHOOL_READERS = ['school_admin', 'org_admin'] as const;

/** The body of every answer with a status of 400 or more. */
export const errorSchema = z.object({
  reason: z.string(),
  /** On a 422: a message for each field at fault, by a path like `slots.2.end`. */
  fields: z.record(z.string(), z.string()).optional(),
  /** On a 422 about stored data, such as a draft's broken rules: each in a sentence. */
  problems: z.array(z.string()).optional(),
  /** On a 409 for a stale `updatedAt`: the row as the server has it. */
  current: z.unknown().optional(),
});

export type ErrorBody = z.infer<typeof errorSchema>;

import * as z from 'zod';
import { endpoint } from '../endpoint';
import { schoolShape } from '../school';
import { SCHOOL_EDITORS, SCHOOL_READERS, schoolParams } from './common';

export const setupCountsSchema = z.object({
  templates: z.int(),
  subjects: z.int(),
  rooms: z.int(),
  classes: z.int(),
  teachers: z.int(),
  requirements: z.int(),
  periods: z.int(),
});

export const exportSchoolFile = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/file',
  summary: "Read a school's whole set-up as a school file",
  access: SCHOOL_READERS,
  params: schoolParams,
  reply: schoolShape,
});

export const importSchoolFile = endpoint({
  method: 'POST',
  path: '/schools/:schoolId/file',
  summary: 'Fill an empty school from a school file, all or nothing',
  access: SCHOOL_EDITORS,
  params: schoolParams,
  // The file has a parser of its own, which names the row and field at fault.
  body: z.unknown().describe('A school file, in the shape that export gives'),
  takesFile: true,
  reply: setupCountsSchema,
});

export type SetupCounts = z.infer<typeof setupCountsSchema>;

export const isEmptySetup = (counts: SetupCounts) =>
  Object.values(counts).every(count => count === 0);

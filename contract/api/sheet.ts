import * as z from 'zod';
import { endpoint } from '../endpoint';
import { requirementSchema } from '../school';
import { SCHOOL_EDITORS, schoolParams } from './common';

export const SHEET_LIMITS = {
  fileMegabytes: 5,
  unpackedMegabytes: 24,
  /** Empty rows included. */
  rows: 50_000,
  cells: 2_000_000,
  rowsAboveHeader: 50,
  rowsPerCourse: 100,
} as const;

export const NEEDED_COLUMNS = ['class', 'subject', 'periodsPerWeek'] as const;
export const OPTIONAL_COLUMNS = [
  'teacher',
  'email',
  'maxPerDay',
  'doubles',
  'rooms',
] as const;
export const SHEET_COLUMNS = [...NEEDED_COLUMNS, ...OPTIONAL_COLUMNS];

const fileSchema = z.object({
  file: z.string().describe('A CSV or XLSX file, in base64'),
});

const sheetProblemSchema = z.object({
  /** Counted from 1, as a spreadsheet shows it. */
  row: z.int(),
  /** The column's letter and heading, as in "C (Periods per week)". */
  column: z.string(),
  message: z.string(),
});

const sheetEntrySchema = z.object({
  row: z.int(),
  name: z.string(),
  details: z.array(z.string()),
});

/** With names in place of ids, since what they name may not exist yet. */
const newRequirementSchema = requirementSchema
  .pick({
    periodsPerWeek: true,
    maxPerDay: true,
    allowDouble: true,
    doublesPerWeek: true,
  })
  .extend({
    row: z.int(),
    class: z.string(),
    subject: z.string(),
    teacher: z.string().optional(),
    rooms: z.array(z.string()),
  });

const sheetPreviewSchema = z.object({
  /** The revision of the set-up that the sheet was compared with. */
  setupRevision: z.int(),
  /** With any problem, nothing can be saved. Only the first are listed. */
  problemCount: z.int(),
  problems: z.array(sheetProblemSchema),
  ignoredColumns: z.array(z.string()),
  newNames: z.object({
    classes: z.array(z.string()),
    subjects: z.array(z.string()),
    teachers: z.array(z.string()),
    rooms: z.array(z.string()),
  }),
  added: z.array(newRequirementSchema),
  changed: z.array(sheetEntrySchema),
  unchangedCount: z.int(),
  /** Rows that add a requirement just like an earlier row's. */
  repeatedRows: z.array(z.int()),
});

export const previewSheet = endpoint({
  method: 'POST',
  path: '/schools/:schoolId/sheet/preview',
  summary: 'List what a curriculum spreadsheet would create or change',
  access: SCHOOL_EDITORS,
  params: schoolParams,
  body: fileSchema,
  takesFile: true,
  reply: sheetPreviewSchema,
});

export const importSheet = endpoint({
  method: 'POST',
  path: '/schools/:schoolId/sheet',
  summary: 'Save a curriculum spreadsheet, all or nothing',
  access: SCHOOL_EDITORS,
  params: schoolParams,
  body: fileSchema.extend({
    /** The preview's. The import is refused if the set-up has changed since. */
    setupRevision: z.int().optional(),
  }),
  takesFile: true,
  reply: sheetPreviewSchema,
});

export type SheetColumn = (typeof SHEET_COLUMNS)[number];
export type SheetProblem = z.infer<typeof sheetProblemSchema>;
export type SheetEntry = z.infer<typeof sheetEntrySchema>;
export type NewRequirement = z.infer<typeof newRequirementSchema>;
export type SheetPreview = z.infer<typeof sheetPreviewSchema>;

import type * as z from 'zod';
import { fieldError } from '../fieldErrors';
import { LIMITS, SLOTS_PER_WEEK } from '../limits';
import {
  classSchema,
  requirementSchema,
  roomSchema,
  schoolShape,
  subjectSchema,
  teacherSchema,
} from '../school';
import { t } from '../words';
import { within, type FieldProblem } from './rowChecks';

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const LONG_TABLES = new Map<string, z.ZodType>([
  ['subjects', subjectSchema],
  ['rooms', roomSchema],
  ['classes', classSchema],
  ['teachers', teacherSchema],
  ['requirements', requirementSchema],
]);

const LONGEST_TABLES = Object.entries({
  weekDays: 7,
  dayAssignments: 7,
  templates: LIMITS.templates,
  subjects: LIMITS.subjects,
  rooms: LIMITS.rooms,
  classes: LIMITS.classes,
  teachers: LIMITS.teachers,
  requirements: LIMITS.requirements,
});

const LONGEST_FIELDS = Object.entries({
  slots: LIMITS.slotsPerDay,
  unavailable: SLOTS_PER_WEEK,
  fixedSlots: SLOTS_PER_WEEK,
  subjectIds: LIMITS.subjects,
  roomIds: LIMITS.rooms,
  linkedClassIds: LIMITS.classes,
});

function overlongLists(value: unknown, limits: [string, number][]) {
  const problems: FieldProblem[] = [];
  if (!isRecord(value)) return problems;
  for (const [field, limit] of limits) {
    const list = value[field];
    if (Array.isArray(list) && list.length > limit) {
      problems.push({ path: [field], message: t('fields.tooMany', { limit }) });
    }
  }
  return problems;
}

function oversize(file: Record<string, unknown>): FieldProblem[] {
  const tables = overlongLists(file, LONGEST_TABLES);
  if (tables.length > 0) return tables;
  return LONGEST_TABLES.flatMap(([table]) => {
    const rows = file[table];
    if (!Array.isArray(rows)) return [];
    return rows.flatMap((row, position) =>
      within([table, position], overlongLists(row, LONGEST_FIELDS)),
    );
  });
}

const complaints = (schema: z.ZodType, value: unknown): FieldProblem[] =>
  schema.safeParse(value, { error: fieldError }).error?.issues ?? [];

/**
 * A schema words every fault of every item before it looks at a list's length.
 * So lengths come first here, and then one row at a time, for a caller that stops early.
 */
export function* shapeProblems(
  file: Record<string, unknown>,
): Generator<FieldProblem> {
  const tooLarge = oversize(file);
  if (tooLarge.length > 0) return yield* tooLarge;

  for (const [key, schema] of Object.entries(schoolShape.shape)) {
    const value = file[key];
    const rowSchema = LONG_TABLES.get(key);
    if (rowSchema && Array.isArray(value)) {
      for (let position = 0; position < value.length; position++) {
        yield* within([key, position], complaints(rowSchema, value[position]));
      }
    } else {
      yield* within([key], complaints(schema, value));
    }
  }
}

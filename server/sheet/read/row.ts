import type { SheetColumn } from '@chalkweek/contract/api/sheet';
import {
  nameSchema,
  requirementSchema,
  teacherSchema,
} from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import * as z from 'zod';
import type { Complain } from '../problems';
import { type Cell, type Header, shortened, tidy } from './table';

// Three digits after the mark could be thousands.
const NUMBER = /^\d+([.,](?!\d{3}$)\d+)?(e[+-]\d+)?$/i;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;
const GARBLED = /[\p{Cc}\p{Cs}\uFFFD]/u;
const DASH = /^[-–—]$/;
const LONGEST_ROOM_LIST = 10_000;

const { shape } = requirementSchema;

const numberIn = (text: string) =>
  NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN;

const wholeNumber = z
  .string()
  .normalize('NFKC')
  .refine(text => Number.isInteger(numberIn(text)), {
    error: ({ input }) =>
      t('sheet.cell.wholeNumber', { text: shortened(String(input)) }),
  })
  .transform(numberIn);

const yesOrNo = z.stringbool({
  truthy: ['yes', 'y', 'true'],
  falsy: ['no', 'n', 'false'],
});

const rowSchema = z.object({
  class: nameSchema,
  subject: nameSchema,
  periodsPerWeek: wholeNumber.pipe(shape.periodsPerWeek),
  teacher: nameSchema.optional(),
  email: z
    .string()
    .toLowerCase()
    .pipe(teacherSchema.shape.email.unwrap())
    .optional(),
  maxPerDay: wholeNumber.pipe(shape.maxPerDay).optional(),
  /** How many there must be, or whether any are allowed. */
  doubles: z
    .union([wholeNumber, yesOrNo], {
      error: ({ input }) =>
        t('sheet.cell.doubles', { text: shortened(String(input)) }),
    })
    .optional(),
  rooms: z.string().max(LONGEST_ROOM_LIST).optional(),
} satisfies Record<SheetColumn, z.ZodType>);

/** An optional cell that is empty is left undefined. */
export type SheetRow = z.infer<typeof rowSchema> & { row: number };

function faultOf(cell: Cell, text: string) {
  if (cell instanceof Date) return t('sheet.cell.date');
  if (FORMULA_ERROR.test(text))
    return t('sheet.cell.formulaError', { text: shortened(text) });
  return GARBLED.test(text) ? t('sheet.cell.garbled') : undefined;
}

/** The row's values, unless it has a problem. */
export function readRow(
  cells: Cell[],
  { meanings }: Header,
  complain: Complain,
) {
  const texts: Partial<Record<SheetColumn, string>> = {};
  const faults = new Map<number, string>();
  cells.forEach((cell, position) => {
    const column = meanings[position];
    if (!column) return;
    const text = tidy(
      column === 'rooms' ? String(cell).replaceAll('\n', ';') : String(cell),
    );
    const fault = faultOf(cell, text);
    if (fault) faults.set(position, fault);
    else if (text && !DASH.test(text)) texts[column] = text;
  });

  // A separator that is not in quotes has pushed the later cells along.
  const stray = cells.findIndex(
    (cell, position) => position >= meanings.length && cell,
  );
  if (stray >= 0)
    faults.set(
      stray,
      t('sheet.cell.stray', { text: shortened(String(cells[stray])) }),
    );

  const { data, error } = rowSchema.safeParse(texts);
  for (const { path, message } of error?.issues ?? []) {
    const position = meanings.findIndex(column => column === path[0]);
    if (!faults.has(position)) faults.set(position, message);
  }
  faults.forEach((message, position) => complain(position, message));
  return faults.size === 0 ? data : undefined;
}

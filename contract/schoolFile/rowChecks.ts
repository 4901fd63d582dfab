import type * as z from 'zod';
import { weekdayName } from '../phrases';
import type { ClassGroup, Requirement, Slot, Time } from '../school';
import { t } from '../words';

/** What is wrong with one field. The path starts at whatever was checked. */
export interface FieldProblem {
  path: PropertyKey[];
  message: string;
}

export const within = (path: PropertyKey[], problems: FieldProblem[]) =>
  problems.map(problem => ({ ...problem, path: [...path, ...problem.path] }));

/** Lets a schema run a check: `schema.superRefine(refineWith(templateProblems))`. */
export const refineWith =
  <Row>(check: (row: Row) => FieldProblem[]) =>
  (row: Row, context: Pick<z.RefinementCtx, 'addIssue'>) => {
    for (const problem of check(row)) {
      context.addIssue({ code: 'custom', ...problem });
    }
  };

export function isTimezone(name: string): boolean {
  // Intl also takes offsets such as +01:00, which know nothing of summer time.
  if (!/^[A-Za-z]/.test(name)) return false;
  try {
    Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export function templateProblems({
  slots,
}: {
  slots: readonly Pick<Slot, 'label' | 'start' | 'end'>[];
}): FieldProblem[] {
  const problems: FieldProblem[] = [];
  slots.forEach(({ label, start, end }, position) => {
    if (end <= start) {
      problems.push({
        path: ['slots', position, 'end'],
        message: t('schoolFile.endsBeforeStart', { label }),
      });
    }
    const previous = slots[position - 1];
    if (previous && start < previous.end) {
      problems.push({
        path: ['slots', position, 'start'],
        message: t('schoolFile.overlap', {
          label,
          previous: previous.label,
          end: previous.end,
        }),
      });
    }
  });
  return problems;
}

export function combinationProblems({
  isCombination,
  linkedClassIds = [],
  unavailable = [],
}: Pick<ClassGroup, 'isCombination' | 'linkedClassIds' | 'unavailable'>) {
  const problems: FieldProblem[] = [];
  if (isCombination && linkedClassIds.length < 2) {
    problems.push({
      path: ['linkedClassIds'],
      message: t('schoolFile.tooFewLinks'),
    });
  }
  if (isCombination && unavailable.length > 0) {
    problems.push({
      path: ['unavailable'],
      message: t('schoolFile.combinationUnavailable'),
    });
  }
  if (!isCombination && linkedClassIds.length > 0) {
    problems.push({
      path: ['linkedClassIds'],
      message: t('schoolFile.linksWithoutCombination'),
    });
  }
  return problems;
}

/** The fields on which a block's members agree. */
const BLOCK_FIELDS = [
  'periodsPerWeek',
  'maxPerDay',
  'allowDouble',
  'doublesPerWeek',
] as const;

type Rhythm = Pick<Requirement, (typeof BLOCK_FIELDS)[number]>;

export function doublesProblems({
  periodsPerWeek,
  maxPerDay,
  allowDouble,
  doublesPerWeek: count = 0,
}: Rhythm) {
  const problems: FieldProblem[] = [];
  if (count > 0 && !allowDouble) {
    problems.push({
      path: ['allowDouble'],
      message: t('schoolFile.doublesNotAllowed'),
    });
  }
  if (count > 0 && maxPerDay < 2) {
    problems.push({
      path: ['maxPerDay'],
      message: t('schoolFile.doubleNeedsTwoADay'),
    });
  }
  if (2 * count > periodsPerWeek) {
    problems.push({
      path: ['doublesPerWeek'],
      message: t('schoolFile.tooManyDoubles', { count, periods: 2 * count }),
    });
  }
  return problems;
}

/** Where a requirement differs from another member of its block. */
export const blockProblems = (
  row: Rhythm,
  other: Rhythm,
  otherName: string,
): FieldProblem[] =>
  BLOCK_FIELDS.filter(
    field => Number(row[field] ?? 0) !== Number(other[field] ?? 0),
  ).map(field => ({
    path: [field],
    message: t('schoolFile.blockDisagrees', { other: otherName }),
  }));

/** The times that are not in the week, given each weekday's number of slots. */
export function timeProblems(
  times: readonly Time[] | undefined,
  slotCounts: ReadonlyMap<number, number>,
) {
  const problems: FieldProblem[] = [];
  times?.forEach(({ weekday, slotIndex }, position) => {
    const slots = slotCounts.get(weekday) ?? 0;
    if (slotIndex < slots) return;
    const day = weekdayName(weekday);
    problems.push(
      slots === 0
        ? {
            path: [position, 'weekday'],
            message: t('schoolFile.dayWithoutSlots', { day }),
          }
        : {
            path: [position, 'slotIndex'],
            message: t('schoolFile.slotOutOfRange', { day, last: slots - 1 }),
          },
    );
  });
  return problems;
}

import type { SheetColumn, SheetProblem } from '@chalkweek/contract/api/sheet';
import { columnLabel, type Header } from './read/table';

const MOST_LISTED = 200;

export interface Problem {
  row: number;
  /** A column by its meaning or its position. */
  column: SheetColumn | number;
  message: string;
}

/** Notes a problem in one row's cell. */
export type Complain = (
  column: Problem['column'],
  message: string,
) => undefined;

export const complaintsAbout =
  (row: number, problems: Problem[]): Complain =>
  (column, message) => {
    problems.push({ row, column, message });
  };

export function firstProblems(
  header: Header,
  problems: Problem[],
): SheetProblem[] {
  const positionOf = ({ column }: Problem) =>
    typeof column === 'number' ? column : header.meanings.indexOf(column);
  return problems
    .toSorted((a, b) => a.row - b.row || positionOf(a) - positionOf(b))
    .slice(0, MOST_LISTED)
    .map(problem => ({
      ...problem,
      column: columnLabel(header, positionOf(problem)),
    }));
}

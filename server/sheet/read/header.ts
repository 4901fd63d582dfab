import {
  NEEDED_COLUMNS,
  SHEET_COLUMNS,
  SHEET_LIMITS,
  type SheetColumn,
} from '@chalkweek/contract/api/sheet';
import { LIMITS } from '@chalkweek/contract/limits';
import { listOf } from '@chalkweek/contract/phrases';
import { t } from '@chalkweek/contract/words';
import { invalid } from '../../http/refusal';
import { type Cell, columnLabel, type Header, tidy } from './table';

/** Matched against a heading's letters and digits, in lower case. */
const HEADINGS: Record<SheetColumn, RegExp> = {
  class: /^class(es|name|group)?$/,
  subject: /^subject(s|name)?$/,
  periodsPerWeek:
    /^((periods?|lessons)(per|a)?week|(weekly)?(periods|lessons))$/,
  teacher: /^teachers?(name)?$/,
  email: /^(teachers?)?email(address)?$/,
  maxPerDay: /^(max|maximum|most)(periods)?(per|a)?day$/,
  doubles: /^(doubles?|doubleperiods)((per|a)?week)?$/,
  rooms: /^rooms?$/,
};

function meaningOf(cell: Cell) {
  if (cell instanceof Date || !cell || cell.length > LIMITS.nameLength)
    return undefined;
  const letters = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(optional\)|[^\p{L}\p{N}]/gu, '');
  return SHEET_COLUMNS.find(column => HEADINGS[column].test(letters));
}

export const missingColumns = ({ meanings }: Pick<Header, 'meanings'>) =>
  NEEDED_COLUMNS.filter(column => !meanings.includes(column));

/** The first of the rows near the top that name most of the needed columns. */
export function likeliestHeader(rows: Cell[][]): Header {
  let best: Header = { position: 0, headings: [], meanings: [] };
  rows.slice(0, SHEET_LIMITS.rowsAboveHeader + 1).forEach((cells, position) => {
    const meanings = cells.map(meaningOf);
    if (missingColumns({ meanings }).length < missingColumns(best).length)
      best = { position, meanings, headings: cells.map(String).map(tidy) };
  });
  return best;
}

export const likeliest = <Reading extends { header: Header }>(
  readings: Reading[],
) =>
  readings.reduce((best, next) =>
    missingColumns(next.header).length < missingColumns(best.header).length
      ? next
      : best,
  );

export function refuseUnlessClear(header: Header) {
  const missing = missingColumns(header);
  const columns = listOf(missing.map(column => t(`sheet.columns.${column}`)));
  if (missing.length === NEEDED_COLUMNS.length)
    throw invalid(t('sheet.refused.noHeader', { columns }));
  if (missing.length > 0) {
    const row = header.position + 1;
    throw invalid(
      t('sheet.refused.missingColumns', {
        count: missing.length,
        row,
        columns,
      }),
    );
  }
  for (const column of SHEET_COLUMNS) {
    const first = header.meanings.indexOf(column);
    const last = header.meanings.lastIndexOf(column);
    if (first !== last) {
      const both = [columnLabel(header, first), columnLabel(header, last)];
      throw invalid(t('sheet.refused.sameColumn', { columns: listOf(both) }));
    }
  }
}

import { SHEET_LIMITS, type SheetColumn } from '@chalkweek/contract/api/sheet';
import { LIMITS } from '@chalkweek/contract/limits';
import { t } from '@chalkweek/contract/words';
import { invalid } from '../../http/refusal';
import { complaintsAbout, type Problem } from '../problems';
import { readCsv } from './csv';
import { refuseUnlessClear } from './header';
import { readRow, type SheetRow } from './row';
import { type Cell, type Header, tidy } from './table';
import { readWorkbook } from './workbook';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const TOTAL = /^(sub|grand )?totals?:?$/i;

export interface Sheet {
  header: Header;
  /** The rows that could be read. Each of the others has a problem. */
  rows: SheetRow[];
  problems: Problem[];
}

/** False for an empty row, and for headings that are repeated on a later page. */
const holdsValues = (cells: Cell[], { headings, meanings }: Header) =>
  cells.some((cell, position) => {
    const text = meanings[position] && tidy(String(cell));
    return text && text !== headings[position];
  });

function isTotal(cells: Cell[], { meanings }: Header) {
  const textIn = (column: SheetColumn) => cells[meanings.indexOf(column)] ?? '';
  return TOTAL.test(tidy(`${textIn('class')} ${textIn('subject')}`));
}

/** Reads a CSV or XLSX file, or refuses it as a whole. */
export async function readSheet(bytes: Buffer): Promise<Sheet> {
  const megabytes = SHEET_LIMITS.fileMegabytes;
  if (bytes.length > megabytes * 2 ** 20)
    throw invalid(t('common.errors.fileTooLarge', { megabytes }));

  const isWorkbook = bytes
    .subarray(0, ZIP_SIGNATURE.length)
    .equals(ZIP_SIGNATURE);
  const table = isWorkbook ? await readWorkbook(bytes) : readCsv(bytes);
  const { header } = table;
  refuseUnlessClear(header);

  const filled = [...table.rows.entries()]
    .slice(header.position + 1)
    .filter(
      ([, cells]) => holdsValues(cells, header) && !isTotal(cells, header),
    );
  if (
    table.rows.length > SHEET_LIMITS.rows ||
    filled.length > LIMITS.requirements
  )
    throw invalid(
      t('sheet.refused.tooManyRows', { limit: LIMITS.requirements }),
    );
  if (filled.length === 0) throw invalid(t('sheet.refused.noRows'));

  const problems: Problem[] = [];
  const rows = filled.flatMap(([position, cells]) => {
    const row = position + 1;
    const values = readRow(cells, header, complaintsAbout(row, problems));
    return values ? { ...values, row } : [];
  });
  return { header, rows, problems };
}

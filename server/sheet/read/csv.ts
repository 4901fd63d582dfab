import { isUtf8 } from 'node:buffer';
import { SHEET_LIMITS } from '@chalkweek/contract/api/sheet';
import { t } from '@chalkweek/contract/words';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { invalid } from '../../http/refusal';
import { likeliest, likeliestHeader } from './header';
import type { Table } from './table';

const SEPARATORS = [',', ';', '\t'];
const HEAD_BYTES = 32 * 1024;

const AS_PEOPLE_SAVE_IT: Options = {
  bom: true,
  trim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

/** The separator is the one that splits the headings, whatever the cells hold. */
function separatorOf(bytes: Buffer) {
  const readings = SEPARATORS.map(delimiter => {
    const head = parse(bytes.subarray(0, HEAD_BYTES), {
      ...AS_PEOPLE_SAVE_IT,
      delimiter,
      quote: false,
      to: SHEET_LIMITS.rowsAboveHeader + 1,
    });
    return { delimiter, header: likeliestHeader(head) };
  });
  return likeliest(readings).delimiter;
}

export function readCsv(bytes: Buffer): Table {
  // Latin letters in UTF-16 pass as UTF-8, with a NUL after each.
  if (!isUtf8(bytes) || bytes.includes(0))
    throw invalid(t('sheet.refused.notUtf8'));
  try {
    const rows = parse(bytes, {
      ...AS_PEOPLE_SAVE_IT,
      delimiter: separatorOf(bytes),
      to: SHEET_LIMITS.rows + 1,
    });
    return { rows, header: likeliestHeader(rows) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw invalid(
      t('sheet.refused.quotes', { row: Number(error.records) + 1 }),
    );
  }
}

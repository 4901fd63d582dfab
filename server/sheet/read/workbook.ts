import { listOf } from '@chalkweek/contract/phrases';
import { t } from '@chalkweek/contract/words';
import { zipSync } from 'fflate';
import readSheets from 'read-excel-file/universal';
import { invalid, Refusal } from '../../http/refusal';
import { likeliest, likeliestHeader, missingColumns } from './header';
import { fillMergedCells } from './mergedCells';
import { type Cell, shortened, type Table } from './table';
import { unpackWorkbook } from './unpack';

/** What a spreadsheet shows, which hides the dust of binary fractions. */
const DIGITS_SHOWN = 15;

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value;
  if (typeof value === 'number')
    return String(Number(value.toPrecision(DIGITS_SHOWN)));
  return String(value ?? '');
}

/** The reader is given only the parts that were checked, with #N/A as text: it would drop an error unseen. */
function repack(parts: Map<string, string>) {
  const files = [...parts].map(([path, xml]) => [
    path,
    Buffer.from(xml.replaceAll(' t="e"', ' t="str"')),
  ]);
  return zipSync(Object.fromEntries(files), { level: 0 });
}

async function likeliestSheet(bytes: Buffer) {
  const parts = await unpackWorkbook(bytes);
  const sheets = await readSheets(repack(parts).buffer);
  const tables = sheets.map(({ sheet: name, data }, position) => {
    const rows = data.map(values => values.map(cellOf));
    return { name, position, rows, header: likeliestHeader(rows) };
  });
  const curricula = tables.filter(
    ({ header }) => missingColumns(header).length === 0,
  );
  if (curricula.length > 1) {
    const names = curricula.map(({ name }) => shortened(name));
    throw invalid(t('sheet.refused.severalSheets', { sheets: listOf(names) }));
  }
  const table = likeliest(tables);
  fillMergedCells(table, parts, table.position);
  return table;
}

export const readWorkbook = (bytes: Buffer): Promise<Table> =>
  likeliestSheet(bytes).catch(error => {
    throw error instanceof Refusal
      ? error
      : invalid(t('sheet.refused.notAWorkbook'));
  });

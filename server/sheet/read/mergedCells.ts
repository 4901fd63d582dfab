import { posix } from 'node:path';
import { columnNumber, type Table } from './table';

const MERGED_RANGE = /mergeCell ref="([A-Z]{1,3})(\d+):[A-Z]{1,3}(\d+)"/g;

function sheetXml(parts: Map<string, string>, position: number) {
  const sheets = parts.get('xl/workbook.xml')?.match(/<(\w+:)?sheet\s[^<]*/g);
  const id = sheets?.[position]?.match(/:id=("[^"]*")/)?.[1];
  const links = parts.get('xl/_rels/workbook.xml.rels')?.split('<');
  const link = links?.find(tag => tag.includes(`Id=${id}`));
  const target = link?.match(/Target="([^"]*)"/)?.[1] ?? '';
  return parts.get(posix.resolve('/xl', target).slice(1)) ?? '';
}

/** A class or teacher that is merged down several rows is stored in the first alone, but meant for each. */
export function fillMergedCells(
  { rows }: Table,
  parts: Map<string, string>,
  position: number,
) {
  for (const [, letters, top, bottom] of sheetXml(parts, position).matchAll(
    MERGED_RANGE,
  )) {
    const column = columnNumber(letters) - 1;
    const value = rows[Number(top) - 1]?.[column];
    if (!value) continue;
    for (
      let row = Number(top);
      row < Number(bottom) && rows[row]?.[column] === '';
      row++
    )
      rows[row][column] = value;
  }
}

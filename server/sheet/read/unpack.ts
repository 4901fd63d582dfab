import { text } from 'node:stream/consumers';
import { SHEET_LIMITS } from '@chalkweek/contract/api/sheet';
import { t } from '@chalkweek/contract/words';
import { fromBufferPromise } from 'yauzl';
import { invalid } from '../../http/refusal';
import { columnNumber } from './table';

const MOST_PARTS = 2_000;
/** A row's or a cell's address, and then the rest of its tag if it is an empty cell. */
const ADDRESS = /[\s:]r\s*=\s*["']([^"']*)["']((?: [st]="\w+"){0,2} ?\/>)?/g;

/** A sheet is read into a full rectangle, however few of its cells are filled. */
function cellsSpanned(xml: string) {
  let [lastRow, height, width] = [0, 0, 0];
  for (const [, address, isEmpty] of xml.matchAll(ADDRESS)) {
    const [, letters, digits] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    if (!digits) return Infinity;
    lastRow = Math.max(lastRow, Number(digits));
    if (letters && !isEmpty) {
      height = lastRow;
      width = Math.max(width, columnNumber(letters));
    }
  }
  return Math.max(lastRow, height * width);
}

/** A workbook's XML by path. One that would be huge is refused before it takes the memory. */
export async function unpackWorkbook(bytes: Buffer) {
  const megabytes = SHEET_LIMITS.unpackedMegabytes;
  const parts = new Map<string, string>();
  let [size, cells] = [0, 0];
  // Reading stops with an error at the first byte past an entry's declared size.
  const zip = await fromBufferPromise(bytes, { validateEntrySizes: true });
  for await (const entry of zip.eachEntry()) {
    if (!/^xl\/.*\.(xml|rels)$/.test(entry.fileName)) continue;
    size += entry.uncompressedSize;
    if (size > megabytes * 2 ** 20 || zip.entryCount > MOST_PARTS)
      throw invalid(t('sheet.refused.unpacksTooLarge', { megabytes }));
    const xml = await text(await zip.openReadStreamPromise(entry));
    if (xml.includes('sheetData')) cells += cellsSpanned(xml);
    if (cells > SHEET_LIMITS.cells)
      throw invalid(t('sheet.refused.tooManyCells'));
    parts.set(entry.fileName, xml);
  }
  return parts;
}

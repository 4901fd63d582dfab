import { zipSync } from 'fflate';

export const csvOf = (rows, separator = ',', lineEnd = '\n') =>
  rows
    .map(cells =>
      cells
        .map(String)
        .map(text =>
          text.includes(separator) || /["\n]/.test(text)
            ? `"${text.replaceAll('"', '""')}"`
            : text,
        )
        .join(separator),
    )
    .join(lineEnd);

function cellXml(value, address) {
  if (value === '') return '';
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if (value.type)
    return `<c r="${address}" t="${value.type}"><v>${value.text}</v></c>`;
  const text = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

const rowXml = (cells, position) =>
  `<row r="${position + 1}">${cells
    .map((value, column) =>
      cellXml(value, String.fromCharCode(65 + column) + (position + 1)),
    )
    .join('')}</row>`;

const RELATIONS =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** An XLSX file. Each sheet has `rows`, and may have `merged` ranges and `moreRows` as XML. */
export function workbookOf(...sheets) {
  const each = write =>
    sheets.map((_, position) => write(position + 1)).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONS}"><sheets>${each(n => `<sheet name="Sheet${n}" sheetId="${n}" r:id="rId${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(n => `<Relationship Id="rId${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
  };
  sheets.forEach(({ rows, merged = [], moreRows = '' }, position) => {
    const ranges = merged.map(range => `<mergeCell ref="${range}"/>`).join('');
    parts[`xl/worksheets/sheet${position + 1}.xml`] =
      `<worksheet><sheetData>${rows.map(rowXml).join('')}${moreRows}</sheetData><mergeCells>${ranges}</mergeCells></worksheet>`;
  });
  const files = Object.entries(parts).map(([path, xml]) => [
    path,
    Buffer.from(xml),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(files)));
}

import { SHEET_COLUMNS } from '@chalkweek/contract/api/sheet';
import { t } from '@chalkweek/contract/words';

/** Without it, Excel opens and saves the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

const ROWS = [
  '9A,Mathematics,5,Ada Okafor,ada.okafor@example.org,1,,',
  '9A,English,4,Ben Larsen,,,,',
  '9A,Science,4,Chen Wei,,2,1,Lab 1; Lab 2',
  '9B,Mathematics,5,Ada Okafor,ada.okafor@example.org,1,,',
  '9B,English,4,,,,,',
  '9B,Science,4,Chen Wei,,2,1,Lab 1; Lab 2',
];

export function sampleSheet() {
  const headings = SHEET_COLUMNS.map(column => t(`sheet.columns.${column}`));
  return BYTE_ORDER_MARK + [headings.join(), ...ROWS, ''].join('\r\n');
}

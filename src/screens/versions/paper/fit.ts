import { sumBy } from '@chalkweek/contract/collections';
import type { PageCell, PageRow, WeekPage } from './pages';

/** In points: what is left for the table on both A4 and Letter, turned sideways. */
export const TABLE = { width: 730, height: 490 };

/** In ems of the table's type. */
export const METRICS = {
  periodColumn: 7.5,
  lineHeight: 1.2,
  padding: 0.3,
  indent: 0.55,
  gap: 0.2,
};

const LARGEST_TYPE = 11;
const SMALLEST_TYPE = 3;
const LETTER_WIDTH = 0.6;
const FIRST_WIDE_LETTER = '\u1100';

const widthOf = (word: string) =>
  sumBy([...word], letter => (letter < FIRST_WIDE_LETTER ? LETTER_WIDTH : 1));

function heightOfText(text: string | undefined, room: number) {
  let lines = 0;
  let left = 0;
  for (const word of text?.split(' ') ?? []) {
    const width = widthOf(word);
    if (width > left) {
      const taken = Math.ceil(width / room);
      lines += taken;
      left = taken * room;
    }
    left -= width + LETTER_WIDTH / 2;
  }
  return lines * METRICS.lineHeight;
}

function heightOfCell({ caption, lessons }: PageCell, room: number) {
  const lines = lessons.flatMap(({ subject, details }) =>
    lessons.length > 1 ? `${subject} ${details}` : [subject, details],
  );
  return (
    heightOfText(caption, room) +
    sumBy(lines, line => heightOfText(line, room - METRICS.indent)) +
    lessons.length * METRICS.gap
  );
}

function heightOfRow({ period, cells }: PageRow, column: number) {
  const edges = 2 * METRICS.padding;
  const heading =
    heightOfText(period.label, METRICS.periodColumn - edges) +
    METRICS.lineHeight;
  return (
    edges +
    Math.max(heading, ...cells.map(cell => heightOfCell(cell, column - edges)))
  );
}

/**
 * The largest type, in points, at which a week fits one page. It is a cautious
 * estimate, since a phone lays the page out where no script can measure it.
 */
export function typeSizeFor({ days, rows }: WeekPage) {
  const dayNames = METRICS.lineHeight + 2 * METRICS.padding;
  function fits(size: number) {
    const column = (TABLE.width / size - METRICS.periodColumn) / days.length;
    const ems = dayNames + sumBy(rows, row => heightOfRow(row, column));
    const rules = rows.length + 2;
    return ems * size + rules <= TABLE.height;
  }
  let size = LARGEST_TYPE;
  while (size > SMALLEST_TYPE && !fits(size)) {
    size -= 0.5;
  }
  return size;
}

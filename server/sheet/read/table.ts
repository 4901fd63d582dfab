import type { SheetColumn } from '@chalkweek/contract/api/sheet';
import { t } from '@chalkweek/contract/words';

export type Cell = string | Date;

/** One way to read a file: a sheet of a workbook, or text split at one separator. */
export interface Table {
  rows: Cell[][];
  header: Header;
}

export interface Header {
  position: number;
  headings: string[];
  /** What each heading means, if anything. */
  meanings: (SheetColumn | undefined)[];
}

const LONGEST_QUOTE = 40;

export const shortened = (text: string) =>
  text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;

/** Text as it looks, without the spaces and unseen marks that typing and pasting leave. */
export const tidy = (text: string) =>
  text
    .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();

/** A is 1, and AA is 27. */
export const columnNumber = (letters: string) =>
  [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

const letterOf = (position: number): string =>
  (position >= 26 ? letterOf(Math.floor(position / 26) - 1) : '') +
  String.fromCharCode(65 + (position % 26));

/** "C (Periods per week)" */
export function columnLabel({ headings }: Header, position: number) {
  const letter = letterOf(position);
  const heading = shortened(headings[position] ?? '');
  return heading ? t('sheet.preview.column', { letter, heading }) : letter;
}

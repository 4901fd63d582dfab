import { LIMITS } from './limits';

/** Stands in until the school has timings. */
const USUAL_DAYS = 5;
export const USUAL_WEEKLY_LOAD = 25;
export const SUBJECT_COLOURS = [
  '#4F46E5',
  '#E11D48',
  '#059669',
  '#EA580C',
  '#0284C7',
  '#9333EA',
  '#CA8A04',
  '#0D9488',
  '#DB2777',
  '#65A30D',
  '#B45309',
  '#475569',
];

export const codeFor = (name: string) =>
  [...name].slice(0, 3).join('').toUpperCase();

export const defaultMaxPerDay = (
  periods: number,
  days: number,
  allowDouble?: boolean,
) =>
  Math.min(
    LIMITS.slotsPerDay,
    Math.max(Math.ceil(periods / (days || USUAL_DAYS)), allowDouble ? 2 : 1),
  );

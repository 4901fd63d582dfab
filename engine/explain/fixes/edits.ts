import type { Change } from '@chalkweek/contract/report';
import type { School } from '@chalkweek/contract/school';

const TABLES = [
  'teachers',
  'rooms',
  'classes',
  'requirements',
  'templates',
] as const;

type Table = (typeof TABLES)[number];
type Rows = { [Name in Table]: School[Name][number] };

/** For each table, the rows that have been edited and what they have become. */
export type Edits = { [Name in Table]: Map<Rows[Name], Rows[Name]> };

/** The smallest easing of a set-up: one slot freed, a limit raised by one. Steps add up in any order. */
export type Step = (edits: Edits) => void;

export const step =
  <Name extends Table>(
    table: Name,
    rows: Rows[Name][],
    edit: (row: Rows[Name]) => Partial<Rows[Name]>,
  ): Step =>
  edits => {
    for (const row of rows) {
      const current = edits[table].get(row) ?? row;
      edits[table].set(row, { ...current, ...edit(current) });
    }
  };

export const repeated = (one: Step, times: number): Step[] =>
  Array.from({ length: times }, () => one);

export function editsOf(steps: readonly Step[]): Edits {
  const edits: Edits = {
    teachers: new Map(),
    rooms: new Map(),
    classes: new Map(),
    requirements: new Map(),
    templates: new Map(),
  };
  for (const take of steps) take(edits);
  return edits;
}

export function changesOf(steps: readonly Step[]): Change[] {
  const edits = editsOf(steps);
  return TABLES.flatMap(table =>
    [...edits[table]].map(([before, after]) => {
      const old = new Map(Object.entries(before));
      const changed = Object.entries(after).filter(
        ([field, value]) => value !== old.get(field),
      );
      return { table, id: before.id, set: Object.fromEntries(changed) };
    }),
  );
}

/** The first step of each list, then the second of each, and so on. */
export const inTurns = (lists: Step[][]): Step[] =>
  lists
    .flatMap(steps => steps.map((one, turn) => ({ one, turn })))
    .sort((a, b) => a.turn - b.turn)
    .map(({ one }) => one);

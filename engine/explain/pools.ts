import { append } from '@chalkweek/contract/collections';
import type { Requirement, Slot, Teacher } from '@chalkweek/contract/school';
import type { SchoolIndex } from '../schoolIndex';
import { countBits, DAYS, weekOf, type Week } from '../search/bits';
import { mostInRuns } from './masks';

/** One teacher, class or room, or several of which a lesson needs any one. */
export interface Owner {
  table: 'teachers' | 'classes' | 'rooms';
  ids: string[];
}

/** What narrows a row's week. Only teachers have more than `unavailable`. */
export type Hours = Pick<
  Teacher,
  'unavailable' | 'maxPeriodsPerDay' | 'maxDaysPerWeek' | 'maxConsecutive'
>;

/** An owner, with the most that it could offer to any one requirement. */
export interface Pool extends Owner {
  rows: Hours[];
  open: Week;
  /** Where a double period could start. */
  starts: Week;
  periodsPerDay: number[];
  daysPerWeek: number;
}

export function slotsOfKind(index: SchoolIndex, kind: Slot['kind']): Week {
  const week = weekOf();
  for (const { weekday, slots } of index.week) {
    for (const slot of slots) {
      if (slot.kind === kind) week[weekday - 1] |= 1 << slot.index;
    }
  }
  return week;
}

/** The most periods that a row can give on a day with these slots. */
export const periodsWithin = (
  { maxPeriodsPerDay = Infinity, maxConsecutive }: Hours,
  slots: number,
) =>
  Math.min(
    maxPeriodsPerDay,
    maxConsecutive ? mostInRuns(slots, maxConsecutive) : countBits(slots),
  );

function poolOf(index: SchoolIndex, usable: Week, { table, ids }: Owner): Pool {
  const rows = ids.map((id): Hours => index[table].get(id) ?? {});
  const pool = {
    table,
    ids,
    rows,
    open: weekOf(),
    starts: weekOf(),
    periodsPerDay: weekOf(),
    daysPerWeek: 0,
  };
  for (const row of rows) {
    const closed = weekOf(row.unavailable);
    for (let day = 0; day < DAYS; day++) {
      const open = usable[day] & ~closed[day];
      pool.open[day] |= open;
      if (row.maxConsecutive !== 1) pool.starts[day] |= open & (open >> 1);
      // A requirement keeps one teacher, but may move between rooms.
      const reachable = table === 'rooms' ? pool.open[day] : open;
      pool.periodsPerDay[day] = Math.max(
        pool.periodsPerDay[day],
        periodsWithin(row, reachable),
      );
    }
    pool.daysPerWeek = Math.max(pool.daysPerWeek, row.maxDaysPerWeek ?? DAYS);
  }
  return pool;
}

const specialists = new WeakMap<SchoolIndex, Map<string, string[]>>();

function teachersOfSubject(index: SchoolIndex, subjectId: string): string[] {
  let bySubject = specialists.get(index);
  if (!bySubject) {
    bySubject = new Map<string, string[]>();
    for (const { id, subjectIds = [] } of index.school.teachers) {
      for (const taught of subjectIds) append(bySubject, taught, id);
    }
    specialists.set(index, bySubject);
  }
  return bySubject.get(subjectId) ?? [];
}

export const possibleTeachers = (
  index: SchoolIndex,
  { teacherId, subjectId }: Requirement,
) => (teacherId ? [teacherId] : teachersOfSubject(index, subjectId));

/** Gives the same pool each time it is asked for the same rows. */
export function poolFinder(index: SchoolIndex, usable: Week) {
  const known = {
    teachers: new Map<string, Pool>(),
    classes: new Map<string, Pool>(),
    rooms: new Map<string, Pool>(),
  };
  // All of a subject's requirements ask with the same long list.
  const keys = new Map<string[], string>();
  const keyOf = (ids: string[]) => {
    const key = keys.get(ids) ?? [...ids].sort().join('\0');
    keys.set(ids, key);
    return key;
  };
  return (table: Owner['table'], ids: string[]): Pool => {
    const key = ids.length === 1 ? ids[0] : keyOf(ids);
    let pool = known[table].get(key);
    if (!pool) {
      pool = poolOf(index, usable, { table, ids });
      known[table].set(key, pool);
    }
    return pool;
  };
}

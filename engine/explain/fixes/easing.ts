import { sumBy } from '@chalkweek/contract/collections';
import { LIMITS } from '@chalkweek/contract/limits';
import type { Requirement, Time } from '@chalkweek/contract/school';
import {
  sameTime,
  timeKey,
  type Closable,
  type SchoolIndex,
} from '../../schoolIndex';
import { isTeacherCap, type Limit, type TeacherCap } from '../limits';
import { repeated, step, type Step } from './edits';

const without = (times: Time[] = [], time: Time) =>
  times.filter(other => !sameTime(other, time));

export function freeing(
  index: SchoolIndex,
  table: Limit['table'],
  id: string,
  time: Time,
): Step {
  const row = index[table].get(id);
  return step(table, row ? [row] : [], ({ unavailable }) => ({
    unavailable: without(unavailable, time),
  }));
}

/** How far a closed time is from the hours that the row keeps anyway. */
function remoteness(
  index: SchoolIndex,
  row: Closable,
  { weekday, slotIndex }: Time,
) {
  const slots = index.week.find(day => day.weekday === weekday)?.slots ?? [];
  const kept = slots.filter(
    slot =>
      slot.kind === 'teaching' &&
      !index.isUnavailable(row, { weekday, slotIndex: slot.index }),
  );
  return Math.min(
    LIMITS.slotsPerDay,
    ...kept.map(slot => Math.abs(slot.index - slotIndex)),
  );
}

function openings(index: SchoolIndex, { table, id }: Limit): Step[] {
  const row = index[table].get(id);
  if (!row?.unavailable) return [];
  return row.unavailable
    .filter(time => index.slotAt(time)?.kind !== 'break')
    .map(time => ({ time, distance: remoteness(index, row, time) }))
    .sort(
      (a, b) => a.distance - b.distance || timeKey(a.time) - timeKey(b.time),
    )
    .map(({ time }) => freeing(index, table, id, time));
}

const longestDay = ({ week }: SchoolIndex) =>
  Math.max(0, ...week.map(day => day.slots.length));

function raises(index: SchoolIndex, id: string, cap: TeacherCap): Step[] {
  const row = index.teachers.get(id);
  if (!row) return [];
  const ceiling = {
    maxPeriodsPerWeek: sumBy(index.week, day => day.slots.length),
    maxDaysPerWeek: index.week.length,
    maxPeriodsPerDay: longestDay(index),
    maxConsecutive: longestDay(index),
  }[cap];
  const raise = step('teachers', [row], current => ({
    [cap]: (current[cap] ?? 0) + 1,
  }));
  return repeated(raise, ceiling - (row[cap] ?? ceiling));
}

function unfixings(
  members: Requirement[],
  { fixedSlots: times = [] }: Requirement,
): Step[] {
  return times.map(time =>
    step(
      'requirements',
      members.filter(member =>
        member.fixedSlots?.some(fixed => sameTime(fixed, time)),
      ),
      ({ fixedSlots }) => ({ fixedSlots: without(fixedSlots, time) }),
    ),
  );
}

/** The steps by which a limit can be eased until it binds no more, the least felt first. */
export function easing(index: SchoolIndex, limit: Limit): Step[] {
  const { id, field } = limit;
  if (field === 'unavailable') return openings(index, limit);
  if (isTeacherCap(field)) return raises(index, id, field);
  const row = index.requirements.get(id);
  if (!row) return [];
  const members = index.blockOf(row);

  switch (field) {
    case 'maxPerDay':
      return repeated(
        step('requirements', members, ({ maxPerDay }) => ({
          maxPerDay: maxPerDay + 1,
        })),
        Math.min(row.periodsPerWeek, longestDay(index)) - row.maxPerDay,
      );
    case 'doublesPerWeek':
      return repeated(
        step('requirements', members, ({ doublesPerWeek = 0 }) => ({
          doublesPerWeek: Math.max(0, doublesPerWeek - 1),
        })),
        row.doublesPerWeek ?? 0,
      );
    case 'allowDouble':
      return [step('requirements', members, () => ({ allowDouble: true }))];
    case 'fixedSlots':
      return unfixings(members, row);
    case 'roomIds':
      return [step('requirements', [row], () => ({ roomIds: [] }))];
  }
}

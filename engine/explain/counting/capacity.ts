import { sumBy } from '@chalkweek/contract/collections';
import { countWeek, weekOf, type Week } from '../../search/bits';
import type { Conflict, Count } from '../conflict';
import { totalOfLargest } from '../masks';
import { minimal } from '../minimal';
import type { Resource } from '../model';
import { periodsWithin, type Hours } from '../pools';
import { requirementIdsOf, type Unit } from '../units';

const HOURS_FIELDS = [
  'unavailable',
  'maxDaysPerWeek',
  'maxPeriodsPerDay',
  'maxConsecutive',
] as const;

/** The most periods that a teacher, class or room can have in these slots. */
export function capacityOf(row: Hours, slots: Week): number {
  const closed = weekOf(row.unavailable);
  return totalOfLargest(
    slots.map((mask, day) => periodsWithin(row, mask & ~closed[day])),
    row.maxDaysPerWeek,
  );
}

const teachingPeriods = ({ periods, taken, members }: Unit, teaching: Week) =>
  members.some(member => member.fixedSlots)
    ? Math.max(
        0,
        periods - countWeek(taken.map((mask, day) => mask & ~teaching[day])),
      )
    : periods;

/** An owner's periods in teaching slots, and how many its own week holds. */
export const loadOf = ({ units, rows }: Resource, teaching: Week): Count => ({
  needed: sumBy(units, unit => teachingPeriods(unit, teaching)),
  room: sumBy(rows, row => capacityOf(row, teaching)),
});

export function overfull(
  resource: Resource,
  teaching: Week,
): Conflict | undefined {
  const { needed, room } = loadOf(resource, teaching);
  if (needed <= room) return undefined;

  const { owner, rows, units } = resource;
  const roomWith = (fields: (keyof Hours)[]) =>
    sumBy(rows, row =>
      capacityOf(
        Object.fromEntries(fields.map(field => [field, row[field]])),
        teaching,
      ),
    );
  const binding = minimal(HOURS_FIELDS, fields => roomWith(fields) < needed);
  return {
    kind: 'overfull',
    owner,
    needed,
    room: roomWith(binding),
    requirementIds: requirementIdsOf(
      units.filter(unit => teachingPeriods(unit, teaching) > 0),
    ),
    limits: binding.flatMap(field =>
      owner.ids
        .filter((_, i) =>
          field === 'unavailable'
            ? rows[i].unavailable?.length
            : rows[i][field],
        )
        .map(id => ({ table: owner.table, id, field })),
    ),
  };
}

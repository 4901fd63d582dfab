import { sumBy } from '@chalkweek/contract/collections';
import type { Time } from '@chalkweek/contract/school';
import { countWeek } from '../../search/bits';
import type { Conflict } from '../conflict';
import { timesIn, unionOf } from '../masks';
import type { Model, Resource } from '../model';
import { overdrafts } from '../transport';
import { requirementIdsOf, type Unit } from '../units';

const slotsOf = (units: Unit[]) => unionOf(units.map(unit => unit.open));

const hasNoFreePeriod = ({ units }: Resource) =>
  sumBy(units, unit => unit.periods) >= countWeek(slotsOf(units));

const leadTeachers = ({ needs }: Unit) =>
  needs.find(pool => pool.table === 'teachers')?.ids ?? [];

/** A class that may choose its teachers is hardly ever without one, and is slow to count. */
const hasNamedTeachers = ({ units }: Resource) =>
  units.every(unit => leadTeachers(unit).length === 1);

function uncoveredAt(classes: Resource[], time: Time): Conflict[] {
  const claimed = new Set<Unit>();
  const demands = [];
  for (const group of classes) {
    const options = group.units.filter(
      ({ open }) => open[time.weekday - 1] & (1 << time.slotIndex),
    );
    // Classes that could share a lesson then might need only one teacher between them.
    if (options.length === 0 || options.some(unit => claimed.has(unit)))
      continue;
    options.forEach(unit => claimed.add(unit));
    demands.push({
      group,
      amount: 1,
      ids: options.map(unit => leadTeachers(unit)[0]),
    });
  }
  return overdrafts(demands, () => 1).map(
    ({ demands: unmet, needed, room }) => ({
      kind: 'uncovered',
      time,
      needed,
      room,
      classIds: unmet.flatMap(({ group }) => group.owner.ids),
      requirementIds: requirementIdsOf(
        unmet.flatMap(({ group }) => group.units),
      ),
    }),
  );
}

/** Times at which classes that have no free period cannot each have a teacher. */
export function uncoveredTimes({ resources, units }: Model): Conflict[] {
  const classes = resources.filter(
    group =>
      group.owner.table === 'classes' &&
      hasNoFreePeriod(group) &&
      hasNamedTeachers(group),
  );
  if (classes.length < 2) return [];
  return timesIn(slotsOf(units)).flatMap(time => uncoveredAt(classes, time));
}

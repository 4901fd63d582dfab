import { sumBy, unique } from '@chalkweek/contract/collections';
import type { Time } from '@chalkweek/contract/school';
import { countWeek } from '../../search/bits';
import type { Conflict } from '../conflict';
import { timesIn, unionOf } from '../masks';
import type { Model, Resource } from '../model';
import type { Pool } from '../pools';
import { overdrafts } from '../transport';
import { requirementIdsOf, type Unit } from '../units';

const slotsOf = (units: Unit[]) => unionOf(units.map(unit => unit.open));

const hasNoFreePeriod = ({ units }: Resource) =>
  sumBy(units, unit => unit.periods) >= countWeek(slotsOf(units));

const isOpenAt = ({ open }: Unit, { weekday, slotIndex }: Time) =>
  (open[weekday - 1] & (1 << slotIndex)) !== 0;

/** Whether the classes find their teachers by each taking the first who is left, as they nearly always do. */
function isPlainlyCovered(classes: Resource[], time: Time) {
  const busy = new Set<Pool>();
  return classes.every(({ units }) => {
    const unit = units.find(
      one =>
        isOpenAt(one, time) &&
        !busy.has(one.needs[0]) &&
        one.needs[0].ids.length === 1,
    );
    return unit
      ? busy.add(unit.needs[0])
      : !units.some(one => isOpenAt(one, time));
  });
}

function uncoveredAt(
  { index }: Model,
  classes: Resource[],
  time: Time,
): Conflict[] {
  const isFree = (id: string) =>
    !index.isUnavailable(index.teachers.get(id) ?? {}, time);
  const leadTeachers = ({ needs }: Unit) =>
    needs.find(pool => pool.table === 'teachers')?.ids ?? [];
  const claimed = new Set<Unit>();
  const demands = [];
  for (const group of classes) {
    const options = group.units.filter(unit => isOpenAt(unit, time));
    // Classes that could share a lesson then might need only one teacher between them.
    if (options.length === 0 || options.some(unit => claimed.has(unit)))
      continue;
    options.forEach(unit => claimed.add(unit));
    demands.push({
      group,
      amount: 1,
      ids: unique(options.flatMap(leadTeachers)).filter(isFree),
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
export function uncoveredTimes(model: Model): Conflict[] {
  const classes = model.resources.filter(
    resource => resource.owner.table === 'classes' && hasNoFreePeriod(resource),
  );
  if (classes.length < 2) return [];
  return timesIn(slotsOf(model.units))
    .filter(time => !isPlainlyCovered(classes, time))
    .flatMap(time => uncoveredAt(model, classes, time));
}

import { append, sumBy } from '@chalkweek/contract/collections';
import type { ClassGroup, Requirement } from '@chalkweek/contract/school';
import { type SchoolIndex, timeKey } from './schoolIndex';

/** Each class's own requirements, and those of the combinations that link it. */
export function requirementsByClass(index: SchoolIndex) {
  const byClass = new Map<string, Requirement[]>();
  for (const row of index.school.requirements) {
    for (const id of new Set([row.classId, ...index.classIdsOf(row)]))
      append(byClass, id, row);
  }
  return byClass;
}

/**
 * The periods that `rows` ask of a class, against the slots that it has for them.
 * A block counts once, and an activity slot counts where a lesson is fixed to it.
 */
export function classLoad(
  index: SchoolIndex,
  group: ClassGroup,
  rows: Requirement[],
) {
  const units = [
    ...new Map(rows.map(row => [row.blockId ?? row, row])).values(),
  ];
  const fixed = new Set(
    units
      .flatMap(index.blockOf)
      .flatMap(row => row.fixedSlots ?? [])
      .map(timeKey),
  );
  const attending = [
    group,
    ...(group.linkedClassIds ?? []).flatMap(id => index.classes.get(id) ?? []),
  ];
  const slots = index.week.flatMap(({ weekday, slots: ofDay }) =>
    ofDay.filter(({ kind, index: slotIndex }) => {
      const time = { weekday, slotIndex };
      const takesLessons =
        kind === 'teaching' ||
        (kind === 'activity' && fixed.has(timeKey(time)));
      return (
        takesLessons && !attending.some(own => index.isUnavailable(own, time))
      );
    }),
  );
  return {
    periods: sumBy(units, row => row.periodsPerWeek),
    slots: slots.length,
  };
}

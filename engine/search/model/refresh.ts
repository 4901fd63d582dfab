import { DAYS, NONE, startsIn } from '../bits';
import { UNLIMITED } from './resources';
import type { Model, Resource, Unit } from './types';

const hasLimit = (resource: Resource) =>
  resource.maxPerDay < UNLIMITED ||
  resource.maxRun < UNLIMITED ||
  resource.maxDays < UNLIMITED ||
  resource.load > resource.maxPerWeek;

/** Works out all that follows from a unit's teachers. None of its meetings may be placed. */
export function refreshUnit({ resources }: Model, unit: Unit): void {
  const uses = unit.alwaysUses.slice();
  const open = unit.alwaysOpen.slice();
  for (const { teacher } of unit.posts) {
    if (teacher === NONE) {
      open.fill(0);
      continue;
    }
    uses.unshift(teacher);
    const { available } = resources[teacher];
    for (let day = 0; day < DAYS; day++) open[day] &= available[day];
  }
  const clashesWithItself =
    unit.posts.length > 1 && new Set(uses).size < uses.length;
  if (clashesWithItself) open.fill(0);

  unit.uses = uses;
  unit.open = open;
  unit.limited = uses.map(resource => resources[resource]).filter(hasLimit);
  unit.meetings.forEach((meeting, i, all) => {
    meeting.starts =
      i > 0 && all[i - 1].length === meeting.length
        ? all[i - 1].starts
        : startsIn(open, meeting.length);
  });
}

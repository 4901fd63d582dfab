import { groupBy } from '@chalkweek/contract/collections';
import type { School } from '@chalkweek/contract/school';
import { applyChanges } from '../changes';
import { indexSchool, type SchoolIndex } from '../schoolIndex';
import { shortfallOf, type Conflict } from './conflict';
import { isActivity, lifting, limitsOf, type Limit } from './limits';
import { minimal } from './minimal';
import { modelOf } from './model';
import { remainsOf } from './provers';
import { subSchool } from './subSchool';

/** A conflict with the settings that it rests on, and no others. */
export type Blamed = Conflict & { limits: Limit[] };

/** Past this many, limits are kept or dropped by kind only: no sentence would list them. */
const MOST_LIMITS_TO_THIN = 40;

/**
 * Lifts every limit that a proof can do without. `prove` is asked again after each
 * step, so the numbers in the result hold with the named limits alone.
 */
export function blameWith(
  index: SchoolIndex,
  conflict: Conflict,
  prove: (school: School) => Conflict | undefined,
): Blamed {
  const part = indexSchool(subSchool(index, conflict.requirementIds));
  const isAboutRooms = 'owner' in conflict && conflict.owner.table === 'rooms';
  // Unfixing a lesson from an activity slot takes that slot away, so it eases nothing.
  const isGiven = ({ id, field }: Limit) =>
    field === 'fixedSlots' && isActivity(part, part.requirements.get(id));
  const limits = limitsOf(part).filter(
    ({ field }) => !(isAboutRooms && field === 'roomIds'),
  );
  const liftable = limits.filter(limit => !isGiven(limit));

  let proof = conflict;
  const holds = (kept: Limit[], leastShortfall: number) => {
    const inForce = new Set(kept);
    const lifts = liftable
      .filter(limit => !inForce.has(limit))
      .flatMap(limit => lifting(part, limit));
    const found = prove(applyChanges(part.school, lifts));
    if (!found || shortfallOf(found) < leastShortfall) return false;
    proof = found;
    return true;
  };

  const kinds = [
    ...groupBy(liftable, ({ table, field }) => `${table} ${field}`).values(),
  ];
  const neededKinds = minimal(kinds, kept => holds(kept.flat(), 1));
  const shortfall = shortfallOf(proof);
  let needed = neededKinds.flat();
  if (
    needed.length > neededKinds.length &&
    needed.length <= MOST_LIMITS_TO_THIN
  ) {
    needed = minimal(needed, kept => holds(kept, shortfall));
  }
  return { ...proof, limits: [...needed, ...limits.filter(isGiven)] };
}

export function blame(index: SchoolIndex, conflict: Conflict): Blamed {
  const { limits } = conflict;
  if (limits) return { ...conflict, limits };
  return blameWith(index, conflict, school =>
    remainsOf([conflict], modelOf(school)).find(
      found => found.kind === conflict.kind,
    ),
  );
}

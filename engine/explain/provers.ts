import { groupBy } from '@chalkweek/contract/collections';
import type { School } from '@chalkweek/contract/school';
import { timeKey } from '../schoolIndex';
import type { Conflict } from './conflict';
import { crowdedCliques, narrowCliques } from './counting/cliques';
import { uncoveredTimes } from './counting/cover';
import {
  closedPins,
  collidingPins,
  contraryPins,
  overworkingPins,
} from './counting/pins';
import { crampedUnits, crowdedResources } from './counting/shortages';
import {
  overloadedTeachers,
  subjectsWithoutTeacher,
  understaffedSubjects,
  unseatedBlocks,
} from './counting/staffing';
import { modelOf, type Model } from './model';
import type { Owner } from './pools';

type Prover = (model: Model) => Conflict[];

/** Quick enough to run before every search. Of two proofs of one fault, the earlier is reported. */
const QUICK_PROVERS = {
  noTeacher: subjectsWithoutTeacher,
  weekLoad: overloadedTeachers,
  blockSeats: unseatedBlocks,
  pinClosed: closedPins,
  pinsExceed: contraryPins,
  pinsTouch: contraryPins,
  pinsCollide: collidingPins,
  pinsOverwork: overworkingPins,
  overfull: crowdedResources,
  cramped: crampedUnits,
  staffing: understaffedSubjects,
  squeeze: crowdedResources,
};

const PROVERS: Record<Conflict['kind'], Prover> = {
  ...QUICK_PROVERS,
  clique: crowdedCliques,
  uncovered: uncoveredTimes,
  // No count shows a tangle.
  tangle: () => [],
};

export const KINDS_IN_ORDER = Object.keys(PROVERS);

export const quickConflicts = (model: Model): Conflict[] =>
  [...new Set(Object.values(QUICK_PROVERS))].flatMap(prove => prove(model));

/** All that the pre-check proves. About lessons already at fault, a subtler count would only repeat a plainer one. */
export function countedConflicts(model: Model): Conflict[] {
  let found = quickConflicts(model);
  for (const prove of [narrowCliques, uncoveredTimes]) {
    const atFault = new Set(found.flatMap(conflict => conflict.requirementIds));
    found = found.concat(
      prove(model).filter(
        ({ requirementIds }) => !requirementIds.some(id => atFault.has(id)),
      ),
    );
  }
  return found;
}

export const passesCounting = (school: School) =>
  quickConflicts(modelOf(school)).length === 0;

const ownerKeys = ({ table, ids }: Owner) => ids.map(id => `${table} ${id}`);

/** Equal for proofs about the same row, time and limit, whatever their numbers. */
function topicsOf(conflict: Conflict): string[] {
  const rows =
    'owner' in conflict ? ownerKeys(conflict.owner) : conflict.requirementIds;
  const time = 'time' in conflict ? timeKey(conflict.time) : '';
  const cap = 'cap' in conflict ? conflict.cap : '';
  return rows.map(row => `${time} ${cap} ${row}`);
}

/** What is left of some conflicts in a changed copy of their school. */
export function remainsOf(conflicts: Conflict[], model: Model): Conflict[] {
  return [...groupBy(conflicts, ({ kind }) => PROVERS[kind])].flatMap(
    ([prove, own]) => {
      const topics = new Set(own.flatMap(topicsOf));
      const owners = new Set(
        own.flatMap(conflict =>
          'owner' in conflict ? ownerKeys(conflict.owner) : [],
        ),
      );
      const resources = model.resources.filter(
        ({ owner }) =>
          owners.size === 0 || ownerKeys(owner).some(key => owners.has(key)),
      );
      return prove({ ...model, resources }).filter(found =>
        topicsOf(found).some(topic => topics.has(topic)),
      );
    },
  );
}

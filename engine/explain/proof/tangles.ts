import { unique } from '@chalkweek/contract/collections';
import type { School } from '@chalkweek/contract/school';
import type { Attempt } from '../../search/attempt';
import { blameWith } from '../blame';
import type { Conflict } from '../conflict';
import { cliquesOf, crowdedCliques, crowdingIn } from '../counting/cliques';
import { minimal } from '../minimal';
import { modelOf, type Model } from '../model';
import { countedConflicts } from '../provers';
import { rowsOf, subSchool } from '../subSchool';
import { isPast, leisureUntil, quickTry, shareOf, type Effort } from '../trial';
import { requirementIdsOf, type Unit } from '../units';
import { refute } from './refute';

/** How many of the hardest units to try by themselves, and how many with all their neighbours. */
const SUSPECTS_ALONE = [4, 12, 36, 100, 200];
const SUSPECTS_WITH_NEIGHBOURS = [1, 3, 9];
const MOST_NEIGHBOURS = 100;
const LARGEST_REGION = 500;
const CLIQUE_SEEDS = 12;
/** A proof is shrunk only by steps that are about as easy to prove as it was. */
const SPARE_CHOICES = 200;

export interface TangleEffort extends Effort {
  /** Until when a proof, once found, may be made smaller. */
  hardDeadline: number;
}

const schoolOf = ({ index }: Model, units: Unit[]) =>
  subSchool(index, requirementIdsOf(units));

/** The units that gave an attempt trouble, the worst first. */
function suspectsOf({ units }: Model, { hardest, unmet }: Attempt): Unit[] {
  const unitOf = new Map(
    units.flatMap(unit => unit.members.map(({ id }) => [id, unit] as const)),
  );
  const unmetIds = unmet.map(({ requirementId }) => requirementId);
  return unique(
    rowsOf(unitOf, [
      ...hardest.slice(0, 1),
      ...unmetIds.slice(0, 1),
      ...hardest,
      ...unmetIds,
    ]),
  );
}

/** Parts of the school around the suspects, the smallest first. */
function regionsOf({ resources, units }: Model, suspects: Unit[]): Unit[][] {
  const around = (centre: Unit[]) => {
    const near = new Set(
      resources
        .filter(
          resource =>
            resource.units.length <= MOST_NEIGHBOURS &&
            centre.some(unit => resource.units.includes(unit)),
        )
        .flatMap(resource => resource.units),
    );
    return unique([...suspects.filter(unit => near.has(unit)), ...near]);
  };
  const regions = [
    ...SUSPECTS_ALONE.map(count => suspects.slice(0, count)),
    ...SUSPECTS_WITH_NEIGHBOURS.map(count => around(suspects.slice(0, count))),
    unique([...suspects, ...units]),
  ].filter(region => region.length > 0 && region.length <= LARGEST_REGION);
  const distinct = new Map(
    regions.map(region => [requirementIdsOf(region).sort().join(), region]),
  );
  return [...distinct.values()].sort((a, b) => a.length - b.length);
}

/** Drops every requirement and limit that the proof can do without. */
function shrink(
  model: Model,
  proven: Unit[],
  choicesUsed: number,
  effort: TangleEffort,
): Conflict {
  const deadline = leisureUntil(shareOf(effort.hardDeadline, 0.6));
  const isRefuted = (school: School, choices: number) =>
    refute(school, { deadline, choices }) === 'impossible';
  const stillImpossible = (school: School) =>
    !isPast(deadline) &&
    (isRefuted(school, 0) ||
      (choicesUsed > 0 &&
        !quickTry(school, { ...effort, deadline }).complete &&
        isRefuted(school, 2 * choicesUsed + SPARE_CHOICES)));

  const core = minimal(
    proven,
    units => !isPast(deadline) && stillImpossible(schoolOf(model, units)),
  );
  // A count, if one shows it, makes the plainer sentence.
  const small = modelOf(schoolOf(model, core));
  const [counted] = [...countedConflicts(small), ...crowdedCliques(small)];
  if (counted) return counted;
  const tangle = {
    kind: 'tangle',
    requirementIds: requirementIdsOf(core),
  } as const;
  return blameWith(model.index, tangle, school =>
    stillImpossible(school) ? tangle : undefined,
  );
}

/** A small set of requirements and limits that is proven not to fit, if one can be found. */
export function findTangle(
  model: Model,
  attempt: Attempt,
  effort: TangleEffort,
): Conflict | undefined {
  const suspects = suspectsOf(model, attempt);

  const prove = (units: Unit[], choices: number, share: number) => {
    const budget = { deadline: shareOf(effort.deadline, share), choices };
    if (refute(schoolOf(model, units), budget) !== 'impossible')
      return undefined;
    return shrink(model, units, choices - budget.choices, effort);
  };
  // A try that the clock cut short says nothing about the units.
  const resists = (units: Unit[], deadline: number) =>
    !isPast(deadline) &&
    !quickTry(schoolOf(model, units), { ...effort, deadline }).complete &&
    !isPast(deadline);

  for (const clique of cliquesOf(
    model.units,
    suspects.slice(0, CLIQUE_SEEDS),
  )) {
    const [crowded] = crowdingIn(clique);
    if (crowded || isPast(effort.deadline)) return crowded;
  }
  for (const region of regionsOf(model, suspects)) {
    if (!resists(region, effort.deadline)) continue;
    const atOnce = prove(region, 0, 1) ?? prove(region, SPARE_CHOICES, 0.2);
    if (atOnce) return atOnce;
    const thinUntil = shareOf(effort.deadline, 0.5);
    const core = minimal(region, units => resists(units, thinUntil));
    // Thinning can go too far, and leave a part that is only hard.
    const atLength =
      prove(core, Number.MAX_SAFE_INTEGER, 0.5) ??
      prove(region, Number.MAX_SAFE_INTEGER, 0.5);
    if (atLength) return atLength;
  }
  return isPast(effort.deadline)
    ? undefined
    : prove(unique([...suspects, ...model.units]), 0, 1);
}

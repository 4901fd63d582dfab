import type { Conflict, Shortage } from '../conflict';
import type { Model } from '../model';
import { slotsOfKind } from '../pools';
import {
  doublesAlone,
  periodsAlone,
  requirementIdsOf,
  type Unit,
} from '../units';
import { overfull } from './capacity';
import { squeezesIn } from './squeezes';

function shortageAlone(unit: Unit): Shortage | undefined {
  const doubles = doublesAlone(unit);
  if (doubles < unit.doubles)
    return { of: 'doubles', needed: unit.doubles, room: doubles };
  const periods = periodsAlone(unit);
  if (periods < unit.periods)
    return { of: 'periods', needed: unit.periods, room: periods };
}

export const crampedUnits = ({ units }: Model): Conflict[] =>
  units.flatMap(unit => {
    const shortage = shortageAlone(unit);
    return shortage
      ? {
          kind: 'cramped',
          ...shortage,
          requirementIds: requirementIdsOf([unit]),
        }
      : [];
  });

export function crowdedResources({ index, resources }: Model): Conflict[] {
  const teaching = slotsOfKind(index, 'teaching');
  return resources.flatMap(
    resource =>
      overfull(resource, teaching) ??
      squeezesIn(resource).map((squeeze): Conflict => ({
        kind: 'squeeze',
        owner: resource.owner,
        ...squeeze,
      })),
  );
}

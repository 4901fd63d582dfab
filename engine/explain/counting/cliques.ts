import { append, unique } from '@chalkweek/contract/collections';
import { countBits, countWeek, DAYS, type Week } from '../../search/bits';
import type { Conflict } from '../conflict';
import { unionOf } from '../masks';
import type { Contest, Model } from '../model';
import { slotsOfKind, type Pool } from '../pools';
import { requirementIdsOf, type Unit } from '../units';
import { squeezesIn } from './squeezes';

/** How many of the units with the fewest slots the pre-check looks among. */
const MOST_NARROW_UNITS = 40;

type Preference = (unit: Unit, slots: Week) => number;

const mostPeriods: Preference = unit => unit.periods;

const fewestNewSlots: Preference = (unit, slots) => {
  let gain = unit.periods;
  for (let day = 0; day < DAYS; day++)
    gain -= countBits(unit.open[day] & ~slots[day]);
  return gain;
};

const soleNeeds = ({ needs }: Unit) =>
  needs.filter(pool => pool.ids.length === 1);

function grow(
  seed: Unit[],
  rivalsOf: (unit: Unit) => Set<Unit>,
  prefer: Preference,
) {
  const clique: Unit[] = [];
  let candidates = [...rivalsOf(seed[0])];
  const add = (unit: Unit) => {
    const rivals = rivalsOf(unit);
    clique.push(unit);
    candidates = candidates.filter(
      other => other !== unit && rivals.has(other),
    );
  };
  new Set(seed).forEach(add);
  while (candidates.length > 0) {
    const slots = unionOf(clique.map(unit => unit.open));
    const gains = candidates.map(unit => prefer(unit, slots));
    add(candidates[gains.indexOf(Math.max(...gains))]);
  }
  return clique;
}

const keyOf = (units: Unit[]) => requirementIdsOf(units).sort().join('\0');

/** Sets of units that clash in pairs, beyond those of one teacher, class or room. They grow greedily from `seeds`. */
export function* cliquesOf(units: Unit[], seeds = units): Generator<Contest> {
  const users = new Map<Pool, Unit[]>();
  for (const unit of units)
    soleNeeds(unit).forEach(pool => append(users, pool, unit));
  const usersOf = (pool: Pool) => users.get(pool) ?? [];
  const rivals = new Map<Unit, Set<Unit>>();
  const rivalsOf = (unit: Unit) => {
    const own = rivals.get(unit) ?? new Set(soleNeeds(unit).flatMap(usersOf));
    rivals.set(unit, own);
    return own;
  };

  const owned = unique(seeds.flatMap(soleNeeds)).map(usersOf);
  const known = new Set(owned.map(keyOf));
  for (const { seed, prefer } of [
    ...seeds.map(unit => ({ seed: [unit], prefer: fewestNewSlots })),
    ...[...owned, ...seeds.map(unit => [unit])].map(group => ({
      seed: group,
      prefer: mostPeriods,
    })),
  ]) {
    const clique = grow(seed, rivalsOf, prefer);
    const key = keyOf(clique);
    if (!known.has(key)) yield { rows: [{}], units: clique };
    known.add(key);
  }
}

export const crowdingIn = (clique: Contest): Conflict[] =>
  squeezesIn(clique).map(squeeze => ({ kind: 'clique', ...squeeze }));

export const crowdedCliques = ({ units }: Pick<Model, 'units'>): Conflict[] =>
  [...cliquesOf(units)].flatMap(crowdingIn);

/** The crowded cliques among units that have half of the week at most. */
export function narrowCliques({ index, units }: Model): Conflict[] {
  const halfWeek = countWeek(slotsOfKind(index, 'teaching')) / 2;
  const narrowest = units
    .map(unit => ({ unit, slots: countWeek(unit.open) }))
    .filter(({ unit, slots }) => slots <= halfWeek && slots > unit.periods)
    .sort((a, b) => a.slots - b.slots)
    .slice(0, MOST_NARROW_UNITS);
  return crowdedCliques({ units: narrowest.map(({ unit }) => unit) });
}

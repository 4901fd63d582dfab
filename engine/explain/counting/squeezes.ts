import { sumBy, unique } from '@chalkweek/contract/collections';
import { countWeek, startsIn, weekOf } from '../../search/bits';
import type { Shortage } from '../conflict';
import { clusters } from '../clusters';
import { EACH_DAY, total, unionOf } from '../masks';
import { minimal } from '../minimal';
import type { Contest } from '../model';
import { allot, allotOnBestDays } from '../supply';
import { periodsAlone, requirementIdsOf, type Unit } from '../units';
import { countDoubles } from './doubles';

type Squeeze = Shortage & { requirementIds: string[] };

/** Trying each unit's absence costs a flow apiece, so larger sets are taken as they come. */
const MOST_UNITS_TO_THIN = 40;

function among(contest: Contest, units: Unit[]): Contest {
  const kept = new Set(units);
  return {
    rows: contest.rows,
    units: contest.units.filter(unit => kept.has(unit)),
  };
}

/** The periods that cannot go on any other day, if they are too many for this one. */
function crowdedDay({ rows, units }: Contest, day: number): Shortage[] {
  const bound = units.map(unit => ({
    ...unit,
    periods: Math.max(
      unit.least[day],
      unit.periods - (total(unit.most) - unit.most[day]),
    ),
    taken: weekOf(),
    least: weekOf(),
  }));
  const needed = sumBy(bound, periodsAlone);
  const { shortfall } = allot({ rows, units: bound }, [day]);
  return shortfall > 0
    ? [{ of: 'periods', weekday: day + 1, needed, room: needed - shortfall }]
    : [];
}

function plainestCount(contest: Contest, shortfall: number): Shortage {
  const { rows, units } = contest;
  const needed = sumBy(units, unit => unit.periods);
  const overWeek = {
    of: 'periods',
    needed,
    room: sumBy(units, periodsAlone) - shortfall,
  } as const;
  const slots = rows.length * countWeek(unionOf(units.map(unit => unit.open)));
  if (needed > slots) return overWeek;
  return EACH_DAY.flatMap(day => crowdedDay(contest, day))[0] ?? overWeek;
}

function periodSqueezes(contest: Contest): Squeeze[] {
  const allotment = allotOnBestDays(contest);
  if (allotment.shortfall === 0) return [];

  const shortfallOf = (units: Unit[]) =>
    allotOnBestDays(among(contest, units)).shortfall;
  const explainsAll = (units: Unit[]) =>
    shortfallOf(units) >= allotment.shortfall;
  const stuck = unique(
    contest.units.filter(
      (unit, i) => allotment.isStuck(i) || unit.taken.some(Boolean),
    ),
  );
  const suspects = explainsAll(stuck) ? stuck : unique(contest.units);
  const involved =
    suspects.length > MOST_UNITS_TO_THIN
      ? suspects
      : minimal(suspects, explainsAll);
  const apart = clusters(involved, unit => startsIn(unit.open, 1)).filter(
    shortfallOf,
  );
  const groups =
    sumBy(apart, shortfallOf) >= allotment.shortfall ? apart : [involved];
  return groups.map(units => ({
    ...plainestCount(among(contest, units), shortfallOf(units)),
    requirementIds: requirementIdsOf(units),
  }));
}

function doubleSqueezes(contest: Contest): Squeeze[] {
  const shortfallIn = (part: Contest) => {
    const { needed, room } = countDoubles(part);
    return needed - room;
  };
  const shortfall = shortfallIn(contest);
  if (shortfall <= 0) return [];
  const units = minimal(
    unique(contest.units),
    kept => shortfallIn(among(contest, kept)) >= shortfall,
  );
  return [
    {
      of: 'doubles',
      ...countDoubles(among(contest, units)),
      requirementIds: requirementIdsOf(units),
    },
  ];
}

/** The separate sets of a contest's units that have too few slots between them. */
export function squeezesIn(contest: Contest): Squeeze[] {
  if (contest.units.length < 2) return [];
  const found = periodSqueezes(contest);
  return found.length > 0 ? found : doubleSqueezes(contest);
}

import { append, groupBy, unique } from '@chalkweek/contract/collections';
import type { School } from '@chalkweek/contract/school';
import { indexSchool, type SchoolIndex } from '../schoolIndex';
import { clusters } from './clusters';
import type { Hours, Owner, Pool } from './pools';
import { unitsOf, type Unit } from './units';

/** Units that compete: each of the rows can serve one of them in a slot. */
export interface Contest {
  rows: Hours[];
  /** A block is listed once for each row that it takes. */
  units: Unit[];
}

export interface Resource extends Contest {
  owner: Owner;
}

export interface Model {
  index: SchoolIndex;
  units: Unit[];
  resources: Resource[];
}

/** Past this many overlapping pools, only the busiest and their union are counted. */
const MOST_OVERLAPPING_POOLS = 100;

/** Each pool of several rows, and each union of overlapping pools, with all that must fit inside it. */
function sharedResources(
  users: Map<Pool, Unit[]>,
  table: 'teachers' | 'rooms',
  index: SchoolIndex,
): Resource[] {
  const pools = [...users.keys()].filter(pool => pool.table === table);
  const shared = pools.filter(pool => pool.ids.length > 1);
  if (shared.length === 0) return [];
  const usersOf = (pool: Pool) => users.get(pool) ?? [];
  const byFirstId = groupBy(pools, pool => pool.ids[0]);

  const resourceOf = (ids: string[]): Resource => {
    const inside = new Set(ids);
    return {
      owner: { table, ids },
      rows: ids.map(id => index[table].get(id) ?? {}),
      units: ids
        .flatMap(id => byFirstId.get(id) ?? [])
        .filter(pool => pool.ids.every(id => inside.has(id)))
        .flatMap(usersOf),
    };
  };

  return clusters(shared, pool => pool.ids).flatMap(overlapping => {
    const union = unique(overlapping.flatMap(pool => pool.ids));
    const parts = overlapping
      .filter(pool => pool.ids.length < union.length)
      .sort((a, b) => usersOf(b).length - usersOf(a).length)
      .slice(0, MOST_OVERLAPPING_POOLS);
    return [...parts.map(pool => pool.ids), union].map(resourceOf);
  });
}

export function modelOf(school: School): Model {
  const index = indexSchool(school);
  const units = unitsOf(index);
  const users = new Map<Pool, Unit[]>();
  for (const unit of units)
    unit.needs.forEach(pool => append(users, pool, unit));

  const resources: Resource[] = [];
  users.forEach((own, { table, ids, rows }) => {
    if (ids.length === 1)
      resources.push({ owner: { table, ids }, rows, units: own });
  });
  resources.push(
    ...sharedResources(users, 'rooms', index),
    ...sharedResources(users, 'teachers', index),
  );
  return { index, units, resources };
}

/** The limits that bind all of a contest's lessons together. Rows that share the work have none. */
export const sharedHours = ({ rows }: Contest): Hours =>
  rows.length === 1 ? rows[0] : {};

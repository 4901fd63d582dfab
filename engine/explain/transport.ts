import { sumBy, unique } from '@chalkweek/contract/collections';
import { clusters } from './clusters';
import type { Count } from './conflict';

/** An amount to be drawn from any of some rows, in any mix. */
interface Demand {
  amount: number;
  ids: string[];
}

interface Overdraft<D> extends Count {
  demands: D[];
  ids: string[];
}

/** The separate sets of demands that ask for more than their rows have between them. */
export function overdrafts<D extends Demand>(
  demands: readonly D[],
  supplyOf: (id: string) => number,
): Overdraft<D>[] {
  // Each row lists a demand once for each item that it gives to it.
  const given = new Map<string, D[]>();
  const stuck = new Set<D>();
  const exhausted = new Set<string>();

  function draw(demand: D, asked: Set<D>, visited: Set<string>): boolean {
    asked.add(demand);
    for (const id of demand.ids) {
      const takers = given.get(id) ?? [];
      if (takers.length >= supplyOf(id)) continue;
      takers.push(demand);
      given.set(id, takers);
      return true;
    }
    for (const id of demand.ids) {
      if (visited.has(id) || exhausted.has(id)) continue;
      visited.add(id);
      const takers = given.get(id) ?? [];
      const moved = takers.findIndex(
        taker => !asked.has(taker) && draw(taker, asked, visited),
      );
      if (moved < 0) continue;
      takers[moved] = demand;
      return true;
    }
    return false;
  }

  for (const demand of demands) {
    for (let drawn = 0; drawn < demand.amount; drawn++) {
      const asked = new Set<D>();
      const visited = new Set<string>();
      if (draw(demand, asked, visited)) continue;
      asked.forEach(rival => stuck.add(rival));
      visited.forEach(id => exhausted.add(id));
      break;
    }
  }

  return clusters(
    demands.filter(demand => stuck.has(demand)),
    demand => demand.ids,
  ).map(group => {
    const ids = unique(group.flatMap(demand => demand.ids));
    return {
      demands: group,
      ids,
      needed: sumBy(group, demand => demand.amount),
      room: sumBy(ids, supplyOf),
    };
  });
}

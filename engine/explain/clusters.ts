import { groupBy } from '@chalkweek/contract/collections';

/** Groups the items that share a key, directly or through other items. */
export function clusters<Item, Key>(
  items: readonly Item[],
  keysOf: (item: Item) => Iterable<Key>,
): Item[][] {
  const parents = items.map((_, position) => position);
  const rootOf = (position: number) => {
    while (parents[position] !== position) {
      parents[position] = parents[parents[position]];
      position = parents[position];
    }
    return position;
  };
  const firstWith = new Map<Key, number>();
  items.forEach((item, position) => {
    for (const key of keysOf(item)) {
      const first = firstWith.get(key);
      if (first === undefined) firstWith.set(key, position);
      else parents[rootOf(position)] = rootOf(first);
    }
  });
  return [...groupBy(items.keys(), rootOf).values()].map(positions =>
    positions.map(position => items[position]),
  );
}

export function byId<Row extends { id: string }>(rows: readonly Row[]) {
  const found = new Map<string, Row>();
  for (const row of rows) found.set(row.id, row);
  return found;
}

export function append<Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item,
) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<Key, Item>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) append(groups, keyOf(item), item);
  return groups;
}

export function sumBy<Item>(
  items: readonly Item[],
  amountOf: (item: Item, position: number) => number,
) {
  let total = 0;
  for (let i = 0; i < items.length; i++) total += amountOf(items[i], i);
  return total;
}

export const unique = <Item>(items: Iterable<Item>) => [...new Set(items)];

export type Random = ReturnType<typeof seededRandom>;

/** Repeatable choices for building test schools. */
export function seededRandom(seed: number) {
  let counter = Math.imul(seed + 1, 0x2c1b3c6d);
  const fraction = () => {
    counter = (counter + 0x9e3779b9) | 0;
    let bits = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  };
  const between = (least: number, most: number) =>
    least + Math.floor(fraction() * (most - least + 1));
  const shuffled = <Item>(items: readonly Item[]) =>
    items
      .map(item => ({ item, rank: fraction() }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ item }) => item);
  return {
    between,
    shuffled,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)],
    some: <Item>(items: readonly Item[], count: number) =>
      shuffled(items).slice(0, count),
  };
}

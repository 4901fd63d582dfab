/**
 * Drops items, later ones first, for as long as what is left is `enough`.
 * It drops long stretches before single items, so a few among many cost few tests.
 * The result is `items` or a part that passed, even if the test is erratic.
 */
export function minimal<Item>(
  items: readonly Item[],
  enough: (kept: Item[]) => boolean,
): Item[] {
  let kept = [...items];
  for (let stretch = kept.length; stretch > 0;) {
    for (let end = kept.length; end > 0; end -= stretch) {
      const rest = [
        ...kept.slice(0, Math.max(0, end - stretch)),
        ...kept.slice(end),
      ];
      if (enough(rest)) kept = rest;
    }
    stretch = stretch === 1 ? 0 : Math.ceil(Math.min(stretch, kept.length) / 2);
  }
  return kept;
}

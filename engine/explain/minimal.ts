/**
 * Drops items, later ones first, for as long as what is left is `enough`.
 * It drops long stretches before single items, so a few among many cost few tests.
 * The result is `items` or a part that passed, even if the test is erratic.
 */
export function minimal<Item>(
  items: readonly Item[],
  enough: (kept: Item[]) => boolean,
  mostTests = Infinity,
): Item[] {
  let tests = 0;
  let kept = [...items];
  for (let stretch = kept.length; stretch > 0;) {
    for (let end = kept.length; end > 0; end -= stretch) {
      if (tests++ === mostTests) return kept;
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

/** Where nearly all of a long list is needed, thinning it would cost a test for each item. */
const MOST_THINNING_TESTS = 150;

/** A few items that are `enough`, as all of them are, from as near the start as can be. */
export function earliestFew<Item>(
  items: readonly Item[],
  enough: (kept: Item[]) => boolean,
): Item[] {
  let tooFew = 0;
  let plenty = items.length;
  while (plenty - tooFew > 1) {
    const count = Math.min(2 * tooFew + 1, (tooFew + plenty) >> 1);
    if (enough(items.slice(0, count))) plenty = count;
    else tooFew = count;
  }
  return minimal(
    items.slice(0, plenty),
    kept => kept.length > 0 && enough(kept),
    MOST_THINNING_TESTS,
  );
}

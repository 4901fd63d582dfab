import type { Slot } from '@chalkweek/contract/school';

/** For each slot of a day, the index that it had before, where that is known. */
export type Origins = (number | undefined)[];

const sameLabel = (a: Slot, b: Slot) =>
  a.kind === b.kind && a.label === b.label;

const sameHours = (a: Slot, b: Slot) =>
  a.kind === b.kind && a.start === b.start && a.end === b.end;

const rankOf = (slot: Slot, slots: Slot[]) =>
  slots.filter(({ kind }) => kind === slot.kind).indexOf(slot);

/** Each old slot's successor, by the old index: as `origins` say, then by label, then by rank. */
export function matchSlots(from: Slot[], to: Slot[], origins: Origins = []) {
  const matches = new Map<number, Slot>();
  const unmatched = new Set(to);
  const likenesses = [
    (old: Slot, slot: Slot) => origins[slot.index] === old.index,
    sameLabel,
    (old: Slot, slot: Slot) =>
      // Assembly is not Clubs, though each is its day's first activity.
      old.kind === 'teaching' &&
      slot.kind === 'teaching' &&
      rankOf(old, from) === rankOf(slot, to),
  ];
  for (const isLike of likenesses) {
    for (const old of from.filter(({ index }) => !matches.has(index))) {
      const match = [...unmatched].find(slot => isLike(old, slot));
      if (!match) continue;
      matches.set(old.index, match);
      unmatched.delete(match);
    }
  }
  return matches;
}

/** The edits since publishing are not on record, so the clock decides, unless more labels than hours are kept. */
export function matchPublishedSlots(published: Slot[], today: Slot[]) {
  const kept = (isLike: typeof sameHours) =>
    today.filter(slot => published.some(old => isLike(old, slot))).length;
  const byClock = today.map(
    slot => published.find(old => sameHours(old, slot))?.index,
  );
  return matchSlots(
    published,
    today,
    kept(sameHours) >= kept(sameLabel) ? byClock : [],
  );
}

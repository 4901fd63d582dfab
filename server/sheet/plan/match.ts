import type { Requirement } from '@chalkweek/contract/school';
import type { Wish } from './directory';
import { isGranted } from './grant';

/**
 * Pairs as many rows as can be with requirements that need no change. A row with
 * empty cells fits several, so it must give way to one that fits fewer.
 */
function pairUnchanged(wishes: Wish[], requirements: Requirement[]) {
  const fitting = new Map(
    wishes.map(wish => [
      wish,
      requirements.filter(own => isGranted(wish, own)),
    ]),
  );
  const holders = new Map<Requirement, Wish>();

  function seat(wish: Wish, tried: Set<Requirement>): boolean {
    const options = fitting.get(wish) ?? [];
    const found =
      options.find(own => !holders.has(own)) ??
      options.find(own => {
        const holder = holders.get(own);
        return holder && !tried.has(own) && seat(holder, tried.add(own));
      });
    if (found) holders.set(found, wish);
    return found !== undefined;
  }

  for (const wish of wishes) seat(wish, new Set());
  return holders;
}

/** Which of one class and subject's requirements each row stands for. A row with none is new. */
export function matchCourse(wishes: Wish[], requirements: Requirement[]) {
  const unchanged = pairUnchanged(wishes, requirements);
  const matches = new Map([...unchanged].map(([own, wish]) => [wish, own]));
  const free = requirements.filter(own => !unchanged.has(own));

  function pair(suits: (wish: Wish, own: Requirement) => boolean) {
    for (const wish of wishes.filter(other => !matches.has(other))) {
      const position = free.findIndex(own => suits(wish, own));
      if (position >= 0) matches.set(wish, free.splice(position, 1)[0]);
    }
  }

  pair((wish, own) => wish.teacherId === own.teacherId);
  pair((wish, own) => wish.periodsPerWeek === own.periodsPerWeek);
  pair(() => true);
  return matches;
}

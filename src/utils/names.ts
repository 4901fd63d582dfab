import { nameOrder } from '@chalkweek/contract/nameOrder';

export const sortNaturally = <T>(
  items: readonly T[],
  nameOf: (item: T) => string,
) => [...items].sort((a, b) => nameOrder.compare(nameOf(a), nameOf(b)));

const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Keeps the items that hold every typed word, whatever the case, accents or order. */
export function search<T>(
  items: readonly T[],
  typed: string,
  textOf: (item: T) => string,
) {
  const words = fold(typed).match(/\S+/g);
  if (!words) {
    return items;
  }
  return items.filter(item => {
    const text = fold(textOf(item));
    return words.every(word => text.includes(word));
  });
}

import { t } from './words';

const WEEKDAYS = t('rules.weekdays', { returnObjects: true });

/** 1 is Monday. */
export const weekdayName = (weekday: number): string => WEEKDAYS[weekday - 1];

/** "A, B and C". Past `most` items, it ends "and 4 more". */
export function listOf(
  items: readonly string[],
  joiner: 'and' | 'or' = 'and',
  most = 5,
): string {
  if (items.length < 2) return items.join('');
  const shown =
    items.length > most
      ? [
          ...items.slice(0, most - 1),
          t('rules.list.more', { number: items.length - most + 1 }),
        ]
      : items;
  return t(`rules.list.${joiner}`, {
    rest: shown.slice(0, -1).join(t('rules.list.separator')),
    last: shown[shown.length - 1],
  });
}

/** One line from the facts that apply. */
export const factLine = (...facts: (string | false | 0 | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

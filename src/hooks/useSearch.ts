import { useMemo, useState } from 'react';
import { search } from '../utils/names';

export function useSearch<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
) {
  const [typed, setTyped] = useState('');
  const matches = useMemo(
    () => search(items, typed, textOf),
    [items, typed, textOf],
  );
  return { typed, setTyped, matches };
}

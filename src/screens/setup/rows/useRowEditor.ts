import { useState } from 'react';
import { useScreenParams } from '../../../navigation/useScreenParams';

/** Which row's form is open: the one that the address names, or a new one. */
export function useRowEditor<Row extends { id: string }>(
  rows: readonly Row[] = [],
) {
  const [{ edit }, setParams] = useScreenParams<'Subjects'>();
  const [isAdding, setAdding] = useState(false);
  const [opened, setOpened] = useState<Row>();
  // The form and what was typed in it stay, though a colleague deletes the row.
  const row = [...rows, opened].find(each => each?.id === edit);
  if (row !== opened) {
    setOpened(row);
  }
  return {
    row,
    isOpen: isAdding || row !== undefined,
    add: () => setAdding(true),
    open: (id: string) => setParams({ edit: id }),
    close() {
      setAdding(false);
      setParams({ edit: undefined });
    },
  };
}

import type { Time } from '@chalkweek/contract/school';
import { useRef } from 'react';
import { rowsOf } from '../../../components/week/days';
import type { WeekDay } from '../../../components/week/types';
import type { Zones } from '../dragging/zones';
import type { Editor } from './useEditor';
import { useShortcuts } from './useShortcuts';

/** The periods that lie in one direction from another in the table, nearest first. */
function periodsFrom(
  days: readonly WeekDay[],
  from: Time,
  across: number,
  down: number,
) {
  const rows = rowsOf(days);
  let column = days.findIndex(day => day.weekday === from.weekday);
  let row = rows.findIndex(slots => slots[column]?.index === from.slotIndex);
  const periods: Time[] = [];
  while (rows[row + down] && days[column + across]) {
    row += down;
    column += across;
    const slot = rows[row][column];
    if (slot) {
      periods.push({ weekday: days[column].weekday, slotIndex: slot.index });
    }
  }
  return periods;
}

/** Arrow keys move the focus. Tell the returned function which period gets it. */
export function useKeyboard(
  days: readonly WeekDay[],
  zones: Zones,
  editor: Editor,
) {
  const focused = useRef<Time>(undefined);

  const step = (across: number, down: number) => () => {
    const from = focused.current;
    const candidates =
      from && zones.viewAt(from)
        ? [...periodsFrom(days, from, across, down), from]
        : days.flatMap(({ weekday, slots }) =>
            slots.map(({ index }) => ({ weekday, slotIndex: index })),
          );
    candidates.map(zones.viewAt).find(Boolean)?.focus();
  };

  useShortcuts({
    ArrowLeft: step(-1, 0),
    ArrowRight: step(1, 0),
    ArrowUp: step(0, -1),
    ArrowDown: step(0, 1),
    Escape: () => editor.pickUp(),
    Delete: editor.park,
    Backspace: editor.park,
    l: editor.held && editor.toggleLock,
    Undo: editor.undo,
  });

  return (time: Time) => {
    focused.current = time;
  };
}

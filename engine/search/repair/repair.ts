import { FirstSearch } from '../attempt';
import type { Layout } from '../board';
import type { Budget } from '../budget';
import type { Search } from '../search';
import type { Homes } from './homes';
import { Homing } from './homing';
import { seatAtHome } from './seat';

const TRIES_IN_VAIN = 5;
/** A larger repair takes seconds, and another try would hardly differ. */
const MOST_MOVED_TO_RETRY = 100;
const STEPS_PER_TRY = 20000;

/**
 * The layout with the fewest moved lessons, and then the lowest penalty, of
 * several repairs. The first is that of the board, which must be complete.
 */
export function closestRepair(
  search: Search,
  homes: Homes,
  budget: Budget,
): Layout {
  const { board, random } = search;
  const settle = () => ({
    ...new Homing(board, homes, random).run(budget),
    layout: board.save(),
  });

  let best = settle();
  if (best.moved > MOST_MOVED_TO_RETRY) return best.layout;
  let inVain = 0;
  while (best.moved > 0 && inVain++ < TRIES_IN_VAIN && !budget.isOver) {
    board.clear();
    seatAtHome(board, homes, random);
    if (
      !new FirstSearch(search).run(
        steps => steps > STEPS_PER_TRY || budget.isOver,
      )
    )
      continue;
    const repair = settle();
    if (repair.moved < best.moved) inVain = 0;
    if ((repair.moved - best.moved || repair.penalty - best.penalty) < 0)
      best = repair;
  }
  return best.layout;
}

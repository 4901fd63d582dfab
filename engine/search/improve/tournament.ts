import { FirstSearch } from '../attempt';
import type { Budget } from '../budget';
import { lowestOf, type Peers, type Scored } from '../peers';
import { returnTo, type Search } from '../search';
import { Guide } from './guide';
import { Rounds } from './rounds';

const FIRST_MOVES_PER_MEETING = 40;
const ROUND_GROWTH = 4;
const FIRST_CHALLENGE = 1;
/** A challenger takes as long as the run has so far. It needs this many times that to be left. */
const TIME_FOR_CHALLENGER = 6;
/** With less than this many times the time spent left, the next round is the last. */
const TIME_FOR_TWO_ROUNDS = 14;
/** In a larger school, luck evens out, and one challenger is enough. */
const MOST_MEETINGS_FOR_LUCK = 3000;
const LEAST_MS_TO_DRY_UP = 350;
const WORTHWHILE_GAIN_PER_SECOND = 0.02;
/** Keeps the last few points of a nearly perfect week from counting as a large gain. */
const SLIGHT_PENALTY = 50;

interface TournamentOptions {
  until: 'gains-dry-up' | 'time-is-up';
  peers?: Peers;
  onBatch(best: Scored): void;
}

/**
 * Lowers a complete board's penalty in ever longer rounds. Annealing seldom
 * moves the largest blocks, so between rounds the leader meets a challenger,
 * built afresh and given as much work, and the better one goes on.
 */
export function runTournament(
  search: Search,
  budget: Budget,
  { until, peers, onBatch }: TournamentOptions,
): Scored {
  const rounds = new Rounds(search, budget, onBatch);
  const meetings = search.board.starts.length;
  const mayChallengeAt = (level: number) =>
    !search.homes &&
    (meetings > MOST_MEETINGS_FOR_LUCK
      ? level === FIRST_CHALLENGE
      : level >= FIRST_CHALLENGE);
  const movesAt = (level: number) =>
    FIRST_MOVES_PER_MEETING * meetings * ROUND_GROWTH ** level;

  function seatWinner(leader: Scored, rival: Scored | null) {
    returnTo(search, lowestOf([leader, rival ?? leader]).layout);
  }

  function challenger(level: number, giveUpAt: number): Scored | null {
    if (rounds.areOver) return null;
    if (level === FIRST_CHALLENGE) {
      const isLate = () => budget.spent > giveUpAt || budget.isOver;
      const build = (guide: Guide) =>
        new FirstSearch(search, guide).run(isLate);
      if (!Guide.rebuild(search.board, build)) return null;
    } else {
      const leader = challenger(level - 1, giveUpAt);
      if (!leader) return null;
      seatWinner(leader, challenger(level - 1, giveUpAt));
    }
    return rounds.cool(movesAt(level));
  }

  let leader = rounds.cool(movesAt(0));
  for (let level = 1; !rounds.areOver; level++) {
    const { spent, left } = budget;
    const before = rounds.best.penalty;
    const isChallenged =
      mayChallengeAt(level - 1) && left > TIME_FOR_CHALLENGER * spent;
    seatWinner(leader, isChallenged ? challenger(level - 1, 3 * spent) : null);
    const isLast = until === 'time-is-up' && left < TIME_FOR_TWO_ROUNDS * spent;
    leader = rounds.cool(isLast ? Infinity : movesAt(level), peers);

    const gain = (before - rounds.best.penalty) / (before + SLIGHT_PENALTY);
    const seconds = (budget.spent - spent) / 1000;
    const hasDriedUp =
      budget.spent > LEAST_MS_TO_DRY_UP &&
      gain < WORTHWHILE_GAIN_PER_SECOND * seconds;
    if (until === 'gains-dry-up' && hasDriedUp) break;
  }
  return rounds.best;
}

import type { GenerationResult } from '@chalkweek/contract/report';
import { explainAttempt, explainProven, explainStall } from './explain';
import { FirstSearch } from './search/attempt';
import type { Budget } from './search/budget';
import { lowestOf, type Peers } from './search/peers';
import { returnTo, type Search } from './search/search';

/** Most schools are solved sooner than they could be checked, so the search goes first. */
const HEAD_START_MS = 250;
const HEAD_START_STEPS_PER_MEETING = 5;
const FIRST_TURN_MS = 400;
const LONGEST_TURN_MS = 6000;
const PROOF_SHARE = 1 / 3;
const FIXES_MS = 2500;
const REPORT_MS_PER_MEETING = 0.05;

export type Failure = Pick<GenerationResult, 'status' | 'lessons' | 'causes'>;

/** Completes the board or says why not. The search takes turns with the hunt for a proof. */
export function findFirstTimetable(
  search: Search,
  budget: Budget,
  peers?: Peers,
): Failure | null {
  const { school, meetings } = search.board.model;
  const first = new FirstSearch(search);
  const reportMs = REPORT_MS_PER_MEETING * meetings.length;
  const mustReport = () => budget.isOver || budget.left < reportMs;
  const within = (ms: number) =>
    Math.min(performance.now() + ms, budget.deadline - reportMs);

  function searchFor(ms: number, leastSteps = 0): boolean {
    const end = within(ms);
    let offered = peers?.receive() ?? [];
    const isComplete = first.run(steps => {
      if (offered.length === 0 && peers) offered = peers.receive();
      const hadTurn = performance.now() >= end || budget.isOver;
      return offered.length > 0 || (hadTurn && steps >= leastSteps);
    });
    if (offered.length > 0) returnTo(search, lowestOf(offered).layout);
    return isComplete || offered.length > 0;
  }

  if (searchFor(HEAD_START_MS, HEAD_START_STEPS_PER_MEETING * meetings.length))
    return null;
  let causes = explainProven(school, { deadline: within(FIXES_MS) });
  for (let turn = 0; causes.length === 0 && !mustReport(); turn++) {
    const ms = Math.min(FIRST_TURN_MS * 2 ** turn, LONGEST_TURN_MS);
    if (searchFor(ms)) return null;
    if (mustReport()) break;
    causes = explainStall(school, first.bestAttempt(), {
      seed: turn,
      deadline: within(ms * PROOF_SHARE),
      hardDeadline: within(ms + FIXES_MS),
    });
  }
  const attempt = first.bestAttempt();
  return causes.length > 0
    ? { status: 'impossible', lessons: attempt.lessons, causes }
    : {
        status: 'not-found',
        lessons: attempt.lessons,
        causes: explainAttempt(school, attempt),
      };
}

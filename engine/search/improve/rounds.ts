import type { Budget } from '../budget';
import { lowestOf, type Peers, type Scored } from '../peers';
import { returnTo, type Search } from '../search';
import { Annealer, MOVES_PER_BATCH } from './annealer';

const HOT = 4;
const COLD = 0.15;
/** Where each meeting bears a heavy penalty, so does each move, and a round must start hotter. */
const HEAT_PER_PENALTY = 6;
const WIDEST_COOLING = 150;
const EXCHANGE_MS_PER_MEETING = 0.1;
const LEAST_EXCHANGE_MS = 400;
/** A colder board has a lower penalty without being any better. */
const COLDEST_PEER = 0.85;

/** Cools one timetable after another, and keeps the best that any has passed through. */
export class Rounds {
  best: Scored;
  private isSettled: boolean;

  /** `onBatch` is called hundreds of times a second. */
  constructor(
    private readonly search: Search,
    private readonly budget: Budget,
    private readonly onBatch: (best: Scored) => void,
  ) {
    const annealer = new Annealer(search);
    this.best = this.snapshot(annealer);
    this.isSettled = !annealer.canGain;
  }

  get areOver(): boolean {
    return this.isSettled || this.budget.isOver;
  }

  /**
   * Cools the board over `moves`, or over the time left if that ends sooner. Now
   * and then it takes over the board of any of `peers` that is doing better.
   */
  cool(moves: number, peers?: Peers): Scored {
    const { search, budget } = this;
    const meetings = search.board.starts.length;
    const hot = Math.max(
      HOT,
      (HEAT_PER_PENALTY * this.best.penalty) / meetings,
    );
    const cooling = Math.min(hot / COLD, WIDEST_COOLING);
    const exchangeMs = Math.max(
      LEAST_EXCHANGE_MS,
      EXCHANGE_MS_PER_MEETING * meetings,
    );
    const time = budget.left;
    let nextExchange = budget.spent + exchangeMs;
    let annealer = new Annealer(search);
    let lowest = this.snapshot(annealer);
    for (let made = 0; made < moves && !this.areOver; made += MOVES_PER_BATCH) {
      const progress = Math.max(made / moves, 1 - budget.left / time);
      const temperature = hot / cooling ** progress;
      for (const offer of peers?.receive() ?? []) {
        if (
          offer.penalty >= annealer.penalty ||
          offer.temperature < COLDEST_PEER * temperature
        )
          continue;
        returnTo(search, offer.layout);
        annealer = new Annealer(search);
      }
      if (peers && budget.spent >= nextExchange) {
        peers.send({ ...this.snapshot(annealer), temperature });
        nextExchange = budget.spent + exchangeMs;
      }
      annealer.runBatch(temperature);
      if (annealer.penalty < lowest.penalty) lowest = this.snapshot(annealer);
      this.best = lowestOf([this.best, lowest]);
      this.isSettled = !annealer.canGain;
      this.onBatch(this.best);
    }
    return lowest;
  }

  private snapshot({ penalty }: Annealer): Scored {
    return { layout: this.search.board.save(), penalty };
  }
}

import type { Meeting } from '../model/types';
import { Obstacles } from '../place/obstacles';
import type { Search } from '../search';
import { Trial } from '../trial';
import { Ledger } from './ledger';
import type { Move, Workbench } from './move';
import { Relay } from './relay';
import { Swap } from './swap';

export const MOVES_PER_BATCH = 512;
const MOVES_PER_RELAY = 24;
const DRAWS_FOR_BLAME = 3;
const PERIODS_PER_TICKET = 4;
/** A batch stays among neighbouring meetings, so that their days stay in the processor's cache. */
const TICKETS_PER_BATCH = 96;

/** Moves a complete board about. The hotter it is, the worse a move it accepts. */
export class Annealer {
  private readonly bench: Workbench;
  private readonly swap: Move;
  private readonly relay: Move;
  /** The meetings that can move. A large one seldom can, so it is listed more often. */
  private readonly tickets: Meeting[] = [];
  private firstTicket = 0;

  constructor({ board, random }: Search) {
    const { meetings } = board.model;
    this.bench = {
      board,
      random,
      ledger: new Ledger(board),
      obstacles: new Obstacles(
        board,
        new Int32Array(meetings.length).fill(1),
        random,
      ),
      trial: new Trial(board),
    };
    this.swap = new Swap(this.bench);
    this.relay = new Relay(this.bench);
    for (const meeting of meetings.filter(({ starts }) => starts.length > 1)) {
      const periods = meeting.length * meeting.unit.uses.length;
      for (let i = 0; i <= periods; i += PERIODS_PER_TICKET)
        this.tickets.push(meeting);
    }
  }

  get penalty(): number {
    return this.bench.ledger.penalty;
  }

  get canGain(): boolean {
    return this.penalty > 0 && this.tickets.length > 0;
  }

  runBatch(temperature: number): void {
    for (let i = 0; i < MOVES_PER_BATCH && this.canGain; i++) {
      const meeting = this.pickMeeting();
      if (i % MOVES_PER_RELAY === 0) this.relay.attempt(meeting, temperature);
      else this.swap.attempt(meeting, temperature);
    }
    this.firstTicket =
      (this.firstTicket + TICKETS_PER_BATCH) % this.tickets.length;
  }

  private pickMeeting(): Meeting {
    const { board, ledger, random } = this.bench;
    for (let draws = 0; ; draws++) {
      const ticket = this.firstTicket + random.below(TICKETS_PER_BATCH);
      const meeting = this.tickets[ticket % this.tickets.length];
      if (
        draws === DRAWS_FOR_BLAME ||
        ledger.blames(meeting, board.starts[meeting.index])
      ) {
        return meeting;
      }
    }
  }
}

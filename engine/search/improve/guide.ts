import type { Board } from '../board';
import type { Meeting } from '../model/types';
import type { Victims } from '../place/victims';
import { Ledger } from './ledger';

const FIRST_SAY = 24;
const SAY_KEPT_BY_FADING = 0.8;
const MOST_GAIN_PER_RESOURCE = 10;

/**
 * Gives the score a say in where the search for a first timetable puts a
 * meeting. The say fades, so that a tight school is still completed.
 */
export class Guide {
  private say = FIRST_SAY;

  private constructor(private readonly ledger: Ledger) {}

  /** Empties a complete board, and follows it while `build` fills it with the same teachers. */
  static rebuild(board: Board, build: (guide: Guide) => boolean): boolean {
    const ledger = new Ledger(board);
    board.onFlip = (meeting, start) => {
      ledger.flip(meeting, start);
      ledger.price();
      ledger.commit();
    };
    board.clear();
    const isComplete = build(new Guide(ledger));
    board.onFlip = null;
    return isComplete;
  }

  cost(meeting: Meeting, start: number, victims: Victims): number {
    return this.say * this.ledger.quote(meeting, start, victims);
  }

  /** About the most that `cost` takes off. */
  reach({ unit }: Meeting): number {
    return this.say * MOST_GAIN_PER_RESOURCE * unit.uses.length;
  }

  fade(): void {
    this.say = Math.floor(this.say * SAY_KEPT_BY_FADING);
  }
}

import type { Board, Layout } from '../board';
import type { Meeting } from '../model/types';
import { Obstacles } from '../place/obstacles';
import type { Random } from '../random';
import { Trial } from '../trial';
import { Ledger } from './ledger';
import { Swap } from './swap';

const MOVES_PER_BATCH = 1000;

/** Moves a complete board about at a given temperature, and keeps the best that it sees. */
export class Annealer {
  best: Layout;
  bestPenalty: number;
  readonly ledger: Ledger;
  private readonly swap: Swap;
  private readonly movable: Meeting[];

  constructor(
    private readonly board: Board,
    private readonly random: Random,
  ) {
    const { meetings } = board.model;
    this.ledger = new Ledger(board);
    this.best = board.save();
    this.bestPenalty = this.ledger.penalty;
    this.movable = meetings.filter(meeting => meeting.starts.length > 1);
    const bench = {
      board,
      random,
      ledger: this.ledger,
      obstacles: new Obstacles(
        board,
        new Int32Array(meetings.length).fill(1),
        random,
      ),
      trial: new Trial(board),
    };
    this.swap = new Swap(bench);
  }

  get canGain(): boolean {
    return this.bestPenalty > 0 && this.movable.length > 0;
  }

  runBatch(temperature: number): void {
    const { ledger, board } = this;
    for (let i = 0; i < MOVES_PER_BATCH; i++) {
      this.swap.attempt(this.random.pick(this.movable), temperature);
      if (ledger.penalty < this.bestPenalty) {
        this.bestPenalty = ledger.penalty;
        this.best.starts.set(board.starts);
        this.best.rooms.set(board.rooms);
      }
    }
  }
}

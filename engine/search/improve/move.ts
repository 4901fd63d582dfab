import type { Board } from '../board';
import type { Meeting } from '../model/types';
import type { Obstacles } from '../place/obstacles';
import type { Random } from '../random';
import type { Trial } from '../trial';
import type { Ledger } from './ledger';

/** What every kind of move works with. Each victim costs 1 in `obstacles`. */
export interface Workbench {
  board: Board;
  ledger: Ledger;
  obstacles: Obstacles;
  trial: Trial;
  random: Random;
}

export interface Move {
  /** Tries a change that begins with `meeting`. It leaves the board complete and valid. */
  attempt(meeting: Meeting, temperature: number): void;
}

/** The largest rise in penalty that annealing lets pass this time. */
export const drawAllowance = (random: Random, temperature: number) =>
  Math.floor(-temperature * Math.log(random.fraction()));

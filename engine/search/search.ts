import type { School } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { Board, type Layout } from './board';
import { compile } from './model/compile';
import { Staffing } from './place/staffing';
import { Random } from './random';
import { Homes } from './repair/homes';
import { homeTeachers, seatAtHome } from './repair/seat';

/** What the stages of one run share. */
export interface Search {
  board: Board;
  staffing: Staffing;
  random: Random;
  /** The earlier timetable that the run starts from, if any. */
  homes: Homes | null;
}

/** An empty board, or one that holds all of `earlier` that still fits. */
export function beginSearch(
  school: School,
  seed: number,
  earlier?: readonly Lesson[],
): Search {
  const model = compile(
    school,
    earlier?.filter(lesson => lesson.locked),
  );
  const random = new Random(seed);
  const homes = earlier ? new Homes(model, earlier) : null;
  const staffing = new Staffing(
    model,
    random,
    homes && homeTeachers(model, homes),
  );
  const board = new Board(model);
  if (homes) seatAtHome(board, homes, random);
  return { board, staffing, random, homes };
}

export function returnTo({ board, staffing }: Search, layout: Layout): void {
  // A meeting must leave the board with the teachers that it came with.
  board.clear();
  staffing.adopt(layout.teachers);
  board.fill(layout);
}

import { unique } from '@chalkweek/contract/collections';
import type { Time } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import type { Violation } from '../rules/violation';
import { sameTime } from '../schoolIndex';
import { allow, type Allowed } from './drops';
import { brokenBy } from './judge';
import { editOf } from './moves';
import { covers, type Piece, pieceOf, timesOf } from './pieces';
import { isMovable, type Prospects, prospectsOf } from './places';
import type { Timetable } from './timetable';

/** As many as a person will read before agreeing to them. */
const MOST_MOVES = 6;
/** The search gives up once it has had the validator check this many moved lessons. */
const EFFORT = 600;

interface Chain {
  moves: { piece: Piece; to: Time }[];
  /** The pieces that have moved, and those that are known to have to. */
  involved: Piece[];
}

/** Finds short chains of moves that make room for a piece. Searches in one timetable share their work. */
export function chainFinder(timetable: Timetable) {
  const { index } = timetable;
  const known = new Map<Piece, Prospects>();

  function prospects(piece: Piece) {
    const found = known.get(piece) ?? prospectsOf(timetable, piece);
    known.set(piece, found);
    return found;
  }

  function longerChains({ moves, involved }: Chain, piece: Piece): Chain[] {
    const { people, places } = prospects(piece);
    const taken = moves
      .filter(move =>
        [...prospects(move.piece).people].some(one => people.has(one)),
      )
      .flatMap(move => timesOf(move.piece, move.to));
    return places
      .filter(({ to }) => !taken.some(time => covers(piece, to, time)))
      .map(({ to, displaced }) => ({
        moves: [...moves, { piece, to }],
        involved: unique([...involved, piece, ...displaced]),
      }));
  }

  /** Of the violation that leaves the least choice, the pieces that could give way. */
  function nextToMove(broken: Violation[], moved: Lesson[]) {
    const choices = broken.map(({ lessons }) =>
      unique(
        lessons
          .filter(lesson => !moved.includes(lesson))
          .map(lesson => pieceOf(timetable, lesson)),
      ).filter(piece => isMovable(index, piece)),
    );
    return choices.sort((a, b) => a.length - b.length)[0];
  }

  return function findChain(held: Piece, to: Time): Allowed | undefined {
    const byLength = Array.from({ length: MOST_MOVES + 1 }, (): Chain[] => []);
    const queue = (chain: Chain) =>
      byLength.at(chain.involved.length)?.push(chain);
    longerChains({ moves: [], involved: [] }, held)
      .filter(({ moves }) => sameTime(moves[0].to, to))
      .forEach(queue);

    for (let effort = 0; effort < EFFORT;) {
      const chain = byLength.find(chains => chains.length > 0)?.pop();
      if (!chain) break;
      const edit = editOf(timetable, chain.moves);
      const broken = brokenBy(timetable, edit);
      if (broken.length === 0) return allow(timetable, chain.moves, edit);
      effort += edit.added.length;
      for (const piece of nextToMove(broken, edit.added)) {
        longerChains(chain, piece).forEach(queue);
      }
    }
    return undefined;
  };
}

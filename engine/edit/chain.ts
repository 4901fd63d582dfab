import { unique } from '@chalkweek/contract/collections';
import type { Time } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import type { Violation } from '../rules/violation';
import { sameTime } from '../schoolIndex';
import { changesNothing } from './apply';
import { allow, type Allowed } from './drops';
import { brokenBy } from './judge';
import { editOf, type Move } from './moves';
import { covers, type Piece, pieceOf, timesOf } from './pieces';
import { isMovable, prospectsOf } from './places';
import type { Timetable } from './timetable';

/** As many as a person will read before agreeing to them. */
const MOST_MOVES = 6;
/** The search gives up once it has had the validator check this many moved lessons. */
const EFFORT = 600;
const MOST_COMPARED = 8;

interface Chain {
  moves: { piece: Piece; to: Time }[];
  /** The pieces that have moved, and those that are known to have to. */
  involved: Piece[];
}

function longerChains(
  timetable: Timetable,
  { moves, involved }: Chain,
  piece: Piece,
): Chain[] {
  const { people, places } = prospectsOf(timetable, piece);
  const taken = moves
    .filter(move =>
      [...prospectsOf(timetable, move.piece).people].some(one =>
        people.has(one),
      ),
    )
    .flatMap(move => timesOf(move.piece, move.to));
  const known = unique([...involved, piece]);
  const chains: Chain[] = [];
  for (const { to, displaced } of places) {
    const fresh = displaced.filter(other => !known.includes(other));
    if (known.length + fresh.length > MOST_MOVES) continue;
    if (taken.some(time => covers(piece, to, time))) continue;
    chains.push({
      moves: [...moves, { piece, to }],
      involved: [...known, ...fresh],
    });
  }
  // The last is tried first, and filling a period that was left makes no new gap.
  const fillsGap = ({ moves: all }: Chain) =>
    Number(known.some(({ start }) => sameTime(start, all[moves.length].to)));
  return chains.sort((a, b) => fillsGap(a) - fillsGap(b));
}

/** Of the violation that leaves the least choice, the pieces that could give way. */
function nextToMove(
  timetable: Timetable,
  broken: Violation[],
  moved: Lesson[],
) {
  const choices = broken.map(({ lessons }) =>
    unique(
      lessons
        .filter(lesson => !moved.includes(lesson))
        .map(lesson => pieceOf(timetable, lesson)),
    ).filter(piece => isMovable(timetable.index, piece)),
  );
  return choices.sort((a, b) => a.length - b.length)[0];
}

/**
 * Tries chains of moves that make room for the first one, shortest first. It
 * yields after every try, so that a caller can pause: the moves if they work.
 */
export function* tryChains(
  timetable: Timetable,
  first: Move,
): Generator<Move[] | undefined, undefined> {
  const byLength = Array.from({ length: MOST_MOVES + 1 }, (): Chain[] => []);
  const queue = (chain: Chain) => byLength[chain.involved.length].push(chain);
  longerChains(timetable, { moves: [], involved: [] }, first.piece)
    .filter(({ moves }) => first.to && sameTime(moves[0].to, first.to))
    .forEach(queue);

  for (let effort = 0; effort < EFFORT;) {
    const chain = byLength.find(chains => chains.length > 0)?.pop();
    if (!chain) return;
    const edit = editOf(timetable, chain.moves);
    const broken = brokenBy(timetable, edit);
    effort += edit.added.length;
    if (broken.length > 0) {
      for (const piece of nextToMove(timetable, broken, edit.added)) {
        longerChains(timetable, chain, piece).forEach(queue);
      }
    }
    yield broken.length > 0 || changesNothing(edit) ? undefined : chain.moves;
  }
}

/** Of the shortest chains found, the one with the best score. */
export function bestChain(
  timetable: Timetable,
  first: Move,
): Allowed | undefined {
  const found: Allowed[] = [];
  for (const moves of tryChains(timetable, first)) {
    if (!moves) continue;
    if (found.some(earlier => earlier.moves.length < moves.length)) break;
    found.push(allow(timetable, moves, editOf(timetable, moves)));
    if (found.length === MOST_COMPARED) break;
  }
  return found.sort((a, b) => a.change - b.change).at(0);
}

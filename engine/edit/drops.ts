import type { Edit } from '@chalkweek/contract/api/edits';
import type { Time } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { t } from '@chalkweek/contract/words';
import { namesOf } from '../names';
import { sameTime, type SchoolIndex, timeKey } from '../schoolIndex';
import { changesNothing } from './apply';
import { objectionTo, penaltyChange, refusalOf } from './judge';
import { editOf, type Move } from './moves';
import {
  covers,
  fitsAt,
  later,
  periodsOf,
  type Piece,
  pieceOf,
  timesOf,
} from './pieces';
import type { Timetable } from './timetable';
import { NOBODY } from './tray';

/** The held piece's move comes first. */
export interface Allowed {
  moves: Move[];
  edit: Edit;
  /** In the penalty: below 0 is better. */
  change: number;
}
export interface Refused {
  moves: Move[];
  reason(): string;
}
export type Drop = Allowed | Refused;

/** A double that lands across two doubles displaces both, and they a single each. */
const MOST_SWAPPED = 5;

const fills = (moves: Move[], time: Time) =>
  moves.some(({ piece, to }) => to && covers(piece, to, time));

/** Whether a lesson is another member of the piece's block, which it should join. */
function joins(
  { requirements }: SchoolIndex,
  { lessons }: Piece,
  { requirementId }: Lesson,
) {
  const blockId = requirements.get(requirementId)?.blockId;
  return (
    blockId !== undefined &&
    blockId === requirements.get(lessons[0].requirementId)?.blockId &&
    lessons.every(own => own.requirementId !== requirementId)
  );
}

/** The ways to put the shown lessons that these moves land on into the periods that they leave. */
function swapsAfter(
  timetable: Timetable,
  shown: readonly Lesson[],
  moves: Move[],
): Move[][] {
  const { index } = timetable;
  const [{ piece: held }] = moves;
  const under = shown.find(
    lesson =>
      fills(moves, lesson) &&
      !moves.some(({ piece }) => piece.lessons.includes(lesson)) &&
      !joins(index, held, lesson),
  );
  if (!under) return [moves];
  if (moves.length === MOST_SWAPPED) return [];

  const piece = pieceOf(timetable, under);
  const vacated = moves.flatMap(move => timesOf(move.piece, move.piece.start));
  const places = fitsAt(index, held, held.start)
    ? vacated
        .flatMap(time =>
          timesOf(piece, later(time, 1 - piece.length)).reverse(),
        )
        .filter(
          (start, nth, all) =>
            all.findIndex(other => sameTime(other, start)) === nth &&
            fitsAt(index, piece, start) &&
            !timesOf(piece, start).some(time => fills(moves, time)),
        )
    : [null];
  return places.flatMap(to =>
    swapsAfter(timetable, shown, [...moves, { piece, to }]),
  );
}

export function allow(
  timetable: Timetable,
  moves: Move[],
  edit: Edit,
): Allowed {
  return { moves, edit, change: penaltyChange(timetable, edit) };
}

function dropOf(
  timetable: Timetable,
  shown: readonly Lesson[],
  move: Move,
): Drop | undefined {
  const swaps = swapsAfter(timetable, shown, [move]).sort(
    (a, b) => a.length - b.length,
  );
  const refusals: Refused[] = [];
  for (const moves of swaps.length > 0 ? swaps : [[move]]) {
    const edit = editOf(timetable, moves);
    if (changesNothing(edit)) return undefined;
    const reason = objectionTo(timetable, edit);
    if (!reason) return allow(timetable, moves, edit);
    refusals.push({ moves, reason });
  }
  return refusals[0];
}

/**
 * What comes of dropping a piece on each period where that changes anything, by
 * `timeKey`. It swaps with the `shown` lessons there. `grip` is 1 for a double
 * held by its second half.
 */
export function dropsOf(
  timetable: Timetable,
  piece: Piece,
  shown: readonly Lesson[],
  grip = 0,
): Map<number, Drop> {
  const { index } = timetable;
  const drops = new Map<number, Drop>();
  for (const time of periodsOf(index)) {
    const starts = timesOf(piece, later(time, 1 - piece.length));
    if (grip === 0) starts.reverse();
    const to = starts.find(start => fitsAt(index, piece, start)) ?? time;
    const drop = dropOf(timetable, shown, { piece, to });
    if (drop) drops.set(timeKey(time), drop);
  }
  return drops;
}

/** Why a piece can go nowhere at all: it is locked, fixed or has no teacher. */
export function whyStuck(
  timetable: Timetable,
  piece: Piece,
): string | undefined {
  const unstaffed = piece.lessons.find(({ teacherId }) => teacherId === NOBODY);
  if (!unstaffed)
    return refusalOf(timetable, editOf(timetable, [{ piece, to: null }]));
  return t('grid.refused.unstaffed', {
    lesson: namesOf(timetable.index).requirement(unstaffed.requirementId),
  });
}

import { unique } from '@chalkweek/contract/collections';
import type { Time } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { type Piece, pieceOf } from '@chalkweek/engine/edit/pieces';
import type { Waiting } from '@chalkweek/engine/edit/tray';
import { useState } from 'react';
import type { Grid } from '../useGrid';

export interface Held {
  piece: Piece;
  /** The period by which it was picked up, unless that was from the tray. */
  time?: Time;
  /** Those of its lessons that the user pointed at. */
  face: Lesson[];
}

/** The piece in hand. It is found afresh in each timetable, and let go if it has moved. */
export function useHeld({ timetable, shownAt }: Grid, tray: Waiting[]) {
  const [picked, setPicked] = useState<{ key: string; time?: Time }>();
  const piecesAt = (time: Time) =>
    unique(shownAt(time).map(lesson => pieceOf(timetable, lesson)));

  const time = picked?.time;
  const candidates = time ? piecesAt(time) : tray.map(waiting => waiting.piece);
  const piece = candidates.find(({ key }) => key === picked?.key);
  const held: Held | undefined = piece && {
    piece,
    time,
    face: piece.lessons.filter(
      lesson => !time || shownAt(time).includes(lesson),
    ),
  };

  return {
    held,
    piecesAt,
    hold: (next?: Piece, at?: Time) =>
      setPicked(next && { key: next.key, time: at }),
  };
}

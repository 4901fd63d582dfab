import type { Edit } from '@chalkweek/contract/api/edits';
import type { Time } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { amended } from '@chalkweek/engine/edit/amend';
import { bestChain } from '@chalkweek/engine/edit/chain';
import type { Allowed } from '@chalkweek/engine/edit/drops';
import { editOf } from '@chalkweek/engine/edit/moves';
import { covers, type Piece } from '@chalkweek/engine/edit/pieces';
import { trayOf } from '@chalkweek/engine/edit/tray';
import { sameTime } from '@chalkweek/engine/schoolIndex';
import { useMemo } from 'react';
import type { Grid } from '../useGrid';
import { useDrops } from './useDrops';
import { useEdits } from './useEdits';
import { useHeld } from './useHeld';
import { describeDrop, nameOf } from './wording';

export type Editor = ReturnType<typeof useEditor>;

/** All that can be done to a draft, whether by drag, tap or key. */
export function useEditor(versionId: string, grid: Grid) {
  const { timetable, names } = grid;
  const tray = useMemo(() => trayOf(timetable), [timetable]);
  const { held, hold, piecesAt } = useHeld(grid, tray);
  const { stuck, verdictAt } = useDrops(grid, held);
  const { report, ...edits } = useEdits(versionId, timetable);
  const placed = held?.piece.isMissing ? undefined : held?.piece;
  const heldName = held ? nameOf(names, held.piece, held.face[0]) : '';
  const isLocked = !!placed?.lessons.some(lesson => lesson.locked);

  /** With no piece, puts down the one in hand. */
  function pickUp(piece?: Piece, time?: Time) {
    report(undefined);
    hold(piece, time);
    if (piece && !time) {
      grid.follow(
        piece.lessons[0],
        grid.view === 'teacher' ? 'teacher' : 'class',
      );
    }
  }

  function moveHeld(edit: Edit, done: string) {
    const message = edits.attempt(edit, done);
    if (message) {
      report({ message, isRefusal: true });
    } else {
      hold(undefined);
    }
  }

  function dropAt(time: Time) {
    const verdict = verdictAt(time);
    if (verdict && 'edit' in verdict) {
      moveHeld(verdict.edit, describeDrop(names, verdict));
    } else if (verdict) {
      report({
        message: verdict.reason(),
        isRefusal: true,
        chain: bestChain(timetable, verdict.moves[0]),
      });
    } else if (stuck && !(held?.time && sameTime(held.time, time))) {
      report({ message: stuck, isRefusal: true });
    }
  }

  function press(time: Time) {
    if (
      held &&
      verdictAt(time) &&
      !covers(held.piece, held.piece.start, time)
    ) {
      return dropAt(time);
    }
    // Where lessons clash, each press picks up the next, and the last puts it down.
    const pieces = piecesAt(time);
    pickUp(pieces.at(held ? pieces.indexOf(held.piece) + 1 : 0), time);
  }

  function park() {
    if (placed) {
      moveHeld(
        editOf(timetable, [{ piece: placed, to: null }]),
        t('grid.done.parked', { lesson: heldName }),
      );
    }
  }

  function toggleLock() {
    if (placed) {
      edits.attempt(
        amended(placed.lessons, { locked: !isLocked }),
        t(isLocked ? 'grid.done.unlocked' : 'grid.done.locked', {
          lesson: heldName,
        }),
      );
    }
  }

  return {
    ...edits,
    tray,
    held,
    heldName,
    isLocked,
    stuck,
    verdictAt,
    piecesAt,
    pickUp,
    press,
    dropAt,
    park,
    toggleLock,
    makeChain: (chain: Allowed) =>
      moveHeld(chain.edit, describeDrop(names, chain, true)),
  };
}

import type { Time } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { tryChains } from '@chalkweek/engine/edit/chain';
import { type Drop, dropsOf, whyStuck } from '@chalkweek/engine/edit/drops';
import type { Timetable } from '@chalkweek/engine/edit/timetable';
import { timeKey } from '@chalkweek/engine/schoolIndex';
import { useEffect, useMemo, useState } from 'react';
import { useOnline } from '../../../hooks/useOnline';
import type { Grid } from '../useGrid';
import type { Held } from './useHeld';

const SLICE_MS = 8;
/** Lets the verdicts be drawn before the search for chains starts. */
const HEAD_START_MS = 50;

/** A refused drop may work as the first of this many moves. */
export type Verdict = Drop & { chainLength?: number };

function* measureChains(timetable: Timetable, drops: Iterable<Drop>) {
  const lengths = new Map<Drop, number>();
  for (const drop of drops) {
    for (const moves of 'reason' in drop
      ? tryChains(timetable, drop.moves[0])
      : []) {
      if (moves) {
        lengths.set(drop, moves.length);
        break;
      }
      yield;
    }
  }
  return lengths;
}

/** What would come of dropping the held piece on each period. */
export function useDrops({ timetable, shown }: Grid, held: Held | undefined) {
  const isOnline = useOnline();
  const [chainLengths, setChainLengths] = useState<Map<Drop, number>>();
  const piece = held?.piece;
  const grip = held?.time
    ? held.time.slotIndex - held.piece.start.slotIndex
    : 0;

  const { stuck, drops } = useMemo(() => {
    if (!piece) {
      return {};
    }
    const why = isOnline
      ? whyStuck(timetable, piece)
      : t('common.errors.offline');
    return why
      ? { stuck: why }
      : { drops: dropsOf(timetable, piece, shown, grip) };
  }, [timetable, shown, piece, grip, isOnline]);

  // Chains take longer to find, so they follow in slices that leave a drag smooth.
  useEffect(() => {
    if (!drops) {
      return;
    }
    const search = measureChains(timetable, drops.values());
    let timer = setTimeout(function searchSlice() {
      const until = Date.now() + SLICE_MS;
      let step = search.next();
      while (!step.done && Date.now() < until) {
        step = search.next();
      }
      if (step.done) {
        setChainLengths(step.value);
      } else {
        timer = setTimeout(searchSlice);
      }
    }, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [timetable, drops]);

  function verdictAt(time: Time): Verdict | undefined {
    const drop = drops?.get(timeKey(time));
    return drop && { ...drop, chainLength: chainLengths?.get(drop) };
  }

  return { stuck, verdictAt };
}

import type { Time } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { chainFinder } from '@chalkweek/engine/edit/chain';
import {
  type Allowed,
  type Drop,
  dropsOf,
  whyStuck,
} from '@chalkweek/engine/edit/drops';
import { timeKey } from '@chalkweek/engine/schoolIndex';
import { useEffect, useMemo, useState } from 'react';
import { useOnline } from '../../../hooks/useOnline';
import type { Grid } from '../useGrid';
import type { Held } from './useHeld';

const SLICE_MS = 10;

/** A refused drop may come with a chain of moves that would work. */
export type Verdict = Drop & { chain?: Allowed };

/** What would come of dropping the held piece on each period. */
export function useDrops({ timetable, shown }: Grid, held: Held | undefined) {
  const isOnline = useOnline();
  const piece = held?.piece;
  const grip = held?.time
    ? held.time.slotIndex - held.piece.start.slotIndex
    : 0;

  const { stuck, drops, withChain } = useMemo(() => {
    const why = isOnline
      ? piece && whyStuck(timetable, piece)
      : t('common.errors.offline');
    const findChain = chainFinder(timetable);
    return {
      stuck: why,
      drops: piece && !why ? dropsOf(timetable, piece, shown, grip) : undefined,
      withChain(drop: Drop): Verdict {
        const [move] = drop.moves;
        return 'reason' in drop && move.to
          ? { ...drop, chain: findChain(move.piece, move.to) }
          : drop;
      },
    };
  }, [timetable, shown, piece, grip, isOnline]);

  // Chains take longer to find, so they follow in slices that leave a drag smooth.
  const [searched, setSearched] = useState<Map<Drop, Verdict>>();
  useEffect(() => {
    const waiting = [...(drops?.values() ?? [])];
    const found = new Map<Drop, Verdict>();
    let timer =
      waiting.length > 0 ? setTimeout(searchSlice, SLICE_MS) : undefined;
    function searchSlice() {
      const until = Date.now() + SLICE_MS;
      for (let drop = waiting.pop(); drop; drop = waiting.pop()) {
        found.set(drop, withChain(drop));
        if (Date.now() > until) {
          timer = setTimeout(searchSlice);
          return;
        }
      }
      setSearched(found);
    }
    return () => clearTimeout(timer);
  }, [drops, withChain]);

  return {
    stuck,
    /** Unless `thorough`, a chain is missing until the search has got to it. */
    verdictAt(time: Time, thorough = false): Verdict | undefined {
      const drop = drops?.get(timeKey(time));
      return (
        drop && (searched?.get(drop) ?? (thorough ? withChain(drop) : drop))
      );
    },
  };
}

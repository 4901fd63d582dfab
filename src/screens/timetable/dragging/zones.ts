import type { Time } from '@chalkweek/contract/school';
import type { Piece } from '@chalkweek/engine/edit/pieces';
import { timeKey } from '@chalkweek/engine/schoolIndex';
import { createRef } from 'react';
import type { View } from 'react-native';

export interface Point {
  x: number;
  y: number;
}

/** Where a drag can start or end. */
type Zone =
  | { kind: 'period'; time: Time }
  | { kind: 'waiting'; piece: Piece }
  | { kind: 'tray' };

export type Zones = ReturnType<typeof createZones>;

function holds(view: View | null, { x, y }: Point) {
  const box = view?.getBoundingClientRect();
  return (
    !!box && x >= box.left && x <= box.right && y >= box.top && y <= box.bottom
  );
}

/** Keeps track of the views that are zones. It measures them when asked, as they scroll. */
export function createZones() {
  const drawn = new Map<string | number, { zone: Zone; view: View }>();
  const windowRef = createRef<View>();
  const refFor = (key: string | number, zone: Zone) => (view: View | null) => {
    if (view) {
      drawn.set(key, { zone, view });
    } else {
      drawn.delete(key);
    }
  };
  return {
    /** The window through which the periods are seen. */
    windowRef,
    periodRef: (time: Time) => refFor(timeKey(time), { kind: 'period', time }),
    waitingRef: (piece: Piece) => refFor(piece.key, { kind: 'waiting', piece }),
    trayRef: (name: 'strip' | 'button') => refFor(name, { kind: 'tray' }),
    viewAt: (time: Time) => drawn.get(timeKey(time))?.view,
    zoneAt(point: Point): Zone | undefined {
      const isOnPeriods = holds(windowRef.current, point);
      const hits = [...drawn.values()]
        .filter(
          ({ zone, view }) =>
            (zone.kind === 'period') === isOnPeriods && holds(view, point),
        )
        .map(({ zone }) => zone);
      return hits.find(({ kind }) => kind === 'waiting') ?? hits[0];
    },
  };
}

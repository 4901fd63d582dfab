import { useEffect, useState } from 'react';
import { createStore, useStore } from '../../utils/store';
import { ConfirmHost } from './ConfirmHost';
import { ToastHost } from './ToastHost';

const mountedLayers = createStore<number[]>([]);
let lastLayer = 0;

/** Toasts and questions. A sheet hides all that is outside it, so each has its own, and only the top one draws. */
export function Overlays({ inSheet }: { inSheet?: boolean }) {
  const [layer] = useState(() => (inSheet ? ++lastLayer : 0));
  useEffect(() => {
    mountedLayers.set([...mountedLayers.get(), layer]);
    return () =>
      mountedLayers.set(mountedLayers.get().filter(other => other !== layer));
  }, [layer]);

  if (Math.max(...useStore(mountedLayers)) !== layer) {
    return null;
  }
  return (
    <>
      <ToastHost />
      <ConfirmHost />
    </>
  );
}

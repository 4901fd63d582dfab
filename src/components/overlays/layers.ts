import { useEffect, useState } from 'react';
import { createStore, useStore } from '../../utils/store';

/** Makes a hook that stacks its callers, the latest on top, and tells each whether it is covered. */
export function createLayers() {
  const mounted = createStore<number[]>([]);
  let last = 0;
  return function useIsCovered({ isGround = false } = {}) {
    const [layer] = useState(() => (isGround ? 0 : ++last));
    useEffect(() => {
      mounted.set([...mounted.get(), layer]);
      return () => mounted.set(mounted.get().filter(other => other !== layer));
    }, [layer]);
    return useStore(mounted).some(other => other > layer);
  };
}

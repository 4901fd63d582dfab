import { type RefObject, useEffect } from 'react';
import type { View } from 'react-native';

/** A browser would take a finger that is dragging and scroll the page with it. */
export function useScrollLock(
  surface: RefObject<View | null>,
  isLocked: RefObject<boolean>,
) {
  useEffect(() => {
    const element: unknown = surface.current;
    if (element instanceof HTMLElement) {
      const hold = (event: Event) => isLocked.current && event.preventDefault();
      element.addEventListener('touchmove', hold, { passive: false });
      return () => element.removeEventListener('touchmove', hold);
    }
  }, [surface, isLocked]);
}

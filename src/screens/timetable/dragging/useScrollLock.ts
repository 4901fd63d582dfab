import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone, Gesture Handler itself keeps a drag from scrolling the page. */
export function useScrollLock(
  _surface: RefObject<View | null>,
  _isLocked: RefObject<boolean>,
) {}

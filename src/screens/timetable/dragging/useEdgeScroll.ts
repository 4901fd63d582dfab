import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import type { Point } from './zones';

const EDGE = 24;
const STEP = 8;

/** Scrolls the periods while a drag rests at the top or bottom of their window. */
export function useEdgeScroll(windowRef: RefObject<View | null>) {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const frame = useRef(0);
  useEffect(() => () => cancelAnimationFrame(frame.current), []);

  function follow(point: Point | undefined) {
    cancelAnimationFrame(frame.current);
    const box = windowRef.current?.getBoundingClientRect();
    if (!point || !box) {
      return;
    }
    const isNear = (edge: number) => Number(Math.abs(point.y - edge) < EDGE);
    const direction = isNear(box.bottom) - isNear(box.top);
    if (direction !== 0) {
      ref.current?.scrollTo({
        y: Math.max(0, offset.current + direction * STEP),
        animated: false,
      });
      frame.current = requestAnimationFrame(() => follow(point));
    }
  }

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    offset.current = nativeEvent.contentOffset.y;
  };
  return { follow, scrolling: { ref, onScroll, scrollEventThrottle: 1 } };
}

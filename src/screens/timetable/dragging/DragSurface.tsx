import {
  type ReactNode,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useScrollLock } from './useScrollLock';
import type { Point } from './zones';

/** A finger that moves sooner than this is scrolling. */
const HOLD_MS = 350;
const MOUSE_SLACK = 6;
const GHOST_WIDTH = 168;
/** Keeps the ghost clear of the pointer, and of the verdict under it. */
const GHOST_LIFT = 76;

/** Points are in the window. */
interface Props {
  onPointerDown: () => void;
  /** Says whether there is anything to drag. */
  onLift: (point: Point) => boolean;
  onMove: (point: Point) => void;
  /** There is no point if the system broke the drag off. */
  onRelease: (point: Point | undefined) => void;
  /** Follows the pointer. */
  ghost: ReactNode;
  children: ReactNode;
}

export function DragSurface({ ghost, children, ...handlers }: Props) {
  const surface = useRef<View>(null);
  const latest = useRef(handlers);
  const isCarrying = useRef(false);
  const [showsGhost, setShowsGhost] = useState(false);
  const origin = useSharedValue({ x: 0, y: 0 });
  const pointer = useSharedValue({ x: 0, y: 0 });
  useScrollLock(surface, isCarrying);
  useLayoutEffect(() => {
    latest.current = handlers;
  });

  const gesture = useMemo(() => {
    const inWindow = ({ x, y }: Point) => {
      const box = surface.current?.getBoundingClientRect();
      return { x: x + (box?.left ?? 0), y: y + (box?.top ?? 0) };
    };
    const carry = (carrying: boolean) => {
      isCarrying.current = carrying;
      setShowsGhost(carrying);
    };
    const press = () => latest.current.onPointerDown();
    const lift = (point: Point) =>
      carry(latest.current.onLift(inWindow(point)));
    const move = (point: Point) =>
      isCarrying.current && latest.current.onMove(inWindow(point));
    const release = (point: Point, isDrop: boolean) => {
      if (isCarrying.current) {
        carry(false);
        latest.current.onRelease(isDrop ? inWindow(point) : undefined);
      }
    };

    const panBy = (pointerTypes: PointerType[]) =>
      Gesture.Pan()
        .maxPointers(1)
        .onTouchesDown(({ pointerType }, manager) => {
          scheduleOnRN(press);
          if (!pointerTypes.includes(pointerType)) {
            manager.fail();
          }
        })
        .onBegin(({ x, y }) => origin.set({ x, y }))
        .onStart(({ x, y }) => {
          pointer.set({ x, y });
          scheduleOnRN(lift, origin.get());
        })
        .onUpdate(({ x, y }) => {
          pointer.set({ x, y });
          scheduleOnRN(move, { x, y });
        })
        .onEnd(({ x, y }, isDrop) => scheduleOnRN(release, { x, y }, isDrop));

    return Gesture.Race(
      panBy([PointerType.MOUSE])
        .minDistance(MOUSE_SLACK)
        .activeCursor('grabbing'),
      panBy([PointerType.TOUCH, PointerType.STYLUS]).activateAfterLongPress(
        HOLD_MS,
      ),
    );
  }, [origin, pointer]);

  const following = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - GHOST_WIDTH / 2 },
      { translateY: pointer.get().y - GHOST_LIFT },
      { rotate: '-2deg' },
    ],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={styles.surface}>
        <View ref={surface} collapsable={false} style={styles.surface}>
          {children}
        </View>
        <Animated.View
          aria-hidden
          testID="drag-ghost"
          style={[styles.ghost, following]}
        >
          {showsGhost && ghost}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  ghost: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: GHOST_WIDTH,
    pointerEvents: 'none',
  },
});

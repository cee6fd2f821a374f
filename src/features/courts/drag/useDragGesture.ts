import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ViewInstance } from 'react-native';
import { GestureStateManager, type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '@/utils/haptics';

import { type BoardLocation, canSwap, getMemberId, isSameLocation } from '../board';
import { useEditor } from '../EditorContext';
import type { DragState } from './DragContext';
import { DragLayout } from './DragLayout';
import type { Point } from './geometry';

/** A touch that moves sooner scrolls the list. */
const longPressMs = 200;
/** A long press that moves less is a tap, and does not auto-scroll. */
const minDragDistance = 12;
/** Limits the scroll step after a dropped frame. */
const maxFrameMs = 50;

interface DragGesture {
  gesture: PanGesture;
  /** Relative to the view of `areaRef`. */
  pointer: SharedValue<Point>;
  dragState: DragState;
}

/** One gesture serves the whole area, because a chip's own would end when its row is recycled. */
export function useDragGesture(areaRef: RefObject<ViewInstance | null>): DragGesture {
  const { state, dispatch } = useEditor();
  const [layout] = useState(() => new DragLayout());
  const [source, setSource] = useState<BoardLocation | null>(null);
  const [target, setTarget] = useState<BoardLocation | null>(null);
  const touchedLocation = useRef<BoardLocation | null>(null);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const hasMoved = useSharedValue(false);

  function convertToRootPoint({ x, y }: Point): Point {
    const { left = 0, top = 0 } = areaRef.current?.getBoundingClientRect() ?? {};
    return { x: left + x, y: top + y };
  }

  function findTarget(point: Point): BoardLocation | null {
    const origin = touchedLocation.current;
    const location = layout.findLocation(convertToRootPoint(point));
    return origin && location && canSwap(state.board, origin, location) ? location : null;
  }

  function beginTouch(point: Point, handlerTag: number): void {
    const location = layout.findLocation(convertToRootPoint(point));
    const hasPlayer = location !== null && getMemberId(state.board, location) !== null;
    touchedLocation.current = hasPlayer ? location : null;
    // Otherwise a finger that rests between the chips would block scrolling and buttons.
    if (!hasPlayer) GestureStateManager.fail(handlerTag);
  }

  function startDrag(): void {
    setSource(touchedLocation.current);
    if (touchedLocation.current) playSelectionHaptic();
  }

  function endDrag(point: Point, isCanceled: boolean): void {
    const origin = touchedLocation.current;
    setSource(null);
    setTarget(null);
    if (!origin || isCanceled) return;

    const destination = findTarget(point);
    if (destination) {
      playSelectionHaptic();
      dispatch({ type: 'playerDropped', source: origin, target: destination });
    } else if (!hasMoved.get()) {
      dispatch({ type: 'locationPressed', location: origin });
    }
  }

  const trackPointer = useEffectEvent((elapsedMs: number) => {
    const point = pointer.get();
    if (hasMoved.get()) layout.scrollNearEdge(convertToRootPoint(point), elapsedMs);
    const location = findTarget(point);
    if (isSameLocation(location, target)) return;
    setTarget(location);
    if (location) playSelectionHaptic();
  });

  // Runs on every frame, because the list also scrolls under a finger that holds still.
  useEffect(() => {
    if (!source) return;
    let previousTime: number | undefined;
    let frameId = requestAnimationFrame(function handleFrame(time) {
      trackPointer(Math.min(maxFrameMs, time - (previousTime ?? time)));
      previousTime = time;
      frameId = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [source]);

  const gesture = usePanGesture({
    activateAfterLongPress: longPressMs,
    maxPointers: 1,
    onBegin: ({ x, y, handlerTag }) => {
      scheduleOnRN(beginTouch, { x, y }, handlerTag);
    },
    onActivate: ({ x, y }) => {
      pointer.set({ x, y });
      hasMoved.set(false);
      scheduleOnRN(startDrag);
    },
    onUpdate: ({ x, y, translationX, translationY }) => {
      pointer.set({ x, y });
      if (Math.hypot(translationX, translationY) >= minDragDistance) hasMoved.set(true);
    },
    onDeactivate: ({ x, y, canceled }) => {
      scheduleOnRN(endDrag, { x, y }, canceled);
    },
  });

  return { gesture, pointer, dragState: { layout, source, target } };
}

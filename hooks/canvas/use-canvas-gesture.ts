import { useLayoutEffect, useRef, useState } from 'react';
import { Gesture, State } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { followTouches, convertToContentPoint, type ViewportLimits } from '@/core/canvas/viewport';
import type { Drag, DragPreview, Viewport } from '@/types/canvas';
import type { Point } from '@/types/geometry';

/** Points are in content coordinates; `scale` is view points per content unit. */
export interface CanvasHandlers {
  onTap?: (point: Point, scale: number) => void;
  /** Called at every touch-down, so it must have no side effects. Null lets the finger pan. */
  findDrag?: (point: Point, scale: number) => Drag | null;
  /** One finger has started to pan from `point`. */
  onPanStart?: (point: Point, scale: number) => void;
}

interface GestureOptions {
  handlers: CanvasHandlers;
  liveViewport: SharedValue<Viewport>;
  limits: SharedValue<ViewportLimits | null>;
  commitViewport: (viewport: Viewport) => void;
}

/** `navigating` covers pan and pinch, and lasts until every finger has lifted. */
type TouchPhase = 'idle' | 'pressed' | 'dragging' | 'navigating';

/** The maximum movement of a tap, in view points. */
const TAP_SLOP = 7;

/**
 * One state machine on the UI thread for tap, drag, pan and pinch, so they exclude each other by
 * construction. The JavaScript thread is called only when a phase starts or ends.
 */
export function useCanvasGesture({
  handlers,
  liveViewport,
  limits,
  commitViewport,
}: GestureOptions) {
  const phase = useSharedValue<TouchPhase>('idle');
  const press = useSharedValue({ id: 0, x: 0, y: 0 });
  const previousTouches = useSharedValue<Point[]>([]);
  const dragOffset = useSharedValue<Point>({ x: 0, y: 0 });
  const dragTrail = useSharedValue<Point[]>([]);
  const { hitTest, dragPreview, callbacks } = useGestureCallbacks(handlers);
  const { runHitTest, reportTap, reportPanStart, startDrag, dropDrag, cancelDrag } = callbacks;

  const moveDrag = (touch: Point) => {
    'worklet';
    const viewport = liveViewport.get();
    const { x, y } = press.get();
    dragOffset.set({ x: (touch.x - x) / viewport.scale, y: (touch.y - y) / viewport.scale });
    if (hitTest.get().hasTrail)
      dragTrail.set([...dragTrail.get(), convertToContentPoint(viewport, touch)]);
  };

  const leavePressedPhase = () => {
    'worklet';
    const viewport = liveViewport.get();
    const origin = convertToContentPoint(viewport, press.get());
    if (hitTest.get().isDraggable) {
      phase.set('dragging');
      dragTrail.set(hitTest.get().hasTrail ? [origin] : []);
      scheduleOnRN(startDrag);
    } else {
      phase.set('navigating');
      scheduleOnRN(reportPanStart, origin, viewport.scale);
    }
  };

  const isWithinTapSlop = (touch: Point) => {
    'worklet';
    return Math.hypot(touch.x - press.get().x, touch.y - press.get().y) <= TAP_SLOP;
  };

  const gesture = Gesture.Manual()
    .onTouchesDown(({ allTouches, numberOfTouches }) => {
      'worklet';
      const touch = allTouches[0];
      previousTouches.set(allTouches);
      if (touch && numberOfTouches === 1) {
        const id = press.get().id + 1;
        const viewport = liveViewport.get();
        press.set({ id, x: touch.x, y: touch.y });
        phase.set('pressed');
        scheduleOnRN(runHitTest, id, convertToContentPoint(viewport, touch), viewport.scale);
        return;
      }
      if (phase.get() === 'dragging') scheduleOnRN(cancelDrag);
      phase.set('navigating');
    })
    .onTouchesMove(({ allTouches, state }, stateManager) => {
      'worklet';
      const touch = allTouches[0];
      const currentLimits = limits.get();
      if (!touch || !currentLimits || phase.get() === 'idle') return;
      // Activation keeps an enclosing ScrollView from taking the touch.
      if (state !== State.ACTIVE) stateManager.activate();
      if (phase.get() === 'pressed') {
        const isHitTestPending = hitTest.get().pressId !== press.get().id;
        if (isHitTestPending || isWithinTapSlop(touch)) return;
        leavePressedPhase();
      }
      if (phase.get() === 'dragging') {
        moveDrag(touch);
        return;
      }
      const previous = previousTouches.get();
      if (previous.length === allTouches.length) {
        liveViewport.set(followTouches(liveViewport.get(), previous, allTouches, currentLimits));
      }
      previousTouches.set(allTouches);
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, stateManager) => {
      'worklet';
      const touch = changedTouches[0];
      previousTouches.set([]);
      if (!touch || numberOfTouches > 0) return;
      const viewport = liveViewport.get();
      if (phase.get() === 'pressed' && isWithinTapSlop(touch)) {
        scheduleOnRN(reportTap, convertToContentPoint(viewport, press.get()), viewport.scale);
      } else if (phase.get() === 'dragging') {
        phase.set('idle');
        scheduleOnRN(dropDrag, dragOffset.get(), dragTrail.get());
      }
      stateManager.end();
    })
    .onTouchesCancelled((_event, stateManager) => {
      'worklet';
      stateManager.fail();
    })
    .onFinalize(() => {
      'worklet';
      if (phase.get() === 'dragging') scheduleOnRN(cancelDrag);
      if (phase.get() === 'navigating') scheduleOnRN(commitViewport, { ...liveViewport.get() });
      phase.set('idle');
    });

  return { gesture, dragPreview, dragOffset, dragTrail };
}

/** The JavaScript-thread half. `callbacks` keeps its identity, so the gesture is attached once. */
function useGestureCallbacks(handlers: CanvasHandlers) {
  const hitTest = useSharedValue({ pressId: 0, isDraggable: false, hasTrail: false });
  const [dragPreview, setDragPreview] = useState<DragPreview | null>(null);
  const dragRef = useRef<Drag | null>(null);
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  const callbacks = {
    runHitTest: (pressId: number, point: Point, scale: number) => {
      const drag = handlersRef.current.findDrag?.(point, scale) ?? null;
      dragRef.current = drag;
      hitTest.set({ pressId, isDraggable: !!drag, hasTrail: !!drag?.preview.hasTrail });
    },
    reportTap: (point: Point, scale: number) => handlersRef.current.onTap?.(point, scale),
    reportPanStart: (point: Point, scale: number) => handlersRef.current.onPanStart?.(point, scale),
    startDrag: () => setDragPreview(dragRef.current?.preview ?? null),
    cancelDrag: () => setDragPreview(null),
    dropDrag: (offset: Point, trail: Point[]) => {
      setDragPreview(null);
      dragRef.current?.onDrop(offset, trail);
    },
  };

  return { hitTest, dragPreview, callbacks };
}

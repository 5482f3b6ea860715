import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import {
  fitViewport,
  getRevealOffset,
  moveViewport,
  convertToViewPoint,
  convertToViewRect,
  type ViewportLimits,
} from '@/core/canvas/viewport';
import { getRectCentre, inflateRect } from '@/core/geometry/rect';
import { useServices } from '@/hooks/use-app-context';
import type { ViewFrame, Viewport } from '@/types/canvas';
import type { Point, Rect, Size } from '@/types/geometry';

/** `coveredHeight` is the part of the view, from its bottom edge, that another view covers. */
export interface ViewportCommands {
  zoomByFactor: (zoomFactor: number) => void;
  fitContent: () => void;
  fitRect: (rect: Rect) => void;
  /** Like `fitRect`, but does not count as the user's zoom. */
  previewRect: (rect: Rect, coveredHeight: number) => void;
  /** Like `fitContent`, but does nothing once the user has panned or zoomed. */
  refitContent: () => void;
  centreOnPoint: (point: Point, coveredHeight?: number) => void;
  /** Pans by the minimum offset that moves `rect` into the uncovered area. */
  revealRect: (rect: Rect, coveredHeight?: number) => void;
}

/** Relative to the scale at which the content fits the view. */
const MIN_ZOOM = 0.5;
const MAX_ZOOM = 64;
const REVEAL_MARGIN = 8;
const MIN_UNCOVERED_HEIGHT = 64;
const TRANSITION_MS = 180;
const WHEEL_COMMIT_DELAY_MS = 120;

/**
 * `liveViewport` changes on every frame of a gesture. `frame` is the React state that the content
 * is drawn for, and changes only when a gesture ends.
 */
export function useViewport(contentRect: Rect, viewRef: RefObject<View | null>) {
  const { hardwareInput } = useServices();
  const liveViewport = useSharedValue<Viewport>({ x: 0, y: 0, scale: 1 });
  const limits = useSharedValue<ViewportLimits | null>(null);
  const [frame, setFrame] = useState<ViewFrame | null>(null);
  const isFitted = useRef(true);
  const size = frame?.size;
  const { x, y, width, height } = contentRect;

  useEffect(() => {
    if (size) limits.set(getLimits({ x, y, width, height }, size));
  }, [limits, size, x, y, width, height]);

  const commitViewport = (viewport: Viewport) => {
    isFitted.current = false;
    setFrame((current) => current && { ...current, viewport });
  };

  const animateViewport = (viewport: Viewport) => {
    liveViewport.set(withTiming(viewport, { duration: TRANSITION_MS }));
    commitViewport(viewport);
  };

  const resizeView = (newSize: Size) => {
    // A screen that is covered by another one may report an empty layout.
    if (newSize.width === 0 || newSize.height === 0) return;
    if (newSize.width === size?.width && newSize.height === size.height) return;
    const viewport =
      frame && !isFitted.current
        ? { ...frame.viewport, x: frame.viewport.x + (newSize.width - frame.size.width) / 2 }
        : fitViewport(contentRect, newSize);
    liveViewport.set(viewport);
    setFrame({ viewport, size: newSize });
  };

  const moveContent = (from: Point, to: Point, zoomFactor: number) => {
    if (!frame) return;
    const frameLimits = getLimits(contentRect, frame.size);
    animateViewport(moveViewport(frame.viewport, from, to, zoomFactor, frameLimits));
  };

  const centreOnPoint = (point: Point, coveredHeight = 0) => {
    if (!frame) return;
    const centre = getRectCentre(getUncoveredRect(frame.size, coveredHeight));
    moveContent(convertToViewPoint(frame.viewport, point), centre, 1);
  };

  const fitRect = (rect: Rect, coveredHeight = 0) => {
    if (size) animateViewport(fitViewport(rect, getUncoveredRect(size, coveredHeight)));
  };

  const fitContent = () => {
    fitRect(contentRect);
    isFitted.current = true;
  };

  const commands: ViewportCommands = {
    centreOnPoint,
    revealRect: (rect, coveredHeight = 0) => {
      if (!frame) return;
      const area = inflateRect(getUncoveredRect(frame.size, coveredHeight), -REVEAL_MARGIN);
      const offset = getRevealOffset(convertToViewRect(frame.viewport, rect), area);
      if (offset.x !== 0 || offset.y !== 0) moveContent({ x: 0, y: 0 }, offset, 1);
    },
    zoomByFactor: (zoomFactor) => {
      if (!size) return;
      const centre = getRectCentre(getUncoveredRect(size, 0));
      moveContent(centre, centre, zoomFactor);
    },
    fitContent,
    fitRect,
    previewRect: (rect, coveredHeight) => {
      const wasFitted = isFitted.current;
      fitRect(rect, coveredHeight);
      isFitted.current = wasFitted;
    },
    refitContent: () => {
      if (isFitted.current) fitContent();
    },
  };

  const zoomByWheel = useEffectEvent((zoomFactor: number, focalPoint: Point) => {
    if (!size) return;
    const wheelLimits = getLimits(contentRect, size);
    liveViewport.set(
      moveViewport(liveViewport.get(), focalPoint, focalPoint, zoomFactor, wheelLimits),
    );
  });
  const commitLiveViewport = useEffectEvent(() => commitViewport({ ...liveViewport.get() }));

  useEffect(() => {
    if (!viewRef.current) return;
    let commitTimeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = hardwareInput.subscribeToWheel(viewRef.current, (factor, focalPoint) => {
      zoomByWheel(factor, focalPoint);
      clearTimeout(commitTimeout);
      commitTimeout = setTimeout(() => commitLiveViewport(), WHEEL_COMMIT_DELAY_MS);
    });
    return () => {
      clearTimeout(commitTimeout);
      unsubscribe();
    };
  }, [hardwareInput, viewRef]);

  return { frame, liveViewport, limits, commands, commitViewport, resizeView };
}

function getLimits(contentRect: Rect, viewSize: Size): ViewportLimits {
  const { scale } = fitViewport(contentRect, viewSize);
  return { contentRect, viewSize, minScale: scale * MIN_ZOOM, maxScale: scale * MAX_ZOOM };
}

function getUncoveredRect({ width, height }: Size, coveredHeight: number): Rect {
  return { x: 0, y: 0, width, height: Math.max(height - coveredHeight, MIN_UNCOVERED_HEIGHT) };
}

import type { Page } from '@playwright/test';

import { interpolatePoint } from '@/core/geometry/point';
import type { Point } from '@/types/geometry';

const DEFAULT_STEP_COUNT = 10;
/** A finger that lifts while moving starts a fling, and Chromium drops the tap that cancels it. */
const LIFT_DELAY_MS = 100;

function waitForFrame(page: Page): Promise<unknown> {
  return page.evaluate('new Promise(requestAnimationFrame)');
}

/** Multi-touch input in page coordinates. Playwright's own touchscreen can only tap. */
export async function connectTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  return {
    pressFingers: (points: Point[]) => dispatchTouches('touchStart', points),
    moveFingers: (points: Point[]) => dispatchTouches('touchMove', points),
    liftFingers: () => dispatchTouches('touchEnd', []),
  };
}

interface GestureOptions {
  stepCount?: number;
  /** Delay between touching down and moving, for a long press. */
  holdMs?: number;
  /** Runs while the fingers are still down at their last positions. */
  beforeLift?: () => Promise<unknown>;
}

/** Finger positions for a `progress` from 0 to 1. */
export type GesturePath = (progress: number) => Point[];

export function createDragPath(from: Point, to: Point): GesturePath {
  return (progress) => [interpolatePoint(from, to, progress)];
}

export function createPinchPath(centre: Point, fromSpan: number, toSpan: number): GesturePath {
  return (progress) => {
    const span = fromSpan + (toSpan - fromSpan) * progress;
    return [-span / 2, span / 2].map((dx) => ({ x: centre.x + dx, y: centre.y }));
  };
}

async function performGesture(page: Page, getPoints: GesturePath, options: GestureOptions = {}) {
  const { stepCount = DEFAULT_STEP_COUNT, holdMs = 0, beforeLift } = options;
  const touchscreen = await connectTouchscreen(page);
  await touchscreen.pressFingers(getPoints(0));
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= stepCount; step++) {
    await touchscreen.moveFingers(getPoints(step / stepCount));
    await waitForFrame(page);
  }
  await beforeLift?.();
  await page.waitForTimeout(LIFT_DELAY_MS);
  await touchscreen.liftFingers();
  await waitForFrame(page);
}

export function dragFinger(page: Page, from: Point, to: Point, options?: GestureOptions) {
  return performGesture(page, createDragPath(from, to), options);
}

/** `fromSpan` and `toSpan` are distances between the two fingers. */
export function pinchFingers(page: Page, centre: Point, fromSpan: number, toSpan: number) {
  return performGesture(page, createPinchPath(centre, fromSpan, toSpan));
}

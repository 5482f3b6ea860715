import fc from 'fast-check';

import {
  fitViewport,
  followTouches,
  getRevealOffset,
  moveViewport,
  convertToContentPoint,
  convertToViewRect,
} from '@/core/canvas/viewport';
import { doRectsOverlap } from '@/core/geometry/rect';

const viewSize = { width: 400, height: 600 };
const contentRect = { x: -100, y: 0, width: 1000, height: 800 };
const limits = { viewSize, contentRect, minScale: 0.2, maxScale: 8 };
const viewport = { x: -50, y: -20, scale: 1 };

test('fitViewport centres the content inside the view', () => {
  const rect = convertToViewRect(fitViewport(contentRect, viewSize), contentRect);
  expect(rect.x).toBeCloseTo(12);
  expect(rect.width).toBeCloseTo(376);
  expect(rect.y + rect.height / 2).toBeCloseTo(300);
});

test('one finger pans without zooming', () => {
  const moved = followTouches(viewport, [{ x: 100, y: 100 }], [{ x: 130, y: 90 }], limits);
  expect(moved).toEqual({ x: -20, y: -30, scale: 1 });
});

test('a pinch keeps the content under each finger', () => {
  const before = [
    { x: 100, y: 200 },
    { x: 200, y: 200 },
  ];
  const after = [
    { x: 60, y: 240 },
    { x: 310, y: 240 },
  ];
  const moved = followTouches(viewport, before, after, limits);
  expect(after.map((touch) => convertToContentPoint(moved, touch))).toEqual(
    before.map((touch) => convertToContentPoint(viewport, touch)),
  );
});

test('no pan or zoom takes the content out of view or past the scale limits', () => {
  const coordinate = fc.integer({ min: -20_000, max: 20_000 });
  const zoomFactor = fc.double({ min: 0.001, max: 1000, noNaN: true });
  fc.assert(
    fc.property(coordinate, coordinate, zoomFactor, (x, y, factor) => {
      const moved = moveViewport(viewport, { x: 0, y: 0 }, { x, y }, factor, limits);
      const isVisible = doRectsOverlap(convertToViewRect(moved, contentRect), {
        x: 0,
        y: 0,
        ...viewSize,
      });
      return isVisible && moved.scale >= limits.minScale && moved.scale <= limits.maxScale;
    }),
    { seed: 1 },
  );
});

describe('getRevealOffset', () => {
  const area = { x: 0, y: 0, width: 400, height: 300 };

  test.each([
    ['is zero for a visible item', { x: 50, y: 50, width: 20, height: 20 }, { x: 0, y: 0 }],
    [
      'moves a covered item to the nearest edge',
      { x: 50, y: 400, width: 20, height: 20 },
      { x: 0, y: -120 },
    ],
    [
      'is zero for a partly visible oversized item',
      { x: 200, y: 100, width: 900, height: 900 },
      { x: 0, y: 0 },
    ],
    [
      'moves a hidden oversized item to the edge',
      { x: 500, y: 50, width: 900, height: 20 },
      { x: -500, y: 0 },
    ],
  ])('%s', (_name, rect, expected) => {
    expect(getRevealOffset(rect, area)).toEqual(expected);
  });
});

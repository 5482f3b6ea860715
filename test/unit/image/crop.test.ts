import fc from 'fast-check';

import { CROP_EDGES, getCropRect, moveCropEdges, NO_CROP, rotateCrop } from '@/core/image/crop';

const IMAGE_SIZE = { width: 1000, height: 800 };
const MARGINS = { left: 0.1, top: 0.25, right: 0.3, bottom: 0 };

test('a quarter turn keeps the same part of the image selected', () => {
  const crop = { quarterTurns: 0, margins: MARGINS };
  expect(getCropRect(crop, IMAGE_SIZE)).toEqual({ x: 100, y: 200, width: 600, height: 600 });
  expect(getCropRect(rotateCrop(crop), IMAGE_SIZE)).toEqual({
    x: 0,
    y: 100,
    width: 600,
    height: 600,
  });
});

test('moving the whole frame stops at the border without changing its size', () => {
  const margins = moveCropEdges(MARGINS, CROP_EDGES, 0.9, -0.9);
  expect(getCropRect({ quarterTurns: 0, margins }, IMAGE_SIZE)).toEqual({
    x: 400,
    y: 0,
    width: 600,
    height: 600,
  });
});

test('any sequence of drags gives a non-empty rectangle inside the image', () => {
  const offset = fc.double({ min: -2, max: 2, noNaN: true });
  const edges = fc.constantFrom(['left'], ['bottom'], ['right', 'top'], CROP_EDGES);
  const side = fc.integer({ min: 1, max: 5000 });
  fc.assert(
    fc.property(fc.array(fc.tuple(edges, offset, offset)), side, side, (drags, width, height) => {
      const margins = drags.reduce(
        (current, drag) => moveCropEdges(current, ...drag),
        NO_CROP.margins,
      );
      const rect = getCropRect({ quarterTurns: 0, margins }, { width, height });
      expect(Math.min(rect.x, rect.y)).toBeGreaterThanOrEqual(0);
      expect(Math.min(rect.width, rect.height)).toBeGreaterThanOrEqual(1);
      expect(rect.x + rect.width).toBeLessThanOrEqual(width);
      expect(rect.y + rect.height).toBeLessThanOrEqual(height);
    }),
    { seed: 1 },
  );
});

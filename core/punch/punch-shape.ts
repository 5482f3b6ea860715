import { getRectCentre } from '@/core/geometry/rect';
import { INK_BLACK } from '@/core/scene/colours';
import { formatCirclePath } from '@/core/scene/path-data';
import type { Rect } from '@/types/geometry';
import type { PathShape } from '@/types/scene';

import { getPinPositions, PUNCH_GRID_SIZE } from './pins';

// Fractions of the box's shorter side. The pitch exceeds the diameter, so adjacent pins stay apart.
const PIN_PITCH = 0.11;
const PIN_DIAMETER = 0.1;

const CENTRE_INDEX = (PUNCH_GRID_SIZE - 1) / 2;

/** The pattern centred in `box`, with a margin of 12% on each side. */
export function buildPunchShape(pins: readonly boolean[], box: Rect): PathShape {
  const centre = getRectCentre(box);
  const side = Math.min(box.width, box.height);
  const circles = getPinPositions(pins).map(({ x, y }) =>
    formatCirclePath(
      {
        x: centre.x + (x - CENTRE_INDEX) * PIN_PITCH * side,
        y: centre.y + (y - CENTRE_INDEX) * PIN_PITCH * side,
      },
      (PIN_DIAMETER * side) / 2,
    ),
  );
  return { kind: 'path', data: circles.join(''), fill: INK_BLACK };
}

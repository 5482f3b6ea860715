import { ScreenShapes } from '@/components/drawing/screen-shapes';
import type { NamedPoint } from '@/core/alignment/point-matching';
import { toViewPoint } from '@/core/canvas/viewport';
import { DEFAULT_OVERPRINT_COLOUR } from '@/core/document/defaults';
import { formatCirclePath } from '@/core/scene/path-data';
import type { ViewFrame } from '@/types/canvas';
import type { Shape } from '@/types/scene';

const CIRCLE_RADIUS = 6;
/** Clears the ring of a PointMarker on the same point. */
const NAME_OFFSET = 9;
const FONT_SIZE = 11;

/** Named circles that keep their size on screen at every zoom. */
export function KnownPoints({
  points,
  frame,
}: {
  points: readonly NamedPoint[];
  frame: ViewFrame;
}) {
  const viewPoints = points.map((point) => ({ ...point, ...toViewPoint(frame.viewport, point) }));
  const circles: Shape = {
    kind: 'path',
    data: viewPoints.map((point) => formatCirclePath(point, CIRCLE_RADIUS)).join(''),
    stroke: DEFAULT_OVERPRINT_COLOUR,
    strokeWidth: 1.5,
  };
  const names = viewPoints.map(({ name, x, y }): Shape => ({
    kind: 'text',
    text: name,
    x: x + NAME_OFFSET,
    y: y + NAME_OFFSET + FONT_SIZE,
    fontSize: FONT_SIZE,
    fill: DEFAULT_OVERPRINT_COLOUR,
  }));
  return <ScreenShapes shapes={[circles, ...names]} size={frame.size} />;
}

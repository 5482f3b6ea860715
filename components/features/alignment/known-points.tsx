import { ScreenShapes } from '@/components/drawing/screen-shapes';
import type { NamedPoint } from '@/core/alignment/point-matching';
import { convertToViewPoint } from '@/core/canvas/viewport';
import { DEFAULT_OVERPRINT_COLOUR } from '@/core/document/defaults';
import { getDistance } from '@/core/geometry/point';
import { createRectFromSize, isPointInRect } from '@/core/geometry/rect';
import { formatCirclePath } from '@/core/scene/path-data';
import type { ViewFrame } from '@/types/canvas';
import type { Shape } from '@/types/scene';

const CIRCLE_RADIUS = 5;
const FONT_SIZE = 11;
/** From the circle's centre to the name's baseline. */
const NAME_OFFSET = CIRCLE_RADIUS + FONT_SIZE;
const MIN_NAME_SPACING = 20;

/** Named circles that keep their size on screen. Zooming in reveals the names of crowded ones. */
export function KnownPoints({
  points,
  frame,
}: {
  points: readonly NamedPoint[];
  frame: ViewFrame;
}) {
  const viewPoints = points.map((point) => ({
    ...point,
    ...convertToViewPoint(frame.viewport, point),
  }));
  const circles: Shape = {
    kind: 'path',
    data: viewPoints.map((point) => formatCirclePath(point, CIRCLE_RADIUS)).join(''),
    stroke: DEFAULT_OVERPRINT_COLOUR,
    strokeWidth: 1.5,
  };
  const names = selectSpacedPoints(viewPoints, frame).map(({ name, x, y }): Shape => ({
    kind: 'text',
    text: name,
    x,
    y: y + NAME_OFFSET,
    anchor: 'middle',
    haloWidth: 1.5,
    fontSize: FONT_SIZE,
    fill: DEFAULT_OVERPRINT_COLOUR,
  }));
  return <ScreenShapes shapes={[circles, ...names]} size={frame.size} />;
}

/** The points in view, less those whose name would overlap that of an earlier one. */
function selectSpacedPoints(viewPoints: readonly NamedPoint[], { size }: ViewFrame): NamedPoint[] {
  const selected: NamedPoint[] = [];
  for (const point of viewPoints) {
    if (!isPointInRect(point, createRectFromSize(size))) continue;
    const isClear = selected.every((other) => getDistance(point, other) >= MIN_NAME_SPACING);
    if (isClear) selected.push(point);
  }
  return selected;
}

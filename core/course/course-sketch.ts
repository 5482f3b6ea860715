import { DEFAULT_OVERPRINT_COLOUR } from '@/core/document/defaults';
import { transformPoint, transformPoints } from '@/core/geometry/matrix';
import { getDirection } from '@/core/geometry/point';
import { formatSymbolPath } from '@/core/overprint/control-symbols';
import { buildCasing } from '@/core/overprint/overprint-paint';
import { PAPER_WHITE } from '@/core/scene/colours';
import { formatCirclePath, formatPolylinePath } from '@/core/scene/path-data';
import type { Matrix } from '@/types/geometry';
import type { ResolvedCourse } from '@/types/resolved-course';
import type { Shape } from '@/types/scene';

// Sketches are for the screen only. Their sizes are view points, whatever the map's scale.

const STROKE = { stroke: DEFAULT_OVERPRINT_COLOUR, strokeWidth: 1.5, lineJoin: 'round' } as const;
const CASING_WIDTH = 3.5;
const ROUTE_CIRCLE_SIZE = 8;
const CONTROL_CIRCLE_SIZE = 18;
const CODE_FONT_SIZE = 12;

/** The shape of a course, for a thumbnail. Its first control is filled. */
export function buildRouteSketch(resolved: ResolvedCourse, imageToView: Matrix): Shape[] {
  const legData = resolved.legs
    .map(({ points }) => formatPolylinePath(transformPoints(imageToView, points)))
    .join('');
  const firstControlData = resolved.visits
    .slice(0, 1)
    .map(({ control }) =>
      formatCirclePath(transformPoint(imageToView, control), ROUTE_CIRCLE_SIZE / 2),
    )
    .join('');
  const symbolData = formatSymbols(resolved, imageToView, ROUTE_CIRCLE_SIZE);
  return [
    buildCasing('casing', legData, CASING_WIDTH),
    { kind: 'path', data: legData, ...STROKE },
    { kind: 'path', data: symbolData, fill: PAPER_WHITE, ...STROKE },
    { kind: 'path', data: firstControlData, fill: DEFAULT_OVERPRINT_COLOUR },
  ];
}

/** Open symbols with their codes, for checking positions against the image. */
export function buildControlSketch(resolved: ResolvedCourse, imageToView: Matrix): Shape[] {
  const data = formatSymbols(resolved, imageToView, CONTROL_CIRCLE_SIZE);
  const codes = resolved.visits.map(({ control, code }): Shape => {
    const { x, y } = transformPoint(imageToView, control);
    return {
      kind: 'text',
      text: code,
      x: x + CONTROL_CIRCLE_SIZE / 2,
      y: y - CONTROL_CIRCLE_SIZE / 2,
      fontSize: CODE_FONT_SIZE,
      fill: DEFAULT_OVERPRINT_COLOUR,
      bold: true,
      haloWidth: 1.5,
    };
  });
  return [buildCasing('casing', data, CASING_WIDTH), { kind: 'path', data, ...STROKE }, ...codes];
}

function formatSymbols({ route, legs }: ResolvedCourse, imageToView: Matrix, circleSize: number) {
  const [origin, nextPoint] = legs[0]?.points ?? [];
  const direction = origin && nextPoint && getDirection(origin, nextPoint);
  return [...new Set(route)]
    .map((control) =>
      formatSymbolPath(control.kind, transformPoint(imageToView, control), circleSize, direction),
    )
    .join('');
}

import { convertToRadians } from '@/core/geometry/angle';
import {
  composeMatrices,
  createRotation,
  createScaling,
  createTranslation,
  transformPoint,
  transformPoints,
} from '@/core/geometry/matrix';
import { getGeometryOutline } from '@/core/geometry/polygon';
import { createPolygonSet, intersectPolygonSets } from '@/core/geometry/polygon-set';
import { getCircleBounds, getRectCorners, isPointInRect } from '@/core/geometry/rect';
import { memoizePerOwner } from '@/core/memoize';
import type { PageContext } from '@/core/page/page-context';
import { formatHatchPath } from '@/core/scene/hatching';
import { formatPolygonPath, formatPolylinePath } from '@/core/scene/path-data';
import type { Matrix, Point, Rect } from '@/types/geometry';
import type { OverlayGeometry, SymbolOverlay } from '@/types/overlay';
import type { Shape } from '@/types/scene';

import { formatSymbolPath, REFERENCE_CIRCLE_MM, UP_DIRECTION } from './control-symbols';
import { buildStrokeShapes, getInkColour } from './overprint-paint';

const HATCH_LINE_MM = 0.25;
const HATCH_PITCH_MM = 0.8;
/** The standard pitch fills in to solid black on a photocopy. */
const COPIER_HATCH_PITCH_MM = 1.6;
const SYMBOL_RADIUS_MM = 2.5;

/** Millimetres from the symbol's centre. With its stroke, the cross is 4 across with arms of 1.33. */
const FIRST_AID_OUTLINE: Point[] = [0, 90, 180, 270].flatMap((degrees) =>
  [
    { x: -0.49, y: -1.825 },
    { x: 0.49, y: -1.825 },
    { x: 0.49, y: -0.49 },
  ].map((point) => transformPoint(createRotation(degrees), point)),
);
const CUP_RIM = getGeometryOutline({
  shape: 'ellipse',
  points: [
    { x: -1.5, y: -1.9 },
    { x: 1.5, y: -0.9 },
  ],
});
const CUP_BODY: Point[] = [
  { x: -1.5, y: -1.4 },
  { x: -1, y: 1.6 },
  { x: -0.6, y: 1.82 },
  { x: 0, y: 1.9 },
  { x: 0.6, y: 1.82 },
  { x: 1, y: 1.6 },
  { x: 1.5, y: -1.4 },
];

/** Out-of-bounds areas, first aid, water and optional crossing points within `area` on the paper. */
export function buildMapSymbolShapes(
  context: PageContext,
  imageToPaper: Matrix,
  area: Rect,
): Shape[] {
  const colour = getInkColour(context);
  return context.overlays.flatMap((overlay): Shape[] => {
    const key = overlay.id;
    if (overlay.kind === 'outOfBounds') {
      const outline = transformPoints(imageToPaper, getGeometryOutline(overlay.geometry));
      const pitch = context.copierMode ? COPIER_HATCH_PITCH_MM : HATCH_PITCH_MM;
      const data = formatCachedCrossHatch(overlay, { outline, area, pitch });
      return data ? [{ kind: 'path', key, data, stroke: colour, strokeWidth: HATCH_LINE_MM }] : [];
    }
    if (overlay.kind !== 'symbol') return [];
    const centre = getAnchorOnPaper(overlay.geometry, imageToPaper);
    if (!isPointInRect(centre, area)) return [];
    const data = formatOverlaySymbolPath(overlay, centre, context.resolved.layout.circleMm);
    const fill = overlay.symbol === 'firstAid' ? colour : undefined;
    return buildStrokeShapes(context, [{ key, data, colour, fill }]);
  });
}

export function getOverlaySymbolBounds({ resolved, frame }: PageContext, overlay: SymbolOverlay) {
  return getCircleBounds({
    centre: getAnchorOnPaper(overlay.geometry, frame.imageToPaper),
    radius: (SYMBOL_RADIUS_MM * resolved.layout.circleMm) / REFERENCE_CIRCLE_MM,
  });
}

export function getAnchorOnPaper({ points }: OverlayGeometry, imageToPaper: Matrix): Point {
  return transformPoint(imageToPaper, points[0] ?? { x: 0, y: 0 });
}

function formatOverlaySymbolPath(
  { symbol, rotation }: SymbolOverlay,
  centre: Point,
  circleMm: number,
): string {
  const symbolToPaper = composeMatrices(
    createScaling(circleMm / REFERENCE_CIRCLE_MM),
    createRotation(rotation),
    createTranslation(centre.x, centre.y),
  );
  const transformToPaper = (points: Point[]) => transformPoints(symbolToPaper, points);
  switch (symbol) {
    case 'firstAid':
      return formatPolygonPath(transformToPaper(FIRST_AID_OUTLINE));
    case 'water':
      return (
        formatPolygonPath(transformToPaper(CUP_RIM)) +
        formatPolylinePath(transformToPaper(CUP_BODY))
      );
    case 'optionalCrossing':
      return formatSymbolPath(
        'crossing',
        centre,
        circleMm,
        UP_DIRECTION + convertToRadians(rotation),
      );
  }
}

const formatCachedCrossHatch = memoizePerOwner(
  ({ outline, area, pitch }: { outline: Point[]; area: Rect; pitch: number }) => {
    const polygons = intersectPolygonSets(createPolygonSet(outline), [getRectCorners(area)]);
    return formatHatchPath(polygons, 45, pitch) + formatHatchPath(polygons, -45, pitch);
  },
);

import {
  composeMatrices,
  createRotation,
  createScaling,
  createTranslation,
  transformPoint,
} from '@/core/geometry/matrix';
import { toRadians } from '@/core/geometry/point';
import { getGeometryOutline } from '@/core/geometry/polygon';
import { getRectCorners, isPointInRect } from '@/core/geometry/rect';
import { memoizeByIdentity } from '@/core/memoize';
import { formatPolygonPath, formatPolylinePath } from '@/core/scene/path-data';
import type { Matrix, Point, Rect } from '@/types/geometry';
import type { OverlayGeometry, SymbolOverlay } from '@/types/overlay';
import type { Shape } from '@/types/scene';

import { formatSymbolPath, REFERENCE_CIRCLE_MM, UP_DIRECTION } from './control-symbols';
import { formatHatchPath } from './hatching';
import { getCircleBounds } from './overprint';
import { buildStrokeShapes, getInkColour } from './overprint-paint';
import type { PageContext } from './page-context';
import { createPolygonSet, intersectPolygonSets } from './polygon-set';

const HATCH_LINE_MM = 0.2;
const HATCH_PITCH_MM = 1.2;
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
      const data = getCrossHatchPath(overlay.geometry, imageToPaper, area);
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
  const toPaper = (points: Point[]) => points.map((point) => transformPoint(symbolToPaper, point));
  switch (symbol) {
    case 'firstAid':
      return formatPolygonPath(toPaper(FIRST_AID_OUTLINE));
    case 'water':
      return formatPolygonPath(toPaper(CUP_RIM)) + formatPolylinePath(toPaper(CUP_BODY));
    case 'optionalCrossing':
      return formatSymbolPath('crossing', centre, circleMm, UP_DIRECTION + toRadians(rotation));
  }
}

/** Holds only the latest path of each area, so dragging the frame does not grow the cache. */
const getHatchCache = memoizeByIdentity((_geometry: OverlayGeometry) => ({ key: '', data: '' }));

function getCrossHatchPath(geometry: OverlayGeometry, imageToPaper: Matrix, area: Rect): string {
  const cache = getHatchCache(geometry);
  const key = JSON.stringify([imageToPaper, area]);
  if (cache.key !== key) {
    const outline = getGeometryOutline(geometry).map((point) =>
      transformPoint(imageToPaper, point),
    );
    const polygons = intersectPolygonSets(createPolygonSet(outline), [getRectCorners(area)]);
    cache.key = key;
    cache.data =
      formatHatchPath(polygons, 45, HATCH_PITCH_MM) +
      formatHatchPath(polygons, -45, HATCH_PITCH_MM);
  }
  return cache.data;
}

import { doesPolylineEnterPolygon, getGeometryOutline } from '@/core/geometry/polygon';
import { doRectsOverlap, getBoundingRect } from '@/core/geometry/rect';
import { memoizeByIdentity } from '@/core/memoize';
import type { MapDocument } from '@/types/document';
import type { Point } from '@/types/geometry';
import type { Overlay } from '@/types/overlay';

export function isOutOfBounds(document: MapDocument, points: Point[]): boolean {
  return getOutOfBoundsAreas(document.overlays).some(
    ({ outline, bounds }) =>
      doRectsOverlap(bounds, getBoundingRect(points)) && doesPolylineEnterPolygon(points, outline),
  );
}

const getOutOfBoundsAreas = memoizeByIdentity((overlays: Overlay[]) =>
  overlays
    .filter(({ kind, courseId }) => kind === 'outOfBounds' && courseId === null)
    .map(({ geometry }) => {
      // Single precision drops the last digits of an ellipse's sines, which differ between engines.
      const outline = getGeometryOutline(geometry).map(({ x, y }) => ({
        x: Math.fround(x),
        y: Math.fround(y),
      }));
      return { outline, bounds: getBoundingRect(outline) };
    }),
);

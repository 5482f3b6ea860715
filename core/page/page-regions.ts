import { getGeometryOutline } from '@/core/geometry/polygon';
import { getRectCorners } from '@/core/geometry/rect';
import type { CourseGeometry } from '@/core/overprint/course-geometry';
import { getOverlaySymbolBounds } from '@/core/overprint/map-symbols';
import type { PlacedNumber } from '@/core/overprint/number-placement';
import type { Point } from '@/types/geometry';
import type { PageRegions } from '@/types/map-page';
import type { Overlay } from '@/types/overlay';

import { convertToPaper } from './page-context';
import type { PageLayout } from './page-layout';

export function buildPageRegions(
  { context, pieces, texts, title, descriptionPanel }: PageLayout,
  { symbols, legs }: CourseGeometry,
  numbers: readonly PlacedNumber[],
): PageRegions {
  const placedOutlines = new Map<string, Point[]>();
  pieces.forEach(({ key, outline }) => placedOutlines.set(key, outline));
  texts.forEach(({ block, bounds }) => placedOutlines.set(block.key, getRectCorners(bounds)));
  const getOutline = (overlay: Overlay) =>
    overlay.kind === 'symbol'
      ? getRectCorners(getOverlaySymbolBounds(context, overlay))
      : convertToPaper(context, getGeometryOutline(overlay.geometry));

  return {
    controls: symbols.map(({ control, centre, radius }) => ({
      controlId: control.id,
      centre,
      radius,
    })),
    numbers: numbers
      // A number that is repeated on a puzzle piece has another key, and cannot be dragged.
      .filter(({ symbol }) => symbol.key === symbol.control.id)
      .map(({ symbol, bounds }) => ({ controlId: symbol.control.id, bounds })),
    legs: legs.map(({ points }, legIndex) => ({ legIndex, points })),
    overlays: context.overlays.map((overlay) => ({
      overlayId: overlay.id,
      outline: placedOutlines.get(overlay.id) ?? getOutline(overlay),
    })),
    title: title?.bounds ?? null,
    descriptionPanel: descriptionPanel?.bounds ?? null,
  };
}

import { doesPolylineEnterPolygon } from '@/core/geometry/polygon';
import {
  createRectFromSize,
  doRectsOverlap,
  getBoundingRect,
  getDistanceToRect,
  getRectCorners,
  isPointInRect,
} from '@/core/geometry/rect';
import { getLayoutRegions } from '@/core/page/map-page';
import { findCutOffControls } from '@/core/page/page-fit';
import { layOutPage, type PageLayout } from '@/core/page/page-layout';
import type { MapDocument } from '@/types/document';
import type { Point, Size } from '@/types/geometry';
import type { MapPageOptions } from '@/types/map-page';

/** Paper sizes are whole points, so half of an A3 sheet differs slightly from A4. */
const SIZE_TOLERANCE_MM = 0.5;

/** Lays out a course's map at sizes other than that of its own paper, at the same scale. */
export function createSlotPlanner(
  document: MapDocument,
  courseId: string | null,
  options: MapPageOptions,
) {
  const ownLayout = layOutPage(document, courseId, options);
  const ownLostItems = new Set(listLostItems(ownLayout));
  const isOwnSize = ({ width, height }: Size) =>
    Math.abs(width - ownLayout.context.size.width) < SIZE_TOLERANCE_MM &&
    Math.abs(height - ownLayout.context.size.height) < SIZE_TOLERANCE_MM;
  const layOutSlot = ({ width, height }: Size) =>
    isOwnSize({ width, height })
      ? ownLayout
      : layOutPage(document, courseId, { ...options, pageSize: { width, height } });

  return {
    layOutSlot,
    /** Null when `size` cuts off a control, or loses anything else that the course's page shows. */
    findCompleteLayout: (size: Size) => {
      const slotSize = isOwnSize(size) ? undefined : size;
      if (findCutOffControls(document, courseId, slotSize).length > 0) return null;
      const layout = layOutSlot(size);
      return listLostItems(layout).every((item) => ownLostItems.has(item)) ? layout : null;
    },
  };
}

/** Keys of the covered controls and legs, and of the legs, texts and pieces that leave the page. */
function listLostItems(layout: PageLayout): string[] {
  const { document, size } = layout.context;
  const regions = getLayoutRegions(layout);
  const pageRect = createRectFromSize(size);
  const leavesPage = (points: readonly Point[]) =>
    points.some((point) => !isPointInRect(point, pageRect));
  const blocks = [regions.title, regions.descriptionPanel].filter((block) => block !== null);
  const isUnderBlock = (points: readonly Point[]) => {
    const bounds = getBoundingRect(points);
    return blocks.some(
      (block) =>
        doRectsOverlap(bounds, block) && doesPolylineEnterPolygon(points, getRectCorners(block)),
    );
  };
  // The master map's texts label locations, so a course that is not near them does not need them.
  const requiredOverlayIds = new Set(
    document.overlays
      .filter(({ kind, courseId }) => kind === 'puzzle' || (kind === 'text' && courseId !== null))
      .map(({ id }) => id),
  );
  return [
    ...regions.controls
      .filter(({ centre, radius }) =>
        blocks.some((block) => getDistanceToRect(centre, block) < radius),
      )
      .map(({ controlId }) => `control/${controlId}`),
    ...regions.legs
      .filter(({ points }) => leavesPage(points) || isUnderBlock(points))
      .map(({ legIndex }) => `leg/${legIndex}`),
    ...regions.overlays
      .filter(({ overlayId, outline }) => requiredOverlayIds.has(overlayId) && leavesPage(outline))
      .map(({ overlayId }) => `overlay/${overlayId}`),
  ];
}

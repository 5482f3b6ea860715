import { doesPolylineEnterPolygon } from '@/core/geometry/polygon';
import {
  createRectFromSize,
  getDistanceToRect,
  getRectCorners,
  isPointInRect,
} from '@/core/geometry/rect';
import { listPageScenes } from '@/core/page/course-scenes';
import { buildMapPage } from '@/core/page/map-page';
import { findCutOffControls } from '@/core/page/page-fit';
import type { MapDocument } from '@/types/document';
import type { Point, Size } from '@/types/geometry';
import type { MapPage, MapPageOptions } from '@/types/map-page';

/** Paper sizes are whole points, so half of an A3 sheet differs slightly from A4. */
const SIZE_TOLERANCE_MM = 0.5;

/** Builds a course's map at sizes other than that of its own paper, at the same scale. */
export function createSlotBuilder(
  document: MapDocument,
  courseId: string | null,
  options: MapPageOptions,
) {
  const ownPage = buildMapPage(document, courseId, options);
  const ownLostItems = new Set(listLostItems(document, ownPage));
  const isOwnSize = ({ width, height }: Size) =>
    Math.abs(width - ownPage.scene.width) < SIZE_TOLERANCE_MM &&
    Math.abs(height - ownPage.scene.height) < SIZE_TOLERANCE_MM;
  const buildPage = ({ width, height }: Size) =>
    isOwnSize({ width, height })
      ? ownPage
      : buildMapPage(document, courseId, { ...options, pageSize: { width, height } });

  return {
    buildScenes: (size: Size) => listPageScenes(buildPage(size)),
    /** Null when `size` cuts off a control, or loses anything else that the course's page shows. */
    buildCompleteScenes: (size: Size) => {
      const slotSize = isOwnSize(size) ? undefined : size;
      if (findCutOffControls(document, courseId, slotSize).length > 0) return null;
      const page = buildPage(size);
      const isComplete = listLostItems(document, page).every((item) => ownLostItems.has(item));
      return isComplete ? listPageScenes(page) : null;
    },
  };
}

/** Keys of the covered controls and legs, and of the legs, texts and pieces that leave the page. */
function listLostItems(document: MapDocument, { scene, regions }: MapPage): string[] {
  const pageRect = createRectFromSize(scene);
  const leavesPage = (points: readonly Point[]) =>
    points.some((point) => !isPointInRect(point, pageRect));
  const blocks = [regions.title, regions.descriptionPanel].filter((block) => block !== null);
  const isUnderBlock = (points: readonly Point[]) =>
    blocks.some((block) => doesPolylineEnterPolygon(points, getRectCorners(block)));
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

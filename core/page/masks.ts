import { getImageBounds } from '@/core/document/image-extent';
import { getGeometryOutline } from '@/core/geometry/polygon';
import {
  createPolygonSet,
  subtractPolygonSets,
  unitePolygonSets,
  type PolygonSet,
} from '@/core/geometry/polygon-set';
import { getRectCorners, inflateRect } from '@/core/geometry/rect';
import { memoizeByIdentity } from '@/core/memoize';
import { PAPER_WHITE } from '@/core/scene/colours';
import { formatPolygonSetPath } from '@/core/scene/path-data';
import type { MapDocument } from '@/types/document';
import type { Matrix } from '@/types/geometry';
import type { Overlay, OverlayGeometry } from '@/types/overlay';
import type { PathShape, Shape } from '@/types/scene';

/** Of the image's longer side. A mask that ends exactly at the image's edge leaves a hairline. */
const OVERSHOOT_RATIO = 0.01;

/** One owner's masks, in image pixels. */
export interface Masks {
  /** When there is any window, everything outside all of them is hidden. */
  windows: PolygonSet[];
  covers: PolygonSet[];
}

const getHiddenAreaCache = memoizeByIdentity(
  (_overlays: Overlay[]) => new Map<string, PolygonSet>(),
);

/**
 * What the masks of the map and of `courseId` hide, in image pixels. `exerciseMasks` count as the
 * course's own, so a hand-drawn window unites with a corridor.
 */
export function getHiddenArea(
  document: MapDocument,
  courseId: string | null,
  exerciseMasks: Masks | null = null,
): PolygonSet {
  if (exerciseMasks) return computeHiddenArea(document, courseId, exerciseMasks);
  // A course without masks of its own shares the master map's area.
  const { windows, covers } = getOwnerMasks(document, courseId);
  const ownerId = windows.length + covers.length > 0 ? courseId : null;
  const cache = getHiddenAreaCache(document.overlays);
  const cacheKey = `${ownerId}/${document.imageWidth}/${document.imageHeight}`;
  const hiddenArea = cache.get(cacheKey) ?? computeHiddenArea(document, ownerId, null);
  cache.set(cacheKey, hiddenArea);
  return hiddenArea;
}

/** The path stays in image pixels, so it is formatted once however often the frame moves. */
export function buildMaskShapes(key: string, hiddenArea: PolygonSet, transform: Matrix): Shape[] {
  if (hiddenArea.length === 0) return [];
  return [{ kind: 'group', key, transform, shapes: [buildMaskPath(hiddenArea)] }];
}

const buildMaskPath = memoizeByIdentity((hiddenArea: PolygonSet): PathShape => ({
  kind: 'path',
  key: 'hidden-area',
  data: formatPolygonSetPath(hiddenArea),
  fill: PAPER_WHITE,
  fillRule: 'evenodd',
}));

function computeHiddenArea(
  document: MapDocument,
  courseId: string | null,
  exerciseMasks: Masks | null,
): PolygonSet {
  const owners = [getOwnerMasks(document, null)];
  if (courseId !== null) {
    const { windows, covers } = getOwnerMasks(document, courseId);
    owners.push({
      windows: [...windows, ...(exerciseMasks?.windows ?? [])],
      covers: [...covers, ...(exerciseMasks?.covers ?? [])],
    });
  }
  const overshoot = Math.max(document.imageWidth, document.imageHeight) * OVERSHOOT_RATIO;
  const wholeImage = [getRectCorners(inflateRect(getImageBounds(document), overshoot))];
  const hiddenParts = owners.flatMap(({ windows, covers }) =>
    windows.length > 0 ? [subtractPolygonSets(wholeImage, windows), ...covers] : covers,
  );
  return hiddenParts.length > 1 ? unitePolygonSets(hiddenParts) : hiddenParts.flat();
}

const getMaskPolygons = memoizeByIdentity((geometry: OverlayGeometry) =>
  createPolygonSet(getGeometryOutline(geometry)),
);

function getOwnerMasks({ overlays }: MapDocument, ownerId: string | null): Masks {
  const masks: Masks = { windows: [], covers: [] };
  for (const overlay of overlays) {
    if (overlay.courseId !== ownerId) continue;
    if (overlay.kind === 'mask') {
      const polygons = getMaskPolygons(overlay.geometry);
      // A window with no area would blank the whole map.
      if (polygons.length === 0) continue;
      if (overlay.maskInvert) masks.windows.push(polygons);
      else masks.covers.push(polygons);
    } else if (overlay.kind === 'puzzle' && overlay.puzzle.hideSource) {
      masks.covers.push([getRectCorners(overlay.puzzle.src)]);
    }
  }
  return masks;
}

import { randomUUID } from 'node:crypto';

import { createMapDocument } from '@/core/document/defaults';
import { applyImportScale } from '@/core/formats/import-scale';
import { mergeEvent } from '@/core/formats/merge-event';
import { composeMatrices, createScaling, createTranslation } from '@/core/geometry/matrix';
import { getBoundingRect, inflateRect } from '@/core/geometry/rect';
import type { Translator } from '@/locales/translator';
import type { CourseEvent } from '@/types/course-event';
import type { MapDocument } from '@/types/document';

const IMAGE_SIDE_PIXELS = 4000;
const MARGIN_FRACTION = 0.1;

/** A course file has no image, so it is imported onto a blank one that encloses its controls. */
export function importOntoBlankMap(event: CourseEvent, translator: Translator): MapDocument {
  const bounds = getBoundingRect(event.controls.map(({ position }) => position));
  const area = inflateRect(bounds, MARGIN_FRACTION * Math.max(bounds.width, bounds.height, 1));
  const pixelsPerUnit = IMAGE_SIDE_PIXELS / Math.max(area.width, area.height);
  const blankMap = createMapDocument({
    id: randomUUID(),
    name: event.name,
    imageUri: 'blank.png',
    imageWidth: Math.round(area.width * pixelsPerUnit),
    imageHeight: Math.round(area.height * pixelsPerUnit),
    createdAt: new Date().toISOString(),
  });
  const eventToImage = composeMatrices(
    createTranslation(-area.x, -area.y),
    createScaling(pixelsPerUnit),
  );
  const merged = mergeEvent(blankMap, event, { eventToImage, generateId: randomUUID, translator });
  return applyImportScale(merged, {
    metresPerPixel: event.metresPerUnit && event.metresPerUnit / pixelsPerUnit,
    scaleDenominator: event.scaleDenominator,
  });
}

import { getExerciseMasks } from '@/core/exercise/exercise-masks';
import { transformPoint } from '@/core/geometry/matrix';
import { getBoundingRect, getCircleBounds } from '@/core/geometry/rect';
import { getSymbolRadius } from '@/core/overprint/control-symbols';
import { placeLeg } from '@/core/overprint/course-geometry';
import { getLegSegments } from '@/core/overprint/leg-paths';
import { getOverlaySymbolBounds } from '@/core/overprint/map-symbols';
import type { Rect } from '@/types/geometry';
import type { Leg } from '@/types/resolved-course';

import type { PageContent } from './block-placement';
import { convertToPaper, type PageContext } from './page-context';

/** Everything that automatically placed blocks avoid. `blocks` are those already placed. */
export function collectPageContent(
  context: PageContext,
  legs: readonly Leg[],
  blocks: Rect[],
): PageContent {
  const { resolved, frame, printableArea, imageArea } = context;
  return {
    printableArea,
    imageArea,
    blocks,
    controls: resolved.route.map((control) =>
      getCircleBounds({
        centre: transformPoint(frame.imageToPaper, control),
        radius: getSymbolRadius(control.kind, resolved.layout.circleMm),
      }),
    ),
    segments: legs.flatMap((leg) => getLegSegments(placeLeg(leg, frame.imageToPaper))),
    details: collectDetails(context),
  };
}

function collectDetails(context: PageContext): Rect[] {
  // A corridor's bounding box would span the whole course; avoiding its legs is enough.
  const exerciseMasks = context.exercise?.kind === 'windows' ? getExerciseMasks(context) : null;
  const exerciseWindows = exerciseMasks?.windows.flat() ?? [];
  const details = exerciseWindows.map((outline) =>
    getBoundingRect(convertToPaper(context, outline)),
  );
  for (const overlay of context.overlays) {
    if (overlay.kind === 'symbol') {
      details.push(getOverlaySymbolBounds(context, overlay));
    } else if (overlay.kind === 'outOfBounds' || (overlay.kind === 'mask' && overlay.maskInvert)) {
      details.push(getBoundingRect(convertToPaper(context, overlay.geometry.points)));
    }
  }
  return details;
}

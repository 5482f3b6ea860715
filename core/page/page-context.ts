import { resolveCourse } from '@/core/course/resolve-course';
import { listCourseOverlays } from '@/core/document/queries';
import { getActiveExercise } from '@/core/exercise/active-exercise';
import { transformPoint, transformPoints } from '@/core/geometry/matrix';
import { inflateRect } from '@/core/geometry/rect';
import type { MapDocument } from '@/types/document';
import type { Exercise } from '@/types/exercise';
import type { Point, Rect, Size } from '@/types/geometry';
import type { Audience, MapPageOptions, PrintFrame } from '@/types/map-page';
import type { Overlay } from '@/types/overlay';
import type { ResolvedCourse } from '@/types/resolved-course';

import { getPaperSizeMm, getPrintableArea } from './paper';
import { getPrintFrame } from './print-frame';

/** The outer half of a block's frame stroke lies outside the block's bounds. */
const FRAME_STROKE_ALLOWANCE_MM = 0.25;

/** What every part of a map page is derived from. Rectangles and sizes are paper millimetres. */
export interface PageContext extends MapPageOptions {
  audience: Audience;
  document: MapDocument;
  resolved: ResolvedCourse;
  frame: PrintFrame;
  size: Size;
  printableArea: Rect;
  /** The whole image, which may extend past the page. */
  imageArea: Rect;
  /** The master map's overlays and the course's own. */
  overlays: Overlay[];
  exercise: Exercise | null;
}

export function createPageContext(
  document: MapDocument,
  courseId: string | null,
  options: MapPageOptions,
): PageContext {
  const resolved = resolveCourse(document, courseId);
  const frame = getPrintFrame(document, courseId, options.pageSize);
  const { width, height } = options.pageSize ?? getPaperSizeMm(frame.paper);
  return {
    ...options,
    audience: options.audience ?? 'participant',
    document,
    resolved,
    frame,
    size: { width, height },
    printableArea: inflateRect(getPrintableArea({ width, height }), -FRAME_STROKE_ALLOWANCE_MM),
    imageArea: {
      ...transformPoint(frame.imageToPaper, { x: 0, y: 0 }),
      width: document.imageWidth * frame.mmPerPixel,
      height: document.imageHeight * frame.mmPerPixel,
    },
    overlays: listCourseOverlays(document, resolved.course?.id ?? null),
    exercise: getActiveExercise(resolved),
  };
}

export function convertToPaper({ frame }: PageContext, imagePoints: readonly Point[]): Point[] {
  return transformPoints(frame.imageToPaper, imagePoints);
}

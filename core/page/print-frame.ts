import { resolveCourse } from '@/core/course/resolve-course';
import {
  createCentredRect,
  getBoundingRect,
  getRectCentre,
  getRectCorners,
  inflateRect,
  isPointInRect,
} from '@/core/geometry/rect';
import { clampNumber } from '@/core/numbers';
import type { MapDocument } from '@/types/document';
import type { Point, Rect, Size } from '@/types/geometry';
import type { PrintFrame } from '@/types/map-page';
import type { ResolvedCourse } from '@/types/resolved-course';

import { getPaperSizeMm, UNPRINTABLE_MARGIN_MM } from './paper';
import { findLargestFittingScale, FIT_TOLERANCE_MM } from './round-scale';

/** An automatic frame keeps control centres this far from the page's edge when it can. */
const COURSE_MARGIN_MM = 20;
const MAX_BISECTION_COUNT = 8;

interface Interval {
  min: number;
  max: number;
}

export function getImageBounds({ imageWidth, imageHeight }: MapDocument): Rect {
  return { x: 0, y: 0, width: imageWidth, height: imageHeight };
}

export function getPrintableArea({ width, height }: Size): Rect {
  return inflateRect({ x: 0, y: 0, width, height }, -UNPRINTABLE_MARGIN_MM);
}

/** Image pixels, including leg bends. Null for a course with no controls. */
export function getCourseBounds({ route, legs }: ResolvedCourse): Rect | null {
  if (route.length === 0) return null;
  const bentLegs = legs.filter((leg) => leg.points.length > 2);
  return getBoundingRect([...route, ...bentLegs.flatMap((leg) => leg.points)]);
}

/** `slotSize` replaces the paper's size, in millimetres, without changing the scale. */
export function getPrintFrame(
  document: MapDocument,
  courseId: string | null,
  slotSize?: Size,
): PrintFrame {
  const resolved = resolveCourse(document, courseId);
  const paper = resolved.course?.paper ?? document.paper;
  const pageSize = slotSize ?? getPaperSizeMm(paper);
  const { imageWidth, imageHeight, metresPerPixel } = document;

  let scaleDenominator: number | null = null;
  let mmPerPixel: number;
  if (metresPerPixel === null) {
    const { width, height } = getPrintableArea(pageSize);
    mmPerPixel = Math.min(width / imageWidth, height / imageHeight);
  } else {
    const groundSize = { width: imageWidth * metresPerPixel, height: imageHeight * metresPerPixel };
    scaleDenominator =
      resolved.course?.scaleDenominator ??
      document.scaleDenominator ??
      findLargestFittingScale(groundSize, getPaperSizeMm(paper));
    mmPerPixel = (metresPerPixel * 1000) / scaleDenominator;
  }

  const imageFits =
    imageWidth * mmPerPixel <= pageSize.width + FIT_TOLERANCE_MM &&
    imageHeight * mmPerPixel <= pageSize.height + FIT_TOLERANCE_MM;
  const frameSize = { width: pageSize.width / mmPerPixel, height: pageSize.height / mmPerPixel };
  let centre = getRectCentre(getImageBounds(document));
  if (!imageFits) {
    centre = slotSize
      ? chooseAutomaticCentre(document, resolved, frameSize, mmPerPixel, chooseNearestToMiddle)
      : (findSavedCentre(document, resolved, frameSize, mmPerPixel) ??
        chooseAutomaticCentre(document, resolved, frameSize, mmPerPixel, chooseByBisection));
  }

  const imageRect = createCentredRect(centre, frameSize);
  const offset = { x: -imageRect.x * mmPerPixel, y: -imageRect.y * mmPerPixel };
  const imageToPaper = [mmPerPixel, 0, 0, mmPerPixel, offset.x, offset.y] as const;
  return { paper, scaleDenominator, mmPerPixel, imageRect, imageToPaper, imageFits };
}

/** A course inherits the master map's frame only while it lies inside that frame. */
function findSavedCentre(
  document: MapDocument,
  resolved: ResolvedCourse,
  frameSize: Size,
  mmPerPixel: number,
): Point | null {
  const { course, layout } = resolved;
  if (course?.frameCentre) return course.frameCentre;
  if (!course || !document.frameCentre) return document.frameCentre;
  const margin = (UNPRINTABLE_MARGIN_MM + layout.circleMm) / mmPerPixel;
  const usableArea = inflateRect(createCentredRect(document.frameCentre, frameSize), -margin);
  const bounds = getCourseBounds(resolved);
  const isInside =
    !bounds || getRectCorners(bounds).every((corner) => isPointInRect(corner, usableArea));
  return isInside ? document.frameCentre : null;
}

function chooseAutomaticCentre(
  document: MapDocument,
  resolved: ResolvedCourse,
  frameSize: Size,
  mmPerPixel: number,
  chooseCoordinate: (showsCourse: Interval, staysOnImage: Interval) => number,
): Point {
  const image = getImageBounds(document);
  const bounds = getCourseBounds(resolved) ?? image;
  const chooseOnAxis = (axis: 'x' | 'y', extent: 'width' | 'height') => {
    const spareRoom = (frameSize[extent] - bounds[extent]) / 2;
    // When the course is larger than the frame, any frame within the course serves.
    const courseSlack = spareRoom < 0 ? -spareRoom : spareRoom - COURSE_MARGIN_MM / mmPerPixel;
    const showsCourse = createInterval(getRectCentre(bounds)[axis], courseSlack);
    const imageSlack = (image[extent] - frameSize[extent]) / 2;
    const staysOnImage = createInterval(image[extent] / 2, imageSlack);
    const coordinate = chooseCoordinate(showsCourse, staysOnImage);
    return clampNumber(coordinate, showsCourse.min, showsCourse.max);
  };
  return { x: chooseOnAxis('x', 'width'), y: chooseOnAxis('y', 'height') };
}

function createInterval(middle: number, radius: number): Interval {
  return { min: middle - Math.max(radius, 0), max: middle + Math.max(radius, 0) };
}

function chooseNearestToMiddle(target: Interval, range: Interval): number {
  return clampNumber((target.min + target.max) / 2, range.min, range.max);
}

/**
 * Bisects `range` until its middle lies in `target`. The result comes from a fixed set of values, so
 * the frame stays still during most edits without any stored state.
 */
function chooseByBisection(target: Interval, range: Interval): number {
  if (target.max <= range.min || target.min >= range.max) {
    return chooseNearestToMiddle(target, range);
  }
  let { min, max } = range;
  for (let count = 0; count < MAX_BISECTION_COUNT; count++) {
    const middle = (min + max) / 2;
    if (middle < target.min) min = middle;
    else if (middle > target.max) max = middle;
    else break;
  }
  return (min + max) / 2;
}

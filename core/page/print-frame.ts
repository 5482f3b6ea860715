import { resolveCourse } from '@/core/course/resolve-course';
import { getGroundSize, getImageBounds } from '@/core/document/image-extent';
import { findCourse } from '@/core/document/queries';
import {
  createCentredRect,
  getBoundingRect,
  getRectCentre,
  getRectCorners,
  inflateRect,
  isPointInRect,
} from '@/core/geometry/rect';
import { getFitFactor } from '@/core/geometry/size';
import { clampNumber } from '@/core/numbers';
import type { MapDocument } from '@/types/document';
import type { Point, Rect, Size } from '@/types/geometry';
import type { PrintFrame } from '@/types/map-page';
import type { ResolvedCourse } from '@/types/resolved-course';

import { getPaperSizeMm, getPrintableArea, UNPRINTABLE_MARGIN_MM } from './paper';
import { findLargestFittingScale, FIT_TOLERANCE_MM } from './round-scale';

/** An automatic frame keeps control centres this far from the page's edge when it can. */
const COURSE_MARGIN_MM = 20;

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
  const course = findCourse(document, courseId);
  const paper = course?.paper ?? document.paper;
  const pageSize = slotSize ?? getPaperSizeMm(paper);
  const { imageWidth, imageHeight, metresPerPixel } = document;

  let scaleDenominator: number | null = null;
  let mmPerPixel: number;
  if (metresPerPixel === null) {
    mmPerPixel = getFitFactor(getImageBounds(document), getPrintableArea(pageSize));
  } else {
    const groundSize = getGroundSize(document, metresPerPixel);
    scaleDenominator =
      course?.scaleDenominator ??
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
    const resolved = resolveCourse(document, courseId);
    const savedCentre = slotSize
      ? null
      : findSavedCentre(document, resolved, frameSize, mmPerPixel);
    centre = savedCentre ?? chooseAutomaticCentre(document, resolved, frameSize, mmPerPixel);
  }

  const imageRect = createCentredRect(centre, frameSize);
  const offset = { x: -imageRect.x * mmPerPixel, y: -imageRect.y * mmPerPixel };
  const imageToPaper = [mmPerPixel, 0, 0, mmPerPixel, offset.x, offset.y] as const;
  return { paper, scaleDenominator, mmPerPixel, imageRect, imageToPaper, imageFits };
}

/** Whether the course keeps a circle's diameter away from the unprintable margin. */
export function isCourseInFrame(
  resolved: ResolvedCourse,
  { imageRect, mmPerPixel }: Pick<PrintFrame, 'imageRect' | 'mmPerPixel'>,
): boolean {
  const margin = (UNPRINTABLE_MARGIN_MM + resolved.layout.circleMm) / mmPerPixel;
  const usableArea = inflateRect(imageRect, -margin);
  const bounds = getCourseBounds(resolved);
  return !bounds || getRectCorners(bounds).every((corner) => isPointInRect(corner, usableArea));
}

/** A course inherits the master map's frame only while it lies inside that frame. */
function findSavedCentre(
  { frameCentre }: MapDocument,
  resolved: ResolvedCourse,
  frameSize: Size,
  mmPerPixel: number,
): Point | null {
  const { course } = resolved;
  if (course?.frameCentre) return course.frameCentre;
  if (!course || !frameCentre) return frameCentre;
  const imageRect = createCentredRect(frameCentre, frameSize);
  return isCourseInFrame(resolved, { imageRect, mmPerPixel }) ? frameCentre : null;
}

/**
 * The centre of the course, shifted to keep the frame on the image. The master map prefers the
 * image's centre, so that its frame does not follow each control that is placed.
 */
function chooseAutomaticCentre(
  document: MapDocument,
  resolved: ResolvedCourse,
  frameSize: Size,
  mmPerPixel: number,
): Point {
  const image = getImageBounds(document);
  const bounds = getCourseBounds(resolved) ?? image;
  const preferredCentre = getRectCentre(resolved.course ? bounds : image);
  const chooseCoordinate = (axis: 'x' | 'y', extent: 'width' | 'height') => {
    const freeMargin = (frameSize[extent] - bounds[extent]) / 2;
    // When the course is larger than the frame, any frame within the course serves.
    const courseSlack = freeMargin < 0 ? -freeMargin : freeMargin - COURSE_MARGIN_MM / mmPerPixel;
    const imageSlack = (image[extent] - frameSize[extent]) / 2;
    const onImage = clampToRadius(preferredCentre[axis], image[extent] / 2, imageSlack);
    return clampToRadius(onImage, getRectCentre(bounds)[axis], courseSlack);
  };
  return { x: chooseCoordinate('x', 'width'), y: chooseCoordinate('y', 'height') };
}

/** A negative `radius` gives `middle`. */
function clampToRadius(value: number, middle: number, radius: number): number {
  return radius < 0 ? middle : clampNumber(value, middle - radius, middle + radius);
}

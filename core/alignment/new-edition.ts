import { getImageBounds } from '@/core/document/image-extent';
import { normaliseDegrees } from '@/core/geometry/angle';
import { createRotation, createScaling, transformPoint } from '@/core/geometry/matrix';
import { isPointInRect } from '@/core/geometry/rect';
import { getSimilarityRotation, getSimilarityScale } from '@/core/geometry/similarity';
import { getFitFactor } from '@/core/geometry/size';
import { turnPaper } from '@/core/page/paper';
import type { Control } from '@/types/control';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';
import type { Exercise } from '@/types/exercise';
import type { Matrix, Size } from '@/types/geometry';
import type { Paper } from '@/types/layout';

import { transformOverlay, transformPosition, transformPositions } from './transform-overlay';

/** Allows for the rounding of pixel sizes when the same sheet is exported at another resolution. */
const PROPORTION_TOLERANCE = 0.005;

interface NewEdition {
  imageUri: string;
  size: Size;
  uncroppedSize: Size | null;
  /** A similarity from the old image's pixels to the new one's. Null keeps relative positions. */
  transform: Matrix | null;
}

export function hasSameProportions({ imageWidth, imageHeight }: MapDocument, size: Size): boolean {
  const ratio = size.width / size.height / (imageWidth / imageHeight);
  return Math.abs(ratio - 1) <= PROPORTION_TOLERANCE;
}

export function findControlsOutsideImage(document: MapDocument): Control[] {
  const bounds = getImageBounds(document);
  return document.controls.filter((control) => !isPointInRect(control, bounds));
}

/** Moves everything that is stored in image pixels onto the edition's image. */
export function applyNewEdition(document: MapDocument, edition: NewEdition): MapDocument {
  const { size, transform } = edition;
  const fitScale = getFitFactor(getImageBounds(document), size);
  const moved = transformDocument(document, transform ?? createScaling(fitScale));
  // An unmatched image of another shape shows different ground, so its scale is unknown.
  const isScaleKnown = transform !== null || hasSameProportions(document, size);
  return {
    ...moved,
    imageUri: edition.imageUri,
    imageWidth: size.width,
    imageHeight: size.height,
    uncroppedImageSize: edition.uncroppedSize,
    metresPerPixel: isScaleKnown ? moved.metresPerPixel : null,
  };
}

function transformDocument(document: MapDocument, transform: Matrix): MapDocument {
  const { metresPerPixel, frameCentre, north } = document;
  return {
    ...document,
    metresPerPixel: metresPerPixel && metresPerPixel / getSimilarityScale(transform),
    paper: transformPaper(document.paper, transform),
    frameCentre: frameCentre && transformPosition(frameCentre, transform),
    north: {
      ...north,
      angleDegrees: normaliseDegrees(north.angleDegrees + getSimilarityRotation(transform)),
    },
    controls: transformPositions(document.controls, transform),
    overlays: document.overlays.map((overlay) => transformOverlay(overlay, transform)),
    legStyles: document.legStyles.map((legStyle) => ({
      ...legStyle,
      bends: transformPositions(legStyle.bends, transform),
    })),
    courses: document.courses.map((course) => transformCourse(course, transform)),
  };
}

function transformCourse(course: Course, transform: Matrix): Course {
  const { paper, frameCentre } = course;
  return {
    ...course,
    paper: paper && transformPaper(paper, transform),
    frameCentre: frameCentre && transformPosition(frameCentre, transform),
    manualNumberPos: rotateNumberOffsets(course.manualNumberPos, getSimilarityRotation(transform)),
    exercise: transformExercise(course.exercise, transform),
  };
}

/** The offsets are paper millimetres, so they turn with the legs but are not scaled. */
function rotateNumberOffsets(offsets: Course['manualNumberPos'], degrees: number) {
  const rotation = createRotation(degrees);
  return Object.fromEntries(
    Object.entries(offsets).map(([controlId, offset]) => {
      const { x: dx, y: dy } = transformPoint(rotation, { x: offset.dx, y: offset.dy });
      return [controlId, { ...offset, dx, dy }];
    }),
  );
}

function transformExercise(exercise: Exercise | null, transform: Matrix): Exercise | null {
  if (exercise?.kind !== 'line') return exercise;
  const drawnLegs = exercise.drawnLegs.map((leg) => ({
    ...leg,
    points: transformPositions(leg.points, transform),
  }));
  return { ...exercise, drawnLegs };
}

/** A rotation of about a quarter turn also turns the paper, so a page covers the same ground. */
function transformPaper(paper: Paper, [a, b]: Matrix): Paper {
  return Math.abs(b) > Math.abs(a) ? turnPaper(paper) : paper;
}

import { resolveCourse } from '@/core/course/resolve-course';
import { updateCourse } from '@/core/edits/course-edits';
import { roundToDecimals, roundToStep } from '@/core/numbers';
import { roundUpToSeries } from '@/core/page/round-scale';
import type { MapDocument } from '@/types/document';
import type { Exercise, ExerciseKind } from '@/types/exercise';

import { getMetresPerPaperMm } from './exercise-scale';

/** Stated on the paper, so that they suit a playground at 1:500 and a forest at 1:15000 alike. */
const SIZE_RANGES_MM = {
  corridor: { min: 1, max: 60 },
  windows: { min: 6, max: 100 },
  blindCircles: { min: 2, max: 60 },
  memory: { min: 6, max: 60 },
  puzzle: { min: 10, max: 60 },
};
const DEFAULT_SIZES_MM = { corridor: 10, windows: 20, memory: 12, puzzle: 20 };
const STEP_MANTISSAS = [1, 2, 5];

type SizedExercise = Exclude<Exercise, { kind: 'line' }>;

/** An exercise's size as the user edits it: on the ground, or on the paper when uncalibrated. */
export interface SizeSetting {
  unit: 'm' | 'mm';
  value: number;
  min: number;
  max: number;
  step: number;
  /** Returns the exercise with its size set to `value`, which is in `unit`. */
  applyValue: (value: number) => Exercise;
}

export function createExercise(
  document: MapDocument,
  courseId: string,
  kind: ExerciseKind,
): Exercise {
  if (kind === 'line') return { kind, drawnLegs: [] };
  if (kind === 'blindCircles') {
    return { kind, diameterMm: resolveCourse(document, courseId).layout.circleMm };
  }
  const metres = convertToRoundedSize(
    DEFAULT_SIZES_MM[kind],
    getMetresPerPaperMm(document, courseId),
  );
  switch (kind) {
    case 'corridor':
      return { kind, widthMetres: metres };
    case 'windows':
      return { kind, sizeMetres: metres, shape: 'circle' };
    case 'memory':
      return { kind, marginMetres: metres };
    case 'puzzle':
      return { kind, sizeMetres: metres, seed: 1, rotate: false, mirror: false, zoom: false };
  }
}

/** Line orienteering needs one continuous route, so it also selects line mode. */
export function setExercise(
  document: MapDocument,
  courseId: string,
  exercise: Exercise | null,
): MapDocument {
  return updateCourse(
    document,
    courseId,
    exercise?.kind === 'line' ? { exercise, mode: 'line' } : { exercise },
  );
}

export function getSizeSetting(
  document: MapDocument,
  courseId: string,
  exercise: SizedExercise,
): SizeSetting {
  const isStoredInMm = exercise.kind === 'blindCircles';
  const isShownInMm = isStoredInMm || document.metresPerPixel === null;
  const storedUnitsPerMm = isStoredInMm ? 1 : getMetresPerPaperMm(document, courseId);
  const shownUnitsPerMm = isShownInMm ? 1 : storedUnitsPerMm;
  const storedPerShownUnit = storedUnitsPerMm / shownUnitsPerMm;
  const { min, max } = SIZE_RANGES_MM[exercise.kind];
  return {
    unit: isShownInMm ? 'mm' : 'm',
    value: roundToDecimals(getStoredSize(exercise) / storedPerShownUnit, 3),
    min: convertToRoundedSize(min, shownUnitsPerMm),
    max: convertToRoundedSize(max, shownUnitsPerMm),
    step: convertToRoundedSize(1, shownUnitsPerMm),
    applyValue: (value) => setStoredSize(exercise, value * storedPerShownUnit),
  };
}

/** Converts `paperMm` and rounds it to whole steps, at least one. A step is about 1 mm on paper. */
function convertToRoundedSize(paperMm: number, unitsPerMm: number): number {
  const step = roundUpToSeries(unitsPerMm, STEP_MANTISSAS);
  return roundToDecimals(Math.max(roundToStep(paperMm * unitsPerMm, step), step), 3);
}

function getStoredSize(exercise: SizedExercise): number {
  switch (exercise.kind) {
    case 'corridor':
      return exercise.widthMetres;
    case 'blindCircles':
      return exercise.diameterMm;
    case 'memory':
      return exercise.marginMetres;
    default:
      return exercise.sizeMetres;
  }
}

function setStoredSize(exercise: SizedExercise, size: number): Exercise {
  switch (exercise.kind) {
    case 'corridor':
      return { ...exercise, widthMetres: size };
    case 'blindCircles':
      return { ...exercise, diameterMm: size };
    case 'memory':
      return { ...exercise, marginMetres: size };
    default:
      return { ...exercise, sizeMetres: size };
  }
}

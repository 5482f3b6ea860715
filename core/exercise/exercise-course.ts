import { getDistance } from '@/core/geometry/point';
import type { CourseGeometry } from '@/core/overprint/course-geometry';
import type { PageContext } from '@/core/page/page-context';
import type { Control } from '@/types/control';

import { convertMetresToPixels } from './exercise-scale';
import { getPuzzleLetters } from './puzzle';

/** The maximum distance from a circle's centre at which its number is unambiguous. */
const MAX_NUMBER_DISTANCE_MM = 16;

/** The symbols and legs as the exercise draws them on the map. */
export function applyExerciseToCourse(
  context: PageContext,
  course: CourseGeometry,
): CourseGeometry {
  const { exercise, resolved, frame, showSolution, isEditing } = context;
  if (showSolution) {
    return exercise?.kind === 'puzzle'
      ? appendLetters(course, getPuzzleLetters(resolved, exercise.seed))
      : course;
  }
  const getRadiusMm = (metres: number) =>
    (convertMetresToPixels(context, metres) * frame.mmPerPixel) / 2;
  switch (exercise?.kind) {
    case 'line':
      return isEditing ? course : hideControls(course);
    case 'corridor':
      return moveNumbersOutside(course, getRadiusMm(exercise.widthMetres));
    case 'windows': {
      const diagonalRatio = exercise.shape === 'square' ? Math.SQRT2 : 1;
      return moveNumbersOutside(course, getRadiusMm(exercise.sizeMetres) * diagonalRatio);
    }
    default:
      return course;
  }
}

function appendLetters(course: CourseGeometry, letters: Map<Control, string>): CourseGeometry {
  const symbols = course.symbols.map((symbol) => {
    const letter = letters.get(symbol.control);
    return letter ? { ...symbol, label: `${symbol.label}=${letter}`, manualOffset: null } : symbol;
  });
  return { ...course, symbols };
}

/** Moves each number outside `windowRadius`, unless its window overlaps another control's. */
function moveNumbersOutside(course: CourseGeometry, windowRadius: number): CourseGeometry {
  if (windowRadius > MAX_NUMBER_DISTANCE_MM) return course;
  const symbols = course.symbols.map((symbol) => {
    const hasNeighbour = course.symbols.some(
      (other) => other !== symbol && getDistance(other.centre, symbol.centre) < 2 * windowRadius,
    );
    return hasNeighbour
      ? symbol
      : { ...symbol, numberMargin: Math.max(windowRadius - symbol.radius, 0) };
  });
  return { ...course, symbols };
}

/** Joins the legs into one solid line, because a joint or a change of dash would reveal a control. */
function hideControls({ symbols, legs }: CourseGeometry): CourseGeometry {
  const points = legs.flatMap((leg, index) => leg.points.slice(index === 0 ? 0 : 1));
  return {
    symbols: symbols.filter(({ control }) => control.kind !== 'control'),
    legs: legs.slice(0, 1).map(({ leg }) => ({ leg: { ...leg, marked: false }, points })),
  };
}

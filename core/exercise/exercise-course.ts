import type { CourseGeometry } from '@/core/page/course-geometry';
import type { PageContext } from '@/core/page/page-context';

import { getPuzzleLetters } from './puzzle';

/** The symbols and legs as the exercise draws them on the map. */
export function applyExerciseToCourse(
  context: PageContext,
  course: CourseGeometry,
): CourseGeometry {
  const { exercise, resolved, showSolution, isEditing } = context;
  if (exercise?.kind === 'line' && !showSolution && !isEditing) return hideControls(course);
  if (exercise?.kind !== 'puzzle' || !showSolution) return course;
  const letters = getPuzzleLetters(resolved, exercise.seed);
  const symbols = course.symbols.map((symbol) => {
    const letter = letters.get(symbol.control);
    return letter ? { ...symbol, label: `${symbol.label}=${letter}`, manualOffset: null } : symbol;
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

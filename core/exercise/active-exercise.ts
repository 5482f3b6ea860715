import type { Exercise } from '@/types/exercise';
import type { ResolvedCourse } from '@/types/resolved-course';

/**
 * The exercise that pages apply. It is null until the course has a control, and for line
 * orienteering outside line mode, where there is no continuous route to follow.
 */
export function getActiveExercise({ course, mode, visits }: ResolvedCourse): Exercise | null {
  if (!course?.exercise || visits.length === 0) return null;
  return course.exercise.kind === 'line' && mode !== 'line' ? null : course.exercise;
}

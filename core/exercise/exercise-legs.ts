import { getConsecutivePairs } from '@/core/collections';
import { findShortTour } from '@/core/geometry/short-tour';
import type { Leg, ResolvedCourse } from '@/types/resolved-course';

/** The course's legs. A course with none, such as a score course, gets those of a short tour. */
export function getExerciseLegs({ legs, start, finish, visits }: ResolvedCourse): Leg[] {
  if (legs.length > 0) return legs;
  const controls = visits.map((visit) => visit.control);
  const tour = findShortTour(start, controls, finish);
  return getConsecutivePairs(tour).map(([from, to], insertionIndex) => ({
    from,
    to,
    points: [from, to],
    marked: false,
    lengthMetres: null,
    insertionIndex,
  }));
}

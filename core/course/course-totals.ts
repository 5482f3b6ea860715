import { getPolylineLength } from '@/core/geometry/polyline';
import { findShortTour } from '@/core/geometry/short-tour';
import { memoizeByIdentity } from '@/core/memoize';
import { sumNumbers } from '@/core/numbers';
import type { CourseDifficulty, CourseLevel } from '@/types/course';
import type { MapDocument } from '@/types/document';
import type { ResolvedCourse, Visit } from '@/types/resolved-course';

const MINUTES_PER_KM: Record<CourseLevel, number> = { beginner: 12, intermediate: 9, advanced: 6 };
const DIFFICULTY_FACTORS: Record<CourseDifficulty, number> = { easy: 1, medium: 1.2, hard: 1.4 };

export interface CourseTotals {
  legCount: number;
  pointTotal: number;
  /** Unrounded. Null when the map is uncalibrated, and for the all-controls map. */
  lengthMetres: number | null;
  minutes: number | null;
  /** True in score mode, where the length is that of a short tour of all controls. */
  isApproximate: boolean;
}

export function getCourseTotals(document: MapDocument, resolved: ResolvedCourse): CourseTotals {
  const { course, legs, visits, mode } = resolved;
  const totals = {
    // A crossing point bends a leg without ending it.
    legCount: legs.filter((leg) => leg.to.kind !== 'crossing').length,
    pointTotal: sumPoints(visits),
    isApproximate: mode === 'score',
  };
  if (!course || document.metresPerPixel === null) {
    return { ...totals, lengthMetres: null, minutes: null };
  }
  const lengthMetres = getLengthInPixels(resolved) * document.metresPerPixel;
  const minutes = (lengthMetres / 1000) * getMinutesPerKm(course.level, course.difficulty);
  return { ...totals, lengthMetres, minutes };
}

export function sumPoints(visits: readonly Visit[]): number {
  return sumNumbers(visits.map(({ control }) => control.points ?? 0));
}

export function getMinutesPerKm(level: CourseLevel, difficulty: CourseDifficulty): number {
  return MINUTES_PER_KM[level] * DIFFICULTY_FACTORS[difficulty];
}

/** The nearest whole minute, but never 0. */
export function roundMinutes(minutes: number): number {
  return Math.max(1, Math.round(minutes));
}

const getLengthInPixels = memoizeByIdentity(
  ({ mode, start, visits, finish, legs }: ResolvedCourse) => {
    if (mode === 'score') {
      const controls = visits.map((visit) => visit.control);
      return getPolylineLength(findShortTour(start, controls, finish));
    }
    const oneWayLength = sumNumbers(legs.map((leg) => getPolylineLength(leg.points)));
    return mode === 'star' ? 2 * oneWayLength : oneWayLength;
  },
);

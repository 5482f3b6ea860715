import { transformPoint } from '@/core/geometry/matrix';
import { getDirection, getPolarPoint } from '@/core/geometry/point';
import { memoizePerOwner } from '@/core/memoize';
import type { PageContext } from '@/core/page/page-context';
import type { Control } from '@/types/control';
import type { NumberOffset } from '@/types/course';
import type { Circle, Matrix, Point } from '@/types/geometry';
import type { Leg, ResolvedCourse } from '@/types/resolved-course';

import { getControlLabels } from './control-labels';
import { getSymbolRadius, UP_DIRECTION } from './control-symbols';

/** A control's symbol in paper millimetres. `radius` reaches the outer edge of the stroke. */
export interface PlacedSymbol extends Circle {
  /** Unique on the page, where a puzzle piece may repeat a control. */
  key: string;
  control: Control;
  direction: number;
  /** Empty for a symbol with no number. */
  label: string;
  manualOffset: NumberOffset | null;
  /** Extra distance between the circle and its automatic number. */
  numberMargin: number;
}

/** In paper millimetres, from centre to centre. */
export interface PlacedLeg {
  leg: Leg;
  points: Point[];
}

export interface CourseGeometry {
  symbols: PlacedSymbol[];
  legs: PlacedLeg[];
}

// An unchanged symbol keeps its identity, which makes later comparisons cheap. The master map has
// its own cache, because building a course's page would otherwise replace its symbols.
const reuseMasterMapSymbol = memoizePerOwner((symbol: PlacedSymbol) => symbol);
const reuseCourseSymbol = memoizePerOwner((symbol: PlacedSymbol) => symbol);

/** One symbol per control, however often the course visits it. */
export function placeCourse(context: PageContext): CourseGeometry {
  const { resolved, frame } = context;
  const labels = getControlLabels(context);
  const reuseEqualSymbol = resolved.course ? reuseCourseSymbol : reuseMasterMapSymbol;
  return {
    symbols: [...new Set(resolved.route)].map((control) =>
      reuseEqualSymbol(
        control,
        placeSymbol(resolved, control, frame.imageToPaper, labels.get(control) ?? ''),
      ),
    ),
    legs: resolved.legs.map((leg) => placeLeg(leg, frame.imageToPaper)),
  };
}

export function placeLeg(leg: Leg, imageToPaper: Matrix): PlacedLeg {
  return { leg, points: leg.points.map((point) => transformPoint(imageToPaper, point)) };
}

export function placeSymbol(
  resolved: ResolvedCourse,
  control: Control,
  imageToPaper: Matrix,
  label: string,
): PlacedSymbol {
  const { layout, course } = resolved;
  const centre = transformPoint(imageToPaper, control);
  const target = findDirectionTarget(resolved, control);
  return {
    key: control.id,
    control,
    centre,
    radius: getSymbolRadius(control.kind, layout.circleMm) + layout.lineMm / 2,
    direction: target ? getDirection(centre, transformPoint(imageToPaper, target)) : UP_DIRECTION,
    label,
    manualOffset: layout.autoNumbers ? null : (course?.manualNumberPos[control.id] ?? null),
    numberMargin: 0,
  };
}

/** The image point at which a start or crossing point aims. */
function findDirectionTarget(resolved: ResolvedCourse, control: Control): Point | undefined {
  if (control.kind !== 'start' && control.kind !== 'crossing') return undefined;
  const next = resolved.legs.find((leg) => leg.from === control)?.points[1];
  const previous = resolved.legs.find((leg) => leg.to === control)?.points.at(-2);
  if (control.kind === 'start' || !previous) return next;
  // The sum of the two unit vectors bisects the directions of arrival and departure.
  const ahead = getPolarPoint(control, getDirection(previous, control), 1);
  return next ? getPolarPoint(ahead, getDirection(control, next), 1) : ahead;
}

import {
  differenceD,
  EndType,
  FillRule,
  inflatePathsD,
  intersectD,
  JoinType,
  unionD,
} from 'clipper2-ts';

import type { Point } from '@/types/geometry';

/** An area as closed polygons. Outlines run clockwise on the page and holes anticlockwise. */
export type PolygonSet = Point[][];

const DECIMAL_COUNT = 3;
const MITER_LIMIT = 2;
/** The largest error of a rounded corner, as a fraction of its radius. */
const ARC_TOLERANCE_RATIO = 0.01;

/** `outline` may run in either direction and may cross itself. */
export function createPolygonSet(outline: Point[]): PolygonSet {
  return unionD([outline], FillRule.NonZero, DECIMAL_COUNT);
}

export function unitePolygonSets(sets: readonly PolygonSet[]): PolygonSet {
  return unionD(sets.flat(), FillRule.NonZero, DECIMAL_COUNT);
}

export function intersectPolygonSets(a: PolygonSet, b: PolygonSet): PolygonSet {
  return intersectD(a, b, FillRule.NonZero, DECIMAL_COUNT);
}

export function subtractPolygonSets(
  polygons: PolygonSet,
  removedSets: readonly PolygonSet[],
): PolygonSet {
  return differenceD(polygons, removedSets.flat(), FillRule.NonZero, DECIMAL_COUNT);
}

/** All points within `distance` of any of `polylines`. */
export function inflatePolylines(polylines: Point[][], distance: number): PolygonSet {
  return inflatePathsD(
    polylines,
    distance,
    JoinType.Round,
    EndType.Round,
    MITER_LIMIT,
    DECIMAL_COUNT,
    distance * ARC_TOLERANCE_RATIO,
  );
}

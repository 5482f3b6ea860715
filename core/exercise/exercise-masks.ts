import { getPolarPoint } from '@/core/geometry/point';
import { inflatePolylines, unitePolygonSets, type PolygonSet } from '@/core/geometry/polygon-set';
import { createCentredRect, getRectCorners } from '@/core/geometry/rect';
import { memoizeByIdentity } from '@/core/memoize';
import { getSymbolRadius } from '@/core/overprint/control-symbols';
import { buildStrokeShapes } from '@/core/overprint/overprint-paint';
import type { Masks } from '@/core/page/masks';
import { convertToPaper, type PageContext } from '@/core/page/page-context';
import { INK_GREY } from '@/core/scene/colours';
import { formatPolygonSetPath } from '@/core/scene/path-data';
import type { Point } from '@/types/geometry';
import type { Paint, Shape } from '@/types/scene';

import { getExerciseLegs } from './exercise-legs';
import { convertMetresToPixels, getPuzzlePieceSide } from './exercise-scale';

/** A corridor widens at each symbol, to show this much map outside it. */
const SYMBOL_MARGIN_MM = 1;

/** A 20 mm circle is then within 0.04 mm of round. Clipping time grows with the vertex count. */
const CIRCLE_VERTEX_COUNT = 36;
const CIRCLE_ANGLES = Array.from(
  { length: CIRCLE_VERTEX_COUNT },
  (_, index) => (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT,
);

/** White forest looks like a mask, so participants need an edge to see where the map is hidden. */
const PARTICIPANT_OUTLINE: Paint = { stroke: INK_GREY, strokeWidth: 0.1 };
const SOLUTION_OUTLINE = { colour: '#0A6FC0', dash: [1, 0.5] };

/** In image pixels. Null when the exercise hides no part of the map. */
export const getExerciseMasks = memoizeByIdentity((context: PageContext): Masks | null => {
  const { exercise, resolved, frame } = context;
  const getVisitedControls = () => resolved.visits.map((visit) => visit.control);
  switch (exercise?.kind) {
    case 'corridor':
      return { windows: [buildCorridor(context, exercise.widthMetres)], covers: [] };
    case 'windows': {
      const size = convertMetresToPixels(context, exercise.sizeMetres);
      return { windows: [buildAreasAround(resolved.route, size, exercise.shape)], covers: [] };
    }
    case 'blindCircles': {
      const size = exercise.diameterMm / frame.mmPerPixel;
      return { windows: [], covers: [buildAreasAround(getVisitedControls(), size, 'circle')] };
    }
    case 'puzzle': {
      const size = getPuzzlePieceSide(context, exercise.sizeMetres);
      return { windows: [], covers: [buildAreasAround(getVisitedControls(), size, 'square')] };
    }
    default:
      return null;
  }
});

export function buildExerciseOutline(context: PageContext): Shape[] {
  const masks = getExerciseMasks(context);
  if (!masks) return [];
  const polygons = [...masks.windows, ...masks.covers].flat();
  const data = formatPolygonSetPath(polygons.map((polygon) => convertToPaper(context, polygon)));
  const key = 'exercise-outline';
  return context.showSolution
    ? buildStrokeShapes(context, [{ key, data, ...SOLUTION_OUTLINE }])
    : [{ kind: 'path', key, data, ...PARTICIPANT_OUTLINE }];
}

function buildCorridor(context: PageContext, widthMetres: number): PolygonSet {
  const { resolved, frame } = context;
  const polylines = getExerciseLegs(resolved).map((leg) => leg.points);
  const halfWidth = convertMetresToPixels(context, widthMetres) / 2;
  const strip = inflatePolylines(polylines, halfWidth);
  const symbolAreas = resolved.route.flatMap((control) => {
    const radiusMm = getSymbolRadius(control.kind, resolved.layout.circleMm) + SYMBOL_MARGIN_MM;
    const radius = radiusMm / frame.mmPerPixel;
    return radius > halfWidth ? buildArea(control, 2 * radius, 'circle') : [];
  });
  return symbolAreas.length > 0 ? unitePolygonSets([strip, symbolAreas]) : strip;
}

function buildAreasAround(
  centres: readonly Point[],
  size: number,
  shape: 'circle' | 'square',
): PolygonSet {
  return unitePolygonSets([...new Set(centres)].map((centre) => buildArea(centre, size, shape)));
}

function buildArea(centre: Point, size: number, shape: 'circle' | 'square'): PolygonSet {
  return shape === 'square'
    ? [getRectCorners(createCentredRect(centre, { width: size, height: size }))]
    : [CIRCLE_ANGLES.map((angle) => getPolarPoint(centre, angle, size / 2))];
}

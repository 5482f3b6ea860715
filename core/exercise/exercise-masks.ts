import { getGeometryOutline } from '@/core/geometry/polygon';
import { createCentredRect, getRectCorners } from '@/core/geometry/rect';
import { memoizeByIdentity } from '@/core/memoize';
import { getSymbolRadius } from '@/core/page/control-symbols';
import type { Masks } from '@/core/page/masks';
import { convertToPaper, type PageContext } from '@/core/page/page-context';
import {
  formatPolygonSetPath,
  inflatePolylines,
  unitePolygonSets,
  type PolygonSet,
} from '@/core/page/polygon-set';
import { INK_BLACK, INK_GREY } from '@/core/scene/colours';
import type { Point } from '@/types/geometry';
import type { Paint, Shape } from '@/types/scene';

import { getExerciseLegs } from './exercise-legs';
import { convertMetresToPixels } from './exercise-scale';

/** A corridor widens at each symbol, to show this much map outside it. */
const SYMBOL_MARGIN_MM = 1;

/** White forest looks like a mask, so participants need an edge to see where the map is hidden. */
const PARTICIPANT_OUTLINE: Paint = { stroke: INK_GREY, strokeWidth: 0.1 };
const SOLUTION_OUTLINE: Paint = { stroke: INK_BLACK, strokeWidth: 0.2, dash: [1, 0.6] };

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
      const size = convertMetresToPixels(context, exercise.sizeMetres);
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
  const paint = context.showSolution ? SOLUTION_OUTLINE : PARTICIPANT_OUTLINE;
  return [{ kind: 'path', key: 'exercise-outline', data, ...paint }];
}

function buildCorridor(context: PageContext, widthMetres: number): PolygonSet {
  const { resolved, frame } = context;
  const polylines = getExerciseLegs(resolved).map((leg) => leg.points);
  const symbolAreas = resolved.route.map((control) => {
    const radiusMm = getSymbolRadius(control.kind, resolved.layout.circleMm) + SYMBOL_MARGIN_MM;
    return buildArea(control, (2 * radiusMm) / frame.mmPerPixel, 'circle');
  });
  const halfWidth = convertMetresToPixels(context, widthMetres) / 2;
  return unitePolygonSets([inflatePolylines(polylines, halfWidth), ...symbolAreas]);
}

function buildAreasAround(
  centres: readonly Point[],
  size: number,
  shape: 'circle' | 'square',
): PolygonSet {
  return unitePolygonSets([...new Set(centres)].map((centre) => buildArea(centre, size, shape)));
}

function buildArea(centre: Point, size: number, shape: 'circle' | 'square'): PolygonSet {
  const points = getRectCorners(createCentredRect(centre, { width: size, height: size }));
  return [shape === 'square' ? points : getGeometryOutline({ shape: 'ellipse', points })];
}

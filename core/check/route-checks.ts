import { findDogLegControls } from '@/core/course/dog-leg';
import { listCourseOverlays } from '@/core/document/queries';
import { getDistance } from '@/core/geometry/point';
import {
  doesPolylineEnterPolygon,
  getDistanceToOutline,
  getGeometryOutline,
  isPointInPolygon,
} from '@/core/geometry/polygon';
import { getDistanceToPolyline } from '@/core/geometry/polyline';
import { getBoundingRect, getRectCentre } from '@/core/geometry/rect';
import { memoizeByIdentity } from '@/core/memoize';
import type { MapDocument } from '@/types/document';
import type { Finding } from '@/types/finding';
import type { OverlayGeometry } from '@/types/overlay';
import type { Leg, ResolvedCourse } from '@/types/resolved-course';

export function checkRoute(document: MapDocument, resolved: ResolvedCourse): Finding[] {
  const courseId = resolved.course?.id ?? null;
  const findings: Finding[] = [];
  if (!resolved.start) findings.push({ kind: 'noStart', controlIds: [], courseIds: [courseId] });

  for (const control of findDogLegControls(resolved)) {
    findings.push({ kind: 'dogLeg', controlIds: [control.id], courseIds: [courseId] });
  }

  for (const overlay of listCourseOverlays(document, courseId)) {
    if (overlay.kind !== 'outOfBounds') continue;
    for (const { from, to } of getViolationFinder(overlay.geometry)(resolved.legs)) {
      findings.push({ kind: 'outOfBounds', controlIds: [from.id, to.id], courseIds: [courseId] });
    }
  }
  return findings;
}

/** Cached per area and course, so that moving one area does not test the others again. */
const getViolationFinder = memoizeByIdentity((geometry: OverlayGeometry) => {
  const area = measureArea(geometry);
  return memoizeByIdentity((legs: Leg[]) => legs.filter((leg) => doesLegViolateArea(leg, area)));
});

/** The outline with an outer and an inner circle, which decide most legs without an edge test. */
function measureArea(geometry: OverlayGeometry) {
  const outline = getGeometryOutline(geometry);
  const centre = getRectCentre(getBoundingRect(outline));
  const outerRadius = Math.max(...outline.map((point) => getDistance(centre, point)));
  const innerRadius = isPointInPolygon(centre, outline) ? getDistanceToOutline(centre, outline) : 0;
  return { outline, centre, outerRadius, innerRadius };
}

/** A marked route, or a crossing point inside the area, is a permitted way through it. */
function doesLegViolateArea(leg: Leg, area: ReturnType<typeof measureArea>): boolean {
  const distance = getDistanceToPolyline(area.centre, leg.points);
  if (distance >= area.outerRadius || leg.marked) return false;
  if (distance >= area.innerRadius && !doesPolylineEnterPolygon(leg.points, area.outline))
    return false;
  return ![leg.from, leg.to].some(
    (end) => end.kind === 'crossing' && isPointInPolygon(end, area.outline),
  );
}

import { getConsecutivePairs } from '@/core/collections';
import { convertToRadians } from '@/core/geometry/angle';
import { getDistance } from '@/core/geometry/point';
import { sumNumbers } from '@/core/numbers';
import type { EventControl, EventFrame, EventVisit, Omission } from '@/types/course-event';
import type { Point } from '@/types/geometry';

/** An IOF control may have a position on the map, on the ground, both or neither. */
export interface IofControl extends Omit<EventControl, 'position'> {
  mapPosition: Point | null;
  /** Metres, with y southward. */
  groundPosition: Point | null;
}

export interface IofVisit extends EventVisit {
  /** Stated metres from the previous visit. */
  legLength: number | null;
}

export interface GeoPosition {
  latitude: number;
  longitude: number;
}

interface MeasuredLeg {
  statedMetres: number;
  /** Between the controls' positions, in their unit. */
  distance: number;
}

const WGS84_EQUATORIAL_RADIUS = 6_378_137;
const WGS84_SQUARED_ECCENTRICITY = 0.00669437999014;

const GROUND_FRAME: EventFrame = {
  metresPerUnit: 1,
  scaleDenominator: null,
  extent: null,
  pixelsPerUnit: null,
};

/** Metres east and south of `origin`, in the plane tangent to the ellipsoid there. */
export function projectGeoPosition(position: GeoPosition, origin: GeoPosition): Point {
  const longitude = convertToRadians(position.longitude - origin.longitude);
  const target = getMeridianCoordinates(position.latitude);
  const centre = getMeridianCoordinates(origin.latitude);
  const outward = target.axisDistance * Math.cos(longitude) - centre.axisDistance;
  const upward = target.equatorDistance - centre.equatorDistance;
  const tilt = convertToRadians(origin.latitude);
  return {
    x: target.axisDistance * Math.sin(longitude),
    y: outward * Math.sin(tilt) - upward * Math.cos(tilt),
  };
}

/**
 * Chooses one coordinate system for the whole event. Map positions are preferred, because they can
 * be placed on the image unaided. Ground positions serve when those are missing, have no scale or
 * are contradicted.
 */
export function locateControls(
  iofControls: IofControl[],
  mapFrame: EventFrame,
  routes: IofVisit[][],
  omissions: Omission[],
): EventFrame & { controls: EventControl[] } {
  const mapCount = iofControls.filter((control) => control.mapPosition).length;
  const groundCount = iofControls.filter((control) => control.groundPosition).length;
  const usesGround =
    groundCount > mapCount ||
    (groundCount === mapCount && !areMapPositionsReliable(iofControls, mapFrame, routes));

  const controls = iofControls.flatMap(({ mapPosition, groundPosition, ...control }) => {
    const position = usesGround ? groundPosition : mapPosition;
    if (!position) omissions.push({ kind: 'controlWithoutPosition', subject: control.code });
    return position ? { ...control, position } : [];
  });
  if (usesGround) return { ...GROUND_FRAME, controls };
  const metresPerUnit = mapFrame.metresPerUnit ?? estimateMetresPerUnit(iofControls, routes);
  return { ...mapFrame, metresPerUnit, controls };
}

/** Condes mixes the coordinates of all the maps of one event. The stated leg lengths reveal that. */
function areMapPositionsReliable(
  controls: IofControl[],
  { metresPerUnit }: EventFrame,
  routes: IofVisit[][],
): boolean {
  if (metresPerUnit === null) return false;
  const sumErrors = (legs: MeasuredLeg[], factor: number) =>
    sumNumbers(
      legs.map(({ statedMetres, distance }) => Math.abs(distance * factor - statedMetres)),
    );
  const mapLegs = measureStatedLegs(controls, 'mapPosition', routes);
  const statedTotal = sumNumbers(mapLegs.map(({ statedMetres }) => statedMetres));
  const groundError = sumErrors(measureStatedLegs(controls, 'groundPosition', routes), 1);
  return sumErrors(mapLegs, metresPerUnit) <= Math.max(statedTotal, groundError);
}

/** The median over the stated leg lengths, which ignores the few legs that have bends. */
function estimateMetresPerUnit(controls: IofControl[], routes: IofVisit[][]): number | null {
  const ratios = measureStatedLegs(controls, 'mapPosition', routes)
    .map(({ statedMetres, distance }) => statedMetres / distance)
    .filter((ratio) => ratio > 0 && Number.isFinite(ratio))
    .sort((a, b) => a - b);
  return ratios[Math.floor(ratios.length / 2)] ?? null;
}

function measureStatedLegs(
  controls: IofControl[],
  system: 'mapPosition' | 'groundPosition',
  routes: IofVisit[][],
): MeasuredLeg[] {
  const positions = new Map(controls.map((control) => [control.key, control[system]]));
  return routes
    .flatMap((route) => getConsecutivePairs(route))
    .flatMap(([previous, { controlKey, legLength }]) => {
      const from = positions.get(previous.controlKey);
      const to = positions.get(controlKey);
      return from && to && legLength
        ? { statedMetres: legLength, distance: getDistance(from, to) }
        : [];
    });
}

function getMeridianCoordinates(latitudeDegrees: number) {
  const latitude = convertToRadians(latitudeDegrees);
  const sine = Math.sin(latitude);
  const radius = WGS84_EQUATORIAL_RADIUS / Math.sqrt(1 - WGS84_SQUARED_ECCENTRICITY * sine * sine);
  return {
    axisDistance: radius * Math.cos(latitude),
    equatorDistance: radius * (1 - WGS84_SQUARED_ECCENTRICITY) * sine,
  };
}

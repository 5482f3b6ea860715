import { getConsecutivePairs } from '@/core/collections';
import { getBoundingRect } from '@/core/geometry/rect';
import type { ControlKind } from '@/types/control';
import type { CourseMode } from '@/types/course';
import type { CourseEvent, EventFrame, EventLeg, Omission } from '@/types/course-event';

import { resolveMapScale } from './event-frame';
import {
  locateControls,
  projectGeoPosition,
  type GeoPosition,
  type IofControl,
  type IofVisit,
} from './iof-positions';
import {
  findChild,
  getChildren,
  getChildText,
  readAttributeNumber,
  readChildNumber,
  readPoint,
  readPoints,
  type XmlElement,
} from './xml';

const CONTROL_KINDS = new Map<string | undefined, ControlKind>([
  ['Start', 'start'],
  ['Finish', 'finish'],
  ['CrossingPoint', 'crossing'],
  ['EndOfMarkedRoute', 'crossing'],
]);

export function readIof3Event(root: XmlElement): CourseEvent {
  const omissions: Omission[] = [];
  const races = selectRaces(getChildren(root, 'RaceCourseData'), omissions);
  const map = findChild(races[0], 'Map');
  const controlElements = races.flatMap((race) => getChildren(race, 'Control'));
  const courseElements = races.flatMap(getCourseElements);
  const isYUpward = isMapYUpward(map);

  const courses = courseElements.map((course) => {
    const name = getChildText(course, 'Name');
    const visitElements = getChildren(course, 'CourseControl');
    const mode = readCourseMode(course, root.attributes.creator ?? '');
    if (mode !== 'score' && visitElements.some(isFreeOrder)) {
      omissions.push({ kind: 'freeOrder', subject: name });
    }
    if (visitElements.some((visit) => getChildren(visit, 'Control').length > 1)) {
      omissions.push({ kind: 'alternativeControls', subject: name });
    }
    return {
      name,
      family: getChildText(course, 'CourseFamily') || getChildText(course, 'CourseGroup'),
      mode,
      visits: visitElements.map((visit) => readVisit(visit, isYUpward)),
      climbMetres: readChildNumber(course, 'Climb'),
    };
  });

  if (findChild(map, 'Image')) omissions.push({ kind: 'mapImage' });
  if (races.some((race) => race.children.some(({ name }) => name.endsWith('CourseAssignment')))) {
    omissions.push({ kind: 'assignments' });
  }
  return {
    format: 'iof3',
    name: getChildText(findChild(root, 'Event'), 'Name'),
    mapFileName: '',
    ...locateControls(
      readControls(controlElements, courseElements, isYUpward),
      readMapFrame(map, controlElements, omissions),
      courses.map((course) => course.visits),
      omissions,
    ),
    courses,
    legs: courseElements.flatMap((course) => readLegs(course, isYUpward)),
    overlays: [],
    omissions,
  };
}

/** OCAD 11.0 follows a draft schema: Course is inside CourseAssignment, and has a CourseGroup. */
function getCourseElements(race: XmlElement): XmlElement[] {
  const parents = [race, ...getChildren(race, 'CourseAssignment')];
  return parents.flatMap((parent) => getChildren(parent, 'Course'));
}

/** The races that are set on the same map as the first race with controls. */
function selectRaces(races: XmlElement[], omissions: Omission[]): XmlElement[] {
  const getMapSignature = (race?: XmlElement) => JSON.stringify(findChild(race, 'Map'));
  const mapSignature = getMapSignature(races.find((race) => findChild(race, 'Control')));
  return races.filter((race) => {
    if (getMapSignature(race) === mapSignature) return true;
    for (const course of getCourseElements(race)) {
      omissions.push({ kind: 'otherRace', subject: getChildText(course, 'Name') });
    }
    return false;
  });
}

/** Compares the corners, because most programs write y upward although the schema says downward. */
function isMapYUpward(map: XmlElement | undefined): boolean {
  const top = readAttributeNumber(findChild(map, 'MapPositionTopLeft'), 'y');
  const bottom = readAttributeNumber(findChild(map, 'MapPositionBottomRight'), 'y');
  return top === null || bottom === null || top >= bottom;
}

function isInPixels(position: XmlElement | undefined): boolean {
  return position?.attributes.unit === 'px';
}

function readMapFrame(
  map: XmlElement | undefined,
  controls: XmlElement[],
  omissions: Omission[],
): EventFrame {
  const usesPixels = controls.some((control) => isInPixels(findChild(control, 'MapPosition')));
  const cornerElements = ['MapPositionTopLeft', 'MapPositionBottomRight']
    .flatMap((name) => findChild(map, name) ?? [])
    .filter((corner) => isInPixels(corner) === usesPixels);
  const extent = getBoundingRect(readPoints(cornerElements, isMapYUpward(map)));
  return {
    ...resolveMapScale(usesPixels ? null : readChildNumber(map, 'Scale'), omissions),
    extent: extent.width > 0 && extent.height > 0 ? extent : null,
    pixelsPerUnit: usesPixels ? 1 : null,
  };
}

function readControls(
  controls: XmlElement[],
  courses: XmlElement[],
  isYUpward: boolean,
): IofControl[] {
  // OCAD states a control's type only where a course uses it.
  const typesInCourses = new Map<string, string>();
  for (const visit of courses.flatMap((course) => getChildren(course, 'CourseControl'))) {
    const id = getChildText(visit, 'Control');
    const { type } = visit.attributes;
    if (type && (type === 'Control' || !typesInCourses.has(id))) typesInCourses.set(id, type);
  }
  const geoPositions = controls.map(readGeoPosition);
  const origin = geoPositions.find((position) => position !== null);
  return controls.map((control, index) => {
    const id = getChildText(control, 'Id') || getChildText(control, 'PunchingUnitId');
    const geoPosition = geoPositions[index];
    return {
      key: id,
      code: id,
      kind: CONTROL_KINDS.get(typesInCourses.get(id) ?? control.attributes.type) ?? 'control',
      mapPosition: readPoint(findChild(control, 'MapPosition'), isYUpward),
      groundPosition: geoPosition && origin ? projectGeoPosition(geoPosition, origin) : null,
    };
  });
}

/** Null also for values that are not degrees: Condes may write grid metres here. */
function readGeoPosition(control: XmlElement): GeoPosition | null {
  const position = findChild(control, 'Position');
  const latitude = readAttributeNumber(position, 'lat');
  const longitude = readAttributeNumber(position, 'lng');
  if (latitude === null || longitude === null) return null;
  const isPlaceholder = latitude === 0 && longitude === 0;
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isInRange && !isPlaceholder ? { latitude, longitude } : null;
}

function isFreeOrder({ attributes }: XmlElement): boolean {
  return attributes.randomOrder === 'true' || attributes.randomOrder === '1';
}

function readCourseMode(course: XmlElement, creator: string): CourseMode {
  if (findChild(findChild(course, 'Extensions'), 'StarCourse')) return 'star';
  const visits = getChildren(course, 'CourseControl');
  const hasVisitWith = (name: string) => visits.some((visit) => findChild(visit, name));
  // The first and last visits may be a start and a finish that are typed on their Control alone.
  const innerVisits = visits
    .slice(1, -1)
    .filter((visit) => !CONTROL_KINDS.has(visit.attributes.type));
  if (visits.some(isFreeOrder) && innerVisits.every(isFreeOrder)) return 'score';
  if (hasVisitWith('LegLength')) return 'line';
  // Purple Pen marks a score course only by leaving out its lengths and numbers.
  const isUnmeasured = !findChild(course, 'Length') && !hasVisitWith('MapText');
  const isPurplePenScore = creator.startsWith('Purple Pen') && isUnmeasured;
  return hasVisitWith('Score') || isPurplePenScore ? 'score' : 'line';
}

function readVisit(visit: XmlElement, isYUpward: boolean): IofVisit {
  const textPosition = findChild(visit, 'MapTextPosition');
  return {
    controlKey: getChildText(visit, 'Control'),
    points: readChildNumber(visit, 'Score'),
    numberOffset: isInPixels(textPosition) ? null : readPoint(textPosition, isYUpward),
    legLength: readChildNumber(visit, 'LegLength'),
  };
}

/** Bends have no IOF element; they come from the extension that our own export writes. */
function readLegs(course: XmlElement, isYUpward: boolean): EventLeg[] {
  return getConsecutivePairs(getChildren(course, 'CourseControl')).flatMap(([previous, visit]) => {
    const bends = readPoints(getChildren(findChild(visit, 'Extensions'), 'LegBend'), isYUpward);
    const marked = visit.attributes.specialInstruction === 'TapedRoute';
    if (bends.length === 0 && !marked) return [];
    return {
      fromKey: getChildText(previous, 'Control'),
      toKey: getChildText(visit, 'Control'),
      bends,
      marked,
    };
  });
}

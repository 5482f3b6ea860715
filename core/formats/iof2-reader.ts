import { formatLetterIndex } from '@/core/text';
import type { ControlKind } from '@/types/control';
import type { CourseEvent, EventCourse, Omission } from '@/types/course-event';

import { resolveMapScale } from './event-frame';
import { locateControls, type IofControl, type IofVisit } from './iof-positions';
import {
  findChild,
  getChildren,
  getChildText,
  readChildNumber,
  readPoint,
  type XmlElement,
} from './xml';

/** CrossingPoint is not in the standard; Condes writes it. */
const ELEMENT_NAMES: Record<ControlKind, { point: string; code: string }> = {
  start: { point: 'StartPoint', code: 'StartPointCode' },
  control: { point: 'Control', code: 'ControlCode' },
  crossing: { point: 'CrossingPoint', code: 'ControlCode' },
  finish: { point: 'FinishPoint', code: 'FinishPointCode' },
};
const CONTROL_KINDS = Object.keys(ELEMENT_NAMES) as ControlKind[];

export function readIof2Event(root: XmlElement): CourseEvent {
  const omissions: Omission[] = [];
  const courseElements = getChildren(root, 'Course');
  const courses = courseElements.flatMap(readVariations);
  const hasClasses = courseElements.some(
    (course) => findChild(course, 'ClassShortName') ?? findChild(course, 'ClassId'),
  );
  if (hasClasses) omissions.push({ kind: 'assignments' });

  // A course may define a control inline instead of naming its code.
  const variations = courseElements.flatMap((course) => getChildren(course, 'CourseVariation'));
  const visits = variations.flatMap((variation) => getChildren(variation, 'CourseControl'));
  const controls = [root, ...variations, ...visits].flatMap(readControls);
  const scale = resolveMapScale(readChildNumber(findChild(root, 'Map'), 'Scale'), omissions);
  return {
    format: 'iof2',
    name: '',
    mapFileName: '',
    ...locateControls(
      controls,
      { ...scale, extent: null, pixelsPerUnit: null },
      courses.map((course) => course.visits),
      omissions,
    ),
    courses,
    legs: [],
    overlays: [],
    omissions,
  };
}

/** Starts, controls and finishes have separate code spaces. */
function createControlKey(kind: ControlKind, code: string): string {
  return kind === 'start' || kind === 'finish' ? `${ELEMENT_NAMES[kind].point} ${code}` : code;
}

function readControls(parent: XmlElement): IofControl[] {
  return CONTROL_KINDS.flatMap((kind) =>
    getChildren(parent, ELEMENT_NAMES[kind].point).map((element) => {
      const code = readCode(element, kind);
      return {
        key: createControlKey(kind, code),
        code,
        kind,
        mapPosition: readPoint(findChild(element, 'MapPosition')),
        groundPosition: readPoint(findChild(element, 'ControlPosition')),
      };
    }),
  );
}

function readCode(parent: XmlElement, kind: ControlKind): string {
  const names = ELEMENT_NAMES[kind];
  return getChildText(findChild(parent, names.point) ?? parent, names.code);
}

function readVariations(course: XmlElement): (EventCourse & { visits: IofVisit[] })[] {
  const courseName = getChildText(course, 'CourseName');
  const variations = getChildren(course, 'CourseVariation');
  return variations.map((variation, index) => {
    const variationName = getChildText(variation, 'Name') || formatLetterIndex(index);
    const visits = readVisits(variation);
    return {
      name: variations.length > 1 ? `${courseName} ${variationName}` : courseName,
      family: variations.length > 1 ? courseName : '',
      mode: visits.some((visit) => visit.points) ? 'score' : 'line',
      visits,
      climbMetres: readChildNumber(variation, 'CourseClimb'),
    };
  });
}

function readVisits(variation: XmlElement): IofVisit[] {
  const controlVisits = getChildren(variation, 'CourseControl')
    .map((element, index) => ({ element, sequence: readChildNumber(element, 'Sequence') ?? index }))
    .sort((a, b) => a.sequence - b.sequence)
    .map(({ element }) => readVisit(element, 'control', 'LegLength'));
  return [
    readVisit(variation, 'start', 'DistanceToStart'),
    ...controlVisits,
    readVisit(variation, 'finish', 'DistanceToFinish'),
  ].filter((visit) => visit !== null);
}

function readVisit(parent: XmlElement, kind: ControlKind, lengthName: string): IofVisit | null {
  const code = readCode(parent, kind);
  if (!code && kind !== 'control') return null;
  return {
    controlKey: createControlKey(kind, code),
    points: readChildNumber(parent, 'ScoreOPoints'),
    numberOffset: null,
    legLength: readChildNumber(parent, lengthName),
  };
}

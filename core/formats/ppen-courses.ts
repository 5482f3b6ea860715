import type { EventCourse, EventVisit, Omission } from '@/types/course-event';
import type { DescriptionStyle } from '@/types/layout';

import { isPlausibleScale } from './event-frame';
import { assertWithinLimit } from './limits';
import type { PpenOverlay } from './ppen-overlays';
import { countNodes, expandVariations } from './ppen-variations';
import {
  findChild,
  getChildren,
  getChildText,
  readAttributeNumber,
  readPoint,
  type XmlElement,
} from './xml';

const DESCRIPTION_STYLES = new Map<string | undefined, DescriptionStyle>([
  ['text', 'words'],
  ['symbols-and-text', 'both'],
]);

export function readPpenCourses(
  root: XmlElement,
  mapScale: number | null,
  overlays: PpenOverlay[],
  omissions: Omission[],
): EventCourse[] {
  const nodesById = new Map(
    getChildren(root, 'course-control').map((node) => [node.attributes.id ?? '', node]),
  );
  const mapIssueIds = new Set(
    getChildren(root, 'control')
      .filter(({ attributes }) => attributes.kind === 'map-issue')
      .map(({ attributes }) => attributes.id),
  );
  const courses: EventCourse[] = [];
  let visitCount = 0;
  for (const course of getOrderedCourses(root)) {
    const name = getChildText(course, 'name');
    const variations = expandVariations(findChild(course, 'first'), nodesById, name);
    visitCount += countNodes(variations);
    assertWithinLimit('visits', visitCount);
    assertWithinLimit('courses', courses.length + variations.length);

    const settings = readSettings(course, mapScale, overlays);
    const enlargement = mapScale ? mapScale / (settings.printScaleDenominator ?? mapScale) : 1;
    for (const { label, nodes } of variations) {
      courses.push({
        ...settings,
        name: variations.length > 1 ? `${name} ${label}` : name,
        family: variations.length > 1 ? name : '',
        visits: nodes
          .filter(({ attributes }) => !mapIssueIds.has(attributes.control))
          .map((node) => readVisit(node, enlargement)),
      });
    }
    const distinctNodes = [...new Set(variations.flatMap(({ nodes }) => nodes))];
    for (const kind of findUnsupportedFeatures(course, distinctNodes)) {
      omissions.push({ kind, subject: name });
    }
  }
  return courses;
}

function getOrderedCourses(root: XmlElement): XmlElement[] {
  const getOrder = (course: XmlElement) => readAttributeNumber(course, 'order') ?? 0;
  return getChildren(root, 'course').sort((a, b) => getOrder(a) - getOrder(b));
}

function readSettings(
  course: XmlElement,
  mapScale: number | null,
  overlays: PpenOverlay[],
): Omit<EventCourse, 'name' | 'family' | 'visits'> {
  const options = findChild(course, 'options');
  const printScale = readAttributeNumber(options, 'print-scale');
  const hasOwnScale = isPlausibleScale(printScale) && Math.round(printScale) !== mapScale;
  return {
    mode: course.attributes.kind === 'score' ? 'score' : 'line',
    climbMetres: readAttributeNumber(options, 'climb'),
    printScaleDenominator: hasOwnScale ? Math.round(printScale) : undefined,
    descriptionStyle: DESCRIPTION_STYLES.get(options?.attributes['description-kind']),
    overlays: overlays
      .filter(({ courseIds }) => courseIds?.has(course.attributes.id))
      .map(({ overlay }) => overlay),
  };
}

/** `enlargement` converts map millimetres to paper millimetres. */
function readVisit(node: XmlElement, enlargement: number): EventVisit {
  const offset = readPoint(findChild(node, 'number-location'));
  return {
    controlKey: node.attributes.control ?? '',
    points: readAttributeNumber(node, 'points'),
    numberOffset: offset && { x: offset.x * enlargement, y: offset.y * enlargement },
  };
}

function findUnsupportedFeatures(course: XmlElement, nodes: XmlElement[]): Omission['kind'][] {
  const defaultLabelKind = course.attributes.kind === 'score' ? 'code' : 'sequence';
  const labelKind = findChild(course, 'labels')?.attributes['label-kind'] ?? defaultLabelKind;
  const firstNumber = readAttributeNumber(findChild(course, 'first'), 'control-number') ?? 1;
  const printAreas = getChildren(course, 'print-area');
  const features: [Omission['kind'], boolean][] = [
    ['mapExchange', nodes.some(({ attributes }) => attributes['map-exchange'] === 'true')],
    ['descriptionRows', nodes.some((node) => findChild(node, 'description-text-line'))],
    ['secondaryTitle', getChildText(course, 'secondary-title') !== ''],
    ['numberStyle', labelKind !== defaultLabelKind || firstNumber !== 1],
    ['printArea', printAreas.some(({ attributes }) => attributes.automatic !== 'true')],
    ['statedLength', findChild(course, 'options')?.attributes['course-length'] !== undefined],
    ['assignments', findChild(course, 'relay') !== undefined],
  ];
  return features.filter(([, isPresent]) => isPresent).map(([kind]) => kind);
}

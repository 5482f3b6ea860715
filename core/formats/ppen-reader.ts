import { MM_PER_INCH } from '@/core/page/paper';
import type { CourseEvent, EventLeg, Omission } from '@/types/course-event';

import { resolveMapScale } from './event-frame';
import { readPpenControls } from './ppen-controls';
import { readPpenCourses } from './ppen-courses';
import { readPpenOverlays } from './ppen-overlays';
import {
  findChild,
  getChildren,
  getChildText,
  readAttributeNumber,
  readPoints,
  type XmlElement,
} from './xml';

export function readPpenEvent(root: XmlElement): CourseEvent {
  const omissions: Omission[] = [];
  const event = findChild(root, 'event');
  const map = findChild(event, 'map');
  const scale = resolveMapScale(readAttributeNumber(map, 'scale'), omissions);
  const dpi = map?.attributes.kind === 'bitmap' ? (readAttributeNumber(map, 'dpi') ?? 0) : 0;
  const overlays = readPpenOverlays(root, omissions);

  if (getChildText(event, 'notes')) omissions.push({ kind: 'notes' });
  if (findChild(event, 'custom-symbol-text')) omissions.push({ kind: 'symbolWording' });
  if (hasCustomAppearance(event)) omissions.push({ kind: 'appearance' });
  return {
    format: 'purplePen',
    // A vertical bar is a line break in the title.
    name: getChildText(event, 'title').replaceAll('|', ' '),
    mapFileName: map?.text.split(/[\\/]/).at(-1) ?? '',
    ...scale,
    extent: null,
    pixelsPerUnit: dpi > 0 ? dpi / MM_PER_INCH : null,
    controls: readPpenControls(root, omissions),
    courses: readPpenCourses(root, scale.scaleDenominator, overlays, omissions),
    legs: getChildren(root, 'leg').flatMap((leg) => readLeg(leg, omissions) ?? []),
    overlays: overlays.filter(({ courseIds }) => !courseIds).map(({ overlay }) => overlay),
    omissions,
  };
}

/** Purple Pen writes size ratios and colour components only when they differ from its defaults. */
function hasCustomAppearance(event: XmlElement | undefined): boolean {
  const attributeNames = Object.keys(findChild(event, 'course-appearance')?.attributes ?? {});
  return attributeNames.some((name) => name.endsWith('-ratio') || name.startsWith('purple-'));
}

function readLeg(leg: XmlElement, omissions: Omission[]): EventLeg | null {
  const flagging = findChild(leg, 'flagging')?.attributes.kind ?? 'none';
  const bends = readPoints(getChildren(findChild(leg, 'bends'), 'location'));
  const marked = flagging === 'all';
  if (!marked && flagging !== 'none') omissions.push({ kind: 'partlyMarkedLegs' });
  if (findChild(leg, 'gaps')) omissions.push({ kind: 'legGaps' });
  if (!marked && bends.length === 0) return null;
  const { 'start-control': fromKey = '', 'end-control': toKey = '' } = leg.attributes;
  return { fromKey, toKey, bends, marked };
}

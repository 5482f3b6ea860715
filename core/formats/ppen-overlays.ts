import { normaliseDegrees } from '@/core/geometry/angle';
import { getBoundingRect } from '@/core/geometry/rect';
import { clampNumber } from '@/core/numbers';
import { MM_PER_POINT } from '@/core/page/paper';
import { measureText } from '@/core/scene/text-metrics';
import type { EventOverlay, Omission } from '@/types/course-event';
import type { Point } from '@/types/geometry';
import type { SymbolOverlay } from '@/types/overlay';

import {
  findChild,
  getChildren,
  getChildText,
  readAttributeNumber,
  readPoints,
  type XmlElement,
} from './xml';

export interface PpenOverlay {
  overlay: EventOverlay;
  /** Null when the overlay is on every course. */
  courseIds: ReadonlySet<string | undefined> | null;
}

const SYMBOLS = new Map<string | undefined, SymbolOverlay['symbol']>([
  ['first-aid', 'firstAid'],
  ['water', 'water'],
  ['optional-crossing-point', 'optionalCrossing'],
]);
const OUT_OF_BOUNDS_KINDS = ['out-of-bounds', 'dangerous-area', 'temporary-construction'];
const OMISSION_KINDS = new Map<string | undefined, Omission['kind']>([
  ['descriptions', 'descriptionPosition'],
  ['text', 'text'],
  ['image', 'pictures'],
  ['boundary', 'barriers'],
  ['forbidden-route', 'barriers'],
]);

/** The pseudo-course that lists every control. */
const ALL_CONTROLS_COURSE_ID = '0';
const MIN_FONT_PT = 6;
const MAX_FONT_PT = 72;

export function readPpenOverlays(root: XmlElement, omissions: Omission[]): PpenOverlay[] {
  return getChildren(root, 'special-object').flatMap((element) => {
    const overlay = readOverlay(element);
    const courseIds = readCourseIds(findChild(element, 'courses'));
    if (overlay && courseIds?.size !== 0) return { overlay, courseIds };
    const unsupportedKind = OMISSION_KINDS.get(element.attributes.kind) ?? 'drawings';
    omissions.push({
      kind: overlay ? 'allControlsItems' : unsupportedKind,
      subject: getChildText(element, 'text'),
    });
    return [];
  });
}

function readCourseIds(courses: XmlElement | undefined): PpenOverlay['courseIds'] {
  if (!courses || courses.attributes.all === 'true') return null;
  const courseIds = getChildren(courses, 'course').map(({ attributes }) => attributes.course);
  return new Set(courseIds.filter((id) => id !== ALL_CONTROLS_COURSE_ID));
}

function readOverlay(element: XmlElement): EventOverlay | null {
  const { kind = '' } = element.attributes;
  const points = readPoints(getChildren(element, 'location'));
  const symbol = SYMBOLS.get(kind);
  if (symbol && points.length === 1) {
    const anticlockwiseDegrees = Math.round(readAttributeNumber(element, 'orientation') ?? 0);
    const rotation = normaliseDegrees(-anticlockwiseDegrees);
    return { kind: 'symbol', symbol, rotation, geometry: { shape: 'point', points } };
  }
  if (kind === 'text' && points.length === 2) return readText(element, points);
  if (points.length < 3) return null;
  const geometry = { shape: 'polygon', points } as const;
  if (kind === 'white-out') return { kind: 'mask', maskInvert: false, geometry };
  return OUT_OF_BOUNDS_KINDS.includes(kind) ? { kind: 'outOfBounds', geometry } : null;
}

/** Text fills the box between `corners`. Text with a macro such as $(CourseName) is not supported. */
function readText(element: XmlElement, corners: Point[]): EventOverlay | null {
  const text = getChildText(element, 'text');
  if (!text || text.includes('$(')) return null;
  const { x, y, width, height } = getBoundingRect(corners);
  const lines = text.split('\n');
  const fontMm = lines.reduce(
    (size, line) => (line ? Math.min(size, width / measureText(line, 1, false)) : size),
    height / lines.length,
  );
  const fontPt = clampNumber(Math.floor(fontMm / MM_PER_POINT), MIN_FONT_PT, MAX_FONT_PT);
  return { kind: 'text', text, fontPt, geometry: { shape: 'point', points: [{ x, y }] } };
}

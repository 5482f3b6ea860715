import XMLBuilder from 'fast-xml-builder';

import { getCourseTotals } from '@/core/course/course-totals';
import { resolveCourse } from '@/core/course/resolve-course';
import { getMapTitle } from '@/core/document/queries';
import { roundToDecimals } from '@/core/numbers';
import type { Translator } from '@/locales/translator';
import type { ControlKind } from '@/types/control';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';
import type { Point } from '@/types/geometry';

import { createExportKey, listExportedControls, type ExportedControl } from './iof-controls';
import { listRouteStops, type RouteStop } from './iof-route';

interface ExportContext {
  document: MapDocument;
  controls: Map<string, ExportedControl>;
}

const MAX_SPORTIDENT_CODE = 511;
/** The schema requires two CourseControl elements. */
const MIN_ROUTE_LENGTH = 2;
/** Map millimetres need a scale even when the map has no print scale. */
const DEFAULT_SCALE_DENOMINATOR = 10_000;

const CONTROL_TYPES: Record<ControlKind, string> = {
  control: 'Control',
  start: 'Start',
  finish: 'Finish',
  crossing: 'CrossingPoint',
};

/** XML 1.0 cannot represent these, even escaped. */
const FORBIDDEN_XML_CHARACTERS = /[\x00-\x08\x0B\x0C\x0E-\x1F\uFFFE\uFFFF]/g;

/**
 * IOF XML 3.0 CourseData. Bends and star mode have no IOF element, so they are written as
 * extensions, which other programs ignore. The builder omits properties that are undefined.
 */
export function buildIofXml(document: MapDocument, createTime?: Date): string {
  const courses = document.courses.filter((course) => isExportable(document, course));
  const resolvedCourses = courses.map(({ id }) => resolveCourse(document, id));
  const controls = listExportedControls(document, resolvedCourses);
  const builder = new XMLBuilder({
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    format: true,
    suppressEmptyNode: true,
    suppressBooleanAttributes: false,
  });
  const xml = builder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    CourseData: {
      '@xmlns': 'http://www.orienteering.org/datastandard/3.0',
      '@xmlns:pinpunch': 'urn:pinpunch:course-data:1',
      '@iofVersion': '3.0',
      '@createTime': createTime?.toISOString(),
      '@creator': 'Pinpunch',
      Event: { Name: getMapTitle(document) },
      RaceCourseData: {
        Map: buildMap(document),
        Control: [...controls.values()].map(({ id, kind, control }) => ({
          '@type': CONTROL_TYPES[kind],
          Id: id,
          MapPosition: buildMapPosition(document, control),
        })),
        Course: courses.map((course) => buildCourse({ document, controls }, course)),
      },
    },
  });
  return xml.replace(FORBIDDEN_XML_CHARACTERS, '');
}

/** What the user should know before handing the file of `buildIofXml` to another program. */
export function getIofExportWarnings(document: MapDocument, { t }: Translator): string[] {
  const codes = resolveCourse(document, null).visits.map(({ code }) => code);
  const highCodes = codes.filter((code) => Number(code) > MAX_SPORTIDENT_CODE).join(', ');
  const skippedNames = document.courses
    .filter((course) => !isExportable(document, course))
    .map(({ name }) => name)
    .join(', ');
  const warnings = [];
  if (highCodes) {
    warnings.push(
      t('courseFile.export.highCodes', { codes: highCodes, limit: MAX_SPORTIDENT_CODE }),
    );
  }
  if (skippedNames) warnings.push(t('courseFile.export.emptyCourses', { names: skippedNames }));
  if (document.metresPerPixel === null) warnings.push(t('courseFile.export.uncalibrated'));
  return warnings;
}

function isExportable(document: MapDocument, course: Course): boolean {
  return resolveCourse(document, course.id).route.length >= MIN_ROUTE_LENGTH;
}

function getExportScale(document: MapDocument): number {
  return document.scaleDenominator ?? DEFAULT_SCALE_DENOMINATOR;
}

function buildMap(document: MapDocument) {
  const { metresPerPixel, imageWidth, imageHeight } = document;
  if (metresPerPixel === null) return undefined;
  return {
    Scale: getExportScale(document),
    MapPositionTopLeft: buildMapPosition(document, { x: 0, y: 0 }),
    MapPositionBottomRight: buildMapPosition(document, { x: imageWidth, y: imageHeight }),
  };
}

/** From the image's bottom-left corner with y upward; in pixels when the map is uncalibrated. */
function buildMapPosition(document: MapDocument, { x, y }: Point) {
  const { metresPerPixel, imageHeight } = document;
  const unitsPerPixel =
    metresPerPixel === null ? 1 : (metresPerPixel * 1000) / getExportScale(document);
  return {
    '@x': roundToDecimals(x * unitsPerPixel, 4),
    '@y': roundToDecimals((imageHeight - y) * unitsPerPixel, 4),
    '@unit': metresPerPixel === null ? 'px' : 'mm',
  };
}

function buildCourse(context: ExportContext, course: Course) {
  const { document } = context;
  const resolved = resolveCourse(document, course.id);
  const { lengthMetres, isApproximate } = getCourseTotals(document, resolved);
  const courseSet = document.courseSets.find(({ id }) => id === course.setId);
  let visitNumber = 0;
  return {
    Name: course.name,
    CourseFamily: courseSet?.kind === 'variations' ? courseSet.name : undefined,
    Length: isApproximate ? undefined : roundMetres(lengthMetres),
    Climb: course.climbMetres ?? undefined,
    CourseControl: listRouteStops(resolved).map((stop) => {
      const isNumbered = stop.kind === 'control' && course.mode !== 'score';
      return buildCourseControl(context, course, stop, isNumbered ? ++visitNumber : undefined);
    }),
    Extensions: course.mode === 'star' ? { 'pinpunch:StarCourse': '' } : undefined,
  };
}

function buildCourseControl(
  { document, controls }: ExportContext,
  course: Course,
  stop: RouteStop,
  visitNumber: number | undefined,
) {
  const { control, kind, leg } = stop;
  const isScored = course.mode === 'score' && kind === 'control';
  const { autoNumbers } = resolveCourse(document, course.id).layout;
  const offset = autoNumbers ? undefined : course.manualNumberPos[control.id];
  const bends = leg?.points.slice(1, -1).map((bend) => buildMapPosition(document, bend)) ?? [];
  return {
    '@type': CONTROL_TYPES[kind],
    '@randomOrder': isScored ? 'true' : undefined,
    '@specialInstruction': getSpecialInstruction(stop),
    Control: controls.get(createExportKey(control, kind))?.id,
    MapText: visitNumber,
    MapTextPosition: offset && {
      '@x': roundToDecimals(offset.dx, 2),
      '@y': roundToDecimals(-offset.dy, 2),
    },
    LegLength: roundMetres(leg?.lengthMetres ?? null),
    Score: isScored ? (control.points ?? undefined) : undefined,
    Extensions: bends.length > 0 ? { 'pinpunch:LegBend': bends } : undefined,
  };
}

function getSpecialInstruction({ kind, leg }: RouteStop): string | undefined {
  if (leg?.marked) return 'TapedRoute';
  return kind === 'crossing' ? 'MandatoryCrossingPoint' : undefined;
}

/** The schema allows decimals, but the other programs write whole metres. */
function roundMetres(metres: number | null): number | undefined {
  return metres === null ? undefined : Math.round(metres);
}

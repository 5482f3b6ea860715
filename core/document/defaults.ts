import type { Control } from '@/types/control';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';
import type { MapLayoutSettings } from '@/types/layout';

export const CURRENT_SCHEMA_VERSION = 2;

export const DEFAULT_OVERPRINT_COLOUR = '#A0289C';

export const DEFAULT_TEXT_PT = 14;

export const EMPTY_DESCRIPTION = { c: null, d: null, e: null, f: null, g: null, h: null };

export const DEFAULT_LAYOUT: MapLayoutSettings = {
  circleMm: 6,
  numberPt: 16,
  autoNumbers: true,
  lineMm: 0.35,
  gapMm: 0.5,
  showTime: false,
  titlePt: 18,
  showTitle: true,
  descPanelPos: null,
  showDescPanel: true,
  descCellMm: 6,
  descStyle: 'symbols',
};

/** The fields that schema version 2 added. Its migration shares these defaults. */
export const VERSION_2_CONTROL_FIELDS = {
  text: '',
  label: null,
  answer: '',
  points: null,
  postState: 'inPlace',
  postNote: '',
  lastCheckedAt: null,
} satisfies Partial<Control>;

export const VERSION_2_COURSE_FIELDS = {
  colour: DEFAULT_OVERPRINT_COLOUR,
  hideCodes: false,
  paper: null,
  scaleDenominator: null,
  frameCentre: null,
  climbMetres: null,
  timeLimitMinutes: null,
  penaltyPointsPerMinute: null,
  setId: null,
  exercise: null,
} satisfies Partial<Course>;

export const VERSION_2_MAP_FIELDS = {
  uncroppedImageSize: null,
  frameCentre: null,
  layout: DEFAULT_LAYOUT,
  north: { style: 'none', angleDegrees: 0 },
  locked: false,
  courseSets: [],
  legStyles: [],
  exportedPageHashes: {},
} satisfies Partial<MapDocument>;

type Fields<Entity, RequiredKey extends keyof Entity> = Pick<Entity, RequiredKey> & Partial<Entity>;

export function createMapDocument(
  fields: Fields<
    MapDocument,
    'id' | 'name' | 'imageUri' | 'imageWidth' | 'imageHeight' | 'createdAt'
  >,
): MapDocument {
  return {
    schemaVersion: CURRENT_SCHEMA_VERSION,
    metresPerPixel: null,
    scaleDenominator: null,
    paper: fields.imageWidth > fields.imageHeight ? 'A4L' : 'A4P',
    titleText: '',
    titlePos: null,
    updatedAt: fields.createdAt,
    controls: [],
    punches: [],
    courses: [],
    overlays: [],
    ...VERSION_2_MAP_FIELDS,
    ...fields,
  };
}

export function createControl(
  fields: Fields<Control, 'id' | 'mapId' | 'kind' | 'x' | 'y'>,
): Control {
  return {
    code: null,
    description: EMPTY_DESCRIPTION,
    colour: DEFAULT_OVERPRINT_COLOUR,
    punchId: null,
    ...VERSION_2_CONTROL_FIELDS,
    ...fields,
  };
}

export function createCourse(fields: Fields<Course, 'id' | 'mapId' | 'name'>): Course {
  return {
    type: 'discovery',
    mode: 'line',
    level: 'beginner',
    difficulty: 'easy',
    controlIds: [],
    startId: null,
    finishId: null,
    layout: {},
    manualNumberPos: {},
    ...VERSION_2_COURSE_FIELDS,
    ...fields,
  };
}

import * as v from 'valibot';

import {
  COURSE_DIFFICULTIES,
  COURSE_LEVELS,
  COURSE_MODES,
  COURSE_TYPES,
} from '@/core/course/course-options';
import { PAPER_SIZES_PT } from '@/core/page/paper';
import { PIN_COUNT } from '@/core/punch/pins';
import type { Control, Punch } from '@/types/control';
import type { Course, CourseSet, LegStyle } from '@/types/course';
import type { MapDocument } from '@/types/document';
import type { Exercise } from '@/types/exercise';
import type { Paper } from '@/types/layout';
import type { Overlay, OverlayGeometry } from '@/types/overlay';

import { MAX_CONTROL_CODE, MIN_CONTROL_CODE } from './codes';
import { CURRENT_SCHEMA_VERSION } from './defaults';
import {
  colourSchema,
  createIntegerSchema,
  createRangeSchema,
  idSchema,
  imageNameSchema,
  nonNegativeNumberSchema,
  numberSchema,
  pointSchema,
  positiveNumberSchema,
  printGapSchema,
  printSizeSchema,
  rectSchema,
  scaleSchema,
  sizeSchema,
  timestampSchema,
} from './schema-values';

/** The annotation fails to compile when a type gains a field that its schema lacks. */
type Schema<Output> = v.GenericSchema<unknown, Output>;

const MAX_IMAGE_SIDE = 100_000;

const nullableTextSchema = v.nullable(v.string());
const paperSchema = v.picklist(Object.keys(PAPER_SIZES_PT) as Paper[]);
const entityEntries = { id: idSchema, mapId: idSchema };
const legEntries = { fromId: idSchema, toId: idSchema };

export const controlSchema = v.looseObject({
  ...entityEntries,
  kind: v.picklist(['control', 'start', 'finish', 'crossing']),
  ...pointSchema.entries,
  code: v.nullable(createIntegerSchema(MIN_CONTROL_CODE, MAX_CONTROL_CODE)),
  description: v.looseObject(v.entriesFromList(['c', 'd', 'e', 'f', 'g', 'h'], nullableTextSchema)),
  colour: colourSchema,
  punchId: v.nullable(idSchema),
  text: v.string(),
  label: nullableTextSchema,
  answer: v.string(),
  points: v.nullable(numberSchema),
  postState: v.picklist(['inPlace', 'needsRepair', 'outOfUse']),
  postNote: v.string(),
  lastCheckedAt: v.nullable(timestampSchema),
}) satisfies Schema<Control>;

const punchSchema: Schema<Punch> = v.looseObject({
  ...entityEntries,
  name: v.string(),
  pins: v.custom<boolean[]>(
    (pins) =>
      Array.isArray(pins) &&
      pins.length === PIN_COUNT &&
      pins.every((pin) => typeof pin === 'boolean'),
  ),
});

const mapLayoutSchema = v.looseObject({
  circleMm: printSizeSchema,
  numberPt: printSizeSchema,
  autoNumbers: v.boolean(),
  lineMm: printSizeSchema,
  gapMm: printGapSchema,
  showTime: v.boolean(),
  titlePt: printSizeSchema,
  showTitle: v.boolean(),
  descPanelPos: v.nullable(pointSchema),
  showDescPanel: v.boolean(),
  descCellMm: printSizeSchema,
  descStyle: v.picklist(['symbols', 'words', 'both']),
});

const exerciseSchema: Schema<Exercise> = v.variant('kind', [
  v.looseObject({
    kind: v.literal('corridor'),
    widthMetres: positiveNumberSchema,
    showNorthLines: v.optional(v.boolean()),
  }),
  v.looseObject({
    kind: v.literal('windows'),
    sizeMetres: positiveNumberSchema,
    shape: v.picklist(['circle', 'square']),
    showNorthLines: v.optional(v.boolean()),
  }),
  v.looseObject({ kind: v.literal('blindCircles'), diameterMm: printSizeSchema }),
  v.looseObject({ kind: v.literal('memory'), marginMetres: nonNegativeNumberSchema }),
  v.looseObject({
    kind: v.literal('line'),
    drawnLegs: v.array(v.looseObject({ ...legEntries, points: v.array(pointSchema) })),
  }),
  v.looseObject({
    kind: v.literal('puzzle'),
    sizeMetres: positiveNumberSchema,
    seed: v.pipe(v.number(), v.finite()),
    rotate: v.boolean(),
    mirror: v.boolean(),
    zoom: v.boolean(),
  }),
]);

export const courseSchema = v.looseObject({
  ...entityEntries,
  name: v.string(),
  type: v.picklist(COURSE_TYPES),
  mode: v.picklist(COURSE_MODES),
  level: v.picklist(COURSE_LEVELS),
  difficulty: v.picklist(COURSE_DIFFICULTIES),
  controlIds: v.array(idSchema),
  startId: v.nullable(idSchema),
  finishId: v.nullable(idSchema),
  layout: v.partial(
    v.looseObject({ ...mapLayoutSchema.entries, titlePos: v.nullable(pointSchema) }),
  ),
  manualNumberPos: v.record(idSchema, v.looseObject({ dx: numberSchema, dy: numberSchema })),
  colour: colourSchema,
  hideCodes: v.boolean(),
  paper: v.nullable(paperSchema),
  scaleDenominator: v.nullable(scaleSchema),
  frameCentre: v.nullable(pointSchema),
  climbMetres: v.nullable(numberSchema),
  timeLimitMinutes: v.nullable(numberSchema),
  penaltyPointsPerMinute: v.nullable(numberSchema),
  setId: v.nullable(idSchema),
  exercise: v.nullable(exerciseSchema),
}) satisfies Schema<Course>;

const courseSetSchema: Schema<CourseSet> = v.looseObject({
  id: idSchema,
  name: v.string(),
  kind: v.picklist(['class', 'starRotation', 'loops', 'variations']),
});

const legStyleSchema: Schema<LegStyle> = v.looseObject({
  ...legEntries,
  bends: v.array(pointSchema),
  marked: v.boolean(),
});

function createOverlayEntries(shapes: OverlayGeometry['shape'][], minPointCount: number) {
  return {
    ...entityEntries,
    courseId: v.nullable(idSchema),
    geometry: v.looseObject({
      shape: v.picklist(shapes),
      points: v.pipe(v.array(pointSchema), v.minLength(minPointCount)),
    }),
  };
}

const AREA_SHAPES: OverlayGeometry['shape'][] = ['rectangle', 'ellipse', 'polygon'];
const ALL_SHAPES: OverlayGeometry['shape'][] = [...AREA_SHAPES, 'point'];

const overlaySchema: Schema<Overlay> = v.variant('kind', [
  v.looseObject({
    ...createOverlayEntries(ALL_SHAPES, 1),
    kind: v.literal('text'),
    text: v.string(),
    fontPt: printSizeSchema,
  }),
  v.looseObject({
    ...createOverlayEntries(AREA_SHAPES, 2),
    kind: v.literal('mask'),
    maskInvert: v.boolean(),
  }),
  v.looseObject({
    ...createOverlayEntries(ALL_SHAPES, 0),
    kind: v.literal('puzzle'),
    puzzle: v.looseObject({
      src: rectSchema,
      dest: pointSchema,
      rotation: numberSchema,
      mirrorH: v.boolean(),
      mirrorV: v.boolean(),
      zoom: createRangeSchema(0.01, 100),
      hideSource: v.boolean(),
    }),
  }),
  v.looseObject({ ...createOverlayEntries(AREA_SHAPES, 2), kind: v.literal('outOfBounds') }),
  v.looseObject({
    ...createOverlayEntries(ALL_SHAPES, 1),
    kind: v.literal('symbol'),
    symbol: v.picklist(['firstAid', 'water', 'optionalCrossing']),
    rotation: numberSchema,
  }),
]);

/** The current schema version. It only validates: no value is transformed or defaulted. */
export const mapDocumentSchema = v.looseObject({
  schemaVersion: v.literal(CURRENT_SCHEMA_VERSION),
  id: idSchema,
  name: v.string(),
  imageUri: imageNameSchema,
  imageWidth: createIntegerSchema(1, MAX_IMAGE_SIDE),
  imageHeight: createIntegerSchema(1, MAX_IMAGE_SIDE),
  uncroppedImageSize: v.nullable(sizeSchema),
  metresPerPixel: v.nullable(positiveNumberSchema),
  scaleDenominator: v.nullable(scaleSchema),
  paper: paperSchema,
  frameCentre: v.nullable(pointSchema),
  titleText: v.string(),
  titlePos: v.nullable(pointSchema),
  layout: mapLayoutSchema,
  north: v.looseObject({
    style: v.picklist(['none', 'arrow', 'lines']),
    angleDegrees: numberSchema,
  }),
  locked: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  controls: v.array(controlSchema),
  punches: v.array(punchSchema),
  courses: v.array(courseSchema),
  courseSets: v.array(courseSetSchema),
  legStyles: v.array(legStyleSchema),
  overlays: v.array(overlaySchema),
  exportedPageHashes: v.record(v.string(), v.string()),
}) satisfies Schema<MapDocument>;

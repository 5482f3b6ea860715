import * as v from 'valibot';

import { getBoxPoints } from '@/core/geometry/polygon';
import { getBoundingRect } from '@/core/geometry/rect';
import { omitKeys } from '@/core/immutable';
import { isJsonObject, type JsonObject } from '@/core/json';

import {
  DEFAULT_LAYOUT,
  DEFAULT_OVERPRINT_COLOUR,
  DEFAULT_TEXT_PT,
  EMPTY_DESCRIPTION,
  VERSION_2_CONTROL_FIELDS,
  VERSION_2_COURSE_FIELDS,
  VERSION_2_MAP_FIELDS,
} from './defaults';
import { controlSchema, courseSchema, mapDocumentSchema } from './schema';
import { pointSchema } from './schema-values';

const SHORT_HEX_COLOUR = /^#?([\da-f])([\da-f])([\da-f])[\da-f]?$/i;
const LONG_HEX_COLOUR = /^#?([\da-f]{6})(?:[\da-f]{2})?$/i;

const fourCornersSchema = v.pipe(v.array(pointSchema), v.length(4));

/** Other programs write version 1 too, so an optional value may be either null or absent. */
export function migrateVersion1(file: JsonObject): JsonObject {
  const { imageUri } = file;
  const mapId = escapeId(file.id);
  const migrateEntities = (list: unknown, migrate: (entity: JsonObject) => JsonObject) =>
    mapArray(list, (entity) =>
      isJsonObject(entity) ? migrate({ ...entity, id: escapeId(entity.id), mapId }) : entity,
    );
  return {
    ...addVersion2Fields(file, VERSION_2_MAP_FIELDS, mapDocumentSchema.entries),
    schemaVersion: 2,
    id: mapId,
    // The image is beside the file, whatever directory it had on the device that wrote it.
    imageUri: typeof imageUri === 'string' ? imageUri.split('/').at(-1) : imageUri,
    metresPerPixel: file.metresPerPixel ?? null,
    scaleDenominator: file.scaleDenominator ?? null,
    titleText: file.titleText ?? '',
    titlePos: file.titlePos ?? null,
    controls: migrateEntities(file.controls, migrateControl),
    punches: migrateEntities(file.punches ?? [], (punch) => punch),
    courses: migrateEntities(file.courses ?? [], migrateCourse),
    overlays: migrateEntities(file.overlays ?? [], migrateOverlay),
  };
}

function migrateControl(control: JsonObject): JsonObject {
  const description = control.description ?? {};
  return {
    ...addVersion2Fields(control, VERSION_2_CONTROL_FIELDS, controlSchema.entries),
    code: control.code ?? null,
    description: isJsonObject(description) ? { ...EMPTY_DESCRIPTION, ...description } : description,
    colour: migrateColour(control.colour ?? DEFAULT_OVERPRINT_COLOUR),
    punchId: escapeId(control.punchId ?? null),
  };
}

/** Version 1 allows any hex notation. The alpha channel is dropped. */
function migrateColour(colour: unknown): unknown {
  if (typeof colour !== 'string') return colour;
  return colour.replace(SHORT_HEX_COLOUR, '#$1$1$2$2$3$3').replace(LONG_HEX_COLOUR, '#$1');
}

function migrateCourse(course: JsonObject): JsonObject {
  return {
    ...addVersion2Fields(course, VERSION_2_COURSE_FIELDS, courseSchema.entries),
    controlIds: mapArray(course.controlIds, escapeId),
    startId: escapeId(course.startId ?? null),
    finishId: escapeId(course.finishId ?? null),
    layout: migrateLayout(course.layout ?? {}),
    manualNumberPos: escapeIdKeys(course.manualNumberPos ?? {}),
  };
}

/** A null setting is omitted, so that the course inherits it from the map. */
function migrateLayout(layout: unknown): unknown {
  if (!isJsonObject(layout)) return layout;
  const nullKeys = Object.keys(DEFAULT_LAYOUT).filter((key) => layout[key] === null);
  return omitKeys(layout, nullKeys);
}

/** A version 1 overlay has the fields of every kind; those of other kinds may be null or absent. */
function migrateOverlay(overlay: JsonObject): JsonObject {
  const { kind, puzzle } = overlay;
  const geometry = isJsonObject(overlay.geometry) ? overlay.geometry : {};
  const migrated = {
    ...overlay,
    courseId: escapeId(overlay.courseId ?? null),
    geometry:
      kind === 'mask'
        ? migrateMaskGeometry(geometry)
        : { ...geometry, shape: 'point', points: geometry.points ?? [] },
  };
  if (kind === 'mask') return { ...migrated, maskInvert: overlay.maskInvert ?? false };
  if (kind === 'text') return { ...migrated, fontPt: overlay.fontPt ?? DEFAULT_TEXT_PT };
  return isJsonObject(puzzle) ? { ...migrated, puzzle: migratePuzzle(puzzle) } : migrated;
}

/** Version 1 allows "rect", and all four corners of a box where version 2 has two. */
function migrateMaskGeometry(geometry: JsonObject): JsonObject {
  const { points } = geometry;
  const shape = geometry.shape === 'rect' ? 'rectangle' : geometry.shape;
  if (shape === 'polygon' || !v.is(fourCornersSchema, points)) return { ...geometry, shape };
  return { ...geometry, shape, points: getBoxPoints(getBoundingRect(points)) };
}

function migratePuzzle(puzzle: JsonObject): JsonObject {
  const { src } = puzzle;
  return {
    hideSource: false,
    ...puzzle,
    // Version 1 does not name a rectangle's fields, so `w` and `h` are read too.
    src: isJsonObject(src) ? { width: src.w, height: src.h, ...src } : src,
    rotation: puzzle.rotation ?? 0,
    mirrorH: puzzle.mirrorH ?? false,
    mirrorV: puzzle.mirrorV ?? false,
    zoom: puzzle.zoom ?? 1,
  };
}

/** An unknown field with the name of a new field but another type is kept as `<name>Version1`. */
function addVersion2Fields<Key extends string>(
  entity: JsonObject,
  defaults: Record<Key, unknown>,
  schemas: Record<NoInfer<Key>, v.GenericSchema>,
): JsonObject {
  const result = { ...entity };
  for (const key of Object.keys(defaults) as Key[]) {
    if (key in entity && v.is(schemas[key], entity[key])) continue;
    if (key in entity) result[`${key}Version1`] = entity[key];
    result[key] = defaults[key];
  }
  return result;
}

/** Replaces each character that a version 2 id cannot contain: "c:1" becomes "c_3a_1". */
function escapeId(id: unknown): unknown {
  if (typeof id !== 'string') return id;
  return id.replace(/[^\w-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

function escapeIdKeys(record: unknown): unknown {
  if (!isJsonObject(record)) return record;
  return Object.fromEntries(Object.entries(record).map(([id, value]) => [escapeId(id), value]));
}

function mapArray(list: unknown, transform: (item: unknown) => unknown): unknown {
  return Array.isArray(list) ? list.map(transform) : list;
}

import * as v from 'valibot';

import { getBoxPoints } from '@/core/edits/overlay-edits';
import { getBoundingRect } from '@/core/geometry/rect';

import { DEFAULT_LAYOUT, VERSION_2_CONTROL_FIELDS, VERSION_2_COURSE_FIELDS } from './defaults';
import { pointSchema } from './schema-values';

const fourCornersSchema = v.pipe(v.array(pointSchema), v.length(4));

type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * `MIGRATIONS[n - 1]` converts version n to n + 1. Migrations run before validation, so they pass
 * on any value of an unexpected type for the schema to report.
 */
const MIGRATIONS = [migrateVersion1];

export function migrateMapFile(file: JsonObject, schemaVersion: number): JsonObject {
  return MIGRATIONS.slice(schemaVersion - 1).reduce((result, migrate) => migrate(result), file);
}

function migrateVersion1(file: JsonObject): JsonObject {
  return {
    uncroppedImageSize: null,
    frameCentre: null,
    layout: DEFAULT_LAYOUT,
    north: { style: 'none', angleDegrees: 0 },
    locked: false,
    courseSets: [],
    legStyles: [],
    exportedPageHashes: {},
    ...file,
    schemaVersion: 2,
    controls: mapObjects(file.controls, migrateVersion1Control),
    courses: mapObjects(file.courses, migrateVersion1Course),
    overlays: mapObjects(file.overlays, migrateVersion1Overlay),
  };
}

function migrateVersion1Control(control: JsonObject): JsonObject {
  const { colour } = control;
  return {
    ...VERSION_2_CONTROL_FIELDS,
    ...control,
    // Version 1 also allows #RGB.
    colour: typeof colour === 'string' ? colour.replace(/^#(.)(.)(.)$/, '#$1$1$2$2$3$3') : colour,
  };
}

function migrateVersion1Course(course: JsonObject): JsonObject {
  return {
    ...VERSION_2_COURSE_FIELDS,
    ...course,
  };
}

/** A version 1 overlay has the fields of every kind; those of other kinds may be null or absent. */
function migrateVersion1Overlay(overlay: JsonObject): JsonObject {
  const { kind, puzzle } = overlay;
  const geometry = isJsonObject(overlay.geometry) ? overlay.geometry : {};
  if (kind === 'mask') return { ...overlay, geometry: migrateMaskGeometry(geometry) };
  const points = geometry.points ?? [];
  const migrated = { ...overlay, geometry: { ...geometry, shape: 'point', points } };
  if (kind !== 'puzzle' || !isJsonObject(puzzle)) return migrated;
  return { ...migrated, puzzle: { hideSource: false, ...puzzle, src: migrateRect(puzzle.src) } };
}

/** Version 1 allows "rect", and all four corners of a box where version 2 has two. */
function migrateMaskGeometry(geometry: JsonObject): JsonObject {
  const { points } = geometry;
  const shape = geometry.shape === 'rect' ? 'rectangle' : geometry.shape;
  if (shape === 'polygon' || !v.is(fourCornersSchema, points)) return { ...geometry, shape };
  return { ...geometry, shape, points: getBoxPoints(getBoundingRect(points)) };
}

/** Version 1 does not name a rectangle's fields, so `w` and `h` are read too. */
function migrateRect(rect: unknown): unknown {
  return isJsonObject(rect) ? { width: rect.w, height: rect.h, ...rect } : rect;
}

function mapObjects(list: unknown, migrate: (item: JsonObject) => JsonObject): unknown {
  if (!Array.isArray(list)) return list;
  return list.map((item: unknown) => (isJsonObject(item) ? migrate(item) : item));
}

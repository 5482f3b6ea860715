import * as v from 'valibot';

import { UserFacingError } from '@/core/errors';
import { isJsonObject } from '@/core/json';
import { truncateText } from '@/core/text';
import type { MapDocument } from '@/types/document';

import { CURRENT_SCHEMA_VERSION } from './defaults';
import { migrateMapFile } from './migrations';
import { removeDanglingReferences } from './references';
import { mapDocumentSchema } from './schema';

/** A map of 300 controls and 80 courses takes 0.3 MB. */
const MAX_MAP_FILE_MEGABYTES = 20;
const MAX_NESTING_DEPTH = 64;
const MAX_QUOTED_VALUE_LENGTH = 40;

/** Many other formats have a `schemaVersion`, so it does not identify a map file. */
const IDENTIFYING_FIELDS = ['imageUri', 'controls', 'courses'];

/** Documents are immutable, so only the entities that an edit created need validation. */
const validatedEntities = new WeakSet<object>();

export interface MapFileContent {
  document: MapDocument;
  /** The file referred to controls, punches or courses that it does not contain. */
  hadDanglingReferences: boolean;
}

/** Reads any supported schema version. Throws a `UserFacingError` that names the cause. */
export function readMapFile(text: string): MapFileContent {
  assertMapFileSize(text.length);
  const file = parseJson(text);
  if (!isJsonObject(file) || !IDENTIFYING_FIELDS.some((field) => field in file)) {
    throw new UserFacingError('storage.errors.notMapFile');
  }
  if (exceedsDepth(file, MAX_NESTING_DEPTH)) {
    throw new UserFacingError('storage.errors.nestedTooDeeply', { limit: MAX_NESTING_DEPTH });
  }
  const migrated = parseDocument(migrateMapFile(file, parseSchemaVersion(file.schemaVersion)));
  const document = removeDanglingReferences(migrated);
  return { document, hadDanglingReferences: document !== migrated };
}

/** Throws for a document that `readMapFile` would refuse, so it never replaces a readable file. */
export function serialiseMapFile(document: MapDocument): string {
  assertValidDocument(document);
  const text = JSON.stringify(document);
  assertMapFileSize(text.length);
  return text;
}

/** Throws a `UserFacingError` when `document` fails the schema or repeats an id. */
export function assertValidDocument(document: MapDocument): void {
  const isUnvalidated = (entity: object) => !validatedEntities.has(entity);
  const issue = findSchemaIssue({
    ...document,
    controls: document.controls.filter(isUnvalidated),
    punches: document.punches.filter(isUnvalidated),
    courses: document.courses.filter(isUnvalidated),
    overlays: document.overlays.filter(isUnvalidated),
  });
  if (issue) {
    // Indexes in the path refer to the filtered lists, so only the field's name is reported.
    const field = String(issue.path?.at(-1)?.key);
    throw new UserFacingError('storage.errors.unsavable', {
      field,
      value: quoteValue(issue.input),
    });
  }
  acceptEntities(document);
}

/** Lets a caller refuse a file before reading it. */
export function assertMapFileSize(byteCount: number): void {
  if (byteCount > MAX_MAP_FILE_MEGABYTES * 1e6) {
    throw new UserFacingError('storage.errors.mapFileTooLarge', { limit: MAX_MAP_FILE_MEGABYTES });
  }
}

export function isNewerVersionError(error: unknown): boolean {
  return error instanceof UserFacingError && error.messageKey === 'storage.errors.newerVersion';
}

function parseJson(text: string): unknown {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json === '') throw new UserFacingError('storage.errors.emptyFile');
  if (!json.startsWith('{')) throw new UserFacingError('storage.errors.notMapFile');
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new UserFacingError('storage.errors.truncated', {}, { cause });
  }
}

function parseSchemaVersion(version: unknown): number {
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) {
    throw createFieldError('schemaVersion', version);
  }
  if (version > CURRENT_SCHEMA_VERSION) {
    throw new UserFacingError('storage.errors.newerVersion', { version });
  }
  return version;
}

function exceedsDepth(container: object, maxDepth: number): boolean {
  if (maxDepth === 0) return true;
  const children: unknown[] = Array.isArray(container) ? container : Object.values(container);
  return children.some(
    (child) => typeof child === 'object' && child !== null && exceedsDepth(child, maxDepth - 1),
  );
}

/** Returns `file` itself, because valibot's copy reorders keys and omits some unknown ones. */
function parseDocument(file: unknown): MapDocument {
  const issue = findSchemaIssue(file);
  if (issue) throw createFieldError(v.getDotPath(issue) ?? '', issue.input);
  const document = file as MapDocument;
  acceptEntities(document);
  return document;
}

function findSchemaIssue(value: unknown) {
  return v.safeParse(mapDocumentSchema, value, { abortEarly: true }).issues?.[0];
}

/** Checks that ids are unique, and records that the entities passed the schema. */
function acceptEntities({ controls, punches, courses, courseSets, overlays }: MapDocument): void {
  for (const entities of [controls, punches, courses, courseSets, overlays]) {
    const seenIds = new Set<string>();
    for (const entity of entities) {
      const { id } = entity;
      if (seenIds.has(id)) throw new UserFacingError('storage.errors.duplicateId', { id });
      seenIds.add(id);
      validatedEntities.add(entity);
    }
  }
}

function createFieldError(path: string, input: unknown): UserFacingError {
  const field = abbreviateText(path, 2 * MAX_QUOTED_VALUE_LENGTH);
  if (input === undefined) return new UserFacingError('storage.errors.missingField', { field });
  return new UserFacingError('storage.errors.invalidField', { field, value: quoteValue(input) });
}

function quoteValue(value: unknown): string {
  // JSON has no notation for NaN, Infinity or undefined.
  const isJson = typeof value === 'string' || typeof value === 'object';
  return abbreviateText(isJson ? JSON.stringify(value) : String(value), MAX_QUOTED_VALUE_LENGTH);
}

function abbreviateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${truncateText(text, maxLength)}…` : text;
}

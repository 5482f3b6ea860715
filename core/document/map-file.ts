import { UserFacingError } from '@/core/errors';
import { isJsonObject } from '@/core/json';
import type { MapDocument } from '@/types/document';

import { CURRENT_SCHEMA_VERSION } from './defaults';
import { migrateMapFile } from './migrations';
import { removeDanglingReferences } from './references';
import { assertValidDocument, createFieldError, parseDocument } from './validation';

/** A map of 300 controls and 80 courses takes 0.3 MB. */
const MAX_MAP_FILE_MEGABYTES = 20;
const MAX_NESTING_DEPTH = 64;

/** Many other formats have a `schemaVersion`, so it does not identify a map file. */
const IDENTIFYING_FIELDS = ['imageUri', 'controls', 'courses'];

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
  if (/^(\/[/*]|#|```)/.test(json)) throw new UserFacingError('storage.errors.leadingText');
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

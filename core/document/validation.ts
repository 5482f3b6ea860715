import * as v from 'valibot';

import { UserFacingError } from '@/core/errors';
import { truncateText } from '@/core/text';
import type { MapDocument } from '@/types/document';

import { mapDocumentSchema } from './schema';

const MAX_QUOTED_VALUE_LENGTH = 40;

const FIELDS = Object.keys(mapDocumentSchema.entries) as (keyof MapDocument)[];
const ENTITY_LIST_FIELDS = ['controls', 'punches', 'courses', 'courseSets', 'overlays'] as const;

// Documents are immutable, so only the fields and entities that an edit created need validation.
const validatedEntities = new WeakSet<object>();
let latestValidDocument: MapDocument | null = null;

/** Returns `file` itself, because valibot's copy reorders keys and omits some unknown ones. */
export function parseDocument(file: unknown): MapDocument {
  const issue = findSchemaIssue(mapDocumentSchema, file);
  if (issue) throw createFieldError(v.getDotPath(issue) ?? '', issue.input);
  const document = file as MapDocument;
  acceptDocument(document);
  return document;
}

/** Throws a `UserFacingError` when `document` fails the schema or repeats an id. */
export function assertValidDocument(document: MapDocument): void {
  for (const field of listChangedFields(document, FIELDS)) {
    const value = document[field];
    const issue = findSchemaIssue(
      mapDocumentSchema.entries[field],
      Array.isArray(value) ? value.filter((entity) => !validatedEntities.has(entity)) : value,
    );
    if (!issue) continue;
    // Indexes in the path refer to the filtered lists, so only the field's name is reported.
    throw new UserFacingError('storage.errors.unsavable', {
      field: String(issue.path?.at(-1)?.key ?? field),
      value: quoteValue(issue.input),
    });
  }
  acceptDocument(document);
}

export function createFieldError(path: string, input: unknown): UserFacingError {
  const field = abbreviateText(path, 2 * MAX_QUOTED_VALUE_LENGTH);
  if (input === undefined) return new UserFacingError('storage.errors.missingField', { field });
  return new UserFacingError('storage.errors.invalidField', { field, value: quoteValue(input) });
}

function listChangedFields<Field extends keyof MapDocument>(
  document: MapDocument,
  fields: readonly Field[],
): Field[] {
  return fields.filter(
    (field) => !latestValidDocument || document[field] !== latestValidDocument[field],
  );
}

function findSchemaIssue(schema: v.GenericSchema, value: unknown) {
  return v.safeParse(schema, value, { abortEarly: true }).issues?.[0];
}

/** Checks that ids are unique, and records that `document` passed the schema. */
function acceptDocument(document: MapDocument): void {
  for (const field of listChangedFields(document, ENTITY_LIST_FIELDS)) {
    const seenIds = new Set<string>();
    for (const entity of document[field]) {
      const { id } = entity;
      if (seenIds.has(id)) throw new UserFacingError('storage.errors.duplicateId', { id });
      seenIds.add(id);
      validatedEntities.add(entity);
    }
  }
  latestValidDocument = document;
}

function quoteValue(value: unknown): string {
  // JSON has no notation for NaN, Infinity or undefined.
  const isJson = typeof value === 'string' || typeof value === 'object';
  return abbreviateText(isJson ? JSON.stringify(value) : String(value), MAX_QUOTED_VALUE_LENGTH);
}

function abbreviateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${truncateText(text, maxLength)}…` : text;
}

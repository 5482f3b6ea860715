import type { JsonObject } from '@/core/json';

import { migrateVersion1 } from './migrate-version-1';

/**
 * `MIGRATIONS[n - 1]` converts version n to n + 1. Migrations run before validation, so they pass
 * on any value of an unexpected type for the schema to report.
 */
const MIGRATIONS = [migrateVersion1];

export function migrateMapFile(file: JsonObject, schemaVersion: number): JsonObject {
  return MIGRATIONS.slice(schemaVersion - 1).reduce((result, migrate) => migrate(result), file);
}

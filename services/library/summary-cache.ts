import * as v from 'valibot';

import { imageNameSchema, timestampSchema } from '@/core/document/schema-values';
import type { PlatformServices } from '@/services/ports';
import { ignoreError } from '@/services/storage-errors';
import type { MapDocument } from '@/types/document';
import type { MapSummary } from '@/types/library';

import { readMapSummary, summariseMap } from './map-summary';
import { SUMMARIES_PATH } from './paths';

const INDEX_KEY = 'libraryIndex';

const indexSchema = v.fallback(
  v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ mapIds: v.array(v.string()), lastOpenedMapId: v.nullable(v.string()) }),
  ),
  { mapIds: [], lastOpenedMapId: null },
);

const summarySchema = v.object({
  id: v.string(),
  status: v.picklist(['ready', 'damaged', 'newerVersion']),
  name: v.string(),
  imageUri: v.nullable(imageNameSchema),
  controlCount: v.number(),
  courseCount: v.number(),
  updatedAt: v.nullable(timestampSchema),
});

const summariesSchema = v.fallback(v.pipe(v.string(), v.parseJson(), v.array(summarySchema)), []);

/**
 * Lets Home start without reading every map. Only the last-opened map can have changed since the
 * cache was written, so a launch reads that map and any that the index or the cache lacks.
 * No method rejects, because both can be rebuilt from the map directories.
 */
export function createSummaryCache({
  files,
  keyValues,
}: Pick<PlatformServices, 'files' | 'keyValues'>) {
  const summariesById = new Map<string, MapSummary>();
  let upToDateIds = new Set<string>();
  let lastOpenedMapId: string | null = null;
  let isLoaded = false;

  async function loadCacheOnce() {
    if (isLoaded) return;
    isLoaded = true;
    const [indexText, summariesText] = await Promise.all([
      keyValues.getItem(INDEX_KEY).catch(ignoreError),
      files.readText(SUMMARIES_PATH).catch(ignoreError),
    ]);
    const index = v.parse(indexSchema, indexText);
    lastOpenedMapId = index.lastOpenedMapId;
    upToDateIds = new Set(index.mapIds.filter((mapId) => mapId !== lastOpenedMapId));
    for (const summary of v.parse(summariesSchema, summariesText)) {
      summariesById.set(summary.id, summary);
      // An app update may have made the map readable.
      if (summary.status !== 'ready') upToDateIds.delete(summary.id);
    }
  }

  async function writeCache() {
    const mapIds = await files
      .writeText(SUMMARIES_PATH, JSON.stringify([...summariesById.values()]))
      .then(
        () => [...upToDateIds],
        () => [],
      );
    await keyValues
      .setItem(INDEX_KEY, JSON.stringify({ mapIds, lastOpenedMapId }))
      .catch(ignoreError);
  }

  function setSummary(summary: MapSummary) {
    summariesById.set(summary.id, summary);
    upToDateIds.add(summary.id);
  }

  async function rebuildSummary(mapId: string) {
    await loadCacheOnce();
    setSummary(await readMapSummary(files, mapId, summariesById.get(mapId)?.name));
  }

  return {
    rebuildSummary,

    /** `mapIds` lists every map directory. */
    async getSummaries(mapIds: string[]): Promise<MapSummary[]> {
      await loadCacheOnce();
      const existingIds = new Set(mapIds);
      const removedIds = [...summariesById.keys(), ...upToDateIds].filter(
        (id) => !existingIds.has(id),
      );
      const staleIds = mapIds.filter((id) => !upToDateIds.has(id) || !summariesById.has(id));
      for (const mapId of removedIds) {
        summariesById.delete(mapId);
        upToDateIds.delete(mapId);
      }
      for (const mapId of staleIds) await rebuildSummary(mapId);
      if (removedIds.length > 0 || staleIds.some((id) => id !== lastOpenedMapId)) {
        await writeCache();
      }
      return [...summariesById.values()];
    },

    /** Must complete before the map's file is written. */
    async markOpened(mapId: string): Promise<void> {
      await loadCacheOnce();
      if (mapId === lastOpenedMapId) return;
      lastOpenedMapId = mapId;
      await writeCache();
    },

    async recordSavedMap(document: MapDocument): Promise<void> {
      const isNewMap = !summariesById.has(document.id);
      setSummary(summariseMap(document));
      if (isNewMap) await writeCache();
    },
  };
}

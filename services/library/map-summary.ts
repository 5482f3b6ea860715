import * as v from 'valibot';

import { isNewerVersionError } from '@/core/document/map-file';
import type { FileStore } from '@/services/ports';
import type { MapDocument } from '@/types/document';
import type { MapSummary } from '@/types/library';

import { loadMapFile } from './map-file-storage';
import { isGeneratedImageName } from './map-images';
import { getMapDirectory, getMapFilePath } from './paths';

const namedFileSchema = v.pipe(v.string(), v.parseJson(), v.object({ name: v.string() }));

export function summariseMap(document: MapDocument): MapSummary {
  const { id, name, imageUri, updatedAt, controls, courses } = document;
  return {
    id,
    status: 'ready',
    name,
    imageUri,
    controlCount: controls.filter(({ kind }) => kind === 'control').length,
    courseCount: courses.length,
    updatedAt,
  };
}

/** Never rejects: an unreadable map is summarised with whatever is still known about it. */
export async function readMapSummary(
  files: FileStore,
  mapId: string,
  lastKnownName = '',
): Promise<MapSummary> {
  try {
    return summariseMap((await loadMapFile(files, mapId)).document);
  } catch (error) {
    const isNewerVersion = isNewerVersionError(error);
    const fileNames = await files.listDirectory(getMapDirectory(mapId)).catch(() => []);
    return {
      id: mapId,
      status: isNewerVersion ? 'newerVersion' : 'damaged',
      name: isNewerVersion ? await readNewerMapName(files, mapId) : lastKnownName,
      imageUri: fileNames.find(isGeneratedImageName) ?? null,
      controlCount: 0,
      courseCount: 0,
      updatedAt: null,
    };
  }
}

/** Most recently edited first, unreadable maps last. */
export function sortSummaries(summaries: MapSummary[]): MapSummary[] {
  return summaries
    .map((summary) => ({ summary, timeMs: summary.updatedAt ? Date.parse(summary.updatedAt) : 0 }))
    .sort((a, b) => b.timeMs - a.timeMs)
    .map(({ summary }) => summary);
}

async function readNewerMapName(files: FileStore, mapId: string): Promise<string> {
  const text = await files.readText(getMapFilePath(mapId)).catch(() => '');
  const result = v.safeParse(namedFileSchema, text);
  return result.success ? result.output.name : '';
}

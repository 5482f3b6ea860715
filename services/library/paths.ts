import type { MapDocument } from '@/types/document';
import type { FilePath } from '@/types/files';

/** Holds one directory per map, named by the map's id. */
export const MAPS_DIRECTORY: FilePath = 'documents/maps';
export const THUMBNAILS_DIRECTORY: FilePath = 'cache/thumbnails';
export const SUMMARIES_PATH: FilePath = 'cache/summaries.json';

export const MAP_FILE_NAME = 'map.json';

export type ImageReference = Pick<MapDocument, 'id' | 'imageUri'>;

export function getMapDirectory(mapId: string): FilePath {
  return `${MAPS_DIRECTORY}/${mapId}`;
}

export function getMapFilePath(mapId: string): FilePath {
  return `${getMapDirectory(mapId)}/${MAP_FILE_NAME}`;
}

export function getImagePath({ id, imageUri }: ImageReference): FilePath {
  return `${getMapDirectory(id)}/${imageUri}`;
}

export function getThumbnailDirectory(mapId: string): FilePath {
  return `${THUMBNAILS_DIRECTORY}/${mapId}`;
}

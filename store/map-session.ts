import type { StoreApi } from 'zustand/vanilla';

import { createAutosave } from '@/services/library/autosave';
import type { StoredMap } from '@/services/library/map-file-storage';
import { resolveMapImage } from '@/services/library/map-images';
import type { MapLibrary } from '@/services/library/map-library';
import { getImagePath } from '@/services/library/paths';
import type { FileStore } from '@/services/ports';
import { ignoreError } from '@/services/storage-errors';
import type { MapDocument } from '@/types/document';
import type { FilePath } from '@/types/files';
import type { MapImage, MapWarning } from '@/types/library';

import type { DocumentState } from './document-store';

export interface MapSessionState {
  /** Set from a failed save until every edit is saved; otherwise null. */
  saveError: unknown;
  /** The open map's image. */
  mapImage: MapImage;
}

export const INITIAL_SESSION_STATE: MapSessionState = {
  saveError: null,
  mapImage: { status: 'loading', uri: null },
};

export type MapSession = ReturnType<typeof createMapSession>;

/** Connects the document store to the library: saves every edit and resolves the map's image. */
export function createMapSession(
  files: FileStore,
  library: MapLibrary,
  documentStore: StoreApi<DocumentState>,
  setState: (changes: Partial<MapSessionState>) => void,
) {
  const autosave = createAutosave(library.saveMap, (saveError) => setState({ saveError }));
  let loadedDocument: MapDocument | null = null;
  let imagePath: FilePath | null = null;

  async function refreshImage(document: MapDocument) {
    const requestedPath = getImagePath(document);
    imagePath = requestedPath;
    setState({ mapImage: INITIAL_SESSION_STATE.mapImage });
    const mapImage = await resolveMapImage(files, document);
    if (imagePath === requestedPath) setState({ mapImage });
  }

  documentStore.subscribe(({ history }, { history: previousHistory }) => {
    if (!history || history === previousHistory) return;
    const document = history.present;
    const isEdit = document !== loadedDocument && document.id === previousHistory?.present.id;
    if (isEdit) autosave.scheduleSave(document);
    if (getImagePath(document) !== imagePath) void refreshImage(document);
  });

  function loadDocument(document: MapDocument) {
    loadedDocument = document;
    documentStore.getState().loadDocument(document);
  }

  /** Edits that could not be saved take precedence over the file. */
  async function readLatestMap(mapId: string, readFile: MapLibrary['readMap']): Promise<StoredMap> {
    const document = autosave.findUnsavedDocument(mapId);
    return document ? { document, warning: null } : readFile(mapId);
  }

  /** Call after saving a map directly, so that no older copy in memory can overwrite it. */
  function replaceDocumentInMemory(document: MapDocument) {
    autosave.discardUnsavedDocument(document.id);
    if (documentStore.getState().history?.present.id === document.id) loadDocument(document);
  }

  return {
    flushSaves: autosave.flushSaves,
    discardUnsavedDocument: autosave.discardUnsavedDocument,
    readMap: (mapId: string) => readLatestMap(mapId, library.readMap),
    readMapForEditing: (mapId: string) => readLatestMap(mapId, library.readMapForEditing),

    async openStoredMap({ document, warning }: StoredMap): Promise<void> {
      const mapImage = await resolveMapImage(files, document);
      imagePath = getImagePath(document);
      setState({ mapImage });
      loadDocument(document);
      if (warning) autosave.scheduleSave(document);
      library.recordOpenedMap(document).catch(ignoreError);
    },

    updateStoredMap: (mapId: string, changes: Partial<MapDocument>): Promise<MapWarning | null> =>
      autosave.runExclusively(async () => {
        const { document, warning } = await readLatestMap(mapId, library.readMapForEditing);
        const updatedDocument = { ...document, ...changes };
        await library.saveMap(updatedDocument);
        replaceDocumentInMemory(updatedDocument);
        return warning;
      }),

    /** Unsaved edits are written first, so that the replaced map's deleted copy includes them. */
    replaceMap: (document: MapDocument, sourcePath: FilePath | null): Promise<MapDocument> =>
      autosave.runExclusively(async () => {
        const unsavedDocument = autosave.findUnsavedDocument(document.id);
        if (unsavedDocument) await library.saveMap(unsavedDocument);
        const storedDocument = await library.replaceMap(document, sourcePath);
        replaceDocumentInMemory(storedDocument);
        return storedDocument;
      }),
  };
}

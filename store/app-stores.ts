import type { PlatformServices } from '@/services/ports';

import { createDialogStore } from './dialog-store';
import { createDocumentStore } from './document-store';
import { createEditorStore } from './editor-store';
import { createLibraryStore } from './library-store';
import { createNoticeStore } from './notice-store';
import { createSettingsStore } from './settings-store';

export function createAppStores(services: PlatformServices) {
  const documentStore = createDocumentStore(services);
  const editorStore = createEditorStore();
  return {
    documentStore,
    editorStore,
    libraryStore: createLibraryStore(services, documentStore, editorStore),
    settingsStore: createSettingsStore(services),
    noticeStore: createNoticeStore(services),
    dialogStore: createDialogStore(),
  };
}

export type AppStores = ReturnType<typeof createAppStores>;

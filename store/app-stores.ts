import type { PlatformServices } from '@/services/ports';

import { createDocumentStore } from './document-store';
import { createEditorStore } from './editor-store';

export function createAppStores(services: PlatformServices) {
  const documentStore = createDocumentStore(services);
  const editorStore = createEditorStore();
  return { documentStore, editorStore };
}

export type AppStores = ReturnType<typeof createAppStores>;

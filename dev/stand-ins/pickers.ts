import type { DocumentPicker, PhotoPicker } from '@/services/ports';
import type { FilePath, PickedFile } from '@/types/files';

import { writeBlob } from './file-store';
import { isSimulated } from './simulated-conditions';

async function pickFile(accept: string): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) return null;
  const path: FilePath = `cache/picked/${crypto.randomUUID()}`;
  await writeBlob(path, new Blob([await file.arrayBuffer()]));
  return { path, name: file.name, byteCount: file.size };
}

export const browserPhotoPicker: PhotoPicker = {
  requestPermission: async () => !isSimulated('photosDenied'),
  pickPhoto: () => pickFile('image/*'),
  getPendingPhoto: async () => null,
};

export const browserDocumentPicker: DocumentPicker = {
  pickDocument: () => pickFile(''),
};

import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import type { DocumentPicker, PhotoPicker } from '@/services/ports';
import type { FilePath, PickedFile } from '@/types/files';

import { deviceFileStore, moveTemporaryFile } from './file-store';

/** `uri` is the picker's own copy, never the user's original. */
async function storePickedFile(uri: string, name: string): Promise<PickedFile> {
  const path: FilePath = `cache/picked/${randomUUID()}`;
  await moveTemporaryFile(uri, path);
  return { path, name, byteCount: (await deviceFileStore.getFileSize(path)) ?? 0 };
}

async function storePickedPhoto({ assets }: ImagePicker.ImagePickerResult) {
  const photo = assets?.[0];
  return photo ? storePickedFile(photo.uri, photo.fileName ?? '') : null;
}

export const devicePhotoPicker: PhotoPicker = {
  requestPermission: async () => (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted,
  // `allowsEditing` stays off: on iOS it crops to a square of about 820 pixels.
  pickPhoto: async () =>
    storePickedPhoto(
      await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 }),
    ),
  async getPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? storePickedPhoto(result) : null;
  },
};

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Systems filter custom file types unreliably, so the caller validates the content instead.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const document = assets?.[0];
    return document ? storePickedFile(document.uri, document.name) : null;
  },
};

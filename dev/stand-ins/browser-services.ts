import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { captureRef } from 'react-native-view-shot';

import type { PlatformServices } from '@/services/ports';
import type { FilePath } from '@/types/files';

import { browserMailComposer, browserPhotoLibrary, browserShareSheet } from './destinations';
import { browserFileStore, writeBlob } from './file-store';
import { browserHardwareInput } from './hardware-input';
import { browserImageProcessor } from './image-processor';
import { browserDocumentPicker, browserPhotoPicker } from './pickers';
import { browserPrinter } from './printer';

async function copyUrlToFile(url: string, destination: FilePath): Promise<void> {
  const response = await fetch(url);
  await writeBlob(destination, await response.blob());
}

export const browserServices: PlatformServices = {
  files: browserFileStore,
  keyValues: AsyncStorage,
  photoPicker: browserPhotoPicker,
  documentPicker: browserDocumentPicker,
  images: browserImageProcessor,
  printer: browserPrinter,
  viewCapturer: {
    capturePng: async (view, outputPath) =>
      copyUrlToFile(await captureRef(view, { format: 'png', result: 'data-uri' }), outputPath),
  },
  shareSheet: browserShareSheet,
  mail: browserMailComposer,
  photoLibrary: browserPhotoLibrary,
  system: {
    openSettings: async () => alert('A phone opens the system settings here.'),
    getPreferredLocales: () => [...navigator.languages],
  },
  haptics: { playFeedback: () => {} },
  assets: {
    copyAsset: (assetModule, destination) =>
      copyUrlToFile(Asset.fromModule(assetModule).uri, destination),
  },
  hardwareInput: browserHardwareInput,
  generateId: () => crypto.randomUUID(),
  getCurrentDate: () => new Date(),
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';

import type { PlatformServices } from '@/services/ports';

import { browserMailComposer, browserPhotoLibrary, browserShareSheet } from './destinations';
import { browserFileStore, writeBlob } from './file-store';
import { browserHardwareInput } from './hardware-input';
import { browserImageProcessor } from './image-processor';
import { browserDocumentPicker, browserPhotoPicker } from './pickers';
import { browserPrinter } from './printer';
import { browserViewCapturer } from './view-capturer';

export const browserServices: PlatformServices = {
  files: browserFileStore,
  keyValues: AsyncStorage,
  photoPicker: browserPhotoPicker,
  documentPicker: browserDocumentPicker,
  images: browserImageProcessor,
  printer: browserPrinter,
  viewCapturer: browserViewCapturer,
  shareSheet: browserShareSheet,
  mail: browserMailComposer,
  photoLibrary: browserPhotoLibrary,
  system: {
    openSettings: async () => alert('A phone opens the system settings here.'),
    getPreferredLocales: () => [...navigator.languages],
  },
  haptics: { playFeedback: () => {} },
  assets: {
    async copyAsset(assetModule, destination) {
      const response = await fetch(Asset.fromModule(assetModule).uri);
      await writeBlob(destination, await response.blob());
    },
  },
  hardwareInput: browserHardwareInput,
  generateId: () => crypto.randomUUID(),
  getCurrentDate: () => new Date(),
};

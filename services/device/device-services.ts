import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';

import type { PlatformServices } from '@/services/ports';

import { deviceAssets } from './bundled-assets';
import { deviceMailComposer, devicePhotoLibrary, deviceShareSheet } from './destinations';
import { deviceFileStore } from './file-store';
import { deviceHaptics } from './haptics';
import { deviceHardwareInput } from './hardware-input';
import { deviceImageProcessor } from './image-processor';
import { deviceDocumentPicker, devicePhotoPicker } from './pickers';
import { devicePrinter } from './printer';
import { deviceViewCapturer } from './view-capturer';

export const deviceServices: PlatformServices = {
  files: deviceFileStore,
  keyValues: AsyncStorage,
  photoPicker: devicePhotoPicker,
  documentPicker: deviceDocumentPicker,
  images: deviceImageProcessor,
  printer: devicePrinter,
  viewCapturer: deviceViewCapturer,
  shareSheet: deviceShareSheet,
  mail: deviceMailComposer,
  photoLibrary: devicePhotoLibrary,
  system: {
    openSettings,
    getPreferredLocales: () => getLocales().map((locale) => locale.languageTag),
  },
  haptics: deviceHaptics,
  assets: deviceAssets,
  hardwareInput: deviceHardwareInput,
  generateId: randomUUID,
  getCurrentDate: () => new Date(),
};

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_IDENTIFIER = 'app.pinpunch';

const PHOTO_PERMISSION_TEXTS = {
  en: {
    NSPhotoLibraryUsageDescription:
      'Pinpunch uses the photo that you choose as your map. It stays on this device.',
    NSPhotoLibraryAddUsageDescription:
      'Pinpunch saves the maps and answer cards that you export to your photo library.',
  },
  fr: {
    NSPhotoLibraryUsageDescription:
      'Pinpunch utilise la photo que vous choisissez comme fond de carte. Elle reste sur cet appareil.',
    NSPhotoLibraryAddUsageDescription:
      'Pinpunch enregistre dans votre photothèque les cartes et les cartons de contrôle que vous exportez.',
  },
};

/** Libraries and the project template declare these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'SYSTEM_ALERT_WINDOW',
];

// A development build needs INTERNET to reach Metro. Every other build is a release.
const isDevelopment = process.env.APP_VARIANT === 'development';
const blockedPermissions = isDevelopment ? UNUSED_PERMISSIONS : [...UNUSED_PERMISSIONS, 'INTERNET'];

const config: ExpoConfig = {
  name: 'Pinpunch',
  slug: 'pinpunch',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: {
    en: { ios: PHOTO_PERMISSION_TEXTS.en },
    fr: { ios: PHOTO_PERMISSION_TEXTS.fr },
  },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: '1',
    supportsTablet: true,
    icon: {
      light: './assets/icons/icon.png',
      dark: './assets/icons/icon-dark.png',
      tinted: './assets/icons/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: '#FF8133',
    },
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-image-picker',
      {
        photosPermission: PHOTO_PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTO_PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        savePhotosPermission: PHOTO_PERMISSION_TEXTS.en.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PHOTO_PERMISSION_TEXTS) }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 128,
        backgroundColor: '#FFF8F2',
        dark: { image: './assets/icons/splash.png', backgroundColor: '#141210' },
      },
    ],
  ],
  updates: { enabled: false },
  experiments: { reactCompiler: true },
};

export default config;

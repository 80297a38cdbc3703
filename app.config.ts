import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import englishPermissions from './src/i18n/en/permissions.json';

const APPLICATION_ID = 'app.finishframe';
const BACKGROUND_COLOR = '#0C0B0A';
const { NSPhotoLibraryAddUsageDescription, ...cameraUsageDescriptions } = englishPermissions.ios;

const config: ExpoConfig = {
  name: 'Finishframe',
  slug: 'finishframe',
  scheme: 'finishframe',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: {
    en: './src/i18n/en/permissions.json',
    es: './src/i18n/es/permissions.json',
    de: './src/i18n/de/permissions.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // An iPad ignores the orientation lock, and suspends the camera, in Split View.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: cameraUsageDescriptions,
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    permissions: ['android.permission.CAMERA', 'android.permission.RECORD_AUDIO'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#F5C23E',
    },
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 96, backgroundColor: BACKGROUND_COLOR },
    ],
    // A right-to-left layout would mirror the finish line and the timeline, but not the video.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    './plugins/withVideoBackupExclusion',
    './plugins/withOfflineRelease',
    ['./plugins/withAsyncStorageSize', { sizeMb: 256 }],
  ],
};

export default config;

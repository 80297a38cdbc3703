import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BACKGROUND_COLOR = '#0C0B0A';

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
  ios: { bundleIdentifier: 'app.finishframe', supportsTablet: true },
  android: {
    package: 'app.finishframe',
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
  ],
};

export default config;

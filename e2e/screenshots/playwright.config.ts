import { defineConfig } from '@playwright/test';

import { previewConfig } from '../support/previewConfig';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const LANDSCAPE = { width: 844, height: 390 };

export default defineConfig(previewConfig, {
  testMatch: '*.shots.ts',
  fullyParallel: true,
  use: { colorScheme: 'dark', contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'phone', use: { viewport: PHONE } },
    { name: 'phone-light', use: { viewport: PHONE, colorScheme: 'light' } },
    { name: 'small-german', use: { viewport: SMALL_PHONE, locale: 'de-DE' } },
    { name: 'large-text', use: { viewport: PHONE, locale: 'es-ES' }, metadata: { fontScale: 1.3 } },
    { name: 'landscape', use: { viewport: LANDSCAPE } },
    { name: 'tablet-light', use: { viewport: { width: 820, height: 1180 }, colorScheme: 'light' } },
  ],
});

import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';

import { findChromium } from '../../dev/scripts/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8093);
const repositoryRoot = path.resolve(__dirname, '../..');

/** Shared by the browser tests, the screenshots and the benchmarks. They all run against dev/dist. */
export const previewConfig: PlaywrightTestConfig = {
  reporter: 'list',
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  outputDir: path.join(repositoryRoot, 'test-results'),
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  webServer: { command: `npx tsx dev/scripts/servePreview.ts ${port}`, cwd: repositoryRoot, port },
};

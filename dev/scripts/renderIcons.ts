import { chromium } from '@playwright/test';
import path from 'node:path';

import { PALETTES } from '@/theme/colors';
import { LOGO_GLYPH_SVG, LOGO_SVG } from '@/theme/logo';

import { findChromium } from './chromium';

const ICON_SIZE_PX = 1024;

const SVG_BY_FILE_NAME = {
  'icon.png': `<svg viewBox="-1 -1 38 38" style="background:${PALETTES.dark.accentFill}">${LOGO_GLYPH_SVG}</svg>`,
  // Android masks the outer third of an adaptive icon.
  'adaptive-icon.png': `<svg viewBox="-10 -10 56 56">${LOGO_GLYPH_SVG}</svg>`,
  'splash-icon.png': LOGO_SVG,
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
  for (const [fileName, svg] of Object.entries(SVG_BY_FILE_NAME)) {
    await page.setContent(`<style>body{margin:0}svg{display:block}</style>${svg}`);
    await page.screenshot({ path: path.resolve(__dirname, '../../assets', fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();

import { expect, type Page, test } from '@playwright/test';
import path from 'node:path';

import { createDefaultSettings } from '@/logic/settings';

import { findAccessibilityProblems, scaleText } from '../support/accessibility';
import { type PreviewSeed, seedPreview } from '../support/preview';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SETTLE_TIMEOUT_MS = 400;

/** Opens `url` in the language and colour scheme of the current Playwright project. */
export async function openForScreenshot(page: Page, url: string, seed: PreviewSeed = {}): Promise<void> {
  const { language } = createDefaultSettings([test.info().project.use.locale?.slice(0, 2) ?? 'en']);
  await seedPreview(page, { ...seed, settings: { language, appearance: 'system', ...seed.settings } });
  await page.goto(url);
}

/** Writes screenshots/<project>/<name>.png and checks the state's controls. The caller first waits for the state. */
export async function captureState(page: Page, name: string): Promise<void> {
  const { project } = test.info();
  await page.waitForTimeout(SETTLE_TIMEOUT_MS);
  if (project.metadata.fontScale) await scaleText(page, project.metadata.fontScale);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
  expect.soft(await findAccessibilityProblems(page), `controls of ${name}`).toEqual([]);
}

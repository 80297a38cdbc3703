import type { Locator, Page } from '@playwright/test';

import { getBox } from './preview';

const SWIPE_DISTANCE_PX = 160;

export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  const { x, y, width, height } = await getBox(row);
  const startX = x + width * 0.75;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX - SWIPE_DISTANCE_PX, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

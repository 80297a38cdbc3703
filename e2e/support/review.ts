import { expect, type Locator, type Page } from '@playwright/test';

import type { RecordedRace } from '@/logic/types';

import { buildRaceRecord } from '../../test/builders';

import { readBarcode } from './barcode';
import { getBox, getByTestId, seedPreview } from './preview';

/** Half of the timeline's thumb, which insets the first and the last frame. */
const TIMELINE_INSET = 10;

export function getReviewVideo(page: Page): Locator {
  return getByTestId(page, 'review-picture').locator('video');
}

/** Also waits until the video is ready, because the readout appears only then. */
export async function readFrameReadout(page: Page): Promise<number> {
  const text = await getByTestId(page, 'frame-readout').innerText();
  return Number(text.replace(/\D/g, ''));
}

/** Waits until both the readout and the barcode in the picture give `frameIndex`. */
export async function expectFrame(page: Page, frameIndex: number): Promise<void> {
  await expect(getByTestId(page, 'frame-readout')).toHaveText(new RegExp(` ${frameIndex}$`));
  await expect(getReviewVideo(page)).toHaveJSProperty('seeking', false);
  await expect.poll(() => readBarcode(getReviewVideo(page))).toBe(frameIndex);
}

/** Seeds one recorded race, and opens it in Review. */
export async function openReview(
  page: Page,
  { race, clip, frameIndex }: { race?: Partial<RecordedRace>; clip?: string; frameIndex?: number } = {},
): Promise<void> {
  await seedPreview(page, { races: [buildRaceRecord(race)], clip });
  await page.goto(`/races/race-1/review${frameIndex === undefined ? '' : `?frame=${frameIndex}`}`);
  await expectFrame(page, frameIndex ?? 0);
}

/** Taps the dp of the timeline that is nearest to `frameIndex`, and waits until the readout changes. */
export async function tapTimeline(page: Page, frameIndex: number): Promise<void> {
  const timeline = getByTestId(page, 'timeline');
  const { width, height } = await getBox(timeline);
  const fraction = frameIndex / Number(await timeline.getAttribute('aria-valuemax'));
  const x = Math.round(TIMELINE_INSET + fraction * (width - 2 * TIMELINE_INSET));
  const previousIndex = await readFrameReadout(page);
  await timeline.click({ position: { x, y: height / 2 } });
  await expect.poll(() => readFrameReadout(page)).not.toBe(previousIndex);
}

/** Taps the timeline near `frameIndex`, unless a few steps reach it, then steps onto it. */
export async function seekToFrame(page: Page, frameIndex: number): Promise<void> {
  if (Math.abs(frameIndex - (await readFrameReadout(page))) > 4) await tapTimeline(page, frameIndex);
  const stepCount = frameIndex - (await readFrameReadout(page));
  const stepButton = getByTestId(page, stepCount > 0 ? 'step-forward' : 'step-back');
  for (let stepIndex = 0; stepIndex < Math.abs(stepCount); stepIndex++) await stepButton.press('Enter');
  await expect(getByTestId(page, 'frame-readout')).toHaveText(new RegExp(` ${frameIndex}$`));
}

/** Resolves once the lane's button shows a time, which it does only after the mark is stored. */
export async function markLane(page: Page, lane: number, frameIndex: number): Promise<void> {
  await seekToFrame(page, frameIndex);
  const laneButton = getByTestId(page, `lane-button-${lane}`);
  await laneButton.click();
  await expect(laneButton).toHaveAccessibleName(/(\d\.\d\d|\d f)$/);
}

import { expect, type Page, test } from '@playwright/test';

import { FRAME_SPACING } from '@/logic/ruler';

import { publishLoopedClip } from '../bench/support/loopClip';

import { readBarcode } from './support/barcode';
import { getBox, getByTestId } from './support/preview';
import { getReviewVideo, openReview, readFrameReadout, tapTimeline } from './support/review';

const CLIP_SECONDS = 300;
const TARGET_FRAME_INDEX = 11_437;
/** The barcode repeats with the looped clip. */
const LOOP_FRAME_COUNT = 780;
const MAX_GESTURE_COUNT = 6;
const SCRUBBER_MARGIN = 20;

/** Drags at most the scrubber's width towards `frameCount`, and rests before the release, so that no fling follows. */
async function dragScrubberBy(page: Page, frameCount: number): Promise<void> {
  const { x, y, width, height } = await getBox(getByTestId(page, 'frame-scrubber'));
  const distance = Math.min(Math.abs(frameCount) * FRAME_SPACING, width - 2 * SCRUBBER_MARGIN);
  const startX = frameCount > 0 ? x + width - SCRUBBER_MARGIN : x + SCRUBBER_MARGIN;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX - Math.sign(frameCount) * distance, y + height / 2, { steps: 20 });
  // The rest is part of the gesture: any duration above the scrubber's 120 ms has the same result.
  await page.waitForTimeout(200);
  await page.mouse.up();
}

test('timeline, scrubber and steps reach a frame of a 5-minute clip in a few gestures', async ({ page }) => {
  await openReview(page, { clip: await publishLoopedClip('finish-60fps.mp4', CLIP_SECONDS) });
  const readRemainingFrameCount = async () => TARGET_FRAME_INDEX - (await readFrameReadout(page));

  // One dp of the timeline spans 52 frames, and this tap misses the target by about that much.
  await tapTimeline(page, TARGET_FRAME_INDEX - 50);
  let gestureCount = 1;
  // The drags stop one frame short, so that the last gesture is a step.
  while (gestureCount < MAX_GESTURE_COUNT && (await readRemainingFrameCount()) > 2) {
    await dragScrubberBy(page, (await readRemainingFrameCount()) - 1);
    gestureCount += 1;
  }
  while (gestureCount < MAX_GESTURE_COUNT && (await readRemainingFrameCount()) > 0) {
    await getByTestId(page, 'step-forward').click();
    gestureCount += 1;
  }

  await expect(getByTestId(page, 'frame-readout')).toHaveText(`Frame ${TARGET_FRAME_INDEX}`);
  await expect.poll(() => readBarcode(getReviewVideo(page))).toBe(TARGET_FRAME_INDEX % LOOP_FRAME_COUNT);
});

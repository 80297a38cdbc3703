import { expect, type Page, test } from '@playwright/test';
import { copyFile } from 'node:fs/promises';

import clipDescriptions from '../dev/clips/expected.json';
import { buildLaneMarks } from '../test/builders';

import { getBox, getByTestId } from './support/preview';
import { expectFrame, openReview, readFrameReadout } from './support/review';

async function expectPictureToMatchReadout(page: Page): Promise<number> {
  const frameIndex = await readFrameReadout(page);
  await expectFrame(page, frameIndex);
  return frameIndex;
}

async function selectSpeed(page: Page, speed: number): Promise<void> {
  const speedButton = getByTestId(page, 'cycle-speed');
  while ((await speedButton.innerText()) !== `${speed}×`) await speedButton.click();
}

/** Clicks `controlTestId` inside the page as soon as the readout changes, so that a slow machine cannot overshoot. */
async function tapOnceFrameChanges(page: Page, controlTestId: string): Promise<void> {
  await page.evaluate(async (testId) => {
    const readText = () => document.querySelector('[data-testid="frame-readout"]')?.textContent;
    const initialText = readText();
    while (readText() === initialText) await new Promise(requestAnimationFrame);
    document.querySelector<HTMLElement>(`[data-testid="${testId}"]`)?.click();
  }, controlTestId);
}

/** Leaves the picture, then returns to the only mark, whose frame is read from the stored race. */
async function expectMarkOnShownFrame(page: Page): Promise<void> {
  await expect(getByTestId(page, 'lane-button-3')).not.toHaveAccessibleName(/not marked/);
  const shownFrameIndex = await expectPictureToMatchReadout(page);
  await getByTestId(page, 'step-back').click();
  await getByTestId(page, 'next-mark').click();
  await expectFrame(page, shownFrameIndex);
}

async function dragScrubber(page: Page, deltaX: number): Promise<void> {
  const { x, y, width, height } = await getBox(getByTestId(page, 'frame-scrubber'));
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2, { steps: 6 });
}

test.use({ viewport: { width: 844, height: 390 } });

for (const [clip, { frameCount, widthPx, heightPx }] of Object.entries(clipDescriptions)) {
  test(`the picture shows the frame in the readout on ${clip}`, async ({ page }) => {
    const race = {
      videoWidthPx: widthPx,
      videoHeightPx: heightPx,
      laneMarks: buildLaneMarks({ 1: 31, 2: 301 }),
    };
    await openReview(page, { clip, race });

    await test.step('steps', async () => {
      for (const frameIndex of [1, 2, 3]) {
        await getByTestId(page, 'step-forward').click();
        await expectFrame(page, frameIndex);
      }
      await getByTestId(page, 'step-back').click();
      await expectFrame(page, 2);
    });

    await test.step('50 fast steps', async () => {
      await getByTestId(page, 'step-forward').evaluate((button: HTMLElement) => {
        for (let stepIndex = 0; stepIndex < 50; stepIndex++) button.click();
      });
      await expectFrame(page, 52);
    });

    await test.step('jumps', async () => {
      await getByTestId(page, 'next-mark').click();
      await expectFrame(page, 301);
      await getByTestId(page, 'previous-mark').click();
      await expectFrame(page, 31);
    });

    await test.step('a drag of the scrubber', async () => {
      await dragScrubber(page, -120);
      await expect.poll(() => readFrameReadout(page)).toBeGreaterThan(35);
      await expectPictureToMatchReadout(page);
      await page.mouse.up();
    });

    await test.step('a drag of the timeline to its end', async () => {
      const { x, y, width, height } = await getBox(getByTestId(page, 'timeline'));
      await page.mouse.move(x + width / 2, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width - 2, y + height / 2, { steps: 4 });
      await page.mouse.up();
      await expectFrame(page, frameCount - 1);
    });

    await test.step('a pause at each speed', async () => {
      for (const speed of [1, 0.5, 0.25, 0.1]) {
        await selectSpeed(page, speed);
        await getByTestId(page, 'toggle-playback').click();
        await tapOnceFrameChanges(page, 'toggle-playback');
        await expect(getByTestId(page, 'toggle-playback')).toHaveAccessibleName('Play');
        await expectPictureToMatchReadout(page);
      }
    });
  });
}

test('a mark during playback stores the frame that is then shown', async ({ page }) => {
  await openReview(page, { clip: 'finish-240fps.mp4', frameIndex: 100 });

  await getByTestId(page, 'toggle-playback').click();
  await tapOnceFrameChanges(page, 'lane-button-3');

  await expectMarkOnShownFrame(page);
});

test('a mark during a replay stores the frame that is then shown', async ({ page }) => {
  await openReview(page, { frameIndex: 600 });

  await getByTestId(page, 'instant-replay').click();
  await tapOnceFrameChanges(page, 'lane-button-3');

  await expectMarkOnShownFrame(page);
});

test('a mark just after a fling stores the frame that is then shown', async ({ page }) => {
  await openReview(page, { frameIndex: 100 });

  await dragScrubber(page, -240);
  await page.mouse.up();
  await getByTestId(page, 'lane-button-3').dispatchEvent('click');

  await expectMarkOnShownFrame(page);
});

test('playback ends on the last frame', async ({ page }) => {
  await openReview(page, { frameIndex: 770 });

  await getByTestId(page, 'toggle-playback').click();

  await expectFrame(page, 779);
  await expect(getByTestId(page, 'toggle-playback')).toHaveAccessibleName('Play');
});

test('holding a step button repeats the step', async ({ page }) => {
  await openReview(page);

  await getByTestId(page, 'step-forward').hover();
  await page.mouse.down();
  await expect.poll(() => readFrameReadout(page)).toBeGreaterThan(3);
  await page.mouse.up();

  await expectPictureToMatchReadout(page);
});

test.describe('a file whose first timestamp is 0.5 s', () => {
  // The first 120 frames of finish-60fps.mp4 behind an empty edit. The preview's server answers range requests.
  const clip = '/late-first-frame.mp4';
  test.beforeAll(() => copyFile(`e2e/fixtures${clip}`, `dev/dist${clip}`));

  test('shows its first, second and last frame', async ({ page }) => {
    await openReview(page, { clip, race: { laneMarks: buildLaneMarks({ 1: 119 }) } });
    await expect(getByTestId(page, 'video-time')).toHaveText('0.00 ms');

    await getByTestId(page, 'step-forward').click();
    await expectFrame(page, 1);
    await getByTestId(page, 'next-mark').click();
    await expectFrame(page, 119);
  });
});

import { expect, type Page, test } from '@playwright/test';

import { buildDraftRace } from '../test/builders';

import {
  dragControl,
  getCameraVideo,
  measureLineCrossings,
  startRecording,
  stopRecording,
} from './support/camera';
import { getBox, getByTestId, getByText, seedPreview } from './support/preview';
import { getReviewVideo } from './support/review';

/** Under 2 px of a 1280 px frame. */
const CROSSING_TOLERANCE = 0.0015;

async function openCamera(page: Page, query = ''): Promise<void> {
  await seedPreview(page, { races: [buildDraftRace({ requestedFps: 60 })] });
  await page.goto(`/races/race-1/camera?${query}`);
}

async function readStoredRace(page: Page): Promise<unknown> {
  return page.evaluate(() => JSON.parse(localStorage.getItem('race:race-1') ?? '{}').data);
}

async function expectCrossingsInReview(page: Page, expectedCrossings: number[]): Promise<void> {
  await expect
    .poll(async () => {
      const crossings = await measureLineCrossings(page, getReviewVideo(page));
      return Math.max(...crossings.map((x, index) => Math.abs(x - (expectedCrossings[index] ?? NaN))));
    })
    .toBeLessThan(CROSSING_TOLERANCE);
}

/** Measured while recording, when the line is locked and no drag can still be settling. */
async function recordAndMeasureLine(page: Page): Promise<number[]> {
  await startRecording(page);
  return measureLineCrossings(page, getCameraVideo(page));
}

test('acceptance check 4: the finish line persists', async ({ page }) => {
  await openCamera(page);
  await dragControl(page, 'move-line', -90);
  const slider = await getBox(getByTestId(page, 'line-width'));
  // The thumb is 20 px wide, and 12 is step 11 of 19.
  await page.mouse.click(slider.x + 10 + ((slider.width - 20) * 11) / 19, slider.y + slider.height / 2);
  await expect(getByText(page, '12 px')).toBeVisible();

  const crossings = await recordAndMeasureLine(page);
  await expect(getByTestId(page, 'recording-timer')).toHaveText(/0:(0[5-9]|[1-5]\d)/);
  await stopRecording(page);

  // The 1280×720 clip covers the 390×844 view at a width of 1500.4 px.
  expect(crossings[0]).toBeCloseTo(0.5 - 90 / 1500.4, 3);
  await expectCrossingsInReview(page, crossings);
  await expect(getByTestId(page, 'finish-line')).toHaveCSS('width', '12px');
  expect(await readStoredRace(page)).toMatchObject({ status: 'recorded', fps: 60 });
});

for (const clip of ['finish-60fps.mp4', 'finish-portrait-60fps.mp4']) {
  for (const viewport of [
    { width: 390, height: 844 },
    { width: 844, height: 390 },
  ]) {
    test(`a slanted line crosses the same points of ${clip} in Review at ${viewport.width}×${viewport.height}`, async ({
      page,
    }) => {
      await page.setViewportSize(viewport);
      await openCamera(page, `clip=${clip}`);
      await dragControl(page, 'move-line', 80);
      await dragControl(page, 'rotate-line-end', -15);

      const [upperX = NaN, lowerX = NaN] = await recordAndMeasureLine(page);
      await stopRecording(page);

      expect(upperX).toBeGreaterThan(0.54);
      expect(upperX - lowerX).toBeGreaterThan(0.01);
      await expectCrossingsInReview(page, [upperX, lowerX]);
    });
  }
}

test('a tap beside the line focuses, and does not move the line', async ({ page }) => {
  await openCamera(page);
  const lineBox = await getBox(getByTestId(page, 'move-line'));

  // The reticle is transient, so a stalled browser needs another tap.
  await expect(async () => {
    await page.mouse.click(80, 420);
    await expect(getByTestId(page, 'focus-reticle')).toBeVisible({ timeout: 1500 });
  }).toPass();

  expect(await getBox(getByTestId(page, 'move-line'))).toEqual(lineBox);
});

test('a recording survives a reload, with its Start tap', async ({ page }) => {
  await openCamera(page);
  await startRecording(page);
  await getByTestId(page, 'start-race').click();
  await expect.poll(() => readStoredRace(page)).toHaveProperty('pendingRecording.startOffsetMs');

  await page.goto('/');
  await expect(getByText(page, 'Recording recovered')).toBeVisible();
  await getByTestId(page, 'confirm-dialog').click();

  await expect(getByTestId(page, 'frame-readout')).toBeVisible();
  expect(await readStoredRace(page)).toMatchObject({ status: 'recorded', startMethod: 'tapped' });
});

test('a denied microphone still allows a recording', async ({ page }) => {
  await openCamera(page, 'deny=microphone');

  await getByTestId(page, 'record-without-audio').click();
  await startRecording(page);
  await stopRecording(page);

  expect(await readStoredRace(page)).toMatchObject({ status: 'recorded' });
});

test('a filling disk ends the recording in a saved race', async ({ page }) => {
  await openCamera(page, 'freeMb=102');

  await getByTestId(page, 'toggle-recording').click();

  await expect(getByTestId(page, 'frame-readout')).toBeVisible();
  expect(await readStoredRace(page)).toMatchObject({ status: 'recorded' });
});

test('a file that is not a video is reported as lost', async ({ page }) => {
  await openCamera(page, 'clip=/favicon.ico');
  await startRecording(page);

  await getByTestId(page, 'toggle-recording').click();

  await expect(getByTestId(page, 'notice-lost')).toBeVisible();
  expect(await readStoredRace(page)).toMatchObject({ status: 'draft' });
});

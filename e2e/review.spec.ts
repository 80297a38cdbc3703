import { expect, type Page, test } from '@playwright/test';

import { buildFinishLine, buildLaneMarks } from '../test/builders';

import { getBox, getByTestId, getByText } from './support/preview';
import { expectFrame, getReviewVideo, markLane, openReview, seekToFrame } from './support/review';

/** The default clip is 16:9, so in the portrait viewport the whole frame has exactly the view's width. */
async function expectWholeFrame(page: Page): Promise<void> {
  const { x, width } = await getBox(getByTestId(page, 'review-picture'));
  await expect.poll(() => getBox(getReviewVideo(page))).toMatchObject({ x, width });
}

test('acceptance check 5: two lane marks rank at 10.00 and 10.20', async ({ page }) => {
  await openReview(page);

  await markLane(page, 3, 600);
  await markLane(page, 5, 612);
  await getByTestId(page, 'open-results').click();

  await expect(getByTestId(page, 'result-row-3')).toHaveText(/^1\s*3\s*Lane 3.*10\.00/);
  await expect(getByTestId(page, 'result-row-5')).toHaveText(/^2\s*5\s*Lane 5.*10\.20/);
});

test('acceptance check 6: a start at frame 60 turns frame 600 into 9.00', async ({ page }) => {
  await openReview(page, { race: { laneMarks: buildLaneMarks({ 3: 600 }) } });

  await seekToFrame(page, 60);
  await getByTestId(page, 'set-start').click();

  await expect(getByTestId(page, 'lane-button-3')).toContainText('9.00');
  await getByTestId(page, 'open-results').click();
  await expect(getByTestId(page, 'result-row-3')).toContainText('9.00');
});

test('acceptance check 7: a mark before the start is rejected and not saved', async ({ page }) => {
  await openReview(page, { race: { startFrameIndex: 60 } });

  await seekToFrame(page, 30);
  await getByTestId(page, 'lane-button-3').click();

  await expect(getByText(page, 'Mark is before race start.')).toBeVisible();
  await page.reload();
  await expect(getByTestId(page, 'lane-button-3')).toHaveAccessibleName('Lane 3, not marked');
});

test('acceptance check 8: next mark lands on a bookmark', async ({ page }) => {
  await openReview(page, { frameIndex: 333 });
  await getByTestId(page, 'add-bookmark').click();
  await getByTestId(page, 'save-bookmark').click();
  await expect(getByTestId(page, 'save-bookmark')).toHaveCount(0);
  await seekToFrame(page, 0);

  await getByTestId(page, 'next-mark').click();

  await expectFrame(page, 333);
});

test('acceptance check 9: a step at 60 fps advances the timecode by 16.67 ms', async ({ page }) => {
  await openReview(page);
  await expect(getByTestId(page, 'video-time')).toHaveText('0.00 ms');

  await getByTestId(page, 'step-forward').click();

  await expect(getByTestId(page, 'video-time')).toHaveText('16.67 ms');
  await expectFrame(page, 1);
});

test('a result row returns to its frame each time it is tapped', async ({ page }) => {
  await openReview(page, { race: { laneMarks: buildLaneMarks({ 3: 600 }) } });

  for (let visitIndex = 0; visitIndex < 2; visitIndex++) {
    await getByTestId(page, 'step-forward').click();
    await getByTestId(page, 'open-results').click();
    await getByTestId(page, 'result-row-3').click();
    await expectFrame(page, 600);
  }
});

test('the line keeps its point of the picture and its width when zoomed and panned', async ({ page }) => {
  await openReview(page, { race: { finishLine: buildFinishLine({ x1: 0.45, x2: 0.45, widthPx: 12 }) } });
  const { x, y } = await getBox(getByTestId(page, 'review-picture'));
  await getByTestId(page, 'toggle-zoom').click();
  await expect(getByTestId(page, 'toggle-zoom')).toHaveText('2.5×');
  await expect.poll(async () => (await getBox(getByTestId(page, 'finish-line'))).x).toBeCloseTo(189, 1);

  await page.mouse.move(x + 100, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 200, y + 120, { steps: 10 });
  await page.mouse.up();

  await expect(async () => {
    const video = await getBox(getReviewVideo(page));
    const line = await getBox(getByTestId(page, 'finish-line'));
    expect(line.x).toBeGreaterThan(240);
    expect(line.width).toBeCloseTo(12);
    expect((line.x + line.width / 2 - video.x) / video.width).toBeCloseTo(0.45, 3);
  }).toPass();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch enlarges the picture', async ({ page }) => {
    await openReview(page);
    const { width: initialWidth } = await getBox(getReviewVideo(page));
    const session = await page.context().newCDPSession(page);
    const getTouchPoints = (distance: number) => [
      { id: 0, x: 195 - distance, y: 200 },
      { id: 1, x: 195 + distance, y: 200 },
    ];

    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(30) });
    for (let distance = 40; distance <= 150; distance += 10) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: getTouchPoints(distance),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect
      .poll(async () => (await getBox(getReviewVideo(page))).width)
      .toBeGreaterThan(2 * initialWidth);
  });
});

test('the picture opens with the whole frame visible', async ({ page }) => {
  await openReview(page);

  await expectWholeFrame(page);
});

test('a double tap resets the zoom to the whole frame', async ({ page }) => {
  await openReview(page);
  await getByTestId(page, 'toggle-zoom').click();
  await expect(getByTestId(page, 'toggle-zoom')).toHaveText('2.5×');

  await getByTestId(page, 'review-picture').dblclick();

  await expect(getByTestId(page, 'toggle-zoom')).toHaveAccessibleName('Zoom in on the line');
  await expectWholeFrame(page);
});

test('an adjusted line is drawn where it was dragged, after a reload', async ({ page }) => {
  await openReview(page);
  await getByTestId(page, 'open-review-menu').click();
  await getByTestId(page, 'adjust-line').click();
  await getByTestId(page, 'move-line').hover();
  const { y, height } = await getBox(getByTestId(page, 'review-picture'));

  await page.mouse.down();
  await page.mouse.move(97.5, y + height / 2, { steps: 20 });
  await page.mouse.up();
  await getByTestId(page, 'save-line').click();
  await expect(getByTestId(page, 'toggle-line')).toBeVisible();
  await page.reload();

  await expectFrame(page, 0);
  const video = await getBox(getReviewVideo(page));
  const line = await getBox(getByTestId(page, 'finish-line'));
  expect((line.x + line.width / 2 - video.x) / video.width).toBeCloseTo(0.25, 1);
});

test('a rotation keeps the frame in the picture', async ({ page }) => {
  await openReview(page, { frameIndex: 612 });

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(getByTestId(page, 'cycle-speed')).toBeVisible();
  await expectFrame(page, 612);
});

test('a toast does not take the tap on a lane button beneath it', async ({ page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await openReview(page, { race: { startFrameIndex: 60 }, frameIndex: 59 });
  await getByTestId(page, 'lane-button-1').click();
  const toast = await getBox(page.getByRole('alert'));
  await getByTestId(page, 'step-forward').click();
  const laneButton = await getBox(getByTestId(page, 'lane-button-1'));
  expect(laneButton.x + 10).toBeLessThan(toast.x + toast.width);

  await page.mouse.click(laneButton.x + 10, laneButton.y + laneButton.height / 2);

  await expect(getByTestId(page, 'lane-button-1')).toContainText('0.00');
});

test('at 360×640 the picture keeps a quarter of the height and the tools stay on screen', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openReview(page);

  expect((await getBox(getByTestId(page, 'review-picture'))).height).toBeGreaterThanOrEqual(160);
  await expect(getByTestId(page, 'set-start')).toBeInViewport({ ratio: 1 });
});

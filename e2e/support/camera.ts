import { expect, type Locator, type Page } from '@playwright/test';

import { getBox, getByTestId } from './preview';

export function getCameraVideo(page: Page): Locator {
  return getByTestId(page, 'camera-preview').locator('video');
}

/** Resolves once Start and Stop are enabled. */
export async function startRecording(page: Page): Promise<void> {
  await getByTestId(page, 'toggle-recording').click();
  await expect(getByTestId(page, 'start-race')).toBeEnabled();
  await expect(getByTestId(page, 'toggle-recording')).toBeEnabled();
}

/** Resolves once Review shows the video. */
export async function stopRecording(page: Page): Promise<void> {
  await getByTestId(page, 'toggle-recording').click();
  await expect(getByTestId(page, 'frame-readout')).toBeVisible();
}

export async function dragControl(page: Page, testId: string, deltaX: number): Promise<void> {
  const { x, y, width, height } = await getBox(getByTestId(page, testId));
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

/**
 * The x at which the drawn line crosses the picture at 40% and at 80% of its height, as fractions of its width.
 * It is measured from the rendered elements alone, so it shares no geometry code with the app.
 */
export async function measureLineCrossings(page: Page, video: Locator): Promise<number[]> {
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.videoWidth))
    .toBeGreaterThan(0);
  const picture = await video.evaluate((element: HTMLVideoElement) => {
    const box = element.getBoundingClientRect();
    const selectScale = getComputedStyle(element).objectFit === 'cover' ? Math.max : Math.min;
    const scale = selectScale(box.width / element.videoWidth, box.height / element.videoHeight);
    const width = element.videoWidth * scale;
    const height = element.videoHeight * scale;
    return { x: box.x + (box.width - width) / 2, y: box.y + (box.height - height) / 2, width, height };
  });
  const line = await getByTestId(page, 'finish-line').evaluate((element) => {
    const box = element.getBoundingClientRect();
    // The element's y axis, along which the line runs, maps to (c, d).
    const { c, d } = new DOMMatrix(getComputedStyle(element).transform);
    return { centerX: box.x + box.width / 2, centerY: box.y + box.height / 2, slope: c / d };
  });
  return [0.4, 0.8].map((heightFraction) => {
    const y = picture.y + heightFraction * picture.height;
    return (line.centerX + (y - line.centerY) * line.slope - picture.x) / picture.width;
  });
}

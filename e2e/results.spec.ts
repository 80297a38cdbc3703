import { expect, type Page, test } from '@playwright/test';

import { buildAthletes, SPECIAL_NAMES, TYPICAL_NAMES } from '../test/athleteNames';

import { readBarcode } from './support/barcode';
import { getBox, getByTestId, getByText, seedPreview } from './support/preview';
import { buildClipRace, type ClipName, exportReport, RESULTS_URL } from './support/results';
import { expectFrame } from './support/review';

async function seedRace(
  page: Page,
  clip: ClipName,
  overrides?: Parameters<typeof buildClipRace>[1],
): Promise<void> {
  const race = await buildClipRace(clip, { athletes: buildAthletes(TYPICAL_NAMES), ...overrides });
  await seedPreview(page, { races: [race], clip });
}

test('acceptance check 11: Save video shows guidance when photo permission is denied', async ({ page }) => {
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await seedRace(page, 'finish-60fps.mp4', { frameIndexByLane: { 3: 600 } });
  await page.goto(`${RESULTS_URL}?deny=photos`);

  await getByTestId(page, 'save-video').click();

  await expect(getByText(page, 'Allow adding to your photos')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await getByTestId(page, 'close-dialog').click();
  const report = await exportReport(page);
  await expect(report.locator('figure img')).toHaveCount(1);
  expect(pageErrors).toEqual([]);
});

test('a row returns to Review on its frame, also when the same row is tapped again', async ({ page }) => {
  await seedRace(page, 'finish-60fps.mp4');
  await page.goto('/races/race-1/review');

  for (let visitIndex = 0; visitIndex < 2; visitIndex++) {
    await getByTestId(page, 'open-results').click();
    await getByTestId(page, 'result-row-4').click();
    await expectFrame(page, 605);
    await getByTestId(page, 'step-forward').click();
    await expectFrame(page, 606);
  }
});

for (const clip of ['finish-60fps.mp4', 'finish-portrait-60fps.mp4'] as const) {
  test(`the line stays on its position in the winner's cropped frame of ${clip}`, async ({ page }) => {
    await seedRace(page, clip, { finishLine: { x1: 0.2, y1: 0.25, x2: 0.3, y2: 0.75, widthPx: 4 } });
    await page.goto(RESULTS_URL);

    const image = getByTestId(page, 'winner-image');
    const imageBox = await getBox(image);
    await expect
      .poll(async () => {
        const { x, y, width, height } = await getBox(getByTestId(page, 'finish-line'));
        return [
          (x + width / 2 - imageBox.x) / imageBox.width,
          (y + height / 2 - imageBox.y) / imageBox.height,
        ];
      })
      .toEqual([expect.closeTo(0.25, 2), expect.closeTo(0.5, 2)]);
    expect(await readBarcode(image.locator('img'))).toBe(600);
  });
}

test('long and right-to-left names keep the columns in order on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await seedRace(page, 'finish-60fps.mp4', { athletes: buildAthletes(SPECIAL_NAMES) });
  await page.goto(RESULTS_URL);

  const nameColumnX = (await getBox(getByText(page, 'Athlete'))).x;
  for (const [index, name] of SPECIAL_NAMES.entries()) {
    const row = getByTestId(page, `result-row-${index + 1}`);
    const nameBox = await getBox(row.getByText(name, { exact: true }));
    const timeBox = await getBox(row.getByText(/^9\.\d\d$/));
    expect(nameBox.x).toBe(nameColumnX);
    expect(nameBox.x + nameBox.width).toBeLessThanOrEqual(timeBox.x);
    expect(timeBox.x + timeBox.width).toBeLessThanOrEqual(360);
  }
});

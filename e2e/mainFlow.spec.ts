import { expect, test } from '@playwright/test';

import { getByTestId } from './support/preview';
import { exportReport, readReportBarcodes } from './support/results';
import { expectFrame, markLane } from './support/review';

test('goes from a fresh install to a PDF whose images are the marked frames', async ({ page }) => {
  await test.step('create a project', async () => {
    await page.goto('/');
    await getByTestId(page, 'create-project').click();
    await getByTestId(page, 'project-name').fill('Summer Sports Day');
    await getByTestId(page, 'save-project').click();
    await getByTestId(page, 'project-row').click();
  });

  await test.step('set up a race', async () => {
    await getByTestId(page, 'add-race').click();
    await getByTestId(page, 'event-name').fill('100m Heat 1');
    await getByTestId(page, 'athlete-name-3').fill('Amara Diallo');
    await getByTestId(page, 'athlete-name-5').fill('Priya Nair');
    await getByTestId(page, 'fps-60').click();
    await getByTestId(page, 'continue-setup').click();
  });

  await test.step('record it', async () => {
    await getByTestId(page, 'toggle-recording').click();
    await expect(getByTestId(page, 'start-race')).toBeEnabled();
    await getByTestId(page, 'toggle-recording').click();
  });

  await test.step('mark two lanes', async () => {
    await markLane(page, 3, 600);
    await expectFrame(page, 600);
    await markLane(page, 5, 612);
    await expectFrame(page, 612);
  });

  await test.step('read the results', async () => {
    await getByTestId(page, 'open-results').click();
    await expect(getByTestId(page, 'result-row-3')).toHaveAccessibleName(
      'Place 1, Lane 3, Amara Diallo, 10.00',
    );
    await expect(getByTestId(page, 'result-row-5')).toHaveAccessibleName(
      'Place 2, Lane 5, Priya Nair, 10.20, +0.20',
    );
  });

  await test.step('export the PDF', async () => {
    await getByTestId(page, 'mark-reviewed').click();
    await expect(getByTestId(page, 'reviewed-label')).toBeVisible();
    const report = await exportReport(page);

    await expect(report.locator('.status')).toHaveText('Status Reviewed');
    await expect(report.locator('figcaption')).toHaveText([/Amara Diallo.*10\.00/s, /Priya Nair.*10\.20/s]);
    expect(await readReportBarcodes(report)).toEqual([600, 612]);
  });
});

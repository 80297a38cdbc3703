import { expect, test } from '@playwright/test';

import { buildDraftRace, buildLaneMarks, buildProject, buildRaceRecord } from '../../test/builders';
import { getBox, getByTestId } from '../support/preview';

import { captureState, openForScreenshot } from './capture';

const athletes = ['Maya Okafor', 'Lena Fischer', 'Amara Diallo', 'Sofia Reyes', 'Priya Nair', ''].map(
  (name, index) => ({ lane: index + 1, name }),
);
const draft = buildDraftRace({ eventName: '100m Heat 2', requestedFps: 120, athletes });

test('new race, then name missing', async ({ page }) => {
  await openForScreenshot(page, '/projects/project-1/new-race', { projects: [buildProject()] });
  await expect(getByTestId(page, 'athlete-name-1')).toBeVisible();
  await captureState(page, 'setup-new');
  await getByTestId(page, 'continue-setup').click();
  await captureState(page, 'setup-name-missing');
});

test('draft, then moving a lane', async ({ page }) => {
  await openForScreenshot(page, '/races/race-1/setup', { races: [draft] });
  await expect(getByTestId(page, 'athlete-name-1')).toBeVisible();
  await captureState(page, 'setup-draft');
  await getByTestId(page, 'move-lane-2').click();
  await captureState(page, 'setup-move-menu');
});

test('dragging a lane', async ({ page }) => {
  await openForScreenshot(page, '/races/race-1/setup', { races: [draft] });
  await getByTestId(page, 'drag-lane-2').hover();
  const handle = await getBox(getByTestId(page, 'drag-lane-2'));
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(handle.x + 24, handle.y + 62, { steps: 8 });
  await captureState(page, 'setup-dragging');
});

test('unsupported rates', async ({ page }) => {
  await openForScreenshot(page, '/races/race-1/setup?maxFps=60', { races: [{ ...draft, requestedFps: 60 }] });
  await expect(getByTestId(page, 'fps-120')).toBeDisabled();
  await captureState(page, 'setup-unsupported-rates');
});

test('editing a recorded race', async ({ page }) => {
  await openForScreenshot(page, '/races/race-1/setup', {
    races: [buildRaceRecord({ athletes, laneMarks: buildLaneMarks({ 3: 600, 5: 612, 6: 612 }) })],
  });
  await expect(getByTestId(page, 'save-race')).toBeVisible();
  await captureState(page, 'setup-recorded');
  await getByTestId(page, 'lane-count').fill('4');
  await getByTestId(page, 'save-race').click();
  await captureState(page, 'setup-remove-marks');
});

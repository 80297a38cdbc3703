import { expect, test } from '@playwright/test';

import { buildDraftRace, buildProject } from '../test/builders';

import { getBox, getByTestId, seedPreview } from './support/preview';

const athletes = ['Maya', 'Lena', 'Amara'].map((name, index) => ({ lane: index + 1, name }));

test('acceptance check 3: a lane count of 9 is limited to 8', async ({ page }) => {
  await seedPreview(page, { projects: [buildProject()] });
  await page.goto('/projects/project-1/new-race');
  await getByTestId(page, 'lane-count').fill('4');
  await expect(getByTestId(page, 'athlete-name-5')).toBeHidden();

  await getByTestId(page, 'lane-count').fill('9');

  await expect(getByTestId(page, 'lane-count')).toHaveValue('8');
  await expect(page.getByTestId(/^athlete-name-/)).toHaveCount(8);
});

test('dragging a row moves its name to another lane', async ({ page }) => {
  await seedPreview(page, { races: [buildDraftRace({ athletes })] });
  await page.goto('/races/race-1/setup');
  const draggedName = getByTestId(page, 'athlete-name-1');
  const initialBox = await getBox(draggedName);
  const target = await getBox(getByTestId(page, 'drag-lane-3'));

  await getByTestId(page, 'drag-lane-1').hover();
  await page.mouse.down();
  await expect.poll(async () => (await getBox(draggedName)).width).toBeGreaterThan(initialBox.width);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 12 });
  await expect
    .poll(async () => (await getBox(getByTestId(page, 'athlete-name-3'))).y)
    .toBeLessThan(target.y - 20);
  await page.mouse.up();

  await expect(getByTestId(page, 'athlete-name-3')).toHaveValue('Maya');
  await expect(getByTestId(page, 'athlete-name-1')).toHaveValue('Lena');
});

test('Return moves to the next lane', async ({ page }) => {
  await seedPreview(page, { races: [buildDraftRace({ athletes })] });
  await page.goto('/races/race-1/setup');

  await getByTestId(page, 'athlete-name-1').press('Enter');

  await expect(getByTestId(page, 'athlete-name-2')).toBeFocused();
});

test('rates above the limit of the camera cannot be selected', async ({ page }) => {
  await seedPreview(page, { projects: [buildProject()] });

  await page.goto('/projects/project-1/new-race?maxFps=60');

  await expect(getByTestId(page, 'fps-120')).toBeDisabled();
  await expect(page.getByText('This camera records at up to 60 fps.')).toBeVisible();
});

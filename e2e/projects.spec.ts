import { expect, type Page, test } from '@playwright/test';

import { getVideoKey } from '../dev/fakes/videoKeys';
import { buildLaneMarks, buildProject, buildRaceRecord } from '../test/builders';

import { getBox, getByTestId, getByText, seedPreview } from './support/preview';
import { swipeLeft } from './support/projects';

const SPECIAL_NAMES = ["<b>O'Neil & Co</b>", 'A$&B', '山田 太郎', 'محمد', 'Nguyễn', 'W'.repeat(60)];

async function fillNewProject(page: Page, name: string): Promise<void> {
  await getByTestId(page, 'create-project').click();
  await getByTestId(page, 'project-name').fill(name);
}

async function saveProject(page: Page): Promise<void> {
  await getByTestId(page, 'save-project').click();
  await expect(getByTestId(page, 'save-project')).toBeHidden();
}

function hasVideo(page: Page, videoUri: string): Promise<boolean> {
  return page.evaluate((key) => localStorage.getItem(key) !== null, getVideoKey(videoUri));
}

test('acceptance check 1: a fresh install shows the empty state and the Create button', async ({ page }) => {
  await page.goto('/');

  await expect(getByText(page, 'No projects yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create project' })).toBeVisible();
});

test('acceptance check 2: an empty project name blocks Save and shows an inline error', async ({ page }) => {
  await page.goto('/');
  await fillNewProject(page, '');

  await getByTestId(page, 'save-project').click();

  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await expect(getByTestId(page, 'project-name')).toBeFocused();
  await page.reload();
  await expect(getByText(page, 'No projects yet')).toBeVisible();
});

test('a project and its race are still there after a reload', async ({ page }) => {
  await page.goto('/');
  await fillNewProject(page, 'Gala');
  await getByTestId(page, 'project-venue').fill('Harbour Pool');
  await saveProject(page);
  await getByTestId(page, 'project-row').click();
  await getByTestId(page, 'add-race').click();
  await getByTestId(page, 'event-name').fill('50m Free Heat 1');
  await getByTestId(page, 'athlete-name-3').fill('Aiko Mori');
  await getByTestId(page, 'save-draft').click();
  await expect(getByTestId(page, 'race-row')).toContainText('50m Free Heat 1');

  await page.goto('/');

  await expect(getByTestId(page, 'project-row')).toContainText(/Gala.*Harbour Pool.*1 race/);
  await getByTestId(page, 'project-row').click();
  await getByTestId(page, 'race-row').click();
  await expect(getByTestId(page, 'athlete-name-3')).toHaveValue('Aiko Mori');
});

test('a second tap on Save while the sheet fades stores no second project', async ({ page }) => {
  await page.goto('/');
  await fillNewProject(page, 'Gala');

  // A fading modal ignores the pointer in a browser, so the clicks are dispatched on the button itself.
  await getByTestId(page, 'save-project').evaluate(async (button: HTMLElement) => {
    button.click();
    while (!document.querySelector('[data-testid="project-row"]')) await new Promise(requestAnimationFrame);
    button.click();
  });

  await expect(getByTestId(page, 'save-project')).toBeHidden();
  await page.reload();
  await expect(getByTestId(page, 'project-row')).toHaveCount(1);
});

test('the list scrolls to a saved project that sorts out of view', async ({ page }) => {
  const projects = Array.from({ length: 30 }, (_, index) =>
    buildProject({ id: `project-${index}`, date: '2099-01-01' }),
  );
  await seedPreview(page, { projects });
  await page.goto('/');
  await fillNewProject(page, 'Gala');

  await saveProject(page);

  await expect(getByText(page, 'Gala')).toBeInViewport();
});

test('swiping a project left deletes it and its video after confirmation', async ({ page }) => {
  await seedPreview(page, {
    projects: [buildProject(), buildProject({ id: 'project-2', name: 'Swim Squad', date: '2027-05-18' })],
    races: [buildRaceRecord(), buildRaceRecord({ id: 'race-2', projectId: 'project-2' })],
  });
  await page.goto('/');
  await swipeLeft(page, getByTestId(page, 'project-row').first());
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(getByText(page, 'This also deletes 1 race and 1 video. It cannot be undone.')).toBeVisible();

  await getByTestId(page, 'confirm-dialog').click();

  await expect(getByTestId(page, 'project-row')).toHaveText([/Swim Squad/]);
  await expect.poll(() => hasVideo(page, 'race-1.mp4')).toBe(false);
  expect(await hasVideo(page, 'race-2.mp4')).toBe(true);
});

test('a swiped project opens again after its deletion is cancelled', async ({ page }) => {
  await seedPreview(page, { projects: [buildProject()] });
  await page.goto('/');
  const deleteButton = page.getByRole('button', { name: 'Delete', exact: true });
  await swipeLeft(page, getByTestId(page, 'project-row'));
  await deleteButton.click();
  await getByTestId(page, 'close-dialog').click();
  await expect(deleteButton).toHaveCount(0);

  await getByTestId(page, 'project-row').click();

  await expect(getByText(page, 'No races yet')).toBeVisible();
});

test('deleting a race removes its video', async ({ page }) => {
  await seedPreview(page, { races: [buildRaceRecord()] });
  await page.goto('/projects/project-1');
  await getByTestId(page, 'open-race-menu').click();
  await getByTestId(page, 'delete-race').click();

  await getByTestId(page, 'confirm-dialog').click();

  await expect(getByText(page, 'No races yet')).toBeVisible();
  await expect.poll(() => hasVideo(page, 'race-1.mp4')).toBe(false);
});

// Each instant is on 11 June locally, and on another day in UTC.
for (const { timezoneId, now } of [
  { timezoneId: 'America/Los_Angeles', now: '2027-06-11T23:30:00-07:00' },
  { timezoneId: 'Pacific/Auckland', now: '2027-06-11T00:30:00+12:00' },
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a project dated 12 June reads 12 June', async ({ page }) => {
      await seedPreview(page, { projects: [buildProject({ date: '2027-06-12' })] });
      await page.goto('/');

      await expect(getByTestId(page, 'project-row')).toContainText('12 Jun 2027');
      await getByTestId(page, 'project-row').click();
      await expect(getByText(page, '12 Jun 2027 · Riverside School field')).toBeVisible();
    });

    test('12 June picked in the calendar is saved as 12 June', async ({ page }) => {
      await page.clock.setSystemTime(new Date(now));
      await page.goto('/');
      await fillNewProject(page, 'Gala');
      await page.getByRole('button', { name: 'Date, 11 June 2027' }).click();

      await getByText(page, '12').click();
      await saveProject(page);

      await expect(getByTestId(page, 'project-row')).toContainText('12 Jun 2027');
    });
  });
}

test('project names with special characters appear literally', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 1200 });
  await seedPreview(page, {
    projects: SPECIAL_NAMES.map((name, index) => buildProject({ id: `project-${index}`, name })),
  });

  await page.goto('/');

  for (const name of SPECIAL_NAMES) {
    await expect(getByText(page, name)).toBeVisible();
    await expect(page.getByRole('button', { name: `Actions for ${name}`, exact: true })).toBeInViewport({
      ratio: 1,
    });
  }
});

test('winner and event names with special characters appear literally, with the time inside the row', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 1400 });
  const races = SPECIAL_NAMES.map((name, index) =>
    buildRaceRecord({
      id: `race-${index}`,
      eventName: name,
      athletes: [{ lane: 1, name }],
      laneMarks: buildLaneMarks({ 1: 603 }),
    }),
  );
  await seedPreview(page, { races });

  await page.goto('/projects/project-1');

  for (const name of SPECIAL_NAMES) {
    const row = page.getByRole('button', { name: `${name}, Recorded, won by ${name} in 10.05`, exact: true });
    await expect(row.getByText(name, { exact: true })).toHaveCount(2);
    const rowBox = await getBox(row);
    const timeBox = await getBox(row.getByText('10.05'));
    expect(timeBox.x + timeBox.width).toBeLessThanOrEqual(rowBox.x + rowBox.width);
  }
});

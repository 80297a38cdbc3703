import { expect, type Page, test } from '@playwright/test';

import { buildDraftRace, buildLaneMarks, buildRaceRecord } from '../test/builders';

import { getBox, getByTestId, getByText, seedPreview } from './support/preview';

async function selectLanguage(page: Page, languageName: string): Promise<void> {
  await getByTestId(page, 'open-language-list').click();
  await page.getByRole('radio', { name: languageName }).click();
}

test('acceptance check 12: switching the language changes all labels at once', async ({ page }) => {
  await page.goto('/');
  await getByTestId(page, 'open-settings').click();

  await selectLanguage(page, 'Español');

  for (const label of [
    'Ajustes',
    'Línea de meta',
    'Duración de la repetición',
    'Un fotograma',
    'Idioma',
    'Oscuro',
  ]) {
    await expect(getByText(page, label)).toBeVisible();
  }
  await page.getByRole('button', { name: 'Atrás' }).click();
  await expect(getByText(page, 'Aún no hay proyectos')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Crear proyecto' })).toBeVisible();
});

test('a language change reaches dates, plurals and "Lane n"', async ({ page }) => {
  await seedPreview(page, {
    races: [
      buildRaceRecord({ status: 'reviewed', laneMarks: buildLaneMarks({ 3: 600 }) }),
      buildDraftRace({ id: 'race-2', eventName: '100m Heat 2', laneCount: 1 }),
    ],
  });
  await page.goto('/');
  await getByTestId(page, 'open-settings').click();

  await selectLanguage(page, 'Español');

  await page.getByRole('button', { name: 'Atrás' }).click();
  await expect(getByTestId(page, 'project-row')).toContainText(
    /12 de jun\. de 2027.*2 carreras · 1 revisada$/,
  );
  await getByTestId(page, 'project-row').click();
  await expect(getByText(page, 'Calle 3')).toBeVisible();
  await expect(getByText(page, '1 calle · 60 fps')).toBeVisible();
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-AT' });

  test('the first launch is in German', async ({ page }) => {
    await page.goto('/');

    await expect(getByText(page, 'Noch keine Projekte')).toBeVisible();
  });

  test('a chosen language outlasts a reload', async ({ page }) => {
    await page.goto('/settings');
    await selectLanguage(page, 'English');
    await expect(getByText(page, 'Settings')).toBeVisible();

    await page.reload();

    await expect(getByText(page, 'Settings')).toBeVisible();
  });
});

test('every setting is still there after a reload', async ({ page }) => {
  await page.goto('/settings');
  const slider = getByTestId(page, 'line-width');
  const { width, height } = await getBox(slider);
  await slider.click({ position: { x: width - 1, y: height / 2 } });
  await page.getByRole('button', { name: 'Increase Replay duration' }).click();
  await page.getByRole('radio', { name: 'One frame' }).click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(getByText(page, 'Settings')).toHaveCSS('color', 'rgb(33, 28, 18)');

  await page.reload();

  await expect(getByTestId(page, 'finish-line')).toHaveCSS('width', '20px');
  await expect(getByText(page, '6 s')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'One frame' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
});

import { expect, test } from '@playwright/test';

import { getByTestId, getByText } from './support/preview';

test('a screen that fails to render leads back to the projects', async ({ page }) => {
  await page.goto('/?fail=render');
  await getByTestId(page, 'open-settings').click();
  await expect(getByText(page, 'Something went wrong')).toBeVisible();

  await getByTestId(page, 'retry-render').click();

  await expect(getByText(page, 'No projects yet')).toBeVisible();
});

test('the sample data opens on a ranked race', async ({ page }) => {
  await page.goto('/races/100m-1/results?data=sample');

  await expect(getByTestId(page, 'result-row-3')).toContainText('Noor Haddad');
  await expect(getByTestId(page, 'result-row-3')).toContainText('9.00');
});

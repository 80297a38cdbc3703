import { expect, test } from '@playwright/test';

import { buildDraftRace } from '../../test/builders';
import { getByTestId } from '../support/preview';

import { captureState, openForScreenshot } from './capture';

test('splash', async ({ page }) => {
  await page.addInitScript(() => {
    document.fonts.load = () => new Promise(() => undefined);
  });
  await page.goto('/');
  await expect(getByTestId(page, 'splash')).toBeVisible();
  await captureState(page, 'app-splash');
});

test('load failed', async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('Injected read failure');
    };
  });
  await openForScreenshot(page, '/');
  await expect(getByTestId(page, 'retry-launch')).toBeVisible();
  await captureState(page, 'app-load-failed');
});

test('unreadable records', async ({ page }) => {
  await openForScreenshot(page, '/', { races: [buildDraftRace()], rawValues: { 'race:corrupt': '{' } });
  await expect(getByTestId(page, 'close-dialog')).toBeVisible();
  await captureState(page, 'app-unreadable-records');
});

test('not found', async ({ page }) => {
  await openForScreenshot(page, '/races/unknown/review');
  await expect(getByTestId(page, 'go-to-projects')).toBeVisible();
  await captureState(page, 'app-not-found');
});

test('unexpected error', async ({ page }) => {
  await openForScreenshot(page, '/settings?fail=render');
  await expect(getByTestId(page, 'retry-render')).toBeVisible();
  await captureState(page, 'app-unexpected-error');
});

import { expect, type Page, test } from '@playwright/test';

import { buildLaneMarks, buildProject, buildRaceRecord } from '../../test/builders';
import { getByTestId } from '../support/preview';
import { swipeLeft } from '../support/projects';

import { captureState, openForScreenshot } from './capture';

const LONG_NAME = 'W'.repeat(60);

async function captureWhenVisible(page: Page, testId: string, name: string): Promise<void> {
  await expect(getByTestId(page, testId).first()).toBeVisible();
  await captureState(page, name);
}

test('empty state and new project sheet', async ({ page }) => {
  await openForScreenshot(page, '/');
  await captureWhenVisible(page, 'create-project', 'projects-empty');
  await getByTestId(page, 'create-project').click();
  await captureWhenVisible(page, 'save-project', 'projects-new-sheet');
  await getByTestId(page, 'project-venue').fill('Riverside School field, '.repeat(4));
  await getByTestId(page, 'save-project').click();
  await captureState(page, 'projects-inline-errors');
  await getByTestId(page, 'close-sheet').click();
  await captureWhenVisible(page, 'confirm-dialog', 'projects-discard');
});

test('list and deletion', async ({ page }) => {
  await openForScreenshot(page, '/?data=sample');
  await captureWhenVisible(page, 'project-row', 'projects-list');
  await swipeLeft(page, getByTestId(page, 'project-row').first());
  await captureState(page, 'projects-swiped-row');
  await getByTestId(page, 'swipe-delete').first().click();
  await captureWhenVisible(page, 'confirm-dialog', 'projects-delete-confirmation');
});

test('edit sheet and calendar', async ({ page }) => {
  await openForScreenshot(page, '/?data=sample');
  await getByTestId(page, 'open-project-menu').first().click();
  await captureWhenVisible(page, 'edit-project', 'projects-menu');
  await getByTestId(page, 'edit-project').click();
  await captureWhenVisible(page, 'save-project', 'projects-edit-sheet');
  await getByTestId(page, 'project-date').click();
  await captureWhenVisible(page, 'next-month', 'projects-calendar');
});

test('project without races', async ({ page }) => {
  await openForScreenshot(page, '/projects/project-1', { projects: [buildProject()] });
  await captureWhenVisible(page, 'add-race', 'project-detail-no-races');
});

test('grouped races and project menu', async ({ page }) => {
  await openForScreenshot(page, '/projects/sports-day?data=sample');
  await captureWhenVisible(page, 'race-row', 'project-detail-grouped-list');
  await getByTestId(page, 'open-project-menu').click();
  await captureWhenVisible(page, 'edit-project', 'project-detail-menu');
});

test('race menu and deletion', async ({ page }) => {
  await openForScreenshot(page, '/projects/sports-day?data=sample');
  await getByTestId(page, 'open-race-menu').first().click();
  await captureWhenVisible(page, 'delete-race', 'project-detail-race-menu');
  await getByTestId(page, 'delete-race').click();
  await captureWhenVisible(page, 'confirm-dialog', 'project-detail-delete-confirmation');
});

test('long names', async ({ page }) => {
  await openForScreenshot(page, '/', {
    projects: [buildProject({ name: LONG_NAME, venue: LONG_NAME })],
    races: [
      buildRaceRecord({
        eventName: LONG_NAME,
        athletes: [{ lane: 1, name: LONG_NAME }],
        laneMarks: buildLaneMarks({ 1: 612 }),
      }),
    ],
    settings: { precision: 'frame' },
  });
  await captureWhenVisible(page, 'project-row', 'projects-long-names');
  await getByTestId(page, 'project-row').click();
  await captureWhenVisible(page, 'race-row', 'project-detail-long-names');
  await getByTestId(page, 'open-race-menu').click();
  await getByTestId(page, 'delete-race').click();
  await captureWhenVisible(page, 'confirm-dialog', 'project-detail-long-name-deletion');
});

test('settings', async ({ page }) => {
  await openForScreenshot(page, '/settings');
  await captureWhenVisible(page, 'line-width', 'settings-main');
  await getByTestId(page, 'open-language-list').click();
  await captureWhenVisible(page, 'language-en', 'settings-language-list');
});

import { expect, type Page, test } from '@playwright/test';

import type { RaceRecord } from '@/logic/types';

import { buildDraftRace, buildLaneMarks, buildProject, buildRaceRecord } from '../../test/builders';
import { getStartListPath } from '../../test/startLists';
import { getByTestId } from '../support/preview';
import { chooseStartListFile, IMPORT_URL, pasteStartList } from '../support/startList';

import { captureState, openForScreenshot } from './capture';

const RANKING_URL = '/projects/project-1/ranking?group=100m';
const EMPTY_PROJECT = { projects: [buildProject()] };

function buildAthletes(...names: string[]) {
  return names.map((name, index) => ({ lane: index + 1, name }));
}

const HEATS: RaceRecord[] = [
  buildRaceRecord({
    status: 'reviewed',
    athletes: buildAthletes('Isla Novak', 'Chloe Dubois', 'Noor Haddad'),
    startFrameIndex: 60,
    laneMarks: buildLaneMarks({ 1: 633, 2: 612, 3: 600 }),
  }),
  buildRaceRecord({
    id: 'race-2',
    eventName: '100m Heat 2',
    athletes: buildAthletes('Maya Okafor', 'Lena Fischer', 'Amara Diallo'),
    startFrameIndex: 60,
    startMethod: 'tapped',
    laneMarks: buildLaneMarks({ 1: 612, 2: 640, 3: 605 }),
  }),
  buildRaceRecord({ id: 'race-3', eventName: '100m Heat 3', laneMarks: buildLaneMarks({ 1: 600 }) }),
  buildDraftRace({
    id: 'race-4',
    eventName: '100m Heat 4',
    athletes: buildAthletes('Ruby Walsh', 'Yara Azis', 'Tess Cole'),
  }),
];

async function capturePreview(page: Page, name: string): Promise<void> {
  await expect(getByTestId(page, 'planned-race').or(getByTestId(page, 'row-error')).first()).toBeVisible();
  await captureState(page, name);
}

test('import input', async ({ page }) => {
  await openForScreenshot(page, IMPORT_URL, EMPTY_PROJECT);
  await expect(getByTestId(page, 'choose-file')).toBeVisible();
  await captureState(page, 'import-input');
});

test('import refused', async ({ page }) => {
  await openForScreenshot(page, IMPORT_URL, EMPTY_PROJECT);
  await chooseStartListFile(page, getStartListPath('windows-1252.csv'));
  await expect(getByTestId(page, 'start-list-failure')).toBeVisible();
  await captureState(page, 'import-refused');
});

test('import preview', async ({ page }) => {
  await openForScreenshot(page, IMPORT_URL, EMPTY_PROJECT);
  await chooseStartListFile(page, getStartListPath('title-blank-rows-extra-column.csv'));
  await capturePreview(page, 'import-preview');
});

test('import preview with row errors', async ({ page }) => {
  await openForScreenshot(page, IMPORT_URL, EMPTY_PROJECT);
  await chooseStartListFile(page, getStartListPath('row-errors.csv'));
  await capturePreview(page, 'import-row-errors');
});

test('import preview of a corrected list', async ({ page }) => {
  await openForScreenshot(page, IMPORT_URL, { races: HEATS });
  await pasteStartList(
    page,
    '100m Heat 1\t1\tIsla Novak\n100m Heat 4\t1\tRuby Walsh\n100m Heat 4\t2\tYara Aziz',
  );
  await capturePreview(page, 'import-corrected');
});

test('import preview with nothing new', async ({ page }) => {
  await openForScreenshot(page, IMPORT_URL, { races: HEATS });
  await chooseStartListFile(page, getStartListPath('clean.csv'));
  await capturePreview(page, 'import-nothing-new');
});

test('import failed', async ({ page }) => {
  await openForScreenshot(page, IMPORT_URL, EMPTY_PROJECT);
  await chooseStartListFile(page, getStartListPath('clean.csv'));
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Injected write failure');
    };
  });
  await getByTestId(page, 'confirm-import').click();
  await expect(getByTestId(page, 'import-shortfall')).toBeVisible();
  await captureState(page, 'import-failed');
});

test('overall ranking', async ({ page }) => {
  await openForScreenshot(page, RANKING_URL, { races: HEATS });
  await expect(getByTestId(page, 'ranking-row').first()).toBeVisible();
  await captureState(page, 'ranking');
});

test('overall ranking without times', async ({ page }) => {
  await openForScreenshot(page, RANKING_URL, { races: HEATS.slice(2) });
  await expect(getByTestId(page, 'unranked-heat').first()).toBeVisible();
  await captureState(page, 'ranking-empty');
});

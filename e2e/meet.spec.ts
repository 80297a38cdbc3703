import { expect, type Page, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import clips from '../dev/clips/expected.json';
import { buildLaneMarks, buildProject, buildRaceRecord } from '../test/builders';
import { buildStartListText, getStartListPath } from '../test/startLists';

import { getByTestId, getByText, seedPreview } from './support/preview';
import { expectFrame, markLane } from './support/review';
import { chooseStartListFile, IMPORT_URL, pasteStartList } from './support/startList';

const PROJECT_URL = '/projects/project-1';
const CLIP_LANES = clips['finish-60fps.mp4'].lanes;
const MARKING_CONTROL = /^(timeline|step-forward|step-back|lane-button-\d)$/;
/** By lane. Lanes 5 and 6 cross on one frame. */
const EXPECTED_RANKS = ['7', '5', '1', '2', '=3', '=3', '6', '8'];

/** Returns a live list of the test id of every tapped control, and `typing` for every text input. */
async function recordInputs(page: Page): Promise<string[]> {
  const inputs: string[] = [];
  page.on('console', (message) => {
    if (message.text().startsWith('input:')) inputs.push(message.text().slice('input:'.length));
  });
  await page.evaluate(() => {
    const logTap = ({ target }: Event) =>
      console.debug(
        `input:${target instanceof Element && target.closest('[data-testid]')?.getAttribute('data-testid')}`,
      );
    document.addEventListener('pointerdown', logTap, true);
    document.addEventListener('input', () => console.debug('input:typing'), true);
  });
  return inputs;
}

async function runHeat(page: Page, heatNumber: number): Promise<void> {
  await expect(getByText(page, `100m Group 1 Heat ${heatNumber}`)).toBeVisible();
  await getByTestId(page, 'toggle-recording').click();
  await getByTestId(page, 'start-race').click();
  await getByTestId(page, 'toggle-recording').click();

  for (const { lane, frameIndex } of CLIP_LANES) {
    await markLane(page, lane, frameIndex);
    await expectFrame(page, frameIndex);
  }

  await getByTestId(page, 'open-results').click();
  for (const [index, rankText] of EXPECTED_RANKS.entries()) {
    const athleteName = `Athlete ${(heatNumber - 1) * 8 + index + 1}`;
    await expect(getByTestId(page, `result-row-${index + 1}`)).toHaveAccessibleName(
      new RegExp(`^Place ${rankText}, Lane ${index + 1}, ${athleteName},`),
    );
  }
  await getByTestId(page, 'mark-reviewed').click();
  await getByTestId(page, 'open-next-heat').click();
  await expect(page).toHaveURL(/\/camera\?lineFrom=/);
}

test('runs three imported 8-lane heats in a row, each with six taps besides marking', async ({ page }) => {
  test.slow();
  await seedPreview(page, { projects: [buildProject()] });
  await page.goto(IMPORT_URL);
  await pasteStartList(page, buildStartListText(24));
  await getByTestId(page, 'confirm-import').click();
  await getByTestId(page, 'race-row').first().click();
  await getByTestId(page, 'continue-setup').click();
  const inputs = await recordInputs(page);

  for (const heatNumber of [1, 2, 3]) {
    await runHeat(page, heatNumber);

    expect(inputs.splice(0).filter((input) => !MARKING_CONTROL.test(input))).toEqual([
      'toggle-recording',
      'start-race',
      'toggle-recording',
      'open-results',
      'mark-reviewed',
      'open-next-heat',
    ]);
    // Hidden screens count too: an earlier heat's Review must have left the stack.
    await expect(page.getByTestId('review-picture')).toHaveCount(0);
  }

  await expect(getByText(page, '100m Group 1 Heat 4')).toBeVisible();
  await page.goto(PROJECT_URL);
  await expect(page.getByLabel('Reviewed: 3')).toBeVisible();
});

test('imports a picked file, and adds nothing when it is picked again', async ({ page }) => {
  await seedPreview(page, { projects: [buildProject()] });
  await page.goto(IMPORT_URL);
  await chooseStartListFile(page, getStartListPath('semicolons-bom-crlf.csv'));
  await expect(getByText(page, 'Zoë Martín')).toBeVisible();
  await getByTestId(page, 'confirm-import').click();
  await expect(getByTestId(page, 'race-row')).toHaveCount(2);

  await page.goto(IMPORT_URL);
  await chooseStartListFile(page, getStartListPath('clean.csv'));

  await expect(getByText(page, 'There is nothing new to import.')).toBeVisible();
});

test('refuses a picked file that is not UTF-8', async ({ page }) => {
  await seedPreview(page, { projects: [buildProject()] });
  await page.goto(IMPORT_URL);

  await chooseStartListFile(page, getStartListPath('windows-1252.csv'));

  await expect(getByTestId(page, 'start-list-failure')).toContainText('CSV UTF-8');
});

test.describe('with a recorded heat', () => {
  test.beforeEach(async ({ page }) => {
    const athletes = [
      { lane: 1, name: 'Zoë Martín' },
      { lane: 2, name: '=1+1' },
    ];
    const laneMarks = buildLaneMarks({ 1: 633, 2: 619 });
    await seedPreview(page, { races: [buildRaceRecord({ athletes, laneMarks, startFrameIndex: 60 })] });
    await page.goto(PROJECT_URL);
  });

  test('shows the finish frame of a row of the overall ranking', async ({ page }) => {
    await getByTestId(page, 'open-ranking').click();

    await getByTestId(page, 'ranking-row').filter({ hasText: 'Zoë Martín' }).click();

    await expectFrame(page, 633);
  });

  test('exports the CSV as UTF-8 with a byte order mark, and escapes a formula', async ({ page }) => {
    await getByTestId(page, 'open-project-menu').click();
    await getByTestId(page, 'export-csv').click();

    const download = page.waitForEvent('download');
    await getByTestId(page, 'download-shared-file').click();

    expect(await readFile(await (await download).path(), 'utf8')).toBe(
      '\ufeffEvent,Race,Place,Lane,Athlete,Time (s),Overall place,Frame rate (fps),Start,Status\r\n' +
        "100m,100m Heat 1,1,2,'=1+1,9.32,1,60,Set on a frame,Recorded\r\n" +
        '100m,100m Heat 1,2,1,Zoë Martín,9.55,2,60,Set on a frame,Recorded\r\n',
    );
  });
});

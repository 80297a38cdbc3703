import { expect, type Page, test } from '@playwright/test';

import { buildAthletes, SPECIAL_NAMES, TYPICAL_NAMES } from '../../test/athleteNames';
import { getByTestId, type PreviewSeed } from '../support/preview';
import { buildClipRace, type ClipName, exportReport, RESULTS_URL } from '../support/results';

import { captureState, openForScreenshot } from './capture';

const OPENED_AT = Date.UTC(2027, 5, 12, 9, 5);
const REVIEW_SESSIONS = [8, 0, 1].map((marksChanged, index) => ({
  id: `session-${index}`,
  openedAt: OPENED_AT + index * 900_000,
  marksChanged,
}));

interface Scenario {
  clip?: ClipName;
  race?: Parameters<typeof buildClipRace>[1];
  seed?: PreviewSeed;
  query?: string;
}

async function openResults(page: Page, { clip = 'finish-60fps.mp4', race, seed, query = '' }: Scenario = {}) {
  const record = await buildClipRace(clip, {
    eventName: '100m Heat 2',
    athletes: buildAthletes(TYPICAL_NAMES),
    reviewSessions: REVIEW_SESSIONS,
    ...race,
  });
  await openForScreenshot(page, RESULTS_URL + query, { races: [record], clip, ...seed });
  await expect(page.getByTestId(/^(winner-image|winner-placeholder|mark-finishes)$/)).toBeAttached();
}

const TABLE_SCENARIOS: Record<string, Scenario> = {
  ranked: {},
  reviewed: { race: { status: 'reviewed' } },
  'no-marks': { race: { laneMarks: [] } },
  'close-tie': {
    clip: 'finish-240fps.mp4',
    race: {
      athletes: buildAthletes(TYPICAL_NAMES.slice(0, 4)),
      frameIndexByLane: { 1: 2532, 2: 2475, 3: 2401, 4: 2402 },
    },
  },
  'dnf-dns-dq-empty': {
    race: {
      startMethod: 'tapped',
      athletes: buildAthletes(TYPICAL_NAMES, { 1: 'dns', 4: 'dq', 7: 'empty', 8: 'empty' }),
      frameIndexByLane: { 3: 600, 4: 605, 5: 612, 6: 612 },
    },
  },
  'start-not-set': {
    race: { startMethod: 'notSet', startFrameIndex: 0, startTimeTicks: 0, startOffsetMs: 0 },
  },
  'frame-precision-special-names': {
    race: { athletes: buildAthletes(SPECIAL_NAMES) },
    seed: { settings: { precision: 'frame' } },
  },
  'portrait-video': { clip: 'finish-portrait-60fps.mp4' },
  'slanted-line': { clip: 'finish-dropped-frames.mp4' },
  'video-missing': { seed: { clip: null } },
};

for (const [name, scenario] of Object.entries(TABLE_SCENARIOS)) {
  test(name, async ({ page }) => {
    await openResults(page, scenario);
    await captureState(page, `results-${name}`);
  });
}

const TAP_SCENARIOS: Record<string, Scenario & { tapId: string; expectedId: string }> = {
  'lane-menu': { tapId: 'lane-menu-3', expectedId: 'lane-status-dq' },
  'share-choices': { tapId: 'share-results', expectedId: 'share-text' },
  'pdf-failed': { query: '?fail=pdf', tapId: 'export-pdf', expectedId: 'confirm-dialog' },
  'photos-denied': { query: '?deny=photos', tapId: 'save-video', expectedId: 'confirm-dialog' },
  'save-video-missing': { seed: { clip: null }, tapId: 'save-video', expectedId: 'close-dialog' },
};

for (const [name, { tapId, expectedId, ...scenario }] of Object.entries(TAP_SCENARIOS)) {
  test(name, async ({ page }) => {
    await openResults(page, scenario);
    await getByTestId(page, tapId).click();
    await expect(getByTestId(page, expectedId)).toBeVisible();
    await captureState(page, `results-${name}`);
  });
}

test('review history', async ({ page }) => {
  await openResults(page);
  await getByTestId(page, 'review-session').last().scrollIntoViewIfNeeded();
  await captureState(page, 'results-review-history');
});

test('PDF progress', async ({ page }) => {
  await openResults(page);
  // Holds the export at its fourth frame: each frame has its own decoder, and the fourth never outputs.
  await page.evaluate(() => {
    const { decode, flush } = VideoDecoder.prototype;
    const decoders = new Set<VideoDecoder>();
    VideoDecoder.prototype.flush = function () {
      return decoders.add(this).size < 4 ? flush.call(this) : new Promise(() => undefined);
    };
    VideoDecoder.prototype.decode = function (chunk) {
      if (decoders.add(this).size < 4) decode.call(this, chunk);
    };
  });
  await getByTestId(page, 'export-pdf').click();
  await expect(getByTestId(page, 'export-progress')).toContainText('4');
  await captureState(page, 'results-pdf-progress');
});

test('video saved', async ({ page }) => {
  await openResults(page);
  await getByTestId(page, 'save-video').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'results-video-saved');
});

test('shared report', async ({ page }) => {
  await openResults(page);
  await exportReport(page);
  await captureState(page, 'results-shared-report');
});

test('shared text', async ({ page }) => {
  await openResults(page, { race: { athletes: buildAthletes(SPECIAL_NAMES) } });
  await getByTestId(page, 'share-results').click();
  await getByTestId(page, 'share-text').click();
  await expect(getByTestId(page, 'shared-content')).toBeVisible();
  await captureState(page, 'results-shared-text');
});

import { expect, type Page, test } from '@playwright/test';

import type { RecordedRace } from '@/logic/types';

import { buildFinishLine, buildFramePosition, buildLaneMarks, buildRaceRecord } from '../../test/builders';
import { getByTestId, type PreviewSeed } from '../support/preview';
import { expectFrame } from '../support/review';

import { captureState, openForScreenshot } from './capture';

const NAMES = [
  'Maya Okafor',
  'Lena Fischer',
  'Amara Diallo',
  'Sofia Reyes',
  'Priya Nair',
  'Hana Sato',
  'Zoe Martin',
  '',
];

function buildRace(overrides: Partial<RecordedRace> = {}): RecordedRace {
  return buildRaceRecord({
    eventName: '100m Heat 2',
    athletes: NAMES.map((name, index) => ({ lane: index + 1, name })),
    startFrameIndex: 60,
    laneMarks: buildLaneMarks({ 3: 600, 4: 605, 5: 612, 6: 612 }),
    bookmarks: [
      { id: 'bookmark-1', label: '30 m', ...buildFramePosition(240) },
      { id: 'bookmark-2', label: 'Halfway', ...buildFramePosition(360) },
    ],
    ...overrides,
  });
}

async function openSampleRace(page: Page, frameIndex = 612, seed: PreviewSeed = {}): Promise<void> {
  await openForScreenshot(page, `/races/race-1/review?frame=${frameIndex}`, {
    races: [buildRace()],
    ...seed,
  });
  await expectFrame(page, frameIndex);
}

async function selectMenuAction(page: Page, testId: string): Promise<void> {
  await getByTestId(page, 'open-review-menu').click();
  await getByTestId(page, testId).click();
}

test('loading', async ({ page }) => {
  await page.route('**/*.mp4', () => undefined);
  await openForScreenshot(page, '/races/race-1/review', { races: [buildRace()] });
  await expect(getByTestId(page, 'review-loading')).toBeVisible();
  await captureState(page, 'review-loading');
});

test('paused', async ({ page }) => {
  await openSampleRace(page);
  await captureState(page, 'review-paused');
});

test('new recording', async ({ page }) => {
  await openSampleRace(page, 0, { races: [buildRaceRecord({ laneCount: 5 })] });
  await captureState(page, 'review-new-recording');
});

test('portrait video', async ({ page }) => {
  const race = buildRace({ videoWidthPx: 720, videoHeightPx: 1280 });
  await openSampleRace(page, 612, { races: [race], clip: 'finish-portrait-60fps.mp4' });
  await captureState(page, 'review-portrait-video');
});

test('frame precision, long names and lane statuses', async ({ page }) => {
  const race = buildRace({
    eventName: 'Year 9 girls 4x100m relay qualifying round Heat 12',
    finishLine: buildFinishLine({ x1: 0.42, x2: 0.55, widthPx: 12 }),
    startFrameIndex: 0,
    athletes: [
      { lane: 1, name: 'W'.repeat(60), status: 'dns' },
      { lane: 2, name: '', status: 'empty' },
      { lane: 3, name: '山田 太郎' },
      { lane: 4, name: 'St Mary’s B', status: 'dq' },
      { lane: 5, name: 'Nguyễn Thị Minh' },
      { lane: 6, name: 'محمد' },
      { lane: 7, name: 'Zoe' },
      { lane: 8, name: '' },
    ],
  });
  await openSampleRace(page, 612, { races: [race], settings: { precision: 'frame' } });
  await captureState(page, 'review-frame-precision');
});

test('smallest landscape', async ({ page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await openSampleRace(page, 360, { settings: { precision: 'frame' } });
  await captureState(page, 'review-small-landscape');
});

test('playing', async ({ page }) => {
  await openSampleRace(page, 570);
  await getByTestId(page, 'toggle-playback').click();
  await captureState(page, 'review-playing');
});

test('replay loop', async ({ page }) => {
  await openSampleRace(page, 660, { settings: { replaySeconds: 2 } });
  await getByTestId(page, 'instant-replay').click();
  await captureState(page, 'review-replay');
});

test('zoomed', async ({ page }) => {
  await openSampleRace(page, 605);
  await getByTestId(page, 'toggle-zoom').click();
  await captureState(page, 'review-zoomed');
});

test('menu', async ({ page }) => {
  await openSampleRace(page);
  await getByTestId(page, 'open-review-menu').click();
  await captureState(page, 'review-menu');
});

test('adjusting the line', async ({ page }) => {
  await openSampleRace(page);
  await selectMenuAction(page, 'adjust-line');
  await expect(getByTestId(page, 'save-line')).toBeVisible();
  await captureState(page, 'review-adjust-line');
});

test('bookmark form', async ({ page }) => {
  await openSampleRace(page, 540);
  await getByTestId(page, 'add-bookmark').click();
  await captureState(page, 'review-bookmark-form');
});

test('bookmark list', async ({ page }) => {
  await openSampleRace(page, 360);
  await selectMenuAction(page, 'open-bookmarks');
  await expect(getByTestId(page, 'bookmark-row')).toHaveCount(2);
  await captureState(page, 'review-bookmark-list');
});

test('no bookmarks', async ({ page }) => {
  await openSampleRace(page, 60, { races: [buildRace({ bookmarks: [] })] });
  await selectMenuAction(page, 'open-bookmarks');
  await expect(getByTestId(page, 'open-bookmarks')).toHaveCount(0);
  await captureState(page, 'review-no-bookmarks');
});

test('mark rejected', async ({ page }) => {
  await openSampleRace(page, 55);
  await getByTestId(page, 'lane-button-1').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'review-mark-rejected');
});

test('video not found', async ({ page }) => {
  await openForScreenshot(page, '/races/race-1/review', { races: [buildRace()], clip: null });
  await expect(getByTestId(page, 'replace-video')).toBeVisible();
  await captureState(page, 'review-video-not-found');
});

test('video unreadable', async ({ page }) => {
  await openForScreenshot(page, '/races/race-1/review', { races: [buildRace()], clip: '/index.html' });
  await expect(getByTestId(page, 'retry-video')).toBeVisible();
  await captureState(page, 'review-video-unreadable');
});

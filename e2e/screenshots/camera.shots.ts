import { expect, type Page, test } from '@playwright/test';

import type { RaceRecord } from '@/logic/types';

import { getVideoKey } from '../../dev/fakes/videoKeys';
import { buildDraftRace, buildFinishLine, buildRaceRecord } from '../../test/builders';
import { startRecording } from '../support/camera';
import { getByTestId } from '../support/preview';

import { captureState, openForScreenshot } from './capture';

const DRAFT = buildDraftRace({ eventName: '100m Heat 2', requestedFps: 120 });

/** A phone records in the orientation in which it is held. */
async function openCamera(
  page: Page,
  query = '',
  { race = DRAFT, isCameraTipDismissed = true }: { race?: RaceRecord; isCameraTipDismissed?: boolean } = {},
): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  const clip = width > height ? 'finish-120fps.mp4' : 'finish-portrait-60fps.mp4';
  await openForScreenshot(page, `/races/race-1/camera?clip=${clip}&${query}`, {
    races: [race],
    settings: { isCameraTipDismissed, defaultLineWidth: 8 },
  });
}

async function waitForPicture(page: Page): Promise<void> {
  await page.waitForFunction(() => (document.querySelector('video')?.readyState ?? 0) >= 2);
}

function failRaceWrites(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.startsWith('race:')) throw new Error('Injected write failure');
      setItem.call(this, key, value);
    };
  });
}

for (const [name, query, testId] of [
  ['asking-permission', 'fail=permissionPrompt', 'go-back'],
  ['camera-denied', 'deny=camera', 'open-system-settings'],
  ['microphone-denied', 'deny=microphone', 'record-without-audio'],
  ['no-camera', 'fail=noCamera', 'go-back'],
  ['failed', 'fail=cameraStart', 'retry-camera'],
  ['starting', 'fail=cameraHang', 'camera-starting'],
  ['interrupted', 'fail=cameraBusy', 'notice-interrupted'],
] as const) {
  test(name, async ({ page }) => {
    await openCamera(page, query);
    await expect(getByTestId(page, testId)).toBeVisible();
    await captureState(page, `camera-${name}`);
  });
}

for (const [name, query, isCameraTipDismissed] of [
  ['ready', '', true],
  ['tip', '', false],
  ['low-storage', 'freeMb=400', true],
  ['storage-full', 'freeMb=80', true],
  ['rate-fallback', 'maxFps=60', true],
  ['all-notices', 'maxFps=60&freeMb=400', false],
] as const) {
  test(name, async ({ page }) => {
    await openCamera(page, query, { isCameraTipDismissed });
    await waitForPicture(page);
    await captureState(page, `camera-${name}`);
  });
}

test('recording', async ({ page }) => {
  await openCamera(page);
  await startRecording(page);
  await captureState(page, 'camera-recording');
  await getByTestId(page, 'start-race').click();
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 9.3);
  await captureState(page, 'camera-recording-started');
});

test('saving', async ({ page }) => {
  await openCamera(page, 'fail=recorderStop');
  await startRecording(page);
  await getByTestId(page, 'toggle-recording').click();
  await expect(getByTestId(page, 'camera-saving')).toBeVisible();
  await captureState(page, 'camera-saving');
});

test('save failed', async ({ page }) => {
  await openCamera(page);
  await startRecording(page);
  await failRaceWrites(page);
  await getByTestId(page, 'toggle-recording').click();
  await expect(getByTestId(page, 'retry-save')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureState(page, 'camera-save-failed');
  await getByTestId(page, 'discard-recording').click();
  await captureState(page, 'camera-discard');
});

test('recording lost', async ({ page }) => {
  await openCamera(page, 'fail=call,recorderFile');
  await getByTestId(page, 'toggle-recording').click();
  await expect(getByTestId(page, 'notice-lost')).toBeVisible();
  await captureState(page, 'camera-lost');
});

test('re-record confirmation', async ({ page }) => {
  await openCamera(page, '', { race: buildRaceRecord() });
  await waitForPicture(page);
  await captureState(page, 'camera-re-record');
});

for (const [name, rawValues] of [
  ['recovered', { [getVideoKey('pending.mp4')]: 'finish-60fps.mp4' }],
  ['lost', {}],
] as const) {
  test(`recording ${name} at launch`, async ({ page }) => {
    const race = { ...DRAFT, pendingRecording: { videoUri: 'pending.mp4', finishLine: buildFinishLine() } };
    await openForScreenshot(page, '/', { races: [race], rawValues });
    await expect(getByTestId(page, 'confirm-dialog')).toBeVisible();
    await captureState(page, `app-recording-${name}`);
  });
}

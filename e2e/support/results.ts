import { expect, type FrameLocator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getDurationMs, getFramePosition, measureFps } from '@/logic/frameTable';
import type { RecordedRace } from '@/logic/types';
import { readFrameTable } from '@/video/readFrameTable';

import { createBlobReader } from '../../dev/blobReader';
import clipDescriptions from '../../dev/clips/expected.json';
import { buildRaceRecord } from '../../test/builders';

import { readBarcode } from './barcode';
import { getByTestId } from './preview';

export type ClipName = keyof typeof clipDescriptions;

export const RESULTS_URL = '/races/race-1/results';

/** A race on a bundled clip. `frameIndexByLane` defaults to the clip's real crossings. */
export async function buildClipRace(
  clipName: ClipName,
  {
    frameIndexByLane,
    ...overrides
  }: Partial<RecordedRace> & { frameIndexByLane?: Record<number, number> } = {},
): Promise<RecordedRace> {
  const clip = clipDescriptions[clipName];
  const bytes = await readFile(path.resolve(__dirname, '../../dev/clips', clipName));
  const table = await readFrameTable(createBlobReader(new Blob([new Uint8Array(bytes)])));
  const start = getFramePosition(table, clip.startFrameIndex);
  const crossings = frameIndexByLane
    ? Object.entries(frameIndexByLane).map(([lane, frameIndex]) => ({ lane: Number(lane), frameIndex }))
    : clip.lanes;

  return buildRaceRecord({
    videoWidthPx: table.widthPx,
    videoHeightPx: table.heightPx,
    durationMs: getDurationMs(table),
    fps: measureFps(table),
    timescale: table.timescale,
    finishLine: { ...clip.finishLine, widthPx: 4 },
    startFrameIndex: start.frameIndex,
    startTimeTicks: start.timeTicks,
    startOffsetMs: start.timeMs,
    laneMarks: crossings.flatMap(({ lane, frameIndex }) =>
      frameIndex === null ? [] : { lane, ...getFramePosition(table, frameIndex) },
    ),
    ...overrides,
  });
}

/** Taps Export PDF, and returns the loaded report in the preview's share sheet. */
export async function exportReport(page: Page): Promise<FrameLocator> {
  await getByTestId(page, 'export-pdf').click();
  const report = getByTestId(page, 'shared-content').contentFrame();
  await expect(report.locator('footer')).toBeAttached({ timeout: 60_000 });
  return report;
}

/** The barcode of each image in the report, in order. */
export async function readReportBarcodes(report: FrameLocator): Promise<number[]> {
  const images = await report.locator('figure img').all();
  return Promise.all(images.map(readBarcode));
}

import { expect, type Page, test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import { buildAthletes, SPECIAL_NAMES, TYPICAL_NAMES } from '../test/athleteNames';
import { buildFramePosition, buildProject } from '../test/builders';

import { getBox, type PreviewSeed, seedPreview } from './support/preview';
import { printToPdf } from './support/printedPdf';
import {
  buildClipRace,
  type ClipName,
  exportReport,
  readReportBarcodes,
  RESULTS_URL,
} from './support/results';

interface Scenario {
  clip: ClipName;
  race?: Parameters<typeof buildClipRace>[1];
  seed?: PreviewSeed;
  query?: string;
}

async function exportScenario(page: Page, { clip, race, seed, query = '' }: Scenario) {
  const record = await buildClipRace(clip, { athletes: buildAthletes(TYPICAL_NAMES), ...race });
  await seedPreview(page, { races: [record], clip, ...seed });
  await page.goto(RESULTS_URL + query);
  return exportReport(page);
}

test.use({ viewport: { width: 820, height: 1180 } });

test('acceptance check 10: the PDF lists 8 marked lanes in rank order, with their finish frames', async ({
  page,
}) => {
  const report = await exportScenario(page, { clip: 'finish-60fps.mp4' });

  await expect(report.locator('.results tbody tr')).toHaveText([
    /^\s*1\s+3\s+Amara Diallo\s+600\s+9\.00\s*$/,
    /^\s*2\s+4\s+Sofia Reyes\s+605\s+\+0\.09\s+9\.09\s*$/,
    /^\s*=3\s+5\s+Priya Nair\s+612\s+\+0\.20\s+9\.20\s*$/,
    /^\s*=3\s+6\s+Hana Sato\s+612\s+\+0\.20\s+9\.20\s*$/,
    /^\s*5\s+2\s+Lena Fischer\s+619\s+\+0\.32\s+9\.32\s*$/,
    /^\s*6\s+7\s+Zoe Martin\s+626\s+\+0\.44\s+9\.44\s*$/,
    /^\s*7\s+1\s+Maya Okafor\s+633\s+\+0\.55\s+9\.55\s*$/,
    /^\s*8\s+8\s+Ines Costa\s+642\s+\+0\.70\s+9\.70\s*$/,
  ]);
  expect(await readReportBarcodes(report)).toEqual([600, 605, 612, 612, 619, 626, 633, 642]);
});

const EXACT_FRAME_CASES: { name: string; clip: ClipName; frameIndexes: number[] }[] = [
  {
    name: 'adjacent frames at 240 fps',
    clip: 'finish-240fps.mp4',
    frameIndexes: [2398, 2399, 2400, 2401, 2402, 2403, 2404, 3119],
  },
  {
    name: 'frames beside dropped frames',
    clip: 'finish-dropped-frames.mp4',
    frameIndexes: [199, 200, 403, 404, 492, 493, 581, 759],
  },
  { name: 'a rotated video', clip: 'finish-portrait-60fps.mp4', frameIndexes: [600, 601, 779] },
];

for (const { name, clip, frameIndexes } of EXACT_FRAME_CASES) {
  test(`each image is its mark's frame, for ${name}`, async ({ page }) => {
    const frameIndexByLane = Object.fromEntries(
      frameIndexes.map((frameIndex, index) => [index + 1, frameIndex]),
    );

    const report = await exportScenario(page, { clip, race: { frameIndexByLane } });

    expect(await readReportBarcodes(report)).toEqual(frameIndexes);
  });
}

test('the line is drawn at its stored position and width on the image', async ({ page }) => {
  const finishLine = { x1: 0.25, y1: 0.2, x2: 0.25, y2: 0.8, widthPx: 12 };

  const report = await exportScenario(page, {
    clip: 'finish-60fps.mp4',
    race: { finishLine, frameIndexByLane: { 3: 600 } },
  });

  const imageBox = await getBox(report.locator('figure img'));
  const band = report.locator('figure line.band');
  const lineX = await band.evaluate((line: SVGLineElement) => line.x1.baseVal.value);
  expect(await getBox(report.locator('figure svg'))).toEqual(imageBox);
  expect(lineX).toBeCloseTo(imageBox.width / 4, 0);
  await expect(band).toHaveCSS('stroke-width', '12px');
});

test('names stay text, and leave every time in its column', async ({ page }) => {
  const frameIndexByLane = { 1: 600, 2: 606, 3: 612, 4: 618, 5: 624, 6: 630, 7: 636, 8: 642 };

  const report = await exportScenario(page, {
    clip: 'finish-60fps.mp4',
    race: { athletes: buildAthletes(SPECIAL_NAMES), frameIndexByLane },
  });

  await expect(report.locator('.results td.name')).toHaveText(SPECIAL_NAMES);
  const headerBox = await getBox(report.locator('header'));
  for (const time of await report.locator('.results td.time, figcaption b:last-child').all()) {
    const { x, width } = await getBox(time);
    expect(x + width).toBeLessThanOrEqual(headerBox.x + headerBox.width + 1);
  }
});

const ONE_LANE = { athletes: buildAthletes(['Amara Diallo']), frameIndexByLane: { 1: 600 } };
const BOOKMARKS = [
  { id: 'bookmark-1', label: 'Lane 4 steps on the line', ...buildFramePosition(400) },
  { id: 'bookmark-2', ...buildFramePosition(30) },
];
const LONG_TEXTS: Omit<Scenario, 'clip'> = {
  race: {
    eventName: 'W'.repeat(60),
    athletes: buildAthletes(SPECIAL_NAMES, { 2: 'dq' }),
    bookmarks: BOOKMARKS,
  },
  seed: {
    projects: [buildProject({ name: "<b>O'Neil & Co</b>", venue: 'ملعب 2' })],
    settings: { language: 'de', precision: 'frame' },
  },
};

const PRINT_CASES: (Scenario & { name: string; imageCount: number })[] = [
  { name: '1 lane in landscape', clip: 'finish-60fps.mp4', race: ONE_LANE, imageCount: 1 },
  { name: '1 lane in portrait', clip: 'finish-portrait-60fps.mp4', race: ONE_LANE, imageCount: 1 },
  { name: '8 lanes in landscape', clip: 'finish-60fps.mp4', race: { status: 'reviewed' }, imageCount: 8 },
  { name: '8 lanes in portrait', clip: 'finish-portrait-60fps.mp4', imageCount: 8 },
  { name: 'special names in landscape', clip: 'finish-60fps.mp4', ...LONG_TEXTS, imageCount: 8 },
  { name: 'special names in portrait', clip: 'finish-portrait-60fps.mp4', ...LONG_TEXTS, imageCount: 8 },
  { name: 'one failed image', clip: 'finish-dropped-frames.mp4', query: '?fail=frameImage', imageCount: 6 },
];

for (const { name, imageCount, ...scenario } of PRINT_CASES) {
  test(`prints ${name} with no split image or blank page, in under 2 MB`, async ({ page }, testInfo) => {
    const { bytes, pages } = await printToPdf(page, await exportScenario(page, scenario));
    await writeFile(testInfo.outputPath('report.pdf'), bytes);

    expect(pages.reduce((total, pdfPage) => total + pdfPage.imageCount, 0)).toBe(imageCount);
    expect(pages.filter(({ hasText }) => !hasText)).toEqual([]);
    expect(pages.at(-1)?.imageCount).toBeGreaterThan(0);
    expect(bytes.length).toBeLessThan(2e6);
  });
}

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('prints on two Letter pages', async ({ page }, testInfo) => {
    const { bytes, pages } = await printToPdf(page, await exportScenario(page, { clip: 'finish-60fps.mp4' }));
    await writeFile(testInfo.outputPath('report.pdf'), bytes);

    expect(pages).toMatchObject([
      { widthPt: 612, heightPt: 792, imageCount: 4 },
      { widthPt: 612, heightPt: 792, imageCount: 4 },
    ]);
  });
});

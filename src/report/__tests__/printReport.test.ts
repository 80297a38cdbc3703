import type { RecordedRace } from '@/logic/types';

import { buildLaneMarks } from '../../../test/builders';
import { buildRaceReport, readImageUris, readResultCells } from '../../../test/raceReport';
import { createSeededServices } from '../../../test/testServices';
import { printReport } from '../printReport';

async function preparePrint(raceOverrides: Partial<RecordedRace> = {}) {
  const report = buildRaceReport({ laneMarks: buildLaneMarks({ 1: 612, 3: 600, 5: 612 }), ...raceOverrides });
  const services = await createSeededServices({ races: [report.race] });
  const controller = new AbortController();
  const onProgress = jest.fn();
  const source = { ...services, loadFrameTable: services.videoFiles.readFrameTable };
  return {
    services,
    controller,
    onProgress,
    runPrint: () => printReport(report, source, { signal: controller.signal, onProgress }),
    getPrintedHtml: () => services.pdfPrinter.printedPdfs[0]?.html ?? '',
  };
}

it('decodes a frame once when two lanes share it', async () => {
  const { services, runPrint } = await preparePrint();

  await runPrint();

  expect(services.frameImages.requestedFrameIndexes).toEqual([600, 612]);
});

it('reports progress for each frame, then for printing', async () => {
  const { onProgress, runPrint } = await preparePrint();

  await runPrint();

  expect(onProgress.mock.calls.flat()).toEqual([
    { step: 'frameImages', completedCount: 0, totalCount: 2 },
    { step: 'frameImages', completedCount: 1, totalCount: 2 },
    { step: 'printing' },
  ]);
});

it('prints a placeholder for the one frame that fails', async () => {
  const { services, runPrint, getPrintedHtml } = await preparePrint();
  services.frameImages.shouldFailFrame = (frameIndex) => frameIndex === 600;

  await expect(runPrint()).resolves.toMatchObject({ missingImageCount: 1 });

  const image612 = 'data:image/jpeg;base64,frame612';
  expect(readImageUris(getPrintedHtml())).toEqual([undefined, image612, image612]);
  expect(readResultCells(getPrintedHtml())).toHaveLength(8);
});

it('prints placeholders and the whole table when the video is missing', async () => {
  const { services, runPrint, getPrintedHtml } = await preparePrint();
  services.videoFiles.files.clear();

  await expect(runPrint()).resolves.toMatchObject({ missingImageCount: 3 });

  expect(readImageUris(getPrintedHtml())).toEqual([undefined, undefined, undefined]);
  expect(readResultCells(getPrintedHtml())).toHaveLength(8);
});

it('prints a placeholder, not the last frame, for a mark beyond the file', async () => {
  const { runPrint, getPrintedHtml } = await preparePrint({ laneMarks: buildLaneMarks({ 1: 780 }) });

  await runPrint();

  expect(readImageUris(getPrintedHtml())).toEqual([undefined]);
});

it('closes the decoder, also after a failed frame', async () => {
  const { services, runPrint } = await preparePrint();
  services.frameImages.shouldFailFrame = () => true;

  await runPrint();

  expect(services.frameImages.openReaderCount).toBe(0);
});

it("prints on the page format of the phone's region", async () => {
  const { services, runPrint, getPrintedHtml } = await preparePrint();
  services.system.locale = { languageCodes: ['en'], regionCode: 'US' };

  await runPrint();

  expect(services.pdfPrinter.printedPdfs[0]?.pageFormat).toMatchObject({ widthPt: 612, heightPt: 792 });
  expect(getPrintedHtml()).toContain('size: 612pt 792pt');
});

it('stops decoding and prints nothing once it is aborted', async () => {
  const { services, controller, runPrint } = await preparePrint();
  services.frameImages.waitForDecoder = async () => controller.abort();

  await expect(runPrint()).resolves.toBeUndefined();

  expect(services.frameImages.requestedFrameIndexes).toEqual([600]);
  expect(services.pdfPrinter.printedPdfs).toEqual([]);
});

it('deletes the file when it is aborted during printing', async () => {
  const { services, controller, runPrint } = await preparePrint();
  services.pdfPrinter.waitForRenderer = async () => controller.abort();

  await expect(runPrint()).resolves.toBeUndefined();

  expect(services.pdfPrinter.deletedFileUris).toEqual(['file:///cache/Print/1.pdf']);
});

import { computeResults } from '@/logic/results';
import type { Services } from '@/services/services';

import { type FrameImageSource, loadFrameImages } from './loadFrameImages';
import { selectPageFormat } from './pageFormat';
import type { RaceReport } from './raceReport';
import { buildReportHtml } from './reportHtml';

export type PrintProgress =
  { step: 'frameImages'; completedCount: number; totalCount: number } | { step: 'printing' };

export interface PrintedReport {
  fileUri: string;
  /** The number of marked lanes that have a placeholder. */
  missingImageCount: number;
}

/** Resolves undefined, and leaves no file, when `signal` is aborted. Rejects when printing fails. */
export async function printReport(
  report: RaceReport,
  services: FrameImageSource & Pick<Services, 'pdfPrinter' | 'system'>,
  { signal, onProgress }: { signal: AbortSignal; onProgress(progress: PrintProgress): void },
): Promise<PrintedReport | undefined> {
  const { race, precision } = report;
  const frameIndexes = computeResults(race, precision).flatMap(({ mark }) => mark?.frameIndex ?? []);
  const images = await loadFrameImages(services, race.videoUri, frameIndexes, {
    signal,
    onProgress: (completedCount, totalCount) =>
      onProgress({ step: 'frameImages', completedCount, totalCount }),
  });
  if (signal.aborted) return undefined;

  onProgress({ step: 'printing' });
  const pageFormat = selectPageFormat(services.system.getLocale().regionCode);
  const fileUri = await services.pdfPrinter.printPdf(buildReportHtml(report, images, pageFormat), pageFormat);
  if (signal.aborted) {
    await services.pdfPrinter.deletePdf(fileUri);
    return undefined;
  }
  return { fileUri, missingImageCount: frameIndexes.filter((frameIndex) => !images.has(frameIndex)).length };
}

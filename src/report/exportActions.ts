import { getStorageLevel } from '@/logic/recordingStorage';
import type { Services } from '@/services/services';

import type { FrameImageSource } from './loadFrameImages';
import { type PrintProgress, printReport } from './printReport';
import { createReportFileName, type RaceReport } from './raceReport';
import { buildResultsText } from './resultsText';

export type ExportProblem = 'pdfFailed' | 'shareFailed' | 'saveFailed' | 'photosDenied' | 'videoMissing';
export type ExportProgress = PrintProgress | { step: 'preparingPdf' | 'savingVideo' | 'sharingVideo' };
export type ExportNotice = { type: 'videoSaved' } | { type: 'missingFrameImages'; imageCount: number };

export interface ExportContext {
  report: RaceReport;
  services: FrameImageSource & Pick<Services, 'pdfPrinter' | 'shareSheet' | 'photoLibrary' | 'system'>;
  /** Once aborted, no share sheet opens for a file that is still being prepared. */
  signal: AbortSignal;
  /** Undefined when there is no more progress to show. */
  onProgress(progress: ExportProgress | undefined): void;
  onNotice(notice: ExportNotice): void;
}

/** Never rejects. Resolves the problem that stopped it, if any. */
export type ExportAction = (context: ExportContext) => Promise<ExportProblem | undefined>;

export async function sharePdf({
  report,
  services,
  signal,
  onProgress,
  onNotice,
}: ExportContext): Promise<ExportProblem | undefined> {
  onProgress({ step: 'preparingPdf' });
  const [printing] = await Promise.allSettled([printReport(report, services, { signal, onProgress })]);
  if (printing.status === 'rejected') return 'pdfFailed';
  if (!printing.value) return undefined;

  const { fileUri, missingImageCount } = printing.value;
  onProgress(undefined);
  if (missingImageCount > 0) onNotice({ type: 'missingFrameImages', imageCount: missingImageCount });
  try {
    await services.shareSheet.sharePdf({ fileUri, fileName: createReportFileName(report, 'pdf') });
    return undefined;
  } catch {
    return 'shareFailed';
  }
}

export async function shareVideo({
  report,
  services,
  signal,
  onProgress,
}: ExportContext): Promise<ExportProblem | undefined> {
  const { videoFiles, shareSheet } = services;
  const { videoUri } = report.race;
  try {
    const sizeBytes = await videoFiles.getSizeBytes(videoUri);
    if (sizeBytes === null) return 'videoMissing';
    // A readable name needs a copy. On a nearly full phone, the original is shared under its stored name.
    const freeBytes = await videoFiles.getFreeBytes();
    const hasSpaceForCopy = freeBytes === null || getStorageLevel(freeBytes - sizeBytes) === 'sufficient';
    const extension = videoUri.slice(videoUri.lastIndexOf('.') + 1);
    onProgress({ step: 'sharingVideo' });
    const fileName = hasSpaceForCopy ? createReportFileName(report, extension) : undefined;
    await shareSheet.shareVideo({ fileUri: videoFiles.resolveUri(videoUri), fileName }, signal);
    return undefined;
  } catch {
    return 'shareFailed';
  }
}

export async function shareText({ report, services }: ExportContext): Promise<ExportProblem | undefined> {
  try {
    await services.shareSheet.shareText(buildResultsText(report));
    return undefined;
  } catch {
    return 'shareFailed';
  }
}

export async function saveVideo({
  report,
  services,
  onProgress,
  onNotice,
}: ExportContext): Promise<ExportProblem | undefined> {
  const { videoFiles, photoLibrary } = services;
  const { videoUri } = report.race;
  try {
    if ((await videoFiles.getSizeBytes(videoUri)) === null) return 'videoMissing';
    if (!(await photoLibrary.requestAddPermission())) return 'photosDenied';
    onProgress({ step: 'savingVideo' });
    await photoLibrary.addVideo(videoFiles.resolveUri(videoUri));
    onNotice({ type: 'videoSaved' });
    return undefined;
  } catch {
    return 'saveFailed';
  }
}

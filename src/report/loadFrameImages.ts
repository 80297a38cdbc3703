import { getFrameInteriorSeconds } from '@/logic/frameTable';
import type { FrameTable } from '@/logic/types';
import type { FrameImageReader } from '@/services/frameImages';
import type { Services } from '@/services/services';

import type { FrameImagesByIndex } from './reportFigures';

/** About 320 dpi at half of a page's width, and small enough for eight images to fit a 2 MB file. */
const IMAGE_FORMAT = { maxEdgePx: 1152, jpegQuality: 0.7 };

export interface FrameImageSource extends Pick<Services, 'frameImages' | 'videoFiles'> {
  loadFrameTable(videoUri: string): Promise<FrameTable>;
}

interface LoadOptions {
  /** Once aborted, no further frame is decoded. */
  signal: AbortSignal;
  /** Called before each frame is decoded. */
  onProgress?(completedCount: number, totalCount: number): void;
}

interface OpenVideo {
  table: FrameTable;
  reader: FrameImageReader;
}

async function openVideo(source: FrameImageSource, videoUri: string): Promise<OpenVideo> {
  const table = await source.loadFrameTable(videoUri);
  return { table, reader: await source.frameImages.openVideo(source.videoFiles.resolveUri(videoUri)) };
}

async function readFrameImage({ table, reader }: OpenVideo, frameIndex: number): Promise<string> {
  return reader.readFrameImage({ timeSeconds: getFrameInteriorSeconds(table, frameIndex), ...IMAGE_FORMAT });
}

/**
 * Decodes each distinct frame once, in ascending order. It never rejects: a frame that cannot be decoded is left
 * out, as is every frame of a missing or unreadable video, and the caller shows a placeholder.
 */
export async function loadFrameImages(
  source: FrameImageSource,
  videoUri: string,
  frameIndexes: readonly number[],
  { signal, onProgress }: LoadOptions,
): Promise<FrameImagesByIndex> {
  const images = new Map<number, string>();
  const distinctIndexes = [...new Set(frameIndexes)].sort((first, second) => first - second);
  if (distinctIndexes.length === 0) return images;
  const video = await openVideo(source, videoUri).catch(() => undefined);
  if (!video) return images;

  for (const [completedCount, frameIndex] of distinctIndexes.entries()) {
    if (signal.aborted) break;
    onProgress?.(completedCount, distinctIndexes.length);
    const imageUri = await readFrameImage(video, frameIndex).catch(() => undefined);
    if (imageUri) images.set(frameIndex, imageUri);
  }
  video.reader.close();
  return images;
}

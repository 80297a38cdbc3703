import { findFrameIndex, getPresentationTicks } from '@/logic/frameTable';
import type { FrameImages } from '@/services/frameImages';

import type { InMemoryVideoFiles } from './inMemoryVideoFiles';

export interface FakeFrameImages extends FrameImages {
  /** The frame of every request, in order. */
  requestedFrameIndexes: number[];
  openReaderCount: number;
  shouldFailFrame(frameIndex: number): boolean;
  /** Each request waits for it, so that a test can observe or interrupt an export. */
  waitForDecoder(frameIndex: number): Promise<void>;
}

/** The image of frame 600 is `data:image/jpeg;base64,frame600`. */
export function createFakeFrameImages(videoFiles: InMemoryVideoFiles): FakeFrameImages {
  const frameImages: FakeFrameImages = {
    requestedFrameIndexes: [],
    openReaderCount: 0,
    shouldFailFrame: () => false,
    waitForDecoder: async () => undefined,
    async openVideo(fileUri) {
      const table = videoFiles.files.get(fileUri.slice(videoFiles.directoryUri.length))?.frameTable;
      if (!table) throw new Error(`File ${fileUri} is not a playable video`);
      frameImages.openReaderCount += 1;
      return {
        async readFrameImage({ timeSeconds }) {
          const frameIndex = findFrameIndex(
            table,
            timeSeconds * table.timescale - getPresentationTicks(table, 0),
          );
          frameImages.requestedFrameIndexes.push(frameIndex);
          await frameImages.waitForDecoder(frameIndex);
          if (frameImages.shouldFailFrame(frameIndex))
            throw new Error(`Injected failure for frame ${frameIndex}`);
          return `data:image/jpeg;base64,frame${frameIndex}`;
        },
        close() {
          frameImages.openReaderCount -= 1;
        },
      };
    },
  };
  return frameImages;
}

import type { FrameTable } from '@/logic/types';
import { InvalidVideoError, type VideoFiles } from '@/services/videoFiles';

export interface InMemoryVideoFiles extends VideoFiles {
  /** By `videoUri`. A file without a `frameTable` has no readable frame. */
  files: Map<string, { sizeBytes: number; frameTable?: FrameTable }>;
  directoryUri: string;
  freeBytes: number | null;
  shouldFailRead(videoUri: string): boolean;
  shouldFailDelete(videoUri: string): boolean;
}

export function createInMemoryVideoFiles(): InMemoryVideoFiles {
  const videoFiles: InMemoryVideoFiles = {
    files: new Map(),
    directoryUri: 'file:///documents/videos/',
    freeBytes: 32e9,
    shouldFailRead: () => false,
    shouldFailDelete: () => false,
    resolveUri: (videoUri) => videoFiles.directoryUri + videoUri,
    getSizeBytes: async (videoUri) => videoFiles.files.get(videoUri)?.sizeBytes ?? null,
    getFreeBytes: async () => videoFiles.freeBytes,
    async readFrameTable(videoUri) {
      if (videoFiles.shouldFailRead(videoUri)) throw new Error(`Injected read failure for ${videoUri}`);
      const file = videoFiles.files.get(videoUri);
      if (!file) throw new Error(`File ${videoUri} does not exist`);
      if (!file.frameTable) throw new InvalidVideoError(`File ${videoUri} has no frames`);
      return file.frameTable;
    },
    async deleteVideo(videoUri) {
      if (videoFiles.shouldFailDelete(videoUri)) throw new Error(`Injected delete failure for ${videoUri}`);
      videoFiles.files.delete(videoUri);
    },
  };
  return videoFiles;
}

import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { VideoFiles } from '@/services/videoFiles';
import { readFrameTable } from '@/video/readFrameTable';

/** The config plugin excludes the directory of this name from iOS backups. */
const VIDEO_DIRECTORY_NAME = 'videos';

export function createDeviceVideoFiles(): VideoFiles {
  const videoDirectory = new Directory(Paths.document, VIDEO_DIRECTORY_NAME);
  videoDirectory.create({ idempotent: true });
  const getFile = (videoUri: string) => new File(videoDirectory, videoUri);

  return {
    resolveUri: (videoUri) => getFile(videoUri).uri,
    async getSizeBytes(videoUri) {
      const file = getFile(videoUri);
      return file.exists ? file.size : null;
    },
    // Typed as a number, but the iOS module returns nil when the volume's attributes are unavailable.
    getFreeBytes: async () => Paths.availableDiskSpace ?? null,
    async readFrameTable(videoUri) {
      const file = getFile(videoUri);
      const handle = file.open(FileMode.ReadOnly);
      try {
        return await readFrameTable({
          sizeBytes: file.size,
          readRange(start, end) {
            handle.offset = start;
            return handle.readBytes(end - start);
          },
        });
      } finally {
        handle.close();
      }
    },
    async deleteVideo(videoUri) {
      const file = getFile(videoUri);
      if (file.exists) file.delete();
    },
  };
}

import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '@/services/shareSheet';

import { createShareCache } from './shareCache';

/** Android records MP4 and is the only platform that reads `mimeType`; iOS goes by the file's extension. */
const VIDEO_MIME_TYPE = 'video/mp4';

/** On an iPad, the default anchor is the bottom centre of the screen, where the app's share buttons are. */
function shareFile(file: File, mimeType: string): Promise<void> {
  return shareAsync(file.uri, { mimeType });
}

export function createDeviceShareSheet(): ShareSheet {
  const cache = createShareCache();

  return {
    sharePdf: ({ fileUri, fileName }) =>
      cache.runInDirectory(randomUUID(), async (directory) => {
        const namedFile = new File(directory, fileName);
        await new File(fileUri).move(namedFile);
        await shareFile(namedFile, 'application/pdf');
      }),

    async shareVideo({ fileUri, fileName }, signal) {
      const original = new File(fileUri);
      if (fileName === undefined) return shareFile(original, VIDEO_MIME_TYPE);
      // Keyed by the recording, so that sharing it with several people makes one copy.
      return cache.runInDirectory(original.name, async (directory) => {
        const copy = new File(directory, fileName);
        const isCopyComplete = copy.exists && copy.size === original.size;
        if (!isCopyComplete) await original.copy(copy, { overwrite: true });
        if (!signal.aborted) await shareFile(copy, VIDEO_MIME_TYPE);
      });
    },

    shareTextFile: ({ fileName, mimeType, content }) =>
      cache.runInDirectory(randomUUID(), async (directory) => {
        const file = new File(directory, fileName);
        file.create();
        file.write(content);
        await shareFile(file, mimeType);
      }),

    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}

import type { VideoFiles } from '@/services/videoFiles';
import { readFrameTable } from '@/video/readFrameTable';

import { createBlobReader } from '../blobReader';
import { resolveClipUrl } from '../bundledClips';
import type { PreviewParameters } from '../previewParameters';

import { getVideoKey } from './videoKeys';

export interface FakeVideoFiles extends VideoFiles {
  /** Makes `videoUri` stand for `clip` (a bundled clip's file name, or a URL), across reloads. */
  addVideo(videoUri: string, clip: string): void;
}

export function createFakeVideoFiles({ freeBytes }: PreviewParameters): FakeVideoFiles {
  const blobsByUrl = new Map<string, Promise<Blob>>();

  function findUrl(videoUri: string): string | undefined {
    const clip = localStorage.getItem(getVideoKey(videoUri));
    return clip === null ? undefined : resolveClipUrl(clip);
  }

  async function fetchBlob(videoUri: string): Promise<Blob | undefined> {
    const url = findUrl(videoUri);
    if (url === undefined) return undefined;
    if (!blobsByUrl.has(url))
      blobsByUrl.set(
        url,
        fetch(url).then((response) => response.blob()),
      );
    return blobsByUrl.get(url);
  }

  return {
    addVideo: (videoUri, clip) => localStorage.setItem(getVideoKey(videoUri), clip),
    resolveUri: (videoUri) => findUrl(videoUri) ?? videoUri,
    getSizeBytes: async (videoUri) => (await fetchBlob(videoUri))?.size ?? null,
    getFreeBytes: async () => freeBytes,
    async readFrameTable(videoUri) {
      const blob = await fetchBlob(videoUri);
      if (!blob) throw new Error(`Video ${videoUri} does not exist`);
      return readFrameTable(createBlobReader(blob));
    },
    deleteVideo: async (videoUri) => localStorage.removeItem(getVideoKey(videoUri)),
  };
}

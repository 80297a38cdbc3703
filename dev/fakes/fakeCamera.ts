import { FRAME_RATES } from '@/logic/constants';
import type { Size } from '@/logic/frameGeometry';
import type { FrameRate } from '@/logic/types';
import type { CameraService } from '@/services/camera';
import { InvalidVideoError } from '@/services/videoFiles';
import { readFrameTable } from '@/video/readFrameTable';

import { createBlobReader } from '../blobReader';
import { getClipName, resolveClipUrl } from '../bundledClips';
import type { PreviewContext } from '../previewContext';

import { type Clip, createClipPreview } from './clipCamera';

/** For a `clip` that is not a video, which stands for a recording without frames. */
const INVALID_CLIP_FRAME_SIZE = { width: 1280, height: 720 };

async function readFrameSize(url: string): Promise<Size> {
  const blob = await (await fetch(url)).blob();
  try {
    const { widthPx, heightPx } = await readFrameTable(createBlobReader(blob));
    return { width: widthPx, height: heightPx };
  } catch (error) {
    if (error instanceof InvalidVideoError) return INVALID_CLIP_FRAME_SIZE;
    throw error;
  }
}

/** Beside the failures of `createClipPreview`: `noCamera`, and `permissionPrompt` (never answered). */
export function createFakeCamera({ parameters, videoFiles }: PreviewContext): CameraService {
  const { clipUrl, maxFps, deniedPermissions, failures } = parameters;

  async function loadClip(fps: FrameRate): Promise<Clip> {
    const clip = clipUrl ?? getClipName(fps);
    const uri = resolveClipUrl(clip);
    return {
      uri,
      frameSize: await readFrameSize(uri),
      // The preview resolves a `videoUri` that does not exist yet to itself.
      copyTo: async (videoUri) => videoFiles.addVideo(videoUri, clip),
    };
  }

  return {
    getSupportedFrameRates: async () =>
      failures.has('noCamera') ? [] : FRAME_RATES.filter((fps) => fps <= maxFps),
    getPermissionStatus(permission) {
      if (failures.has('permissionPrompt')) return 'requestable';
      return deniedPermissions.has(permission) ? 'denied' : 'granted';
    },
    requestPermission: () => new Promise(() => undefined),
    videoFileExtension: 'mp4',
    Preview: createClipPreview({ loadClip, failures }),
  };
}

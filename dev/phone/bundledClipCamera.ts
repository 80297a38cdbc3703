import { File } from 'expo-file-system';

import { FRAME_RATES } from '@/logic/constants';
import type { CameraService } from '@/services/camera';

import { findClipAsset, getClipName } from '../bundledClips';
import clipDescriptions from '../clips/expected.json';
import { type Clip, createClipPreview } from '../fakes/clipCamera';

async function loadBundledClip(clipName: string): Promise<Clip> {
  const description = new Map(Object.entries(clipDescriptions)).get(clipName);
  const asset = await findClipAsset(clipName)?.downloadAsync();
  const uri = asset?.localUri;
  if (!description || !uri) throw new Error(`clipName ${clipName} is not a bundled clip`);
  return {
    uri,
    frameSize: { width: description.widthPx, height: description.heightPx },
    copyTo: (fileUri) => new File(uri).copy(new File(fileUri)),
  };
}

/** Records the file of dev/clips named `clipName`, or else the clip with the race's frame rate. */
export function createBundledClipCamera(clipName: string | undefined): CameraService {
  return {
    getSupportedFrameRates: async () => [...FRAME_RATES],
    getPermissionStatus: () => 'granted',
    requestPermission: async () => undefined,
    videoFileExtension: 'mp4',
    Preview: createClipPreview({
      loadClip: (fps) => loadBundledClip(clipName ?? getClipName(fps)),
      failures: new Set(),
    }),
  };
}

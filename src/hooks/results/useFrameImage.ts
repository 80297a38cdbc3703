import { useEffect, useState } from 'react';

import { useAppStores } from '@/hooks/useAppStores';
import { loadFrameImages } from '@/report/loadFrameImages';
import { useServices } from '@/services/ServicesContext';

type FrameImageState = { status: 'loading' | 'unavailable' } | { status: 'ready'; imageUri: string };

/** When an argument changes, the state is `loading` at once, so that another frame's image is never shown. */
export function useFrameImage(videoUri: string, frameIndex: number): FrameImageState {
  const { frameImages, videoFiles } = useServices();
  const { loadFrameTable } = useAppStores();
  const [loaded, setLoaded] = useState<{ videoUri: string; frameIndex: number; imageUri?: string }>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    void loadFrameImages({ frameImages, videoFiles, loadFrameTable }, videoUri, [frameIndex], {
      signal,
    }).then((images) => {
      if (!signal.aborted) setLoaded({ videoUri, frameIndex, imageUri: images.get(frameIndex) });
    });
    return () => controller.abort();
  }, [frameImages, videoFiles, loadFrameTable, videoUri, frameIndex]);

  if (loaded?.videoUri !== videoUri || loaded.frameIndex !== frameIndex) return { status: 'loading' };
  return loaded.imageUri ? { status: 'ready', imageUri: loaded.imageUri } : { status: 'unavailable' };
}

import { useEffect, useEffectEvent, useState } from 'react';

import { useAppStores } from '@/hooks/useAppStores';
import type { FrameTable } from '@/logic/types';
import { useServices } from '@/services/ServicesContext';
import type { VideoFiles } from '@/services/videoFiles';
import type { LoadFrameTable } from '@/store/frameTableCache';
import type { PlaybackStore } from '@/store/playbackState';
import { createPlaybackStore } from '@/store/playbackStore';

export type VideoFault = 'missing' | 'unreadable';

/** While `loading`, `playback` is set as soon as the player exists, because it needs its view on screen. */
type ReviewVideo =
  | { status: 'loading'; playback?: PlaybackStore }
  | { status: 'ready'; playback: PlaybackStore }
  | { status: VideoFault; playback?: undefined };

const LOADING: ReviewVideo = { status: 'loading' };

async function readVideo(
  videoUri: string,
  videoFiles: VideoFiles,
  loadFrameTable: LoadFrameTable,
): Promise<FrameTable | VideoFault> {
  try {
    if ((await videoFiles.getSizeBytes(videoUri)) === null) return 'missing';
    return await loadFrameTable(videoUri);
  } catch {
    return 'unreadable';
  }
}

/** Opens a player for `videoUri` on `initialFrameIndex`, and releases it on unmount. */
export function useReviewVideo(
  videoUri: string,
  initialFrameIndex = 0,
): { video: ReviewVideo; reloadVideo(): void } {
  const { videoFiles, videoPlayer } = useServices();
  const { loadFrameTable } = useAppStores();
  const [video, setVideo] = useState(LOADING);
  const [attemptCount, setAttemptCount] = useState(0);
  const openPlayback = useEffectEvent((table: FrameTable) =>
    createPlaybackStore(videoPlayer, videoFiles.resolveUri(videoUri), table, initialFrameIndex),
  );

  useEffect(() => {
    let isCancelled = false;
    let releasePlayer: (() => void) | undefined;

    void readVideo(videoUri, videoFiles, loadFrameTable).then((result) => {
      if (isCancelled) return;
      if (typeof result === 'string') return setVideo({ status: result });
      const playback = openPlayback(result);
      releasePlayer = playback.releasePlayer;
      playback.subscribe(({ status }, previousState) => {
        if (status === previousState.status) return;
        if (status === 'ready') setVideo({ status, playback });
        else setVideo(status === 'failed' ? { status: 'unreadable' } : LOADING);
      });
      setVideo({ status: 'loading', playback });
    });

    return () => {
      isCancelled = true;
      releasePlayer?.();
    };
  }, [videoUri, attemptCount, videoFiles, loadFrameTable]);

  function reloadVideo(): void {
    setVideo(LOADING);
    setAttemptCount((count) => count + 1);
  }

  return { video, reloadVideo };
}

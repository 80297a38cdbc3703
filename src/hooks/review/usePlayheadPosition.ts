import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { PlaybackStore } from '@/store/playbackState';

/**
 * The playhead in frames, for the UI thread. During a scrub the gesture writes it, with fractions. At any other
 * time it follows the store without a render, and that write also cancels a running fling.
 */
export function usePlayheadPosition(playback: PlaybackStore): SharedValue<number> {
  const position = useSharedValue(playback.getState().frameIndex);
  useEffect(
    () =>
      playback.subscribe(({ mode, frameIndex }) => {
        if (mode !== 'scrubbing') position.set(frameIndex);
      }),
    [playback, position],
  );
  return position;
}

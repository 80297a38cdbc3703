import { type NativeStackNavigationProp, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import type { PlaybackStore } from '@/store/playbackState';

type FrameParameters = { frame?: string };

/** The route's `frame` parameter. Undefined when it is absent or not a whole number. */
export function useRequestedFrameIndex(): number | undefined {
  const { frame } = useLocalSearchParams<FrameParameters>();
  return frame !== undefined && /^\d+$/.test(frame) ? Number(frame) : undefined;
}

/** Shows the requested frame, then clears the parameter, so that the same value can arrive again. */
export function useFrameParameter(readyPlayback: PlaybackStore | undefined): void {
  const frameIndex = useRequestedFrameIndex();
  const navigation = useNavigation<NativeStackNavigationProp<{ review: FrameParameters }>>();

  useEffect(() => {
    if (frameIndex === undefined || !readyPlayback) return;
    readyPlayback.moveToFrame(() => frameIndex);
    navigation.setParams({ frame: undefined });
  }, [frameIndex, navigation, readyPlayback]);
}

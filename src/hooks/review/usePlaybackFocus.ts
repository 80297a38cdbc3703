import { type NativeStackNavigationProp, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { PlaybackStore } from '@/store/playbackState';

type ReviewNavigation = NativeStackNavigationProp<{ review: undefined }>;

/** Pauses when the screen or the app loses focus, and redraws the frame on return. */
export function usePlaybackFocus(playback: PlaybackStore): void {
  const { system } = useServices();
  const navigation = useNavigation<ReviewNavigation>();

  useEffect(() => {
    const unsubscribers = [
      navigation.addListener('blur', playback.pauseOnFrame),
      navigation.addListener('transitionEnd', ({ data }) => {
        if (!data.closing) playback.redrawFrame();
      }),
      system.subscribeToAppState((state) => {
        if (state === 'active') playback.redrawFrame();
        else playback.pauseOnFrame();
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigation, playback, system]);
}

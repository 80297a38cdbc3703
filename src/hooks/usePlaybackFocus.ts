import { type NativeStackNavigationProp, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';
import type { PlaybackStore } from '@/store/playbackState';

type ReviewNavigation = NativeStackNavigationProp<{ review: { frame?: string } }>;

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

/** Shows the frame in the route's `frame` parameter, then clears it, so that the same value can arrive again. */
export function useFrameParameter(playback: PlaybackStore): void {
  const { frame } = useLocalSearchParams<{ frame?: string }>();
  const navigation = useNavigation<ReviewNavigation>();
  const isReady = useStore(playback, ({ status }) => status === 'ready');

  useEffect(() => {
    if (frame === undefined || !isReady) return;
    if (/^\d+$/.test(frame)) playback.moveToFrame(() => Number(frame));
    navigation.setParams({ frame: undefined });
  }, [frame, isReady, navigation, playback]);
}

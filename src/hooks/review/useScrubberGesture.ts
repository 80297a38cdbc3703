import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampNumber } from '@/logic/clamp';
import { FLING_DURATION_MS, FRAME_SPACING, getFlingTargetIndex } from '@/logic/ruler';
import { useServices } from '@/services/ServicesContext';
import type { PlaybackStore } from '@/store/playbackState';

/** A finger that rests this long before it lifts stays on its frame, whatever velocity is reported. */
const MAX_REST_MS = 120;

// Momentum is the continuation of a drag, which the system's scroll views also keep under Reduce Motion.
const FLING_TIMING = {
  duration: FLING_DURATION_MS,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

function getClockMs(): number {
  'worklet';
  return Date.now();
}

/** Drags and flings `position` on the UI thread, and tells the store only when the rounded frame changes. */
export function useScrubberGesture(
  playback: PlaybackStore,
  position: SharedValue<number>,
  lastFrameIndex: number,
): PanGesture {
  const { system } = useServices();
  // The worklets capture these functions, never the store.
  const { scrubToFrame, flingToFrame, endScrub } = playback;
  const isFlinging = useSharedValue(false);
  const movedAtMs = useSharedValue(0);

  function dragToFrame(frameIndex: number): void {
    scrubToFrame(frameIndex);
    system.playHaptic('light');
  }

  function endFling(frameIndex: number): void {
    flingToFrame(frameIndex);
    endScrub();
  }

  useAnimatedReaction(
    () => (isFlinging.get() ? Math.round(position.get()) : null),
    (frameIndex, previousIndex) => {
      if (frameIndex !== null && frameIndex !== previousIndex) scheduleOnRN(flingToFrame, frameIndex);
    },
  );

  return Gesture.Pan()
    .withTestId('frame-scrubber-gesture')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(() => {
      cancelAnimation(position);
      scheduleOnRN(scrubToFrame, Math.round(position.get()));
    })
    .onChange(({ changeX }) => {
      movedAtMs.set(getClockMs());
      const previousIndex = Math.round(position.get());
      position.set(clampNumber(position.get() - changeX / FRAME_SPACING, 0, lastFrameIndex));
      const frameIndex = Math.round(position.get());
      if (frameIndex !== previousIndex) scheduleOnRN(dragToFrame, frameIndex);
    })
    .onFinalize(({ velocityX }, isSuccessful) => {
      const isMoving = isSuccessful && getClockMs() - movedAtMs.get() < MAX_REST_MS;
      const targetIndex = getFlingTargetIndex(position.get(), isMoving ? velocityX : 0, lastFrameIndex);
      if (targetIndex === Math.round(position.get())) {
        scheduleOnRN(endScrub);
        return;
      }
      // Another finger may have ended this scrub by marking a lane, and the fling needs it to be running.
      scheduleOnRN(scrubToFrame, Math.round(position.get()));
      isFlinging.set(true);
      position.set(
        withTiming(targetIndex, FLING_TIMING, (isFinished) => {
          isFlinging.set(false);
          if (isFinished) scheduleOnRN(endFling, targetIndex);
        }),
      );
    });
}

import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import type { PlaybackStore } from '@/store/playbackState';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface FrameSliderProps extends ViewProps {
  playback: PlaybackStore;
  /** How far a screen reader's adjust gesture moves the playhead. */
  stepFrameCount: number;
}

/** Exposes a scrubber to screen readers. A new position renders this view only, not its children. */
export function FrameSlider({ playback, stepFrameCount, ...viewProps }: FrameSliderProps) {
  const { t } = useTranslation();
  const frameIndex = useStore(playback, (state) => state.frameIndex);
  const lastFrameIndex = useStore(playback, (state) => state.lastFrameIndex);
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-valuemin={0}
      aria-valuemax={lastFrameIndex}
      aria-valuenow={frameIndex}
      aria-valuetext={t('common.frame', { frameIndex })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        playback.moveToFrame(
          (index) => index + (actionName === 'increment' ? stepFrameCount : -stepFrameCount),
        )
      }
      {...viewProps}
    />
  );
}

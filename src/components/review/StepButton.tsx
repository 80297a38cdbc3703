import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/services/ServicesContext';
import type { PlaybackStore } from '@/store/playbackState';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/theme/metrics';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

interface StepButtonProps {
  playback: PlaybackStore;
  direction: 1 | -1;
  height: number;
}

/** A tap steps one frame, and a hold repeats. */
export function StepButton({ playback, direction, height }: StepButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { textPrimary } = useColors();
  const { system } = useServices();
  const repeatTimerRef = useRef<ReturnType<typeof setInterval>>(undefined);
  const isForward = direction === 1;

  function runWithHaptic(movePlayhead: () => void): void {
    const previousIndex = playback.getState().frameIndex;
    movePlayhead();
    if (playback.getState().frameIndex !== previousIndex) system.playHaptic('light');
  }

  const stepFrame = () => runWithHaptic(() => playback.moveToFrame((frameIndex) => frameIndex + direction));
  const repeatStep = () => runWithHaptic(() => playback.repeatStep(direction));

  function startRepeating(): void {
    stepFrame();
    repeatTimerRef.current ??= setInterval(repeatStep, REPEAT_INTERVAL_MS);
  }

  function stopRepeating(): void {
    if (repeatTimerRef.current === undefined) return;
    clearInterval(repeatTimerRef.current);
    repeatTimerRef.current = undefined;
    playback.endScrub();
  }

  useEffect(() => () => clearInterval(repeatTimerRef.current), []);

  return (
    <Touchable
      aria-label={t(isForward ? 'review.stepForward' : 'review.stepBack')}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={stepFrame}
      onLongPress={startRepeating}
      onPressOut={stopRepeating}
      testID={isForward ? 'step-forward' : 'step-back'}
      style={[styles.button, { height }]}
    >
      {!isForward && <ChevronLeft size={20} color={textPrimary} />}
      <AppText variant="number" maxFontSizeMultiplier={1.2}>
        1
      </AppText>
      {isForward && <ChevronRight size={20} color={textPrimary} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: 132,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));

import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Touchable } from '@/components/Touchable';
import { PLAYBACK_SPEEDS, type PlaybackSpeed, type PlaybackStore } from '@/store/playbackState';
import { createThemedStyles } from '@/theme/ColorSchemeContext';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { PictureButton } from './PictureButton';

function formatSpeed(speed: PlaybackSpeed): string {
  return `${speed}×`;
}

const SEGMENTS = PLAYBACK_SPEEDS.map((speed) => ({
  value: speed,
  label: formatSpeed(speed),
  testID: `speed-${speed}`,
}));

export function SpeedRow({ playback }: { playback: PlaybackStore }) {
  const { t } = useTranslation();
  const speed = useStore(playback, (state) => state.speed);
  return (
    <SegmentedControl
      label={t('review.speed')}
      segments={SEGMENTS}
      value={speed}
      onChange={playback.setSpeed}
    />
  );
}

/** Cycles through the speeds, where there is no room for the row. */
export function SpeedButton({ playback, isOverlay }: { playback: PlaybackStore; isOverlay?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const speed = useStore(playback, (state) => state.speed);
  const text = formatSpeed(speed);
  const label = `${t('review.speed')}: ${text}`;
  const selectNextSpeed = () =>
    playback.setSpeed(PLAYBACK_SPEEDS[PLAYBACK_SPEEDS.indexOf(speed) + 1] ?? PLAYBACK_SPEEDS[0]);

  if (isOverlay) {
    return <PictureButton label={label} content={text} onPress={selectNextSpeed} testID="cycle-speed" />;
  }
  return (
    <Touchable aria-label={label} onPress={selectNextSpeed} testID="cycle-speed" style={styles.target}>
      <AppText variant="numberSmall" color="accentText" maxFontSizeMultiplier={1.15} style={styles.pill}>
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { width: 60, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    overflow: 'hidden',
    paddingVertical: 9,
    textAlign: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceRaised,
  },
}));

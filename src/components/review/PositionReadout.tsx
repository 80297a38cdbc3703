import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { useSetting } from '@/hooks/useSetting';
import { getFramePosition } from '@/logic/frameTable';
import { formatMilliseconds, formatRaceTime, getElapsedTime } from '@/logic/raceTime';
import type { RecordedRace } from '@/logic/types';
import type { PlaybackStore } from '@/store/playbackState';
import { VIDEO_COLORS } from '@/theme/colors';
import { ColorSchemeContext } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';

interface ReadoutProps {
  race: RecordedRace;
  playback: PlaybackStore;
}

function RaceClock({ race, playback, variant }: ReadoutProps & { variant: TextVariant }) {
  const precision = useSetting('precision');
  const frameIndex = useStore(playback, (state) => state.frameIndex);
  const elapsed = getElapsedTime(race, getFramePosition(playback.table, frameIndex).timeTicks);
  return (
    <AppText
      variant={variant}
      color={elapsed.ticks < 0 ? 'textSecondary' : 'textPrimary'}
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      testID="race-clock"
    >
      {formatRaceTime(elapsed, precision)}
    </AppText>
  );
}

function FrameDetails({ playback }: Pick<ReadoutProps, 'playback'>) {
  const { t } = useTranslation();
  const { table } = playback;
  const frameIndex = useStore(playback, (state) => state.frameIndex);
  return (
    <>
      <AppText variant="numberSmall" maxFontSizeMultiplier={1.15} testID="frame-readout">
        {t('common.frame', { frameIndex })}
      </AppText>
      <AppText variant="numberCaption" color="textSecondary" maxFontSizeMultiplier={1.15} testID="video-time">
        {`${formatMilliseconds(getFramePosition(table, frameIndex).timeTicks, table.timescale)} ms`}
      </AppText>
    </>
  );
}

/** `children` follow the frame details. */
export function ReadoutRow({
  isCompact,
  children,
  ...props
}: ReadoutProps & { isCompact: boolean; children: ReactNode }) {
  const precision = useSetting('precision');
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <View style={styles.clock}>
        <RaceClock {...props} variant={isCompact || precision === 'frame' ? 'numberLarge' : 'clock'} />
      </View>
      <View style={styles.details}>
        <FrameDetails playback={props.playback} />
      </View>
      {children}
    </View>
  );
}

export function OverlayReadout(props: ReadoutProps) {
  const precision = useSetting('precision');
  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.overlay, precision === 'hundredth' && styles.overlayRow]}>
        <RaceClock {...props} variant={precision === 'frame' ? 'number' : 'numberLarge'} />
        <View>
          <FrameDetails playback={props.playback} />
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 54,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  compactRow: { height: TOUCH_TARGET_SIZE, alignItems: 'center' },
  clock: { flex: 1 },
  details: { alignItems: 'flex-end', paddingVertical: 7 },
  overlay: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: VIDEO_COLORS.controlBackground,
    pointerEvents: 'none',
  },
  // It wraps before it reaches the middle of the picture, where the line usually is.
  overlayRow: {
    maxWidth: '46%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
});

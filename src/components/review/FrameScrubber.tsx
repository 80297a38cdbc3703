import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { useScrubberGesture } from '@/hooks/review/useScrubberGesture';
import { useViewSize } from '@/hooks/useViewSize';
import type { Marker } from '@/logic/markers';
import { FRAME_SPACING } from '@/logic/ruler';
import type { PlaybackStore } from '@/store/playbackState';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS } from '@/theme/metrics';

import { FrameSlider } from './FrameSlider';
import { RulerMarkers } from './RulerMarkers';

const HEIGHT = 50;
const TICKS_HEIGHT = 15;
const MINOR_TICK_HEIGHT = 8;
const FRAMES_PER_MAJOR_TICK = 10;
const PERIOD_WIDTH = FRAMES_PER_MAJOR_TICK * FRAME_SPACING;

interface FrameScrubberProps {
  playback: PlaybackStore;
  position: SharedValue<number>;
  markers: readonly Marker[];
}

/** A ruler with one tick a frame, which slides beneath a fixed playhead. */
export function FrameScrubber({ playback, position, markers }: FrameScrubberProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { viewSize, onLayout } = useViewSize();
  const lastFrameIndex = useStore(playback, (state) => state.lastFrameIndex);
  const gesture = useScrubberGesture(playback, position, lastFrameIndex);
  const halfWidth = (viewSize?.width ?? 0) / 2;

  return (
    <FrameSlider
      playback={playback}
      stepFrameCount={1}
      aria-label={t('review.frameScrubber')}
      testID="frame-scrubber"
      style={styles.frame}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={styles.ruler}>
          <RulerTicks position={position} halfWidth={halfWidth} lastFrameIndex={lastFrameIndex} />
          <View style={styles.playhead} />
          <RulerMarkers markers={markers} position={position} halfWidth={halfWidth} />
        </View>
      </GestureDetector>
    </FrameSlider>
  );
}

function buildTickPath(width: number, spacing: number, tickHeight: number): string {
  const tickCount = Math.ceil(width / spacing);
  return Array.from(
    { length: tickCount },
    (_, index) => `M${index * spacing} ${TICKS_HEIGHT}v-${tickHeight}`,
  ).join('');
}

interface RulerTicksProps {
  position: SharedValue<number>;
  halfWidth: number;
  lastFrameIndex: number;
}

/**
 * The ticks repeat every ten frames, so one drawing slightly wider than the view serves a clip of any length.
 * Two masks cover the ticks before the first frame and after the last.
 */
function RulerTicks({ position, halfWidth, lastFrameIndex }: RulerTicksProps) {
  const styles = useStyles();
  const { textSecondary } = useColors();
  const leadingWidth = Math.ceil(halfWidth / PERIOD_WIDTH) * PERIOD_WIDTH;
  const width = 2 * leadingWidth + PERIOD_WIDTH;

  const ticksStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -leadingWidth - (position.get() % FRAMES_PER_MAJOR_TICK) * FRAME_SPACING }],
  }));
  const leadingMaskStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -halfWidth - Math.min((position.get() + 0.5) * FRAME_SPACING, halfWidth) }],
  }));
  const trailingMaskStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min((lastFrameIndex - position.get() + 0.5) * FRAME_SPACING, halfWidth) }],
  }));

  return (
    <>
      <Animated.View style={[styles.ticks, { width }, ticksStyle]}>
        <Svg width={width} height={TICKS_HEIGHT}>
          <Path
            d={buildTickPath(width, FRAME_SPACING, MINOR_TICK_HEIGHT)}
            stroke={textSecondary}
            strokeOpacity={0.55}
            strokeWidth={1.5}
          />
          <Path
            d={buildTickPath(width, PERIOD_WIDTH, TICKS_HEIGHT)}
            stroke={textSecondary}
            strokeWidth={1.5}
          />
        </Svg>
      </Animated.View>
      <Animated.View style={[styles.ticks, styles.mask, leadingMaskStyle]} />
      <Animated.View style={[styles.ticks, styles.mask, trailingMaskStyle]} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ruler: { height: HEIGHT, pointerEvents: 'box-only' },
  ticks: { position: 'absolute', left: '50%', bottom: 6, height: TICKS_HEIGHT },
  mask: { width: '50%', backgroundColor: colors.surface },
  playhead: {
    position: 'absolute',
    left: '50%',
    width: 2,
    height: HEIGHT,
    marginLeft: -1,
    backgroundColor: colors.accentText,
  },
}));

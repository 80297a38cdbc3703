import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { useViewSize } from '@/hooks/useViewSize';
import { clampNumber } from '@/logic/clamp';
import type { Marker } from '@/logic/markers';
import type { PlaybackStore } from '@/store/playbackState';
import { applyOpacity } from '@/theme/colors';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { FrameSlider } from './FrameSlider';
import { getMarkerColor } from './markerColor';

const THUMB_WIDTH = 20;
const TICK_WIDTH = 3;
const TRACK_CENTER_Y = 28;
/** A screen reader crosses the clip in this many steps. */
const ACCESSIBILITY_STEP_COUNT = 50;

interface TimelineProps {
  playback: PlaybackStore;
  position: SharedValue<number>;
  markers: readonly Marker[];
}

/** The whole clip, with its markers. A tap or a drag seeks. */
export function Timeline({ playback, position, markers }: TimelineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { viewSize, onLayout } = useViewSize();
  const lastFrameIndex = useStore(playback, (state) => state.lastFrameIndex);
  const replayRange = useStore(playback, (state) => state.replayRange);
  // The worklets capture these functions, never the store.
  const { scrubToFrame, endScrub } = playback;
  const frameWidth = Math.max((viewSize?.width ?? 0) - THUMB_WIDTH, 1) / Math.max(lastFrameIndex, 1);
  const getCenterX = (frameIndex: number) => THUMB_WIDTH / 2 + frameIndex * frameWidth;

  const scrubToTouch = ({ x }: { x: number }) => {
    'worklet';
    const frameIndex = clampNumber(Math.round((x - THUMB_WIDTH / 2) / frameWidth), 0, lastFrameIndex);
    position.set(frameIndex);
    scheduleOnRN(scrubToFrame, frameIndex);
  };
  const gesture = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin(scrubToTouch)
    .onUpdate(scrubToTouch)
    .onFinalize(() => {
      scheduleOnRN(endScrub);
    });
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * frameWidth }] }));

  return (
    <FrameSlider
      playback={playback}
      stepFrameCount={Math.ceil(lastFrameIndex / ACCESSIBILITY_STEP_COUNT)}
      aria-label={t('review.timeline')}
      testID="timeline"
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={styles.timeline}>
          <View style={styles.track} />
          {replayRange && (
            <View
              style={[
                styles.replayRange,
                {
                  left: getCenterX(replayRange.startIndex),
                  width: (replayRange.endIndex - replayRange.startIndex) * frameWidth,
                },
              ]}
            />
          )}
          {markers.map((marker) => {
            const left = getCenterX(marker.frameIndex) - TICK_WIDTH / 2;
            const color = getMarkerColor(marker, colors);
            return marker.kind === 'bookmark' ? (
              <View key={marker.key} style={[styles.flag, { left }]}>
                <Flag size={15} color={color} />
              </View>
            ) : (
              <View key={marker.key} style={[styles.tick, { left, backgroundColor: color }]} />
            );
          })}
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
    </FrameSlider>
  );
}

function centerOnTrack(height: number) {
  return { position: 'absolute', top: TRACK_CENTER_Y - height / 2, height } as const;
}

const useStyles = createThemedStyles((colors) => ({
  timeline: { height: TOUCH_TARGET_SIZE, pointerEvents: 'box-only' },
  track: {
    ...centerOnTrack(8),
    left: 0,
    right: 0,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  replayRange: { ...centerOnTrack(8), borderRadius: RADIUS.pill, backgroundColor: colors.accentFill },
  tick: { ...centerOnTrack(20), width: TICK_WIDTH, borderRadius: RADIUS.pill },
  flag: { position: 'absolute', top: TRACK_CENTER_Y - 19, marginLeft: -1 },
  thumb: {
    ...centerOnTrack(28),
    left: 0,
    width: THUMB_WIDTH,
    borderWidth: 2,
    borderRadius: RADIUS.chip,
    borderColor: colors.textPrimary,
    backgroundColor: applyOpacity(colors.textPrimary, 0.1),
  },
}));

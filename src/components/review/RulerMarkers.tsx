import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { clampNumber } from '@/logic/clamp';
import type { Marker } from '@/logic/markers';
import { FRAME_SPACING, spreadLabels } from '@/logic/ruler';
import { useColors } from '@/theme/ColorSchemeContext';
import { RADIUS } from '@/theme/metrics';

import { getMarkerColor } from './markerColor';

const CHIP_SIZE = 19;
const CHIP_SPACING = CHIP_SIZE + 3;
const TICK_WIDTH = 4;

interface RulerProps {
  position: SharedValue<number>;
  halfWidth: number;
}

/** Each marker has a tick on its exact frame, and a chip that moves aside for its neighbours. */
export function RulerMarkers({ markers, ...rulerProps }: RulerProps & { markers: readonly Marker[] }) {
  const chipOffsets = spreadLabels(
    markers.map(({ frameIndex }) => frameIndex * FRAME_SPACING),
    CHIP_SPACING,
  );
  return markers.map((marker, index) => (
    <RulerMarker key={marker.key} marker={marker} chipOffset={chipOffsets[index] ?? 0} {...rulerProps} />
  ));
}

function RulerMarker({
  marker,
  chipOffset,
  position,
  halfWidth,
}: RulerProps & { marker: Marker; chipOffset: number }) {
  const colors = useColors();
  const { frameIndex } = marker;
  const backgroundColor = getMarkerColor(marker, colors);
  // Clamped just outside the view, a distant marker's style stays the same while the ruler moves.
  const maxDistance = halfWidth + Math.abs(chipOffset) + CHIP_SIZE;
  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampNumber((frameIndex - position.get()) * FRAME_SPACING, -maxDistance, maxDistance) },
    ],
  }));
  const Icon = marker.kind === 'start' ? Timer : Flag;

  return (
    <Animated.View style={[styles.marker, placement]}>
      <View style={[styles.chip, { left: chipOffset, backgroundColor }]}>
        {marker.kind === 'laneMark' ? (
          <AppText variant="numberSmall" color="onAccent" maxFontSizeMultiplier={1} style={styles.laneNumber}>
            {marker.lane}
          </AppText>
        ) : (
          <Icon size={13} strokeWidth={2.5} color={colors.background} />
        )}
      </View>
      <View style={[styles.tick, { backgroundColor }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: 5,
    bottom: 6,
    left: '50%',
    width: CHIP_SIZE,
    marginLeft: -CHIP_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  chip: {
    width: CHIP_SIZE,
    height: CHIP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
  laneNumber: { fontSize: 12, lineHeight: 16 },
  tick: { width: TICK_WIDTH, height: 16, borderRadius: RADIUS.pill },
});

import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/theme/ColorSchemeContext';

const SIZE = 320;
const CENTER = { cx: SIZE + 20, cy: -20 };
const LANE_RADII = [110, 134, 158, 182, 206, 230, 254, 278];

/** The bend of a track, fading out from the top right corner. */
export const TrackBackdrop = memo(function TrackBackdrop() {
  const { accentFill } = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width={SIZE} height={SIZE}>
        <Defs>
          <RadialGradient id={gradientId} {...CENTER} r={SIZE} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={accentFill} stopOpacity={0.2} />
            <Stop offset={1} stopColor={accentFill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={SIZE} height={SIZE} fill={`url(#${gradientId})`} />
        {LANE_RADII.map((radius) => (
          <Circle
            key={radius}
            {...CENTER}
            r={radius}
            fill="none"
            stroke={accentFill}
            strokeOpacity={0.3 * (1 - radius / SIZE)}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});

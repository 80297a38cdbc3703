import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Segment } from '@/logic/frameGeometry';
import { FINISH_LINE_COLORS } from '@/theme/colors';

interface FinishLineOverlayProps {
  /** The line's ends in the parent's coordinates, from `useDerivedValue` and `getLineSegment`. */
  segment: DerivedValue<Segment>;
  widthPx: number;
}

/** Draws the finish line on the UI thread, so that it follows a drag or a zoom without a render. */
export function FinishLineOverlay({ segment, widthPx }: FinishLineOverlayProps) {
  const placement = useAnimatedStyle(() => {
    const { start, end } = segment.get();
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    return {
      height: length,
      transform: [
        { translateX: (start.x + end.x - widthPx) / 2 },
        { translateY: (start.y + end.y - length) / 2 },
        { rotate: `${Math.atan2(start.x - end.x, end.y - start.y)}rad` },
      ],
    };
  });

  return (
    <Animated.View testID="finish-line" style={[styles.band, { width: widthPx }, placement]}>
      <View style={styles.center} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    backgroundColor: FINISH_LINE_COLORS.band,
    outlineColor: FINISH_LINE_COLORS.edge,
    outlineStyle: 'solid',
    outlineWidth: 1,
    pointerEvents: 'none',
  },
  center: { flex: 1, width: 1, backgroundColor: FINISH_LINE_COLORS.center },
});

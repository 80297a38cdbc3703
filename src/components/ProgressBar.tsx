import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS } from '@/theme/metrics';

interface ProgressBarProps {
  /** 0..1. The caller states the same progress in text. */
  fraction: number;
  color: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, color, style }: ProgressBarProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceRaised, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));

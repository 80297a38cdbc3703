import { StyleSheet, View, type ViewProps } from 'react-native';

import { VIDEO_COLORS } from '@/theme/colors';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

/** A dark surface for text over the picture. One line of content makes it a pill. */
export function OverlayPanel({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.panel, style]} />;
}

const styles = StyleSheet.create({
  panel: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: VIDEO_COLORS.controlBackground,
    borderRadius: TOUCH_TARGET_SIZE / 2,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Orientation } from '@/logic/cameraSetup';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

/** In portrait, this keeps a thumb that reaches for Start away from Stop. */
const START_TO_STOP_GAP = 96;

interface ControlLayoutProps {
  orientation: Orientation;
  isRecording: boolean;
  top?: ReactNode;
  bottom?: ReactNode;
  beforeRecordButton?: ReactNode;
  recordButton: ReactNode;
  afterRecordButton?: ReactNode;
}

/** Arranges the controls around the picture. Touches between them reach the line. */
export function ControlLayout({
  orientation,
  isRecording,
  top,
  bottom,
  beforeRecordButton,
  recordButton,
  afterRecordButton,
}: ControlLayoutProps) {
  const insets = useSafeAreaInsets();
  const isPortrait = orientation === 'portrait';
  const padding = {
    paddingTop: insets.top + SPACING.md,
    paddingBottom: insets.bottom + SPACING.lg,
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
  };
  return (
    <View
      style={[
        styles.layout,
        padding,
        isPortrait ? { gap: isRecording ? START_TO_STOP_GAP : SPACING.lg } : styles.row,
      ]}
    >
      <View style={styles.main}>
        <View style={[styles.top, !isPortrait && styles.landscapeTop]}>{top}</View>
        <View style={[styles.bottom, isPortrait && styles.centered]}>{bottom}</View>
      </View>
      <View style={[styles.shutterBar, isPortrait && styles.row]}>
        <View style={styles.shutterSide}>{beforeRecordButton}</View>
        {recordButton}
        <View style={styles.shutterSide}>{afterRecordButton}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  row: { flexDirection: 'row' },
  main: { flex: 1, justifyContent: 'space-between', gap: SPACING.sm, pointerEvents: 'box-none' },
  top: { flexShrink: 1, maxWidth: 420, alignItems: 'flex-start', gap: SPACING.sm, pointerEvents: 'box-none' },
  // Narrow enough to leave a centred line and its handles uncovered.
  landscapeTop: { width: '50%', minWidth: 280 },
  bottom: { alignItems: 'flex-start', pointerEvents: 'box-none' },
  centered: { alignItems: 'center' },
  shutterBar: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xl, pointerEvents: 'box-none' },
  shutterSide: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, pointerEvents: 'box-none' },
});

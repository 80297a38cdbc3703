import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useColors } from '@/theme/ColorSchemeContext';
import { SPACING } from '@/theme/metrics';

import { OverlayPanel } from './OverlayPanel';

export function BusyIndicator({ label, testID }: { label: string; testID: string }) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <OverlayPanel accessible role="alert" testID={testID} style={styles.panel}>
        <ActivityIndicator size="large" color={colors.accentFill} />
        <AppText variant="bodyStrong">{label}</AppText>
      </OverlayPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  panel: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xl,
  },
});

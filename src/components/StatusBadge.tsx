import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RaceStatus } from '@/logic/types';
import { applyOpacity, type ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';

export const STATUS_COLORS: Record<RaceStatus, ColorName> = {
  draft: 'textSecondary',
  recorded: 'info',
  reviewed: 'success',
};

export function StatusBadge({ status }: { status: RaceStatus }) {
  const { t } = useTranslation();
  const colors = useColors();
  const color = STATUS_COLORS[status];
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(colors[color], 0.13) }]}>
      <AppText variant="numberSmall" color={color} style={styles.label} maxFontSizeMultiplier={1.3}>
        {t(`common.status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
  label: { fontSize: 12, lineHeight: 16 },
});

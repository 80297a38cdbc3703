import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Card } from './Card';

interface Total {
  label: string;
  value: number;
  color?: ColorName;
}

export function TotalsCard({ totals }: { totals: readonly Total[] }) {
  return (
    <Card style={styles.card}>
      {totals.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.total}>
          <AppText variant="numberLarge" color={color} maxFontSizeMultiplier={1.3}>
            {value}
          </AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: SPACING.md },
  total: { flex: 1, alignItems: 'center', gap: 2 },
});

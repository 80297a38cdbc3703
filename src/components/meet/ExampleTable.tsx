import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LaneChip } from '@/components/LaneChip';
import { createThemedStyles } from '@/theme/ColorSchemeContext';
import { SPACING } from '@/theme/metrics';

const COLUMNS = ['event', 'heat', 'lane', 'name'] as const;
const EXAMPLE_ROWS = [
  { event: '100m', heat: 1, lane: 3, name: 'Amara Diallo' },
  { event: '100m', heat: 1, lane: 4, name: 'Sofia Reyes' },
  { event: '100m', heat: 2, lane: 5, name: 'Priya Nair' },
];

/** Illustrates the expected columns. The text beside it says the same to screen readers. */
export function ExampleTable() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card aria-hidden>
      <View style={styles.header}>
        {COLUMNS.map((column) => (
          <View key={column} style={[styles.cell, styles[column]]}>
            <AppText variant="captionStrong" color="accentText" numberOfLines={1} maxFontSizeMultiplier={1}>
              {t(`meet.import.columns.${column}`)}
            </AppText>
          </View>
        ))}
      </View>
      {EXAMPLE_ROWS.map((row) => (
        <View key={row.name} style={styles.row}>
          {COLUMNS.map((column) => (
            <View key={column} style={[styles.cell, styles[column]]}>
              {column === 'lane' ? (
                <LaneChip lane={row.lane} />
              ) : (
                <AppText variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1}>
                  {row[column]}
                </AppText>
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', backgroundColor: colors.surfaceRaised },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  cell: { height: 38, justifyContent: 'center', borderColor: colors.border },
  event: { flex: 3, paddingLeft: 14 },
  heat: { flex: 2, alignItems: 'center', borderLeftWidth: 1 },
  lane: { flex: 2, alignItems: 'center', borderLeftWidth: 1 },
  name: { flex: 4, paddingLeft: SPACING.md, borderLeftWidth: 1 },
}));

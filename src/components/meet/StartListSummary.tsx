import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TotalsCard } from '@/components/TotalsCard';
import type { StartList } from '@/logic/startList/types';
import { SPACING } from '@/theme/metrics';

interface StartListSummaryProps {
  startList: StartList;
  skippedCount: number;
}

export function StartListSummary({
  startList: { races, rowErrors, ignoredTexts },
  skippedCount,
}: StartListSummaryProps) {
  const { t } = useTranslation();
  const athleteCount = races.reduce((count, { athletes }) => count + athletes.length, 0);
  const errorColor = rowErrors.length > 0 ? 'danger' : 'success';
  return (
    <View style={styles.summary}>
      <TotalsCard
        totals={[
          { label: t('meet.import.totals.races', { count: races.length }), value: races.length },
          { label: t('meet.import.totals.athletes', { count: athleteCount }), value: athleteCount },
          {
            label: t('meet.import.totals.errors', { count: rowErrors.length }),
            value: rowErrors.length,
            color: errorColor,
          },
        ]}
      />
      {skippedCount > 0 && (
        <AppText variant="caption">{t('meet.import.skipped', { count: skippedCount })}</AppText>
      )}
      {ignoredTexts.length > 0 && (
        <AppText variant="caption" color="textSecondary" numberOfLines={4}>
          {t('meet.import.ignored', { texts: ignoredTexts.join(' · ') })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.sm } });

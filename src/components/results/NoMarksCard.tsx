import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconMedallion } from '@/components/IconMedallion';
import { SPACING } from '@/theme/metrics';

export function NoMarksCard({ onOpenReview }: { onOpenReview(): void }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconMedallion icon={ScanLine} iconSize={22} />
      <AppText variant="heading" role="heading" style={styles.centered}>
        {t('results.noMarks.title')}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.centered}>
        {t('results.noMarks.message')}
      </AppText>
      <Button
        label={t('results.noMarks.action')}
        isCompact
        onPress={onOpenReview}
        style={styles.button}
        testID="mark-finishes"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
  centered: { maxWidth: 320, textAlign: 'center' },
  button: { marginTop: SPACING.xs },
});

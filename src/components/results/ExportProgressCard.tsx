import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import type { ExportProgress } from '@/report/exportActions';
import { useColors } from '@/theme/ColorSchemeContext';
import { SPACING } from '@/theme/metrics';

/** The part of the bar that decoding the frames fills. Printing is the rest. */
const FRAME_IMAGES_FRACTION = 0.9;

/** Undefined for the video steps, which report no progress and cannot be cancelled. */
function getPdfFraction(progress: ExportProgress): number | undefined {
  switch (progress.step) {
    case 'preparingPdf':
      return 0;
    case 'frameImages':
      return (FRAME_IMAGES_FRACTION * progress.completedCount) / progress.totalCount;
    case 'printing':
      return FRAME_IMAGES_FRACTION;
    default:
      return undefined;
  }
}

/** It is not a modal, because iOS cannot present the share sheet while a modal is being dismissed. */
export function ExportProgressCard({ progress, onCancel }: { progress: ExportProgress; onCancel(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const pdfFraction = getPdfFraction(progress);
  const label =
    progress.step === 'frameImages'
      ? t('results.progress.frameImages', {
          imageNumber: progress.completedCount + 1,
          imageCount: progress.totalCount,
        })
      : t(`results.progress.${progress.step}`);

  return (
    <Card style={styles.card} testID="export-progress">
      <ActivityIndicator color={colors.accentText} />
      <View style={styles.status}>
        <AppText variant="captionStrong" aria-live="polite">
          {label}
        </AppText>
        {pdfFraction !== undefined && <ProgressBar fraction={pdfFraction} color="accentFill" />}
      </View>
      {pdfFraction !== undefined && (
        <IconButton
          icon={X}
          label={t('common.cancel')}
          variant="plain"
          color="textSecondary"
          onPress={onCancel}
          testID="cancel-export"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  status: { flex: 1, gap: 6, paddingLeft: SPACING.md, paddingVertical: SPACING.sm },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { LineWidthControl } from '@/components/LineWidthControl';
import { SectionLabel } from '@/components/SectionLabel';
import type { LineAdjustment } from '@/hooks/review/useLineAdjustment';
import { SPACING } from '@/theme/metrics';

interface LineAdjustmentPanelProps {
  widthPx: number;
  lineAdjustment: LineAdjustment;
}

export function LineAdjustmentPanel({ widthPx, lineAdjustment }: LineAdjustmentPanelProps) {
  const { t } = useTranslation();
  const { updateDraft, saveDraft, discardDraft } = lineAdjustment;
  return (
    <View style={styles.panel}>
      <View style={styles.texts}>
        <SectionLabel maxFontSizeMultiplier={1.3}>{t('review.menu.adjustLine')}</SectionLabel>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {t('review.adjustLineHint')}
        </AppText>
      </View>
      <View style={styles.widthControl}>
        <LineWidthControl widthPx={widthPx} onChange={(value) => updateDraft({ widthPx: value })} />
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isCompact
          onPress={discardDraft}
          testID="cancel-line"
          style={styles.button}
        />
        <Button
          label={t('common.save')}
          isCompact
          onPress={() => void saveDraft()}
          testID="save-line"
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  widthControl: { alignItems: 'center' },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});

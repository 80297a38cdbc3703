import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { applyOpacity } from '@/theme/colors';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

export function ChooseFileButton({ isBusy, onPress }: { isBusy: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={t('meet.import.chooseFile')}
      accessibilityHint={t('meet.import.fileTypes')}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.button}
      testID="choose-file"
    >
      <View style={styles.icon}>
        {isBusy ? (
          <ActivityIndicator color={colors.onAccent} />
        ) : (
          <FileSpreadsheet size={22} color={colors.onAccent} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{t('meet.import.chooseFile')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('meet.import.fileTypes')}
        </AppText>
      </View>
      <ChevronRight size={20} color={colors.textSecondary} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    backgroundColor: colors.surface,
    borderColor: applyOpacity(colors.accentText, 0.5),
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  icon: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
    borderRadius: RADIUS.field,
  },
  texts: { flex: 1 },
}));

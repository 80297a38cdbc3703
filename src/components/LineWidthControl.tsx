import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VIDEO_COLORS } from '@/theme/colors';
import { ColorSchemeContext } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { LineWidthSlider } from './LineWidthSlider';

interface LineWidthControlProps {
  widthPx: number;
  onChange(widthPx: number): void;
}

/** A pill that lies on video, dark in both schemes. It takes its parent's width, up to a maximum. */
export function LineWidthControl({ widthPx, onChange }: LineWidthControlProps) {
  const { t } = useTranslation();
  const label = t('camera.line.width');
  return (
    <ColorSchemeContext value="dark">
      <View style={styles.pill}>
        <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
        <LineWidthSlider label={label} widthPx={widthPx} onChange={onChange} style={styles.slider} />
        <AppText variant="numberSmall" maxFontSizeMultiplier={1.3} style={styles.value}>
          {t('common.pixels', { value: widthPx })}
        </AppText>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: '100%',
    maxWidth: 320,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: VIDEO_COLORS.controlBackground,
    borderRadius: RADIUS.pill,
  },
  slider: { flex: 1 },
  value: { minWidth: 40, textAlign: 'right' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { LineWidthSlider } from '@/components/LineWidthSlider';
import { useEditableSetting } from '@/hooks/settings/useEditableSetting';
import { SPACING } from '@/theme/metrics';

import { FinishLineSample } from './FinishLineSample';
import { SettingRow, SettingsSection } from './SettingsSection';

export function FinishLineSection() {
  const { t } = useTranslation();
  const [widthPx, changeWidthPx] = useEditableSetting('defaultLineWidth');
  return (
    <SettingsSection title={t('common.finishLine')}>
      <FinishLineSample widthPx={widthPx} />
      <SettingRow label={t('settings.defaultWidth')}>
        <AppText variant="numberSmall" color="accentText">
          {t('common.pixels', { value: widthPx })}
        </AppText>
      </SettingRow>
      {/* Every step is saved, because a screen reader's adjustment has no end event. */}
      <LineWidthSlider
        label={t('settings.defaultWidth')}
        widthPx={widthPx}
        onChange={changeWidthPx}
        style={styles.slider}
      />
    </SettingsSection>
  );
}

// The slider's touch target is much taller than its track.
const styles = StyleSheet.create({ slider: { marginVertical: -SPACING.md } });

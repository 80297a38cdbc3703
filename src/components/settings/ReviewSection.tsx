import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stepper } from '@/components/Stepper';
import { useEditableSetting } from '@/hooks/settings/useEditableSetting';
import { PRECISIONS, REPLAY_SECONDS_RANGE } from '@/logic/constants';

import { SettingRow, SettingsSection } from './SettingsSection';

export function ReviewSection() {
  const { t } = useTranslation();
  const [replaySeconds, changeReplaySeconds] = useEditableSetting('replaySeconds');
  const [precision, changePrecision] = useEditableSetting('precision');
  return (
    <SettingsSection title={t('settings.review')}>
      <SettingRow label={t('settings.replayDuration')}>
        <Stepper
          label={t('settings.replayDuration')}
          value={replaySeconds}
          range={REPLAY_SECONDS_RANGE}
          onChange={changeReplaySeconds}
        >
          <AppText variant="number" aria-live="polite" maxFontSizeMultiplier={1.15} style={styles.seconds}>
            {t('settings.seconds', { value: replaySeconds })}
          </AppText>
        </Stepper>
      </SettingRow>
      <SettingRow
        label={t('settings.precision.label')}
        description={t(`settings.precision.${precision}.description`)}
      />
      <SegmentedControl
        label={t('settings.precision.label')}
        segments={PRECISIONS.map((value) => ({
          value,
          label: t(`settings.precision.${value}.label`),
          testID: `precision-${value}`,
        }))}
        value={precision}
        onChange={changePrecision}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ seconds: { minWidth: 44, textAlign: 'center' } });

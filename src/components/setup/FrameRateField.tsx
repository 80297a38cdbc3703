import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSupportedFrameRates } from '@/hooks/setup/useSupportedFrameRates';
import { FRAME_RATES } from '@/logic/constants';
import { formatMilliseconds } from '@/logic/raceTime';
import type { FrameRate } from '@/logic/types';
import { SPACING } from '@/theme/metrics';

/** From this rate, each frame's exposure is too short for dim light. */
const MIN_DAYLIGHT_FPS = 120;

interface FrameRateFieldProps {
  requestedFps: FrameRate;
  /** The measured rate of the race's video, if it has one. */
  recordedFps?: number;
  onChange(fps: FrameRate): void;
}

export function FrameRateField({ requestedFps, recordedFps, onChange }: FrameRateFieldProps) {
  const { t } = useTranslation();
  const supportedRates = useSupportedFrameRates();
  const maxFps = Math.max(...supportedRates);
  const segments = FRAME_RATES.map((fps) => ({
    value: fps,
    label: String(fps),
    isDisabled: fps !== requestedFps && !supportedRates.includes(fps),
    testID: `fps-${fps}`,
  }));

  const hints: string[] = [];
  if (recordedFps !== undefined) hints.push(t('setup.recordedRate', { fps: recordedFps }));
  else if (supportedRates.includes(requestedFps)) {
    hints.push(t('setup.frameInterval', { intervalMs: formatMilliseconds(1, requestedFps) }));
    if (requestedFps >= MIN_DAYLIGHT_FPS) hints.push(t('setup.needsDaylight'));
  }
  if (FRAME_RATES.some((fps) => fps > maxFps)) hints.push(t('setup.maxRate', { fps: maxFps }));

  return (
    <View style={styles.field}>
      <SectionLabel>{t('setup.frameRate')}</SectionLabel>
      <SegmentedControl
        label={t('setup.frameRate')}
        segments={segments}
        value={requestedFps}
        onChange={onChange}
      />
      <AppText variant="caption" color="textSecondary">
        {hints.join(' ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });

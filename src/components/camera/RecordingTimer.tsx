import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useRecordedDurationMs } from '@/hooks/camera/useRecordedDurationMs';
import { formatStopwatchTime } from '@/logic/stopwatch';
import type { Recording } from '@/services/camera';
import { VIDEO_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { OverlayPanel } from './OverlayPanel';

export function RecordingTimer({ recorder }: { recorder: Recording | undefined }) {
  const { t } = useTranslation();
  const time = formatStopwatchTime(useRecordedDurationMs(recorder));
  return (
    <OverlayPanel
      accessible
      role="timer"
      aria-label={t('camera.recordingTime', { time })}
      testID="recording-timer"
      style={styles.panel}
    >
      <View style={styles.dot} />
      <AppText variant="numberLarge" maxFontSizeMultiplier={1.3}>
        {time}
      </AppText>
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: 18 },
  dot: { width: 12, height: 12, backgroundColor: VIDEO_COLORS.record, borderRadius: RADIUS.pill },
});

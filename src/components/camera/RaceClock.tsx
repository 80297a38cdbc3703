import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useRecordedDurationMs } from '@/hooks/camera/useRecordedDurationMs';
import { formatStopwatchTime } from '@/logic/stopwatch';
import type { Recording } from '@/services/camera';
import { PALETTES } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { OverlayPanel } from './OverlayPanel';

interface RaceClockProps {
  recorder: Recording | undefined;
  startOffsetMs: number;
}

/** The running time since Start was tapped. */
export function RaceClock({ recorder, startOffsetMs }: RaceClockProps) {
  const { t } = useTranslation();
  const durationMs = useRecordedDurationMs(recorder);
  return (
    <OverlayPanel accessible role="timer" testID="race-clock" style={styles.panel}>
      <View style={styles.label}>
        <Check size={16} color={PALETTES.dark.success} />
        <AppText variant="captionStrong" color="success" maxFontSizeMultiplier={1.3}>
          {t('camera.start.done')}
        </AppText>
      </View>
      <AppText variant="clock" maxFontSizeMultiplier={1}>
        {formatStopwatchTime(Math.max(durationMs - startOffsetMs, 0))}
      </AppText>
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 18, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useRecordedDurationMs } from '@/hooks/useRecordedDurationMs';
import { formatStopwatchTime } from '@/logic/stopwatch';
import type { Recording } from '@/services/camera';
import { PALETTES } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { FONT_FAMILIES } from '@/theme/typography';

import { OverlayPanel } from './OverlayPanel';

interface RaceStartControlProps {
  recorder: Recording | undefined;
  startOffsetMs: number | undefined;
  /** Can be called twice for one tap. */
  onStart(): void;
}

/** The Start button, and the running race time once it has been tapped. */
export function RaceStartControl({ recorder, startOffsetMs, onStart }: RaceStartControlProps) {
  const { t } = useTranslation();
  const durationMs = useRecordedDurationMs(recorder);

  if (startOffsetMs !== undefined) {
    return (
      <OverlayPanel accessible role="timer" testID="race-clock" style={styles.clock}>
        <View style={styles.clockLabel}>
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
  return (
    <Touchable
      aria-label={t('camera.start.label')}
      accessibilityHint={t('camera.start.hint')}
      disabled={durationMs <= 0}
      // The release comes about 100 ms after the touch. A screen reader or a keyboard sends only `onPress`.
      onPressIn={onStart}
      onPress={onStart}
      testID="start-race"
      style={styles.button}
    >
      <Timer size={28} color={PALETTES.dark.onAccent} />
      <AppText color="onAccent" maxFontSizeMultiplier={1.15} style={styles.label}>
        {t('camera.start.label')}
      </AppText>
      <AppText variant="small" color="onAccent" maxFontSizeMultiplier={1.3}>
        {t('camera.start.hint')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 240,
    minHeight: 132,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.lg,
    backgroundColor: PALETTES.dark.accentFill,
    borderRadius: 28,
    boxShadow: '0 8px 24px #00000066',
  },
  label: { fontFamily: FONT_FAMILIES.textStrong, fontSize: 28, lineHeight: 36 },
  clock: { paddingHorizontal: 20, paddingVertical: SPACING.md },
  clockLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

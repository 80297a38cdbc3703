import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useRecordedDurationMs } from '@/hooks/camera/useRecordedDurationMs';
import type { Recording } from '@/services/camera';
import { PALETTES } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

interface StartButtonProps {
  recorder: Recording | undefined;
  /** Can be called twice for one tap. */
  onStart(): void;
}

/** Disabled until the recorder has written its first frames. */
export function StartButton({ recorder, onStart }: StartButtonProps) {
  const { t } = useTranslation();
  const durationMs = useRecordedDurationMs(recorder);
  return (
    <Touchable
      aria-label={t('camera.start.label')}
      accessibilityHint={t('camera.start.hint')}
      disabled={durationMs <= 0}
      // The release comes about 100 ms after the touch. A screen reader can send `onPress` alone.
      onPressIn={onStart}
      onPress={onStart}
      testID="start-race"
      style={styles.button}
    >
      <Timer size={28} color={PALETTES.dark.onAccent} />
      <AppText variant="bodyStrong" color="onAccent" maxFontSizeMultiplier={1.15} style={styles.label}>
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
  label: { fontSize: 28, lineHeight: 36 },
});

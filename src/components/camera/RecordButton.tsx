import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { BACKDROP_COLOR, VIDEO_COLORS } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

interface RecordButtonProps {
  isRecording: boolean;
  disabled: boolean;
  onPress(): void;
}

export function RecordButton({ isRecording, disabled, onPress }: RecordButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(isRecording ? 'camera.stop' : 'camera.record')}
      disabled={disabled}
      onPress={onPress}
      testID="toggle-recording"
      style={styles.ring}
    >
      <View style={isRecording ? styles.stopSymbol : styles.recordSymbol} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: BACKDROP_COLOR,
    borderColor: VIDEO_COLORS.recordRing,
    borderWidth: 4,
    borderRadius: RADIUS.pill,
  },
  recordSymbol: { width: 62, height: 62, backgroundColor: VIDEO_COLORS.record, borderRadius: RADIUS.pill },
  stopSymbol: { width: 30, height: 30, backgroundColor: VIDEO_COLORS.record, borderRadius: RADIUS.chip },
});

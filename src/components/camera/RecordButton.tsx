import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import type { RecordingState } from '@/store/recordingStore';
import { BACKDROP_COLOR, VIDEO_COLORS } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

/** The second tap of a double tap on Record must not stop the recording. */
const STOP_DELAY_MS = 500;

interface RecordButtonProps {
  phase: RecordingState['phase'];
  canRecord: boolean;
  onPress(): void;
}

/** A timer, not the recorder's duration, so that a recorder that delivers no frame can still be stopped. */
function useCanStop(isRecorderRunning: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isRecorderRunning) return;
    const timeoutId = setTimeout(() => setHasDelayElapsed(true), STOP_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setHasDelayElapsed(false);
    };
  }, [isRecorderRunning]);
  return isRecorderRunning && hasDelayElapsed;
}

export function RecordButton({ phase, canRecord, onPress }: RecordButtonProps) {
  const { t } = useTranslation();
  const canStop = useCanStop(phase === 'recording');
  const isRecording = phase !== 'idle';
  return (
    <Touchable
      aria-label={t(isRecording ? 'camera.stop' : 'camera.record')}
      disabled={isRecording ? !canStop : !canRecord}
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

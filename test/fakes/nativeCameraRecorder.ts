import { Platform } from 'react-native';
import type { RecorderSettings, RecordingFinishedReason } from 'react-native-vision-camera';

export type NativeRecorder = ReturnType<typeof createNativeRecorder>;

/**
 * Behaves as HybridVideoRecorder.swift or HybridVideoRecorder.kt of react-native-vision-camera 5.2.3, by
 * `Platform.OS`. The `emit` functions stand for the events of AVFoundation and CameraX.
 */
export function createNativeRecorder(settings: RecorderSettings) {
  const isIos = Platform.OS === 'ios';
  let isRecording = false;
  let hasStarted = false;
  let callbacks:
    | {
        resolveStart(): void;
        rejectStart(error: Error): void;
        onFinished(filePath: string, reason: RecordingFinishedReason): void;
        onError(error: Error): void;
      }
    | undefined;

  const recorder = {
    settings,
    /** On iOS it is the `seconds` of an invalid CMTime until the first frame. */
    recordedDuration: isIos ? NaN : 0,
    startRecording: (
      onFinished: (path: string, reason: RecordingFinishedReason) => void,
      onError: (error: Error) => void,
    ) =>
      new Promise<void>((resolveStart, rejectStart) => {
        isRecording = true;
        callbacks = { resolveStart, rejectStart, onFinished, onError };
      }),
    async stopRecording() {
      if (!isIos && !isRecording) throw new Error('Not currently recording!');
      if (!isIos) recorder.recordedDuration = 0;
      isRecording = false;
    },
    emitStarted() {
      hasStarted = true;
      callbacks?.resolveStart();
    },
    emitFinished(reason: RecordingFinishedReason) {
      isRecording = false;
      callbacks?.onFinished(settings.filePath ?? '', reason);
    },
    emitError() {
      isRecording = false;
      if (hasStarted) callbacks?.onError(new Error('Recording failed'));
      else callbacks?.rejectStart(new Error('Recording failed to start'));
    },
    /** Android maps ERROR_SOURCE_INACTIVE to an ordinary stop. */
    emitInterruption: (): void => (isIos ? recorder.emitError() : recorder.emitFinished('stopped')),
  };
  return recorder;
}

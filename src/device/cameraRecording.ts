import type { CameraVideoOutput } from 'react-native-vision-camera';

import type { Recording, RecordingOptions } from '@/services/camera';

function convertFileUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export async function startCameraRecording(
  videoOutput: CameraVideoOutput,
  { fileUri, maxSizeBytes, onEnd }: RecordingOptions,
): Promise<Recording> {
  const recorder = await videoOutput.createRecorder({
    filePath: convertFileUriToPath(fileUri),
    maxFileSize: maxSizeBytes,
  });
  await recorder.startRecording(
    (_filePath, reason) => onEnd(reason === 'max-file-size-reached' ? 'sizeLimit' : 'finished'),
    () => onEnd('error'),
  );
  return {
    getDurationMs() {
      // iOS reports NaN until the first frame has been written.
      const durationSeconds = recorder.recordedDuration;
      return Number.isFinite(durationSeconds) ? durationSeconds * 1000 : 0;
    },
    stop: () => recorder.stopRecording(),
  };
}

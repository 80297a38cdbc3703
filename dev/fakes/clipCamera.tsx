import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Size } from '@/logic/frameGeometry';
import { estimateRecordingMinutes } from '@/logic/recordingStorage';
import type { FrameRate } from '@/logic/types';
import type {
  CameraPreviewProps,
  CameraService,
  Recording,
  RecordingEnd,
  RecordingOptions,
} from '@/services/camera';
import { VIDEO_COLORS } from '@/theme/colors';

const CALL_DELAY_MS = 2000;
/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export interface Clip {
  uri: string;
  frameSize: Size;
  /** Makes the whole clip the content of `fileUri`. */
  copyTo(fileUri: string): Promise<void>;
}

interface ClipCameraOptions {
  loadClip(fps: FrameRate): Promise<Clip>;
  /**
   * `cameraStart` (an error), `cameraHang` (never ready), `cameraBusy` (interrupted), `recorderStart`,
   * `recorderStop` (never finishes), `recorderFile` (writes nothing), `call` (an error 2 s into a recording).
   */
  failures: ReadonlySet<string>;
}

/** The clip plays from its first frame, so a tap on Start at its gun stores the gun's time. */
async function recordClip(
  clip: Clip,
  { player, fps, failures }: { player: VideoPlayer; fps: FrameRate; failures: ReadonlySet<string> },
  { fileUri, maxSizeBytes = Infinity, onEnd }: RecordingOptions,
): Promise<Recording> {
  if (failures.has('recorderStart')) throw new Error('Injected failure: recorderStart');
  // Written first, as a recorder does, so that a reload in mid-recording leaves a file to recover.
  if (!failures.has('recorderFile')) await clip.copyTo(fileUri);
  player.replay();
  player.play();
  const startTimeMs = performance.now();

  function endRecording(end: RecordingEnd): void {
    clearTimeout(timeoutId);
    onEnd(end);
  }
  const maxDurationMs = Math.min(estimateRecordingMinutes(maxSizeBytes, fps) * 60_000, MAX_TIMEOUT_MS);
  const timeoutId = failures.has('call')
    ? setTimeout(() => endRecording('error'), CALL_DELAY_MS)
    : setTimeout(() => endRecording('sizeLimit'), maxDurationMs);

  return {
    getDurationMs: () => performance.now() - startTimeMs,
    async stop() {
      if (!failures.has('recorderStop')) endRecording('finished');
    },
  };
}

/** A camera preview that shows a clip, and records the whole clip however long the recording runs. */
export function createClipPreview({ loadClip, failures }: ClipCameraOptions): CameraService['Preview'] {
  function ClipView({ clip, fps, zoom, onStatusChange }: CameraPreviewProps & { clip: Clip }) {
    const player = useVideoPlayer(clip.uri, (createdPlayer) => {
      createdPlayer.muted = true;
    });

    useEffect(() => {
      if (failures.has('cameraStart')) return onStatusChange({ kind: 'failed' });
      if (failures.has('cameraBusy')) return onStatusChange({ kind: 'interrupted' });
      onStatusChange({
        kind: 'ready',
        session: {
          fps,
          frameSize: clip.frameSize,
          maxZoom: 5,
          focusAt: async () => undefined,
          startRecording: (options) => recordClip(clip, { player, fps, failures }, options),
        },
      });
    }, [clip, fps, player, onStatusChange]);

    return (
      <View style={styles.preview} testID="camera-preview">
        <VideoView
          player={player}
          contentFit="cover"
          nativeControls={false}
          playsInline
          surfaceType="textureView"
          style={styles.video}
        />
        {/* Scaling the picture would misplace the line, because the recorded clip cannot be zoomed. */}
        {zoom > 1 && (
          <AppText variant="small" style={styles.zoomNote}>
            A real camera would zoom to {zoom}×
          </AppText>
        )}
      </View>
    );
  }

  return function ClipPreview(props: CameraPreviewProps) {
    const { fps, onStatusChange } = props;
    const [clip, setClip] = useState<Clip>();
    useEffect(() => {
      if (!failures.has('cameraHang')) loadClip(fps).then(setClip, () => onStatusChange({ kind: 'failed' }));
    }, [fps, onStatusChange]);
    return clip && <ClipView {...props} clip={clip} />;
  };
}

const styles = StyleSheet.create({
  preview: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  video: { position: 'absolute', width: '100%', height: '100%' },
  zoomNote: { padding: 6, backgroundColor: VIDEO_COLORS.controlBackground },
});

import { useEffect } from 'react';

import type { Point, Size } from '@/logic/frameGeometry';
import type { FrameRate, FrameTable } from '@/logic/types';
import type {
  CameraPermission,
  CameraPreviewProps,
  CameraService,
  CameraSession,
  CameraStatus,
  PermissionStatus,
  RecordingEnd,
  RecordingOptions,
} from '@/services/camera';

import { buildFrameTable } from '../builders';

import type { InMemoryVideoFiles } from './inMemoryVideoFiles';

export interface FakeCamera extends CameraService {
  supportedRates: FrameRate[];
  permissions: Record<CameraPermission, PermissionStatus>;
  /** The status after the user has answered a prompt. */
  promptAnswers: Record<CameraPermission, PermissionStatus>;
  promptedPermissions: CameraPermission[];
  frameSize: Size;
  /** Of the mounted preview. */
  previewProps: CameraPreviewProps | undefined;
  focusPoints: Point[];
  /** The content of the next closed file. Undefined gives a file without frames. */
  recordedTable: FrameTable | undefined;
  recordedDurationMs: number;
  /** Every recording that was started. */
  recordings: RecordingOptions[];
  stopCount: number;
  /** Recording begins when this resolves, and fails when it rejects. */
  waitForRecorder(): Promise<void>;
  /** When false, only `endRecording` closes the file. */
  shouldEndOnStop: boolean;
  /** Closes the file of the last recording, and reports `end`. */
  endRecording(end: RecordingEnd): void;
  createSession(fps?: number): CameraSession;
  emitStatus(status: CameraStatus): void;
}

/** As on Android, a file has no readable frame until the recorder has closed it. */
export function createFakeCamera(videoFiles: InMemoryVideoFiles): FakeCamera {
  function writeFile({ fileUri }: RecordingOptions, frameTable: FrameTable | undefined): void {
    videoFiles.files.set(fileUri.replace(videoFiles.directoryUri, ''), { sizeBytes: 10e6, frameTable });
  }

  function setPreviewProps(props: CameraPreviewProps | undefined): void {
    camera.previewProps = props;
  }

  function FakePreview(props: CameraPreviewProps) {
    const { fps, onStatusChange } = props;
    useEffect(() => {
      setPreviewProps(props);
      return () => setPreviewProps(undefined);
    }, [props]);
    useEffect(
      () => onStatusChange({ kind: 'ready', session: camera.createSession(fps) }),
      [fps, onStatusChange],
    );
    return null;
  }

  const camera: FakeCamera = {
    supportedRates: [30, 60, 120, 240],
    permissions: { camera: 'granted', microphone: 'granted' },
    promptAnswers: { camera: 'granted', microphone: 'granted' },
    promptedPermissions: [],
    frameSize: { width: 1280, height: 720 },
    previewProps: undefined,
    focusPoints: [],
    recordedTable: buildFrameTable(),
    recordedDurationMs: 0,
    recordings: [],
    stopCount: 0,
    waitForRecorder: async () => undefined,
    shouldEndOnStop: true,
    videoFileExtension: 'mp4',
    Preview: FakePreview,
    getSupportedFrameRates: async () => camera.supportedRates,
    getPermissionStatus: (permission) => camera.permissions[permission],
    async requestPermission(permission) {
      camera.promptedPermissions.push(permission);
      camera.permissions[permission] = camera.promptAnswers[permission];
    },
    emitStatus: (status) => camera.previewProps?.onStatusChange(status),
    endRecording(end) {
      const options = camera.recordings.at(-1);
      if (!options) throw new Error('endRecording was called before any recording');
      writeFile(options, camera.recordedTable);
      options.onEnd(end);
    },
    createSession: (fps = 60) => ({
      fps,
      frameSize: camera.frameSize,
      maxZoom: 4,
      async focusAt(point) {
        camera.focusPoints.push(point);
      },
      async startRecording(options) {
        camera.recordings.push(options);
        await camera.waitForRecorder();
        writeFile(options, undefined);
        return {
          getDurationMs: () => camera.recordedDurationMs,
          async stop() {
            camera.stopCount += 1;
            if (camera.shouldEndOnStop) void Promise.resolve().then(() => camera.endRecording('finished'));
          },
        };
      },
    }),
  };
  return camera;
}

import type { ComponentType } from 'react';

import type { Point, Size } from '@/logic/frameGeometry';
import type { FrameRate } from '@/logic/types';

export type CameraPermission = 'camera' | 'microphone';

/** `requestable` means that the system would show its prompt. Android allows a second prompt after a refusal. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

/** `finished` does not imply a call to `stop`: Android reports an interruption that way too. */
export type RecordingEnd = 'finished' | 'sizeLimit' | 'error';

export interface RecordingOptions {
  /** From `VideoFiles.resolveUri`. */
  fileUri: string;
  /** Positive. Undefined means no limit. */
  maxSizeBytes: number | undefined;
  /** Called at most once, when the recorder has closed the file. After an error the file may still have frames. */
  onEnd(end: RecordingEnd): void;
}

export interface Recording {
  /** The time on the file's own timeline. It is 0 before the first frame, and on Android after `stop`. */
  getDurationMs(): number;
  /** Resolves before the file is closed. It may reject when the recording has already ended. */
  stop(): Promise<void>;
}

export interface CameraSession {
  /** The rate that the camera selected, which can be lower than the requested one. */
  fps: number;
  /** The upright size of the video that a recording would have now. */
  frameSize: Size;
  maxZoom: number;
  /** Locks focus and exposure on `point`, in the coordinates of `Preview`. */
  focusAt(point: Point): Promise<void>;
  /** Resolves once recording has begun. It stays pending if `onEnd` is called first. */
  startRecording(options: RecordingOptions): Promise<Recording>;
}

export type CameraStatus =
  | { kind: 'starting' }
  | { kind: 'ready'; session: CameraSession }
  /** A call or another app holds the camera or the microphone. The session resumes by itself. */
  | { kind: 'interrupted' }
  /** Remount `Preview` to try again. */
  | { kind: 'failed' };

export interface CameraPreviewProps {
  /** One of `getSupportedFrameRates`. */
  fps: FrameRate;
  /** Requires the microphone permission. */
  isAudioEnabled: boolean;
  /** 1 or more. It is limited to `maxZoom`. */
  zoom: number;
  /** Must keep its identity between renders. */
  onStatusChange(status: CameraStatus): void;
}

export interface CameraService {
  /** The rates that the back camera can record, ascending. Empty when there is no camera. Needs no permission. */
  getSupportedFrameRates(): Promise<FrameRate[]>;
  getPermissionStatus(permission: CameraPermission): PermissionStatus;
  /** Resolves when the user has answered. */
  requestPermission(permission: CameraPermission): Promise<void>;
  /** Of the recorder's container format, without the dot. */
  videoFileExtension: string;
  /**
   * Runs the back camera while mounted, and covers its parent with the picture. It shows exactly what is
   * recorded only when the parent has the aspect ratio of `frameSize`.
   */
  Preview: ComponentType<CameraPreviewProps>;
}

import { memo, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState, Dimensions, Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  type CameraVideoOutput,
  CommonResolutions,
  type FocusOptions,
  useVideoOutput,
} from 'react-native-vision-camera';

import type { Size } from '@/logic/frameGeometry';
import type { CameraPreviewProps } from '@/services/camera';

import { startCameraRecording } from './cameraRecording';

/** A runner passing close to the lens must not pull focus or exposure away from the line. */
const LOCKED_FOCUS: FocusOptions = { adaptiveness: 'locked', autoResetAfter: null };

const TARGET_RESOLUTION = CommonResolutions.FHD_16_9;

type RunState = 'stopped' | 'running' | 'failed';

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The screen, not the window: in split view a window can be tall while the interface is landscape. */
function isScreenLandscape(): boolean {
  const { width, height } = Dimensions.get('screen');
  return width > height;
}

/** The library reports a resolution in the sensor's orientation. */
function getUprightSize({ width, height }: Size, isLandscape: boolean): Size {
  return width > height === isLandscape ? { width, height } : { width: height, height: width };
}

/**
 * iOS can report no resolution, or 0×0, after the session has started, and sends no event when it has one. Its
 * format has the target's aspect ratio, which is all that positions the finish line.
 */
function getVideoResolution({ currentResolution }: CameraVideoOutput): Size {
  return currentResolution && currentResolution.width > 0 ? currentResolution : TARGET_RESOLUTION;
}

// Memoised, because each render of `Camera` writes the orientation to the native output, even during a recording.
const SessionPreview = memo(function SessionPreview({
  fps,
  isAudioEnabled,
  zoom,
  onStatusChange,
}: CameraPreviewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const videoOutput = useVideoOutput({
    targetResolution: TARGET_RESOLUTION,
    enableAudio: isAudioEnabled,
  });
  const isLandscape = useSyncExternalStore(subscribeToDimensions, isScreenLandscape);
  const [configuredOutput, setConfiguredOutput] = useState<CameraVideoOutput>();
  const [selectedFps, setSelectedFps] = useState<number>();
  const [runState, setRunState] = useState<RunState>('stopped');
  const [isInterrupted, setIsInterrupted] = useState(false);
  // A change of `isAudioEnabled` creates a new output, which cannot record until the session has attached it.
  const isReady = runState === 'running' && !isInterrupted && configuredOutput === videoOutput;

  useEffect(() => {
    const camera = cameraRef.current;
    if (!isReady || !camera?.controller) {
      if (runState === 'failed') onStatusChange({ kind: 'failed' });
      else onStatusChange({ kind: isInterrupted ? 'interrupted' : 'starting' });
      return;
    }
    onStatusChange({
      kind: 'ready',
      session: {
        fps: selectedFps ?? fps,
        frameSize: getUprightSize(getVideoResolution(videoOutput), isLandscape),
        maxZoom: camera.controller.maxZoom,
        focusAt: (point) => camera.focusTo(point, LOCKED_FOCUS),
        startRecording: (options) => startCameraRecording(videoOutput, options),
      },
    });
  }, [isReady, runState, isInterrupted, videoOutput, selectedFps, fps, isLandscape, onStatusChange]);

  // Not the `zoom` prop: the library applies that before the camera is open, and Android rejects such a call, or
  // one that a later call supersedes, into `onError`. Android also resets the zoom whenever the camera closes.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isReady && controller)
      void Promise.allSettled([controller.setZoom(Math.min(zoom, controller.maxZoom))]);
  }, [isReady, zoom]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive
      outputs={[videoOutput]}
      // In order of priority. Stabilisation would move the picture under the finish line.
      constraints={[{ fps }, { videoStabilizationMode: 'off' }, { previewStabilizationMode: 'off' }]}
      orientationSource="interface"
      resizeMode="cover"
      // The default SurfaceView on Android is not clipped by its parent.
      implementationMode="compatible"
      allowHapticsAndSystemSoundsPlayback
      onSessionConfigSelected={(config) => setSelectedFps(config.selectedFPS)}
      onConfigured={() => setConfiguredOutput(videoOutput)}
      onStarted={() => {
        setRunState('running');
        setIsInterrupted(false);
      }}
      onStopped={() => setRunState((state) => (state === 'failed' ? state : 'stopped'))}
      onError={() => setRunState('failed')}
      onInterruptionStarted={() => setIsInterrupted(true)}
      onInterruptionEnded={() => setIsInterrupted(false)}
    />
  );
});

/**
 * On iOS the library reads the interface orientation only while the app is active. After a mount behind a
 * permission prompt, or a rotation in the background, the preview and the video would be sideways. The key changes
 * when the app is active again. No recording runs then, because backgrounding stops it.
 */
function useSessionKey(): number {
  const [sessionKey, setSessionKey] = useState(0);
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    let isOrientationStale = AppState.currentState !== 'active';
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') isOrientationStale = true;
      if (appState !== 'active' || !isOrientationStale) return;
      isOrientationStale = false;
      setSessionKey((key) => key + 1);
    });
    return () => subscription.remove();
  }, []);
  return sessionKey;
}

export function DeviceCameraPreview(props: CameraPreviewProps) {
  return <SessionPreview key={useSessionKey()} {...props} />;
}

import { StatusBar } from 'expo-status-bar';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { LineWidthControl } from '@/components/LineWidthControl';
import type { FramingControls } from '@/hooks/camera/useFraming';
import { useFreeBytes } from '@/hooks/camera/useFreeBytes';
import { useViewSize } from '@/hooks/useViewSize';
import { getOrientation } from '@/logic/cameraSetup';
import { fitFrameInView, type Size } from '@/logic/frameGeometry';
import { getStorageLevel } from '@/logic/recordingStorage';
import type { FrameRate, RaceRecord } from '@/logic/types';
import type { CameraStatus } from '@/services/camera';
import { useServices } from '@/services/ServicesContext';
import type { RecordingState, RecordingStore } from '@/store/recordingStore';
import { VIDEO_COLORS } from '@/theme/colors';
import { ColorSchemeContext } from '@/theme/ColorSchemeContext';

import { BusyIndicator } from './BusyIndicator';
import { CameraHeader } from './CameraHeader';
import { CameraNotices } from './CameraNotices';
import { ControlLayout } from './ControlLayout';
import { FramingLayer, LockedLine } from './FramingLayer';
import { RaceClock } from './RaceClock';
import { RecordButton } from './RecordButton';
import { RecordingTimer } from './RecordingTimer';
import { StartButton } from './StartButton';
import { ZoomButton } from './ZoomButton';

interface ViewfinderProps {
  race: RaceRecord;
  fps: FrameRate;
  hasAudio: boolean;
  recording: RecordingState;
  recordingStore: RecordingStore;
  framing: FramingControls;
  onToggleAudio(): void;
  onCameraFailure(): void;
  onClose(): void;
}

/** `frameSize` outlives its session, so that the line does not move while the camera is reconfigured. */
function useCameraStatus() {
  const [state, setState] = useState<{ status: CameraStatus; frameSize?: Size }>({
    status: { kind: 'starting' },
  });
  const setStatus = useCallback((status: CameraStatus) => {
    setState(({ frameSize }) => ({
      status,
      frameSize: status.kind === 'ready' ? status.session.frameSize : frameSize,
    }));
  }, []);
  return { ...state, setStatus };
}

/** The live picture with the finish line, and the controls over it. */
export function Viewfinder({
  race,
  fps,
  hasAudio,
  recording,
  recordingStore,
  framing,
  onToggleAudio,
  onCameraFailure,
  onClose,
}: ViewfinderProps) {
  const { t } = useTranslation();
  const { camera, system } = useServices();
  const { status, frameSize, setStatus } = useCameraStatus();
  const freeBytes = useFreeBytes();
  const windowSize = useWindowDimensions();
  const { viewSize = { width: windowSize.width, height: windowSize.height }, onLayout } = useViewSize();

  const frameRect = fitFrameInView(frameSize ?? viewSize, viewSize, 'cover');
  const orientation = getOrientation(viewSize);
  const viewport = { frameRect, viewSize };
  const session = status.kind === 'ready' ? status.session : undefined;
  const isIdle = recording.phase === 'idle';
  const isSaving = ['stopping', 'saving', 'saved'].includes(recording.phase);
  const isStorageFull = freeBytes !== null && getStorageLevel(freeBytes) === 'full';
  const zoom = Math.min(framing.zoom, session?.maxZoom ?? Infinity);
  const finishLine = 'pending' in recording ? recording.pending.finishLine : framing.getFinishLine(viewport);

  // The preview must stay mounted until the recorder has closed its file.
  useEffect(() => {
    if (status.kind === 'failed' && isIdle) onCameraFailure();
  }, [status.kind, isIdle, onCameraFailure]);

  function toggleRecording() {
    system.playHaptic('firm');
    if (!isIdle) recordingStore.stopRecording('user');
    else if (session) void recordingStore.startRecording(session, { finishLine, zoom });
  }

  function markRaceStart() {
    if (recordingStore.markRaceStart()) system.playHaptic('firm');
  }

  const recordButton = (
    <RecordButton
      phase={recording.phase}
      canRecord={session !== undefined && !isStorageFull}
      onPress={toggleRecording}
    />
  );
  const setupControls = {
    top: (
      <>
        <CameraHeader
          eventName={race.eventName}
          fps={session?.fps ?? fps}
          freeBytes={freeBytes}
          onClose={onClose}
        />
        <CameraNotices
          status={status}
          requestedFps={race.requestedFps}
          freeBytes={freeBytes}
          failure={isIdle ? recording.failure : undefined}
        />
      </>
    ),
    bottom: <LineWidthControl widthPx={framing.widthPx} onChange={framing.setWidthPx} />,
    beforeRecordButton: (
      <IconButton
        icon={hasAudio ? Mic : MicOff}
        label={t(hasAudio ? 'camera.turnAudioOff' : 'camera.turnAudioOn')}
        variant="overlay"
        color={hasAudio ? 'textPrimary' : 'danger'}
        onPress={onToggleAudio}
        testID="toggle-audio"
      />
    ),
    afterRecordButton: <ZoomButton zoom={zoom} maxZoom={session?.maxZoom ?? 1} onChange={framing.setZoom} />,
  };
  const recorder = recording.phase === 'recording' ? recording.recorder : undefined;
  const startOffsetMs = 'pending' in recording ? recording.pending.startOffsetMs : undefined;
  const raceClock = startOffsetMs !== undefined && (
    <RaceClock recorder={recorder} startOffsetMs={startOffsetMs} />
  );
  // The race clock replaces Start, except in portrait, where it would cover the line.
  const recordingControls = !isSaving && {
    top: (
      <>
        <RecordingTimer recorder={recorder} />
        {orientation === 'portrait' && raceClock}
      </>
    ),
    bottom: raceClock ? (
      orientation === 'landscape' && raceClock
    ) : (
      <StartButton recorder={recorder} onStart={markRaceStart} />
    ),
  };

  return (
    <ColorSchemeContext value="dark">
      <View onLayout={onLayout} style={styles.viewfinder} testID="viewfinder">
        {/* No text colour is legible on every picture. */}
        <StatusBar hidden style="light" />
        <View
          style={[
            styles.frame,
            { left: frameRect.x, top: frameRect.y, width: frameRect.width, height: frameRect.height },
          ]}
        >
          <camera.Preview fps={fps} isAudioEnabled={hasAudio} zoom={zoom} onStatusChange={setStatus} />
        </View>
        {frameSize && isIdle && (
          <FramingLayer
            finishLine={finishLine}
            viewport={viewport}
            session={session}
            zoom={zoom}
            framing={framing}
          />
        )}
        {!isIdle && <LockedLine finishLine={finishLine} frameRect={frameRect} />}
        <ControlLayout
          orientation={orientation}
          isRecording={!isIdle}
          recordButton={recordButton}
          {...(isIdle ? setupControls : recordingControls)}
        />
        {!frameSize && status.kind === 'starting' && (
          <BusyIndicator label={t('camera.starting')} testID="camera-starting" />
        )}
        {isSaving && <BusyIndicator label={t('camera.saving')} testID="camera-saving" />}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: VIDEO_COLORS.letterbox },
  frame: { position: 'absolute' },
});

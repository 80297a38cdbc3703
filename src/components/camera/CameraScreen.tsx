import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { useCameraAccess } from '@/hooks/camera/useCameraAccess';
import { useCameraExit } from '@/hooks/camera/useCameraExit';
import { type FramingControls, useFraming } from '@/hooks/camera/useFraming';
import { useRecording } from '@/hooks/camera/useRecording';
import type { RaceRecord } from '@/logic/types';
import type { RecordingState, RecordingStore } from '@/store/recordingStore';
import { VIDEO_COLORS } from '@/theme/colors';

import { CameraBlocked } from './CameraBlocked';
import { UnsavedRecording } from './UnsavedRecording';
import { Viewfinder } from './Viewfinder';

interface CameraScreenProps {
  race: RaceRecord;
  /** The race whose line, width and zoom to start from. */
  lineSourceRaceId: string | undefined;
}

export function CameraScreen({ race, lineSourceRaceId }: CameraScreenProps) {
  const { recording, recordingStore } = useRecording(race.id);
  const closeCamera = useCameraExit(race, recordingStore);
  const framing = useFraming(race, lineSourceRaceId);
  // It stays set during a retry, so that the camera does not restart behind it.
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  if (recording.phase === 'saveFailed' && !hasSaveFailed) setHasSaveFailed(true);
  if (recording.phase === 'idle' && hasSaveFailed) setHasSaveFailed(false);

  if (hasSaveFailed) {
    return (
      <UnsavedRecording
        eventName={race.eventName}
        isSaving={recording.phase !== 'saveFailed'}
        onRetry={recordingStore.retrySave}
        onDiscard={recordingStore.discardUnsavedRecording}
        onClose={closeCamera}
      />
    );
  }
  return (
    <>
      <CameraGate
        race={race}
        recording={recording}
        recordingStore={recordingStore}
        framing={framing}
        onClose={closeCamera}
      />
      <ReRecordDialog isInitiallyOpen={race.status !== 'draft'} onCancel={closeCamera} />
    </>
  );
}

interface CameraGateProps {
  race: RaceRecord;
  recording: RecordingState;
  recordingStore: RecordingStore;
  framing: FramingControls;
  onClose(): void;
}

/** Shows the viewfinder, or what keeps the camera from running. */
function CameraGate(props: CameraGateProps) {
  const { race, onClose } = props;
  const { access, reportCameraFailure, retryCamera, continueWithoutAudio, toggleAudio } = useCameraAccess(
    race.requestedFps,
  );
  if (access.kind === 'loading') return <View style={styles.loading} />;
  if (access.kind === 'blocked') {
    return (
      <CameraBlocked
        eventName={race.eventName}
        blocker={access.blocker}
        onRetry={retryCamera}
        onContinueWithoutAudio={continueWithoutAudio}
        onClose={onClose}
      />
    );
  }
  return (
    <Viewfinder
      {...props}
      fps={access.fps}
      hasAudio={access.hasAudio}
      onToggleAudio={toggleAudio}
      onCameraFailure={reportCameraFailure}
    />
  );
}

/** Asks on arrival, not on Record, when the race may be about to start. */
function ReRecordDialog({ isInitiallyOpen, onCancel }: { isInitiallyOpen: boolean; onCancel(): void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const isConfirmedRef = useRef(false);
  return (
    <Dialog
      isOpen={isOpen}
      icon={RefreshCcw}
      color="danger"
      title={t('camera.reRecord.title')}
      message={t('camera.reRecord.message')}
      action={{
        label: t('camera.reRecord.confirm'),
        onConfirm: () => {
          isConfirmedRef.current = true;
        },
      }}
      onClose={() => setIsOpen(false)}
      onDismissed={() => {
        if (!isConfirmedRef.current) onCancel();
      }}
    />
  );
}

const styles = StyleSheet.create({ loading: { flex: 1, backgroundColor: VIDEO_COLORS.letterbox } });

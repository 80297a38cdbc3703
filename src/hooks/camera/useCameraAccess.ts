import { useEffect, useState } from 'react';

import { useAppStores } from '@/hooks/useAppStores';
import { selectFrameRate } from '@/logic/cameraSetup';
import type { FrameRate, Settings } from '@/logic/types';
import type { CameraPermission, CameraService, PermissionStatus } from '@/services/camera';
import { useServices } from '@/services/ServicesContext';

export type CameraBlocker = 'permission' | 'cameraDenied' | 'microphoneDenied' | 'noCamera' | 'cameraFailed';

type CameraAccess =
  | { kind: 'loading' }
  | { kind: 'blocked'; blocker: CameraBlocker }
  | { kind: 'granted'; fps: FrameRate; hasAudio: boolean };

type PermissionStatuses = Record<CameraPermission, PermissionStatus>;
type AudioChoice = Pick<Settings, 'isAudioEnabled' | 'isMicrophoneNoticeDismissed'>;

function readStatuses(camera: CameraService): PermissionStatuses {
  return {
    camera: camera.getPermissionStatus('camera'),
    microphone: camera.getPermissionStatus('microphone'),
  };
}

/** Prompts for each of `requiredPermissions` in turn, once a visit, and stops at the first refusal. */
function usePermissions(requiredPermissions: readonly CameraPermission[]) {
  const { camera, system } = useServices();
  const [statuses, setStatuses] = useState(() => readStatuses(camera));
  const [answeredPermissions, setAnsweredPermissions] = useState<CameraPermission[]>([]);
  const missingPermission = requiredPermissions.find((permission) => statuses[permission] !== 'granted');
  const isPrompting =
    missingPermission !== undefined &&
    statuses[missingPermission] === 'requestable' &&
    !answeredPermissions.includes(missingPermission);

  useEffect(() => {
    if (!isPrompting) return;
    // A request that rejects leaves the permission missing, which the screen then explains.
    void Promise.allSettled([camera.requestPermission(missingPermission)]).then(() => {
      setStatuses(readStatuses(camera));
      setAnsweredPermissions((permissions) => [...permissions, missingPermission]);
    });
  }, [camera, isPrompting, missingPermission]);

  useEffect(
    () =>
      system.subscribeToAppState((appState) => {
        if (appState === 'active') setStatuses(readStatuses(camera));
      }),
    [camera, system],
  );

  return { statuses, missingPermission, isPrompting };
}

/** The choice applies at once, so that a failed write of the settings cannot hold up a race. */
function useAudioChoice(): [AudioChoice, (changes: Partial<AudioChoice>) => void] {
  const { settings } = useAppStores();
  const [choice, setChoice] = useState<AudioChoice>(settings.getState);
  function updateChoice(changes: Partial<AudioChoice>) {
    setChoice({ ...choice, ...changes });
    void settings.updateSettings(changes);
  }
  return [choice, updateChoice];
}

function useSupportedRates() {
  const { camera } = useServices();
  const [supportedRates, setSupportedRates] = useState<FrameRate[] | 'loading' | 'failed'>('loading');
  useEffect(() => {
    if (supportedRates !== 'loading') return;
    camera.getSupportedFrameRates().then(setSupportedRates, () => setSupportedRates('failed'));
  }, [camera, supportedRates]);
  return { supportedRates, setSupportedRates };
}

/** Whether the camera can run, at which rate, and whether with sound. */
export function useCameraAccess(requestedFps: FrameRate) {
  const { supportedRates, setSupportedRates } = useSupportedRates();
  const [{ isAudioEnabled, isMicrophoneNoticeDismissed }, updateAudioChoice] = useAudioChoice();
  const fps = Array.isArray(supportedRates) ? selectFrameRate(requestedFps, supportedRates) : undefined;
  const requiredPermissions: CameraPermission[] =
    isAudioEnabled && !isMicrophoneNoticeDismissed ? ['camera', 'microphone'] : ['camera'];
  const { statuses, missingPermission, isPrompting } = usePermissions(fps ? requiredPermissions : []);
  const hasAudio = isAudioEnabled && statuses.microphone === 'granted';

  function getAccess(): CameraAccess {
    if (supportedRates === 'loading') return { kind: 'loading' };
    if (supportedRates === 'failed') return { kind: 'blocked', blocker: 'cameraFailed' };
    if (!fps) return { kind: 'blocked', blocker: 'noCamera' };
    if (isPrompting) return { kind: 'blocked', blocker: 'permission' };
    if (missingPermission) return { kind: 'blocked', blocker: `${missingPermission}Denied` };
    return { kind: 'granted', fps, hasAudio };
  }

  return {
    access: getAccess(),
    reportCameraFailure: () => setSupportedRates('failed'),
    retryCamera: () => setSupportedRates('loading'),
    continueWithoutAudio: () => updateAudioChoice({ isMicrophoneNoticeDismissed: true }),
    toggleAudio: () => updateAudioChoice({ isAudioEnabled: !hasAudio, isMicrophoneNoticeDismissed: false }),
  };
}

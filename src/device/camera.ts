import { Platform } from 'react-native';
import { type PermissionStatus as NativePermissionStatus, VisionCamera } from 'react-native-vision-camera';

import { FRAME_RATES } from '@/logic/constants';
import type { CameraService, PermissionStatus } from '@/services/camera';

import { DeviceCameraPreview } from './DeviceCameraPreview';

const PERMISSION_STATUSES: Record<NativePermissionStatus, PermissionStatus> = {
  authorized: 'granted',
  'not-determined': 'requestable',
  denied: 'denied',
  restricted: 'denied',
};

export function createDeviceCamera(): CameraService {
  return {
    // Both platforms list devices and their formats without the camera permission.
    async getSupportedFrameRates() {
      const deviceFactory = await VisionCamera.createDeviceFactory();
      const device = deviceFactory.getDefaultCamera('back');
      return device ? FRAME_RATES.filter((fps) => device.supportsFPS(fps)) : [];
    },
    getPermissionStatus: (permission) =>
      PERMISSION_STATUSES[
        permission === 'camera'
          ? VisionCamera.cameraPermissionStatus
          : VisionCamera.microphonePermissionStatus
      ],
    async requestPermission(permission) {
      if (permission === 'camera') await VisionCamera.requestCameraPermission();
      else await VisionCamera.requestMicrophonePermission();
    },
    videoFileExtension: Platform.OS === 'ios' ? 'mov' : 'mp4',
    Preview: DeviceCameraPreview,
  };
}

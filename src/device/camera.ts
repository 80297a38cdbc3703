import type { CameraService } from '@/services/camera';

export function createDeviceCamera(): CameraService {
  return { getSupportedFrameRates: async () => [30, 60, 120, 240] };
}

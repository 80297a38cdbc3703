import type { CameraService } from '@/services/camera';

import type { PreviewContext } from '../previewContext';

export function createFakeCamera(_context: PreviewContext): CameraService {
  return { getSupportedFrameRates: async () => [30, 60, 120, 240] };
}

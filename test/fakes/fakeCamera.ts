import type { CameraService } from '@/services/camera';

import type { InMemoryVideoFiles } from './inMemoryVideoFiles';

export function createFakeCamera(_videoFiles: InMemoryVideoFiles): CameraService {
  return { getSupportedFrameRates: async () => [30, 60, 120, 240] };
}

import type { FrameImages } from '@/services/frameImages';

import type { InMemoryVideoFiles } from './inMemoryVideoFiles';

export function createFakeFrameImages(_videoFiles: InMemoryVideoFiles): FrameImages {
  return {};
}

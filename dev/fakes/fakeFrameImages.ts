import type { FrameImages } from '@/services/frameImages';

import type { PreviewContext } from '../previewContext';

export function createFakeFrameImages(_context: PreviewContext): FrameImages {
  return {};
}

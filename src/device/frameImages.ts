import type { FrameImages } from '@/services/frameImages';

export function createDeviceFrameImages(): FrameImages {
  return {};
}

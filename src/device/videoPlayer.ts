import type { VideoPlayerService } from '@/services/videoPlayer';

export function createDeviceVideoPlayer(): VideoPlayerService {
  return {};
}

import type { VideoPlayerService } from '@/services/videoPlayer';

import type { InMemoryVideoFiles } from './inMemoryVideoFiles';

export function createFakeVideoPlayer(_videoFiles: InMemoryVideoFiles): VideoPlayerService {
  return {};
}

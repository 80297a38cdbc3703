import type { PhotoLibrary } from '@/services/photoLibrary';

import type { InMemoryVideoFiles } from './inMemoryVideoFiles';

export function createFakePhotoLibrary(_videoFiles: InMemoryVideoFiles): PhotoLibrary {
  return {};
}

import type { PhotoLibrary } from '@/services/photoLibrary';

import type { PreviewContext } from '../previewContext';

export function createFakePhotoLibrary(_context: PreviewContext): PhotoLibrary {
  return {};
}

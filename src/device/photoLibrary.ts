import type { PhotoLibrary } from '@/services/photoLibrary';

export function createDevicePhotoLibrary(): PhotoLibrary {
  return {};
}

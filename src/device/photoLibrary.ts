import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '@/services/photoLibrary';

export function createDevicePhotoLibrary(): PhotoLibrary {
  return {
    async requestAddPermission() {
      const isWriteOnly = true;
      // The empty list requests none of Android's READ_MEDIA permissions.
      const { granted } = await requestPermissionsAsync(isWriteOnly, []);
      return granted;
    },
    async addVideo(fileUri) {
      await Asset.create(fileUri);
    },
  };
}

import type { PhotoLibrary } from '@/services/photoLibrary';

export interface FakePhotoLibrary extends PhotoLibrary {
  isPermissionGranted: boolean;
  shouldFail: boolean;
  addedFileUris: string[];
}

export function createFakePhotoLibrary(): FakePhotoLibrary {
  const library: FakePhotoLibrary = {
    isPermissionGranted: true,
    shouldFail: false,
    addedFileUris: [],
    requestAddPermission: async () => library.isPermissionGranted,
    async addVideo(fileUri) {
      if (!library.isPermissionGranted) throw new Error('The add permission is not granted');
      if (library.shouldFail) throw new Error(`Injected failure for ${fileUri}`);
      library.addedFileUris.push(fileUri);
    },
  };
  return library;
}

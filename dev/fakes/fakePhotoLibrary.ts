import type { PhotoLibrary } from '@/services/photoLibrary';

import type { PreviewContext } from '../previewContext';

/** The browser's downloads stand in for the library. `?deny=photos` denies it; `?fail=saveVideo` fails it. */
export function createFakePhotoLibrary({ parameters }: PreviewContext): PhotoLibrary {
  return {
    requestAddPermission: async () => !parameters.deniedPermissions.has('photos'),
    async addVideo(fileUri) {
      if (parameters.failures.has('saveVideo')) throw new Error(`Injected failure for ${fileUri}`);
      Object.assign(document.createElement('a'), { href: fileUri, download: '', target: '_blank' }).click();
    },
  };
}

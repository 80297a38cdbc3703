import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '@/services/filePicker';

/**
 * `text/*` covers CSV and TSV on iOS. On Android the type is whatever the providing app stored, and mail and
 * chat apps store CSV under each of the others.
 */
const MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'];

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickTextFile() {
      const { assets } = await getDocumentAsync({ type: MIME_TYPES, copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      // `asset.size` is null when an Android provider does not report it; the copy always has a size.
      return {
        name: asset.name,
        sizeBytes: file.size,
        readBytes: () => file.bytes(),
        deleteCopy: () => file.delete(),
      };
    },
  };
}

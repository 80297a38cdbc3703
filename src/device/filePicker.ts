import type { FilePicker } from '@/services/filePicker';

export function createDeviceFilePicker(): FilePicker {
  return {};
}

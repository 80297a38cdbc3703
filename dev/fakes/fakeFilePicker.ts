import type { FilePicker } from '@/services/filePicker';

import type { PreviewContext } from '../previewContext';

export function createFakeFilePicker(_context: PreviewContext): FilePicker {
  return {};
}

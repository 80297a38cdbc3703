import type { FilePicker } from '@/services/filePicker';

import type { InMemoryVideoFiles } from './inMemoryVideoFiles';

export function createFakeFilePicker(_videoFiles: InMemoryVideoFiles): FilePicker {
  return {};
}

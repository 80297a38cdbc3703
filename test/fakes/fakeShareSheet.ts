import type { ShareSheet } from '@/services/shareSheet';

import type { InMemoryVideoFiles } from './inMemoryVideoFiles';

export function createFakeShareSheet(_videoFiles: InMemoryVideoFiles): ShareSheet {
  return {};
}

import type { ShareSheet } from '@/services/shareSheet';

import type { PreviewContext } from '../previewContext';

export function createFakeShareSheet(_context: PreviewContext): ShareSheet {
  return {};
}

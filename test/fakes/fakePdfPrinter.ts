import type { PdfPrinter } from '@/services/pdfPrinter';

import type { InMemoryVideoFiles } from './inMemoryVideoFiles';

export function createFakePdfPrinter(_videoFiles: InMemoryVideoFiles): PdfPrinter {
  return {};
}

import type { PdfPrinter } from '@/services/pdfPrinter';

import type { PreviewContext } from '../previewContext';

export function createFakePdfPrinter(_context: PreviewContext): PdfPrinter {
  return {};
}

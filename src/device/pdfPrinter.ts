import type { PdfPrinter } from '@/services/pdfPrinter';

export function createDevicePdfPrinter(): PdfPrinter {
  return {};
}

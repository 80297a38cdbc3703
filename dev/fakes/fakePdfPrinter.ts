import type { PdfPrinter } from '@/services/pdfPrinter';

import type { PreviewContext } from '../previewContext';

/** The "PDF" is the HTML itself, which the preview's share sheet shows and prints. `?fail=pdf` fails it. */
export function createFakePdfPrinter({ parameters }: PreviewContext): PdfPrinter {
  return {
    async printPdf(html) {
      if (parameters.failures.has('pdf')) throw new Error('Injected print failure');
      return URL.createObjectURL(new Blob([html], { type: 'text/html' }));
    },
    deletePdf: async (fileUri) => URL.revokeObjectURL(fileUri),
  };
}

import type { PageFormat, PdfPrinter } from '@/services/pdfPrinter';

export interface FakePdfPrinter extends PdfPrinter {
  printedPdfs: { fileUri: string; html: string; pageFormat: PageFormat }[];
  deletedFileUris: string[];
  /** Each print waits for it, and fails when it rejects. */
  waitForRenderer(): Promise<void>;
}

export function createFakePdfPrinter(): FakePdfPrinter {
  const printer: FakePdfPrinter = {
    printedPdfs: [],
    deletedFileUris: [],
    waitForRenderer: async () => undefined,
    async printPdf(html, pageFormat) {
      await printer.waitForRenderer();
      const fileUri = `file:///cache/Print/${printer.printedPdfs.length + 1}.pdf`;
      printer.printedPdfs.push({ fileUri, html, pageFormat });
      return fileUri;
    },
    async deletePdf(fileUri) {
      printer.deletedFileUris.push(fileUri);
    },
  };
  return printer;
}

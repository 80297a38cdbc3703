import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '@/services/pdfPrinter';

export function createDevicePdfPrinter(): PdfPrinter {
  return {
    async printPdf(html, { widthPt, heightPt, marginPt }) {
      const { uri } = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        // Only iOS reads `margins`. On Android, the document's `@page` rule sets them.
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
        // Android's WebView would otherwise scale the text by the system font size.
        textZoom: 100,
      });
      return uri;
    },
    deletePdf: async (fileUri) => new File(fileUri).delete(),
  };
}

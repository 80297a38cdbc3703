/** In points, 72 to the inch. */
export interface PageFormat {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export interface PdfPrinter {
  /**
   * `html` must be self-contained, and set Android's margin in an `@page` rule. Resolves the URI of a temporary
   * file, which the caller passes to `ShareSheet.sharePdf` or to `deletePdf`.
   */
  printPdf(html: string, pageFormat: PageFormat): Promise<string>;
  deletePdf(fileUri: string): Promise<void>;
}

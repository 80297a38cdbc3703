export interface TextFile {
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

/**
 * Each method opens the system share sheet, and resolves whether or not the user picks a target. Every
 * `fileName` comes from `createFileName`. The implementation deletes the temporary files that it creates.
 */
export interface ShareSheet {
  /** Takes ownership of the temporary file from `PdfPrinter.printPdf`. */
  sharePdf(pdf: { fileUri: string; fileName: string }): Promise<void>;
  /**
   * Shares a temporary copy called `fileName`, or the original file when `fileName` is undefined. The sheet
   * stays closed when `signal` is aborted during the copy.
   */
  shareVideo(video: { fileUri: string; fileName: string | undefined }, signal: AbortSignal): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the app's temporary copy. The user's own file is never changed. */
  deleteCopy(): void;
}

export interface FilePicker {
  /** Shows the system picker for CSV and TSV files. Resolves null if the user cancels. */
  pickTextFile(): Promise<PickedFile | null>;
}

export interface PhotoLibrary {
  /** Asks for add-only access, unless the user has already decided. Resolves whether it is granted. */
  requestAddPermission(): Promise<boolean>;
  /** Copies the file at the absolute `fileUri` into the library. */
  addVideo(fileUri: string): Promise<void>;
}

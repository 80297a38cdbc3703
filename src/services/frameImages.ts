export interface FrameImageRequest {
  /** On the file's own timeline, inside the frame: see `getFrameInteriorSeconds`. */
  timeSeconds: number;
  /** The limit for the longer edge. */
  maxEdgePx: number;
  /** 0..1. */
  jpegQuality: number;
}

export interface FrameImageReader {
  /**
   * Resolves the upright frame as a JPEG data URI. Rejects when it cannot decode exactly that frame.
   * Make one request at a time.
   */
  readFrameImage(request: FrameImageRequest): Promise<string>;
  /** Releases the decoder. */
  close(): void;
}

export interface FrameImages {
  /** `fileUri` is absolute. Rejects when the file cannot be played. */
  openVideo(fileUri: string): Promise<FrameImageReader>;
}

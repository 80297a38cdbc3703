import type { FrameTable } from '@/logic/types';

/** The app's video directory. Every `videoUri` is relative to it. */
export interface VideoFiles {
  /** The absolute URI for a recorder, a player or a share sheet. Never store it. */
  resolveUri(videoUri: string): string;
  /** Null when the file does not exist. */
  getSizeBytes(videoUri: string): Promise<number | null>;
  /** Null when the system does not report it. */
  getFreeBytes(): Promise<number | null>;
  /**
   * Rejects with `InvalidVideoError` when the content has no readable frame. Any other rejection is an I/O
   * failure, which a retry may cure.
   */
  readFrameTable(videoUri: string): Promise<FrameTable>;
  /** Resolves when the file does not exist, too. */
  deleteVideo(videoUri: string): Promise<void>;
}

/** The file is empty, truncated, not a video, or a video without frames. */
export class InvalidVideoError extends Error {
  override name = 'InvalidVideoError';
}

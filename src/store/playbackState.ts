import type { StoreApi } from 'zustand/vanilla';

import type { FramePosition, FrameTable } from '@/logic/types';
import type { VideoPlayer } from '@/services/videoPlayer';

export const PLAYBACK_SPEEDS = [1, 0.5, 0.25, 0.1] as const;
export type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

export interface PlaybackState {
  status: 'loading' | 'ready' | 'failed' | 'released';
  /** `scrubbing` follows a gesture, and `stepping` a held step button. Both use the player's scrubbing mode. */
  mode: 'paused' | 'playing' | 'scrubbing' | 'stepping';
  /** The playhead. It follows the player during playback; at any other time the player follows it. */
  frameIndex: number;
  lastFrameIndex: number;
  speed: PlaybackSpeed;
  /** Set while Instant replay loops. */
  replayRange?: { startIndex: number; endIndex: number };
}

/** Every action reaches the player synchronously, and does nothing unless `status` is `ready`. */
export interface PlaybackStore extends Omit<StoreApi<PlaybackState>, 'setState'> {
  table: FrameTable;
  PictureView: VideoPlayer['PictureView'];
  /** Ends playback, a replay or a scrub on one frame, which is then the frame in the picture. */
  pauseOnFrame(): FramePosition;
  /** Pauses on the frame that `getTargetIndex` derives from the current one, clamped to the clip, in one seek. */
  moveToFrame(getTargetIndex: (frameIndex: number) => number): void;
  /** Decodes the paused frame again, for a video surface that the system has recreated. */
  redrawFrame(): void;
  togglePlayback(): void;
  toggleReplay(replaySeconds: number): void;
  setSpeed(speed: PlaybackSpeed): void;
  /** Starts or continues a scrub. */
  scrubToFrame(frameIndex: number): void;
  /** Continues a scrub with momentum. It is ignored once another action has ended that scrub. */
  flingToFrame(frameIndex: number): void;
  /** One step of a held button. Separate seeks at that rate would cancel each other and freeze the picture. */
  repeatStep(direction: 1 | -1): void;
  /** Ends a scrub or a held step on its last frame. */
  endScrub(): void;
  releasePlayer(): void;
}

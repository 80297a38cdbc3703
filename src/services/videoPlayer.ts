import type { ComponentType } from 'react';

import type { SeekRule } from '@/logic/playerTime';

export interface VideoPlayerListener {
  /** Called once, when the file has loaded. `durationSeconds` is 0 when the player does not know it. */
  onReady(durationSeconds: number): void;
  /** May follow `onReady`, because iOS can report that it is ready before it knows the duration. */
  onDurationLoad(durationSeconds: number): void;
  /** Called about 30 times a second during playback. A call may arrive after a pause or a seek. */
  onProgress(timeSeconds: number): void;
  onEnd(): void;
  onError(): void;
}

/** Times are in seconds on the file's own timeline. No member may be used after `release`. */
export interface VideoPlayer {
  /** Fills its parent, which has the aspect ratio of the upright picture. */
  PictureView: ComponentType;
  getTimeSeconds(): number;
  seekToTime(timeSeconds: number): void;
  /** Also changes the speed of a running playback. */
  startPlayback(options: { speed: number; isMuted: boolean }): void;
  pausePlayback(): void;
  /** Optimises for many seeks in a short time. It must be off before playback starts. */
  setScrubbing(isScrubbing: boolean): void;
  release(): void;
}

export interface VideoPlayerService {
  seekRule: SeekRule;
  /** The player starts paused. `uri` is absolute. */
  createPlayer(uri: string, listener: VideoPlayerListener): VideoPlayer;
}

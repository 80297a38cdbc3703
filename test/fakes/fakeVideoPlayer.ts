import { Platform } from 'react-native';

import type { SeekRule } from '@/logic/playerTime';
import type { FrameTable } from '@/logic/types';
import type { VideoPlayer, VideoPlayerListener, VideoPlayerService } from '@/services/videoPlayer';

import { DECODERS } from './decoders';
import type { InMemoryVideoFiles } from './inMemoryVideoFiles';

export interface FakePlayer extends VideoPlayer {
  /** The frame in the picture, by the platform's own rule. */
  shownFrameIndex: number;
  seekCount: number;
  /** Undefined while paused. */
  playback?: { speed: number; isMuted: boolean };
  isScrubbing: boolean;
  isReleased: boolean;
  listener: VideoPlayerListener;
  /** Plays for `elapsedSeconds` of real time without reporting it. */
  advanceSilently(elapsedSeconds: number): void;
  /** Plays for `elapsedSeconds` of real time, then reports the progress or the end. */
  advancePlayback(elapsedSeconds: number): void;
}

export interface FakeVideoPlayerService extends VideoPlayerService {
  /** What a new player reports once it has been created. */
  loadOutcome: 'ready' | 'error' | 'pending';
  /** The most recently created player. */
  getPlayer(): FakePlayer;
}

function getEndSeconds({ frameTicks, timescale }: FrameTable): number {
  const [previousTicks = 0, lastTicks = 1] = frameTicks.slice(-2);
  return (2 * lastTicks - previousTicks) / timescale;
}

/** Like a native shared object, it throws when it is used after `release`. */
function createFakePlayer(table: FrameTable, seekRule: SeekRule, listener: VideoPlayerListener): FakePlayer {
  let timeSeconds = 0;

  function assertNotReleased(): void {
    if (player.isReleased) throw new Error('The player was used after release');
  }

  const player: FakePlayer = {
    shownFrameIndex: 0,
    seekCount: 0,
    playback: undefined,
    isScrubbing: false,
    isReleased: false,
    listener,
    PictureView: () => null,
    getTimeSeconds() {
      assertNotReleased();
      return timeSeconds;
    },
    seekToTime(targetSeconds) {
      assertNotReleased();
      player.seekCount += 1;
      // ExoPlayer ignores a seek to the millisecond of its current position.
      const isSameMillisecond = Math.floor(targetSeconds * 1000) === Math.floor(timeSeconds * 1000);
      if (seekRule === 'nextFrame' && isSameMillisecond) return;
      timeSeconds = targetSeconds;
      player.shownFrameIndex = DECODERS[seekRule](table, targetSeconds);
    },
    startPlayback(options) {
      assertNotReleased();
      if (player.isScrubbing) throw new Error('Playback is suppressed in scrubbing mode');
      player.playback = options;
    },
    pausePlayback() {
      assertNotReleased();
      player.playback = undefined;
    },
    setScrubbing(isScrubbing) {
      assertNotReleased();
      player.isScrubbing = isScrubbing;
    },
    release() {
      assertNotReleased();
      player.isReleased = true;
    },
    advanceSilently(elapsedSeconds) {
      if (!player.playback) return;
      timeSeconds = Math.min(timeSeconds + elapsedSeconds * player.playback.speed, getEndSeconds(table));
      player.shownFrameIndex = Math.max(player.shownFrameIndex, DECODERS.containingFrame(table, timeSeconds));
    },
    advancePlayback(elapsedSeconds) {
      if (!player.playback) return;
      player.advanceSilently(elapsedSeconds);
      if (timeSeconds < getEndSeconds(table)) return listener.onProgress(timeSeconds);
      player.playback = undefined;
      listener.onEnd();
    },
  };
  return player;
}

export function createFakeVideoPlayer(videoFiles: InMemoryVideoFiles): FakeVideoPlayerService {
  let latestPlayer: FakePlayer | undefined;

  const service: FakeVideoPlayerService = {
    seekRule: Platform.OS === 'android' ? 'nextFrame' : 'containingFrame',
    loadOutcome: 'ready',
    createPlayer(uri, listener) {
      const table = videoFiles.files.get(uri.slice(videoFiles.directoryUri.length))?.frameTable;
      if (!table) throw new Error(`No video exists at ${uri}`);
      const player = createFakePlayer(table, service.seekRule, listener);
      void Promise.resolve().then(() => {
        if (player.isReleased) return;
        if (service.loadOutcome === 'ready') listener.onReady(getEndSeconds(table));
        if (service.loadOutcome === 'error') listener.onError();
      });
      latestPlayer = player;
      return player;
    },
    getPlayer() {
      if (!latestPlayer) throw new Error('No player has been created');
      return latestPlayer;
    },
  };
  return service;
}

import { getLastFrameIndex } from '@/logic/frameTable';
import { findFrameIndexAtPlayerTime, getSeekSeconds, type SeekRule } from '@/logic/playerTime';
import type { FrameTable } from '@/logic/types';
import type { VideoPlayer } from '@/services/videoPlayer';

/** A drag yields a new frame faster than a decoder can show one. */
const THROTTLE_INTERVAL_MS = 33;

/** Addresses a player by frame index. */
export interface FrameSeeker {
  /** Seeks at once, and discards a throttled target that is still pending. */
  seekToFrame(frameIndex: number): void;
  /** Decodes `frameIndex` on a `nextFrame` player, which ignores a seek to its current position. */
  forceDecode(frameIndex: number): void;
  /** Seeks at most once an interval. Only the newest pending target survives, and it is always sent. */
  seekToFrameThrottled(frameIndex: number): void;
  cancelPendingSeek(): void;
  readFrameIndex(): number;
}

export function createFrameSeeker(player: VideoPlayer, table: FrameTable, seekRule: SeekRule): FrameSeeker {
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  let pendingFrameIndex: number | undefined;

  function cancelPendingSeek(): void {
    clearTimeout(throttleTimer);
    throttleTimer = undefined;
    pendingFrameIndex = undefined;
  }

  function seekToFrame(frameIndex: number): void {
    player.seekToTime(getSeekSeconds(table, frameIndex, seekRule));
    cancelPendingSeek();
  }

  function forceDecode(frameIndex: number): void {
    if (seekRule !== 'nextFrame') return;
    seekToFrame(frameIndex === 0 ? Math.min(1, getLastFrameIndex(table)) : frameIndex - 1);
    seekToFrame(frameIndex);
  }

  function seekToFrameThrottled(frameIndex: number): void {
    if (throttleTimer !== undefined) {
      pendingFrameIndex = frameIndex;
      return;
    }
    seekToFrame(frameIndex);
    throttleTimer = setTimeout(() => {
      throttleTimer = undefined;
      if (pendingFrameIndex !== undefined) seekToFrameThrottled(pendingFrameIndex);
    }, THROTTLE_INTERVAL_MS);
  }

  return {
    seekToFrame,
    forceDecode,
    seekToFrameThrottled,
    cancelPendingSeek,
    readFrameIndex: () => findFrameIndexAtPlayerTime(table, player.getTimeSeconds()),
  };
}

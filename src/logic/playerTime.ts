import {
  findFrameIndex,
  getFrameInteriorSeconds,
  getFramePosition,
  getLastFrameIndex,
  getPresentationTicks,
} from './frameTable';
import type { FrameTable } from './types';

/**
 * Which frame a player shows after a seek. `containingFrame`: the frame whose interval contains the time
 * (AVPlayer). `nextFrame`: the first frame at or after the time, truncated to whole milliseconds (ExoPlayer).
 */
export type SeekRule = 'containingFrame' | 'nextFrame';

/** Absorbs the rounding of a duration that ends exactly on a frame's timestamp. */
const DURATION_TOLERANCE_SECONDS = 0.0005;
/** A phone's edit list hides no more frames than this at the end of a recording. */
const MAX_HIDDEN_FRAME_COUNT = 2;

/** A player time that shows `frameIndex` under `seekRule`, with a margin for rounding on both sides. */
export function getSeekSeconds(table: FrameTable, frameIndex: number, seekRule: SeekRule): number {
  if (seekRule === 'containingFrame') return getFrameInteriorSeconds(table, frameIndex);
  if (frameIndex === 0) return 0;
  const sumTicks = getPresentationTicks(table, frameIndex - 1) + getPresentationTicks(table, frameIndex);
  return sumTicks / 2 / table.timescale;
}

/** The frame that is displayed when playback reaches `timeSeconds` on the file's own timeline. */
export function findFrameIndexAtPlayerTime(table: FrameTable, timeSeconds: number): number {
  return findFrameIndex(table, timeSeconds * table.timescale - getPresentationTicks(table, 0));
}

/**
 * A file's edit list can end before its last frame, which no player then shows. Where the first timestamp is
 * not 0, players count `durationSeconds` either from 0 or from that frame. 0 is an unknown duration.
 */
export function findLastPlayableFrameIndex(table: FrameTable, durationSeconds: number): number {
  const lastFrameIndex = getLastFrameIndex(table);
  if (durationSeconds === 0) return lastFrameIndex;
  const endSeconds = durationSeconds - DURATION_TOLERANCE_SECONDS;
  const indexFromZero = findFrameIndexAtPlayerTime(table, endSeconds);
  if (lastFrameIndex - indexFromZero <= MAX_HIDDEN_FRAME_COUNT) return indexFromZero;
  return findFrameIndex(table, endSeconds * table.timescale);
}

export function findReplayStartIndex(
  table: FrameTable,
  endFrameIndex: number,
  replaySeconds: number,
): number {
  const { timeTicks } = getFramePosition(table, endFrameIndex);
  return findFrameIndex(table, timeTicks - replaySeconds * table.timescale);
}

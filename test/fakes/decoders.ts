import type { FrameTable } from '@/logic/types';

function getFrameSeconds({ frameTicks, timescale }: FrameTable): number[] {
  return frameTicks.map((ticks) => ticks / timescale);
}

/** Which frame each kind of decoder shows after a seek, modelled independently of the code under test. */
export const DECODERS = {
  /** AVPlayer and Chromium. */
  containingFrame(table: FrameTable, timeSeconds: number): number {
    return Math.max(getFrameSeconds(table).filter((seconds) => seconds <= timeSeconds).length - 1, 0);
  },
  /** ExoPlayer behind expo-video, which truncates the time to whole milliseconds. */
  nextFrame(table: FrameTable, timeSeconds: number): number {
    const truncatedSeconds = Math.trunc(timeSeconds * 1000) / 1000;
    const earlierFrameCount = getFrameSeconds(table).filter((seconds) => seconds < truncatedSeconds).length;
    return Math.min(earlierFrameCount, table.frameTicks.length - 1);
  },
  /** Android's MediaMetadataRetriever with OPTION_CLOSEST. */
  nearestFrame(table: FrameTable, timeSeconds: number): number {
    const distances = getFrameSeconds(table).map((seconds) => Math.abs(seconds - timeSeconds));
    return distances.indexOf(Math.min(...distances));
  },
};

import type { FramePosition, FrameTable } from './types';

/** Gives the frame interval of a file that has a single frame. */
const SINGLE_FRAME_FPS = 30;

export function getLastFrameIndex(table: FrameTable): number {
  return table.frameTicks.length - 1;
}

/** The frame's timestamp on the file's own timeline, which is the one that a player uses. */
export function getPresentationTicks(table: FrameTable, frameIndex: number): number {
  const ticks = table.frameTicks[frameIndex];
  if (ticks === undefined) {
    throw new RangeError(`frameIndex ${frameIndex} is outside 0..${getLastFrameIndex(table)}`);
  }
  return ticks;
}

/** How long the frame is displayed. The last frame reuses the previous interval. */
function getFrameIntervalTicks(table: FrameTable, frameIndex: number): number {
  const lastFrameIndex = getLastFrameIndex(table);
  if (lastFrameIndex === 0) return table.timescale / SINGLE_FRAME_FPS;
  const firstIndex = Math.min(frameIndex, lastFrameIndex - 1);
  return getPresentationTicks(table, firstIndex + 1) - getPresentationTicks(table, firstIndex);
}

export function getFramePosition(table: FrameTable, frameIndex: number): FramePosition {
  const timeTicks = getPresentationTicks(table, frameIndex) - getPresentationTicks(table, 0);
  return { frameIndex, timeTicks, timeMs: Math.round((timeTicks * 1000) / table.timescale) };
}

export function getDurationMs(table: FrameTable): number {
  const lastFrameIndex = getLastFrameIndex(table);
  const durationTicks =
    getFramePosition(table, lastFrameIndex).timeTicks + getFrameIntervalTicks(table, lastFrameIndex);
  return Math.round((durationTicks * 1000) / table.timescale);
}

/**
 * A player time a quarter of the way into the frame. It selects the frame both for a decoder that shows the
 * frame containing the time and for one that shows the nearest frame. The frame's own timestamp does not:
 * rounding can move it into the previous frame.
 */
export function getFrameInteriorSeconds(table: FrameTable, frameIndex: number): number {
  return (
    (getPresentationTicks(table, frameIndex) + getFrameIntervalTicks(table, frameIndex) / 4) / table.timescale
  );
}

/** The frame displayed at `timeTicks`, counted from the first frame and clamped to the clip. */
export function findFrameIndex(table: FrameTable, timeTicks: number): number {
  const presentationTicks = timeTicks + getPresentationTicks(table, 0);
  let lowIndex = 0;
  let highIndex = getLastFrameIndex(table);
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (getPresentationTicks(table, middleIndex) <= presentationTicks) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/**
 * The mean of the intervals under twice the median. The cut-off excludes dropped frames; the mean handles
 * timescales in which the true interval is not a whole number of ticks.
 */
export function measureFps(table: FrameTable): number {
  const intervalCount = Math.max(getLastFrameIndex(table), 1);
  const intervals = Float64Array.from({ length: intervalCount }, (_, frameIndex) =>
    getFrameIntervalTicks(table, frameIndex),
  ).sort();
  const medianTicks = intervals[Math.floor((intervalCount - 1) / 2)] ?? 0;
  const regularIntervals = intervals.filter((ticks) => ticks < 2 * medianTicks);
  const totalTicks = regularIntervals.reduce((sum, ticks) => sum + ticks, 0);
  return Math.max(1, Math.round((table.timescale * regularIntervals.length) / totalTicks));
}

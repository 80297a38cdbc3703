import { clampNumber } from './clamp';

/** The distance between two frames on the frame scrubber. */
export const FRAME_SPACING = 12;

/** A slower release, in dp per second, stops where the finger left it. */
const MIN_FLING_VELOCITY = 250;
const FAST_FLING_VELOCITY = 3000;
/** A fast fling gains its own distance again for each this many frames in the clip. */
const FRAMES_PER_FLING_GAIN = 5000;
export const FLING_DURATION_MS = 900;

/**
 * Where the ruler stops after a release at `velocityX` dp per second. On a long clip one dp of the timeline
 * spans hundreds of frames, so a fast fling travels further there; a gentle one is the same on every clip.
 */
export function getFlingTargetIndex(position: number, velocityX: number, lastFrameIndex: number): number {
  'worklet';
  if (Math.abs(velocityX) < MIN_FLING_VELOCITY) return Math.round(position);
  const gain = 1 + (velocityX / FAST_FLING_VELOCITY) ** 2 * (lastFrameIndex / FRAMES_PER_FLING_GAIN);
  // A cubic ease-out starts at three times its mean velocity, so it continues the finger's motion.
  const distance = (velocityX * gain * FLING_DURATION_MS) / 1000 / 3;
  return clampNumber(Math.round(position - distance / FRAME_SPACING), 0, lastFrameIndex);
}

/**
 * For labels that are centred on ascending `centers`, the offset of each that keeps neighbours `spacing`
 * apart. Labels that would overlap form a row around the mean of their centres.
 */
export function spreadLabels(centers: readonly number[], spacing: number): number[] {
  const rows: { count: number; centerSum: number }[] = [];
  const getRowStart = ({ count, centerSum }: (typeof rows)[number]) =>
    centerSum / count - ((count - 1) * spacing) / 2;

  for (const center of centers) {
    let row = { count: 1, centerSum: center };
    let previousRow = rows.at(-1);
    while (previousRow && getRowStart(previousRow) + previousRow.count * spacing > getRowStart(row)) {
      row = { count: previousRow.count + row.count, centerSum: previousRow.centerSum + row.centerSum };
      rows.pop();
      previousRow = rows.at(-1);
    }
    rows.push(row);
  }
  return rows
    .flatMap((row) => Array.from({ length: row.count }, (_, index) => getRowStart(row) + index * spacing))
    .map((labelCenter, index) => labelCenter - (centers[index] ?? 0));
}

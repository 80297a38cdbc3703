import { clampNumber } from './clamp';
import { fitFrameInView, type Rect, type Size } from './frameGeometry';
import type { FinishLine } from './types';

/** Lanes are stacked vertically in the picture, so a tighter crop could cut off the winner. */
const MIN_VISIBLE_HEIGHT_FRACTION = 0.7;

function getAxisOffset(frameLength: number, viewLength: number, focusFraction: number): number {
  if (frameLength <= viewLength) return (viewLength - frameLength) / 2;
  return clampNumber(viewLength / 2 - focusFraction * frameLength, viewLength - frameLength, 0);
}

/**
 * Where the whole frame lies in a view that shows the area around the finish line. The frame covers the view,
 * unless that would hide too much of its height, as it does with a portrait video.
 */
export function cropFrameToFinishLine(frameSize: Size, viewSize: Size, { x1, y1, x2, y2 }: FinishLine): Rect {
  const coverRect = fitFrameInView(frameSize, viewSize, 'cover');
  const height = Math.min(coverRect.height, viewSize.height / MIN_VISIBLE_HEIGHT_FRACTION);
  const width = (height * frameSize.width) / frameSize.height;
  return {
    x: getAxisOffset(width, viewSize.width, (x1 + x2) / 2),
    y: getAxisOffset(height, viewSize.height, (y1 + y2) / 2),
    width,
    height,
  };
}

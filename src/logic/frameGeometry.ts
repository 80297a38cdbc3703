import type { FinishLine } from './types';

// The functions are worklets because gestures call them on the UI thread. A worklet captures its callees when
// it is defined, so each one is declared before its callers.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export interface Segment {
  start: Point;
  end: Point;
}

/** Where the whole video frame lies in a view's coordinates. With `cover` it extends beyond the view. */
export function fitFrameInView(frameSize: Size, viewSize: Size, fit: 'cover' | 'contain'): Rect {
  'worklet';
  const scaleX = viewSize.width / frameSize.width;
  const scaleY = viewSize.height / frameSize.height;
  const scale = fit === 'cover' ? Math.max(scaleX, scaleY) : Math.min(scaleX, scaleY);
  const width = frameSize.width * scale;
  const height = frameSize.height * scale;
  return { x: (viewSize.width - width) / 2, y: (viewSize.height - height) / 2, width, height };
}

export function convertFrameToViewPoint(framePoint: Point, frameRect: Rect): Point {
  'worklet';
  return {
    x: frameRect.x + framePoint.x * frameRect.width,
    y: frameRect.y + framePoint.y * frameRect.height,
  };
}

export function convertViewToFramePoint(viewPoint: Point, frameRect: Rect): Point {
  'worklet';
  return {
    x: (viewPoint.x - frameRect.x) / frameRect.width,
    y: (viewPoint.y - frameRect.y) / frameRect.height,
  };
}

/** The interval of `t` for which `origin + t * delta` lies within 0..1. */
function getUnitInterval(origin: number, delta: number): { min: number; max: number } {
  'worklet';
  if (delta === 0) return { min: -Infinity, max: Infinity };
  const atZero = -origin / delta;
  const atOne = (1 - origin) / delta;
  return { min: Math.min(atZero, atOne), max: Math.max(atZero, atOne) };
}

/** The line through its two points, extended to the edges of the frame, in the coordinates of `frameRect`. */
export function getLineSegment({ x1, y1, x2, y2 }: FinishLine, frameRect: Rect): Segment {
  'worklet';
  const deltaX = x2 - x1;
  const deltaY = x1 === x2 && y1 === y2 ? 1 : y2 - y1;
  const intervalX = getUnitInterval(x1, deltaX);
  const intervalY = getUnitInterval(y1, deltaY);
  const startT = Math.max(intervalX.min, intervalY.min);
  const endT = Math.min(intervalX.max, intervalY.max);
  return {
    start: convertFrameToViewPoint({ x: x1 + startT * deltaX, y: y1 + startT * deltaY }, frameRect),
    end: convertFrameToViewPoint({ x: x1 + endT * deltaX, y: y1 + endT * deltaY }, frameRect),
  };
}

import { clampNumber } from './clamp';
import { fitFrameInView, getLineSegment, type Point, type Rect, type Size } from './frameGeometry';
import type { FinishLine } from './types';

// Gestures call the worklets on the UI thread. Each is declared before its callers, which capture it.

/** `scale` is 1 when the whole frame fits the view. `x` and `y` offset the frame's centre from the view's. */
export interface Zoom extends Point {
  scale: number;
}

export interface ZoomBounds {
  viewSize: Size;
  /** The frame at scale 1. */
  frameRect: Rect;
}

const MAX_SCALE = 10;
const MAX_INITIAL_SCALE = 1.5;
/** The fraction of the view's width that the initial zoom keeps on each side of the line. */
const LINE_MARGIN_FRACTION = 0.2;

/** Keeps the frame's edges from entering the view. On an axis where the frame is smaller, it is centred. */
export function clampZoom({ scale, x, y }: Zoom, { viewSize, frameRect }: ZoomBounds): Zoom {
  'worklet';
  const maxX = Math.max(frameRect.width * scale - viewSize.width, 0) / 2;
  const maxY = Math.max(frameRect.height * scale - viewSize.height, 0) / 2;
  return { scale, x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, keeping the part of the picture at `focalPoint` where it is. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, bounds: ZoomBounds): Zoom {
  'worklet';
  const scale = clampNumber(zoom.scale * factor, 1, MAX_SCALE);
  const focalX = focalPoint.x - bounds.viewSize.width / 2;
  const focalY = focalPoint.y - bounds.viewSize.height / 2;
  const x = focalX + ((zoom.x - focalX) * scale) / zoom.scale;
  const y = focalY + ((zoom.y - focalY) * scale) / zoom.scale;
  return clampZoom({ scale, x, y }, bounds);
}

export function getZoomedFrameRect({ scale, x, y }: Zoom, { viewSize, frameRect }: ZoomBounds): Rect {
  'worklet';
  const width = frameRect.width * scale;
  const height = frameRect.height * scale;
  return { x: (viewSize.width - width) / 2 + x, y: (viewSize.height - height) / 2 + y, width, height };
}

/** Centres the view on `framePoint` (normalised 0..1), as far as the frame's edges allow. */
export function centerZoom(scale: number, framePoint: Point, bounds: ZoomBounds): Zoom {
  const x = (0.5 - framePoint.x) * bounds.frameRect.width * scale;
  const y = (0.5 - framePoint.y) * bounds.frameRect.height * scale;
  return clampZoom({ scale, x, y }, bounds);
}

/** Enlarges a wide picture into a taller view's spare height, as long as all of the line stays in view. */
export function getInitialScale(frameSize: Size, viewSize: Size, finishLine: FinishLine): number {
  const frameRect = fitFrameInView(frameSize, viewSize, 'contain');
  const { start, end } = getLineSegment(finishLine, frameRect);
  const centerX = viewSize.width / 2;
  const lineReach = Math.max(Math.abs(start.x - centerX), Math.abs(end.x - centerX));
  const lineScale = (centerX - viewSize.width * LINE_MARGIN_FRACTION) / lineReach;
  return clampNumber(Math.min(viewSize.height / frameRect.height, lineScale), 1, MAX_INITIAL_SCALE);
}

import { clampNumber } from './clamp';
import type { Point, Rect, Size } from './frameGeometry';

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

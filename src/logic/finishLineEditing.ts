import { clampNumber } from './clamp';
import {
  convertFrameToViewPoint,
  convertViewToFramePoint,
  getLineSegment,
  type Point,
  type Rect,
  type Segment,
  type Size,
} from './frameGeometry';
import type { FinishLine } from './types';

// Gestures call these worklets on the UI thread, so each one is declared before its callers. They compute in
// view pixels, because normalised coordinates distort angles.

export interface Viewport {
  /** The whole video frame in the view's coordinates. */
  frameRect: Rect;
  viewSize: Size;
}

/** A drag stops this far inside the picture, so that the line stays within reach. */
const EDGE_MARGIN_PX = 8;
const HANDLE_OFFSET_RATIO = 0.2;
const MIN_HANDLE_OFFSET_PX = 48;

/** The part of the frame that lies inside the view. */
function getVisibleRect({ frameRect, viewSize }: Viewport): Rect {
  'worklet';
  const x = Math.max(frameRect.x, 0);
  const y = Math.max(frameRect.y, 0);
  return {
    x,
    y,
    width: Math.min(frameRect.x + frameRect.width, viewSize.width) - x,
    height: Math.min(frameRect.y + frameRect.height, viewSize.height) - y,
  };
}

function clampPoint(point: Point, rect: Rect, marginPx: number): Point {
  'worklet';
  return {
    x: clampNumber(point.x, rect.x + marginPx, rect.x + rect.width - marginPx),
    y: clampNumber(point.y, rect.y + marginPx, rect.y + rect.height - marginPx),
  };
}

function offsetPoint(point: Point, angleRadians: number, distancePx: number): Point {
  'worklet';
  return {
    x: point.x + Math.cos(angleRadians) * distancePx,
    y: point.y + Math.sin(angleRadians) * distancePx,
  };
}

export function getMidpoint({ start, end }: Segment): Point {
  'worklet';
  return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
}

/** The direction from `start` to `end`, clockwise from the x axis. */
export function getAngleRadians({ start, end }: Segment): number {
  'worklet';
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function getLengthPx({ start, end }: Segment): number {
  'worklet';
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** The line, extended to the edges of the visible picture. */
export function getVisibleSegment(line: FinishLine, viewport: Viewport): Segment {
  'worklet';
  const visibleRect = getVisibleRect(viewport);
  const convertPoint = (x: number, y: number) =>
    convertViewToFramePoint(convertFrameToViewPoint({ x, y }, viewport.frameRect), visibleRect);
  const first = convertPoint(line.x1, line.y1);
  const second = convertPoint(line.x2, line.y2);
  return getLineSegment({ ...line, x1: first.x, y1: first.y, x2: second.x, y2: second.y }, visibleRect);
}

export function isLineVisible(line: FinishLine, viewport: Viewport): boolean {
  const midpoint = getMidpoint(getVisibleSegment(line, viewport));
  const visiblePoint = clampPoint(midpoint, getVisibleRect(viewport), 0);
  return midpoint.x === visiblePoint.x && midpoint.y === visiblePoint.y;
}

/** Where the two rotation handles lie, on either side of the visible midpoint. */
export function getHandlePoints(line: FinishLine, viewport: Viewport): Segment {
  'worklet';
  const segment = getVisibleSegment(line, viewport);
  const lengthPx = getLengthPx(segment);
  const offsetPx = Math.min(Math.max(lengthPx * HANDLE_OFFSET_RATIO, MIN_HANDLE_OFFSET_PX), lengthPx / 2);
  const midpoint = getMidpoint(segment);
  const angleRadians = getAngleRadians(segment);
  return {
    start: offsetPoint(midpoint, angleRadians, -offsetPx),
    end: offsetPoint(midpoint, angleRadians, offsetPx),
  };
}

/** The line through `center`. Its two points lie inside the visible picture, and so within 0..1. */
function createLineThrough(
  center: Point,
  angleRadians: number,
  widthPx: number,
  viewport: Viewport,
): FinishLine {
  'worklet';
  const rect = getVisibleRect(viewport);
  const pivot = clampPoint(center, rect, EDGE_MARGIN_PX);
  const offsetPx = Math.min(
    Math.min(rect.width, rect.height) / 4,
    Math.min(pivot.x - rect.x, rect.x + rect.width - pivot.x) / Math.abs(Math.cos(angleRadians)),
    Math.min(pivot.y - rect.y, rect.y + rect.height - pivot.y) / Math.abs(Math.sin(angleRadians)),
  );
  const first = convertViewToFramePoint(offsetPoint(pivot, angleRadians, -offsetPx), viewport.frameRect);
  const second = convertViewToFramePoint(offsetPoint(pivot, angleRadians, offsetPx), viewport.frameRect);
  // The clamps remove rounding errors at the frame's edges.
  return {
    x1: clampNumber(first.x, 0, 1),
    y1: clampNumber(first.y, 0, 1),
    x2: clampNumber(second.x, 0, 1),
    y2: clampNumber(second.y, 0, 1),
    widthPx,
  };
}

/** Keeps the line's direction. `translation` is in view pixels. */
export function moveLine(line: FinishLine, translation: Point, viewport: Viewport): FinishLine {
  'worklet';
  const segment = getVisibleSegment(line, viewport);
  const midpoint = getMidpoint(segment);
  const center = { x: midpoint.x + translation.x, y: midpoint.y + translation.y };
  return createLineThrough(center, getAngleRadians(segment), line.widthPx, viewport);
}

/** Turns the line clockwise around its visible midpoint. */
export function rotateLine(line: FinishLine, deltaRadians: number, viewport: Viewport): FinishLine {
  'worklet';
  const segment = getVisibleSegment(line, viewport);
  return createLineThrough(
    getMidpoint(segment),
    getAngleRadians(segment) + deltaRadians,
    line.widthPx,
    viewport,
  );
}

/** Turns the line so that it passes through the handle's position after `translation`. */
export function dragLineHandle(
  line: FinishLine,
  handle: keyof Segment,
  translation: Point,
  viewport: Viewport,
): FinishLine {
  'worklet';
  const handlePoints = getHandlePoints(line, viewport);
  const pivot = getMidpoint(handlePoints);
  const origin = handlePoints[handle];
  const target = { x: origin.x + translation.x, y: origin.y + translation.y };
  const deltaRadians =
    getAngleRadians({ start: pivot, end: target }) - getAngleRadians({ start: pivot, end: origin });
  return rotateLine(line, deltaRadians, viewport);
}

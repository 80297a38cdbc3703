import { clampNumber } from './clamp';
import type { Size } from './frameGeometry';
import type { FinishLine, FrameRate, RaceRecord, RecordedRace } from './types';

export type Orientation = 'portrait' | 'landscape';

/** The finish line and the zoom that Camera starts with. A line is valid for one orientation only. */
export interface Framing {
  linesByOrientation: Partial<Record<Orientation, FinishLine>>;
  widthPx: number;
  zoom: number;
}

const ZOOM_STEPS = [1, 1.5, 2, 3, 5];
const MAX_ZOOM = Math.max(...ZOOM_STEPS);

export function getOrientation({ width, height }: Size): Orientation {
  return width > height ? 'landscape' : 'portrait';
}

export function createCenteredLine(widthPx: number): FinishLine {
  return { x1: 0.5, y1: 0.25, x2: 0.5, y2: 0.75, widthPx };
}

function findLastRecordedRace(races: readonly RaceRecord[]): RecordedRace | undefined {
  let lastRace: RecordedRace | undefined;
  for (const race of races) {
    if (race.status !== 'draft' && race.recordedAt > (lastRace?.recordedAt ?? -Infinity)) lastRace = race;
  }
  return lastRace;
}

/**
 * The tripod has not moved since the project's last recording, so its line position and zoom carry over. The
 * race with id `sourceRaceId` takes precedence, and passes on its width too.
 */
export function getInitialFraming(
  projectRaces: readonly RaceRecord[],
  sourceRaceId: string | undefined,
  defaultWidthPx: number,
): Framing {
  const sourceRace = findLastRecordedRace(projectRaces.filter((race) => race.id === sourceRaceId));
  const race = sourceRace ?? findLastRecordedRace(projectRaces);
  const widthPx = sourceRace?.finishLine.widthPx ?? defaultWidthPx;
  if (!race) return { linesByOrientation: {}, widthPx, zoom: 1 };
  const orientation = getOrientation({ width: race.videoWidthPx, height: race.videoHeightPx });
  return { linesByOrientation: { [orientation]: race.finishLine }, widthPx, zoom: race.zoom ?? 1 };
}

/** The next step above `zoom`, or 1 after the last step that the camera supports. */
export function getNextZoom(zoom: number, maxZoom: number): number {
  return ZOOM_STEPS.find((step) => step > zoom && step <= maxZoom) ?? 1;
}

/** The zoom after a pinch by `scale`, in tenths. */
export function scaleZoom(zoom: number, scale: number, maxZoom: number): number {
  'worklet';
  return clampNumber(Math.round(zoom * scale * 10) / 10, 1, Math.min(maxZoom, MAX_ZOOM));
}

/** The highest of `supportedRates` (ascending) up to `requestedFps`, or else the lowest. */
export function selectFrameRate(
  requestedFps: FrameRate,
  supportedRates: readonly FrameRate[],
): FrameRate | undefined {
  return supportedRates.filter((fps) => fps <= requestedFps).at(-1) ?? supportedRates[0];
}

import { findFrameIndex, getDurationMs, getFramePosition, measureFps } from './frameTable';
import type { FrameTable, PendingRecording, RaceRecord, RecordedRace } from './types';

/** A measured rate more than this fraction under the requested one is reported. */
const FRAME_RATE_TOLERANCE = 0.05;

export function isFrameRateLow(fps: number, requestedFps: number): boolean {
  return fps < requestedFps * (1 - FRAME_RATE_TOLERANCE);
}

function addObsoleteVideo(race: RaceRecord, videoUri: string): string[] {
  return [...(race.obsoleteVideoUris ?? []), videoUri];
}

/**
 * Makes `recording` the race's video, in one record. An earlier video becomes obsolete, and what was measured on
 * it (marks, bookmarks, the start) is dropped.
 */
export function attachRecording(
  race: RaceRecord,
  recording: PendingRecording,
  table: FrameTable,
  recordedAt: number,
): RecordedRace {
  if (race.status !== 'draft' && race.videoUri === recording.videoUri) return race;
  const tapTicks = Math.round(((recording.startOffsetMs ?? 0) * table.timescale) / 1000);
  const start = getFramePosition(table, findFrameIndex(table, tapTicks));
  return {
    ...race,
    status: 'recorded',
    pendingRecording: undefined,
    obsoleteVideoUris:
      race.status === 'draft' ? race.obsoleteVideoUris : addObsoleteVideo(race, race.videoUri),
    recordedAt,
    videoUri: recording.videoUri,
    videoWidthPx: table.widthPx,
    videoHeightPx: table.heightPx,
    durationMs: getDurationMs(table),
    fps: measureFps(table),
    timescale: table.timescale,
    finishLine: recording.finishLine,
    zoom: recording.zoom,
    startMethod: recording.startOffsetMs === undefined ? 'notSet' : 'tapped',
    startFrameIndex: start.frameIndex,
    startTimeTicks: start.timeTicks,
    startOffsetMs: start.timeMs,
    laneMarks: [],
    bookmarks: [],
    reviewSessions: race.status === 'draft' ? [] : race.reviewSessions,
  };
}

/** Leaves the race as it was before `recording` began, and makes the recording's file obsolete. */
export function abandonRecording(race: RaceRecord, recording: PendingRecording): RaceRecord {
  if (race.status !== 'draft' && race.videoUri === recording.videoUri) return race;
  return {
    ...race,
    pendingRecording: undefined,
    obsoleteVideoUris: addObsoleteVideo(race, recording.videoUri),
  };
}

import { findActiveLaneMark } from './laneMarks';
import type { RecordedRace } from './types';

/** Anything that the timeline shows at a frame. `key` is unique within a race. */
export type Marker = { key: string; frameIndex: number } & (
  { kind: 'start' | 'bookmark' } | { kind: 'laneMark'; lane: number }
);

/** The start (if it is set), the lane marks and the bookmarks, in frame order. */
export function listMarkers(race: RecordedRace): Marker[] {
  const markers: Marker[] = [];
  if (race.startMethod !== 'notSet') {
    markers.push({ kind: 'start', key: 'start', frameIndex: race.startFrameIndex });
  }
  for (const athlete of race.athletes) {
    const { lane } = athlete;
    const mark = findActiveLaneMark(race, athlete);
    if (mark) markers.push({ kind: 'laneMark', key: `lane-${lane}`, frameIndex: mark.frameIndex, lane });
  }
  for (const { id, frameIndex } of race.bookmarks) {
    markers.push({ kind: 'bookmark', key: `bookmark-${id}`, frameIndex });
  }
  return markers.sort((first, second) => first.frameIndex - second.frameIndex);
}

/** The nearest marker strictly after (1) or before (-1) `frameIndex`. It does not wrap. */
export function findAdjacentMarker(
  markers: readonly Marker[],
  frameIndex: number,
  direction: 1 | -1,
): Marker | undefined {
  if (direction === 1) return markers.find((marker) => marker.frameIndex > frameIndex);
  return markers.filter((marker) => marker.frameIndex < frameIndex).pop();
}

import { createBlankAthletes } from '@/logic/race';
import type {
  DraftRace,
  FinishLine,
  FramePosition,
  FrameTable,
  LaneMark,
  Project,
  RecordedRace,
} from '@/logic/types';

// The defaults describe dev/clips/finish-60fps.mp4.
const TIMESCALE = 600;
const TICKS_PER_FRAME = 10;
const CREATED_AT = Date.UTC(2027, 5, 12, 9);

export function buildFrameTable({
  timescale = TIMESCALE,
  ticksPerFrame = TICKS_PER_FRAME,
  frameCount = 780,
  widthPx = 1280,
  heightPx = 720,
} = {}): FrameTable {
  const frameTicks = Array.from({ length: frameCount }, (_, frameIndex) =>
    Math.round(frameIndex * ticksPerFrame),
  );
  return { timescale, frameTicks, widthPx, heightPx, rotationDegrees: 0 };
}

export function buildFramePosition(
  frameIndex: number,
  { timescale = TIMESCALE, ticksPerFrame = TICKS_PER_FRAME } = {},
): FramePosition {
  const timeTicks = frameIndex * ticksPerFrame;
  return { frameIndex, timeTicks, timeMs: Math.round((timeTicks * 1000) / timescale) };
}

/** Takes the frame index of each marked lane: `{ 3: 600, 5: 612 }`. */
export function buildLaneMarks(
  frameIndexByLane: Record<number, number>,
  rate?: { timescale: number; ticksPerFrame: number },
): LaneMark[] {
  return Object.entries(frameIndexByLane).map(([lane, frameIndex]) => ({
    lane: Number(lane),
    ...buildFramePosition(frameIndex, rate),
  }));
}

export function buildFinishLine(overrides: Partial<FinishLine> = {}): FinishLine {
  return { x1: 0.5, y1: 0.25, x2: 0.5, y2: 0.75, widthPx: 4, ...overrides };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: 'project-1',
    name: 'Summer Sports Day',
    venue: 'Riverside School field',
    date: '2027-06-12',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** `laneCount` and `athletes` default to each other. */
export function buildDraftRace(overrides: Partial<DraftRace> = {}): DraftRace {
  const laneCount = overrides.laneCount ?? overrides.athletes?.length ?? 8;
  return {
    id: 'race-1',
    projectId: 'project-1',
    status: 'draft',
    eventName: '100m Heat 1',
    requestedFps: 60,
    laneCount,
    athletes: createBlankAthletes(laneCount),
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** A recorded race. `startFrameIndex` alone sets every start field, at 60 fps. */
export function buildRaceRecord(overrides: Partial<RecordedRace> = {}): RecordedRace {
  const draft = buildDraftRace({ ...overrides, status: 'draft' });
  const start = buildFramePosition(overrides.startFrameIndex ?? 0);
  return {
    ...draft,
    status: 'recorded',
    recordedAt: CREATED_AT + 60_000,
    videoUri: `${draft.id}.mp4`,
    videoWidthPx: 1280,
    videoHeightPx: 720,
    durationMs: 13_000,
    fps: 60,
    timescale: TIMESCALE,
    finishLine: buildFinishLine(),
    startMethod: overrides.startFrameIndex === undefined ? 'notSet' : 'frame',
    startFrameIndex: start.frameIndex,
    startTimeTicks: start.timeTicks,
    startOffsetMs: start.timeMs,
    laneMarks: [],
    bookmarks: [],
    reviewSessions: [],
    ...overrides,
  };
}

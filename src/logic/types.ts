import type {
  APPEARANCES,
  FRAME_RATES,
  LANE_STATUSES,
  LANGUAGES,
  PRECISIONS,
  START_METHODS,
} from './constants';

export type FrameRate = (typeof FRAME_RATES)[number];
export type Language = (typeof LANGUAGES)[number];
export type Precision = (typeof PRECISIONS)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type LaneStatus = (typeof LANE_STATUSES)[number];
export type StartMethod = (typeof START_METHODS)[number];

export interface Settings {
  defaultLineWidth: number;
  replaySeconds: number;
  language: Language;
  precision: Precision;
  appearance: Appearance;
  isAudioEnabled: boolean;
  isCameraTipDismissed: boolean;
  isMicrophoneNoticeDismissed: boolean;
}

export interface ProjectDetails {
  name: string;
  venue?: string;
  /** Local calendar date, `YYYY-MM-DD`. It never passes through UTC. */
  date: string;
}

export interface Project extends ProjectDetails {
  id: string;
  createdAt: number;
  updatedAt: number;
  /** Set when deletion has begun, so that the next launch can finish it. */
  deletedAt?: number;
}

/** Every frame's presentation timestamp, and the size of the upright picture. */
export interface FrameTable {
  /** Ticks per second. */
  timescale: number;
  /** Strictly ascending and never empty. The first timestamp need not be 0. */
  frameTicks: readonly number[];
  widthPx: number;
  heightPx: number;
  rotationDegrees: number;
}

export interface FramePosition {
  frameIndex: number;
  /** Counted from the first frame. Results are computed from this field only. */
  timeTicks: number;
  timeMs: number;
}

/** Two points, normalised 0..1 to the upright video frame. */
export interface FinishLine {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  widthPx: number;
}

export interface Athlete {
  lane: number;
  /** Empty when no name was entered. */
  name: string;
  status?: LaneStatus;
}

export interface LaneMark extends FramePosition {
  lane: number;
}

export interface Bookmark extends FramePosition {
  id: string;
  label?: string;
}

export interface ReviewSession {
  id: string;
  openedAt: number;
  closedAt?: number;
  marksChanged: number;
}

/** Stored before the recorder starts, so that the file can be attached after the app is killed. */
export interface PendingRecording {
  videoUri: string;
  finishLine: FinishLine;
  /** The camera's zoom factor, at which alone the line is right. Absent means 1. */
  zoom?: number;
  /** The recorder's duration when Start was tapped. */
  startOffsetMs?: number;
}

export interface RaceDetails {
  eventName: string;
  requestedFps: FrameRate;
  /** One entry for each lane, in lane order from 1. */
  athletes: Athlete[];
}

interface RaceBase extends RaceDetails {
  id: string;
  projectId: string;
  laneCount: number;
  createdAt: number;
  pendingRecording?: PendingRecording;
  /** Files of replaced or failed recordings whose deletion has not completed. */
  obsoleteVideoUris?: string[];
  /** Set when deletion has begun, so that the next launch can finish it. */
  deletedAt?: number;
}

export interface DraftRace extends RaceBase {
  status: 'draft';
}

export interface RecordedRace extends RaceBase {
  status: 'recorded' | 'reviewed';
  recordedAt: number;
  /** Relative to the video directory, which iOS moves on updates. */
  videoUri: string;
  videoWidthPx: number;
  videoHeightPx: number;
  durationMs: number;
  /** Measured from the saved file. */
  fps: number;
  timescale: number;
  finishLine: FinishLine;
  /** The camera's zoom factor. Absent means 1. */
  zoom?: number;
  startMethod: StartMethod;
  startFrameIndex: number;
  startTimeTicks: number;
  startOffsetMs: number;
  laneMarks: LaneMark[];
  bookmarks: Bookmark[];
  reviewSessions: ReviewSession[];
}

export type RaceRecord = DraftRace | RecordedRace;
export type RaceStatus = RaceRecord['status'];

/** A rule violation that a user can cause. The screen translates `error`. */
export interface Rejection<Code extends string = string> {
  ok: false;
  error: Code;
}

/** The outcome of a race edit. An edit that changes nothing returns the record that it was given. */
export type RaceEdit<Race extends RaceRecord, Failure extends Rejection = never> =
  { ok: true; record: Race } | Failure;

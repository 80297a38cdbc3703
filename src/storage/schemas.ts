// Metro does not tree-shake, and zod's v4 entry points would add 0.5 MB of locales and converters to each bundle.
import { z } from 'zod/v3';

import {
  APPEARANCES,
  FRAME_RATES,
  LANE_RANGE,
  LANE_STATUSES,
  LANGUAGES,
  LINE_WIDTH_RANGE,
  PRECISIONS,
  type Range,
  REPLAY_SECONDS_RANGE,
  START_METHODS,
} from '@/logic/constants';
import type { FrameRate, Project, RaceRecord, Settings } from '@/logic/types';

export const SCHEMA_VERSION = 1;

/** JSON would store an infinite number as null, which the next launch could not parse. */
const finiteNumber = z.number().finite();

function createIntegerSchema({ min, max }: Range) {
  return finiteNumber.int().min(min).max(max);
}

const schemaVersion = z.literal(SCHEMA_VERSION);
const lane = createIntegerSchema(LANE_RANGE);
const lineWidth = createIntegerSchema(LINE_WIDTH_RANGE);
const rate = finiteNumber.positive();
const zoom = z.optional(finiteNumber);
const framePosition = { frameIndex: finiteNumber, timeTicks: finiteNumber, timeMs: finiteNumber };
const finishLine = z.object({
  x1: finiteNumber,
  y1: finiteNumber,
  x2: finiteNumber,
  y2: finiteNumber,
  widthPx: lineWidth,
});

const settings = z.object({
  defaultLineWidth: lineWidth,
  replaySeconds: createIntegerSchema(REPLAY_SECONDS_RANGE),
  language: z.enum(LANGUAGES),
  precision: z.enum(PRECISIONS),
  appearance: z.enum(APPEARANCES),
  isAudioEnabled: z.boolean(),
  isCameraTipDismissed: z.boolean(),
  isMicrophoneNoticeDismissed: z.boolean(),
});

const project = z.object({
  id: z.string(),
  name: z.string(),
  venue: z.optional(z.string()),
  date: z.string().date(),
  createdAt: finiteNumber,
  updatedAt: finiteNumber,
  deletedAt: z.optional(finiteNumber),
});

const raceBase = {
  id: z.string(),
  projectId: z.string(),
  eventName: z.string(),
  laneCount: lane,
  requestedFps: z.custom<FrameRate>((value) => FRAME_RATES.some((fps) => fps === value)),
  athletes: z.array(z.object({ lane, name: z.string(), status: z.optional(z.enum(LANE_STATUSES)) })),
  createdAt: finiteNumber,
  pendingRecording: z.optional(
    z.object({ videoUri: z.string(), finishLine, zoom, startOffsetMs: z.optional(finiteNumber) }),
  ),
  obsoleteVideoUris: z.optional(z.array(z.string())),
  deletedAt: z.optional(finiteNumber),
};

const draftRace = z.object({ ...raceBase, status: z.literal('draft') });

const recordedRace = z.object({
  ...raceBase,
  status: z.enum(['recorded', 'reviewed']),
  recordedAt: finiteNumber,
  videoUri: z.string(),
  videoWidthPx: finiteNumber,
  videoHeightPx: finiteNumber,
  durationMs: finiteNumber,
  fps: rate,
  timescale: rate,
  finishLine,
  zoom,
  startMethod: z.enum(START_METHODS),
  startFrameIndex: finiteNumber,
  startTimeTicks: finiteNumber,
  startOffsetMs: finiteNumber,
  laneMarks: z.array(z.object({ lane, ...framePosition })),
  bookmarks: z.array(z.object({ id: z.string(), label: z.optional(z.string()), ...framePosition })),
  reviewSessions: z.array(
    z.object({
      id: z.string(),
      openedAt: finiteNumber,
      closedAt: z.optional(finiteNumber),
      marksChanged: finiteNumber,
    }),
  ),
});

/** Parses a stored value, `{ schemaVersion, data }`. */
export type StoredSchema<Data> = z.ZodType<{ data: Data }, z.ZodTypeDef, unknown>;

export const storedSettingsSchema: StoredSchema<Settings> = z.object({ schemaVersion, data: settings });
export const storedProjectSchema: StoredSchema<Project> = z.object({ schemaVersion, data: project });
export const storedRaceSchema: StoredSchema<RaceRecord> = z.object({
  schemaVersion,
  data: z.discriminatedUnion('status', [draftRace, recordedRace]),
});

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

function createIntegerSchema({ min, max }: Range) {
  return z.number().int().min(min).max(max);
}

const schemaVersion = z.literal(SCHEMA_VERSION);
const lane = createIntegerSchema(LANE_RANGE);
const lineWidth = createIntegerSchema(LINE_WIDTH_RANGE);
const rate = z.number().positive();
const zoom = z.optional(z.number());
const framePosition = { frameIndex: z.number(), timeTicks: z.number(), timeMs: z.number() };
const finishLine = z.object({
  x1: z.number(),
  y1: z.number(),
  x2: z.number(),
  y2: z.number(),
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
  createdAt: z.number(),
  updatedAt: z.number(),
  deletedAt: z.optional(z.number()),
});

const raceBase = {
  id: z.string(),
  projectId: z.string(),
  eventName: z.string(),
  laneCount: lane,
  requestedFps: z.custom<FrameRate>((value) => FRAME_RATES.some((fps) => fps === value)),
  athletes: z.array(z.object({ lane, name: z.string(), status: z.optional(z.enum(LANE_STATUSES)) })),
  createdAt: z.number(),
  pendingRecording: z.optional(
    z.object({ videoUri: z.string(), finishLine, zoom, startOffsetMs: z.optional(z.number()) }),
  ),
  obsoleteVideoUris: z.optional(z.array(z.string())),
  deletedAt: z.optional(z.number()),
};

const draftRace = z.object({ ...raceBase, status: z.literal('draft') });

const recordedRace = z.object({
  ...raceBase,
  status: z.enum(['recorded', 'reviewed']),
  recordedAt: z.number(),
  videoUri: z.string(),
  videoWidthPx: z.number(),
  videoHeightPx: z.number(),
  durationMs: z.number(),
  fps: rate,
  timescale: rate,
  finishLine,
  zoom,
  startMethod: z.enum(START_METHODS),
  startFrameIndex: z.number(),
  startTimeTicks: z.number(),
  startOffsetMs: z.number(),
  laneMarks: z.array(z.object({ lane, ...framePosition })),
  bookmarks: z.array(z.object({ id: z.string(), label: z.optional(z.string()), ...framePosition })),
  reviewSessions: z.array(
    z.object({
      id: z.string(),
      openedAt: z.number(),
      closedAt: z.optional(z.number()),
      marksChanged: z.number(),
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

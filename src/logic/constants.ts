export const FRAME_RATES = [30, 60, 120, 240] as const;
export const LANGUAGES = ['en', 'es', 'de'] as const;
export const PRECISIONS = ['hundredth', 'frame'] as const;
export const APPEARANCES = ['dark', 'light', 'system'] as const;
export const LANE_STATUSES = ['dns', 'dq', 'empty'] as const;
export const START_METHODS = ['notSet', 'tapped', 'frame'] as const;

/** Inclusive bounds. */
export interface Range {
  min: number;
  max: number;
}

export const LANE_RANGE: Range = { min: 1, max: 8 };
export const LINE_WIDTH_RANGE: Range = { min: 1, max: 20 };
export const REPLAY_SECONDS_RANGE: Range = { min: 2, max: 15 };

/** In code points. Applies to project, event and athlete names, and to bookmark labels. */
export const MAX_NAME_LENGTH = 60;
export const MAX_VENUE_LENGTH = 80;

export const DEFAULT_FRAME_RATE = 60;

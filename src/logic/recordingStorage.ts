const LOW_STORAGE_BYTES = 500e6;
/** Left free, so that the recorder can close its file and the race can be written. */
const RESERVED_BYTES = 100e6;

/** An estimate for 1080p at 60 fps, at the high end of what phone encoders produce. */
const BYTES_PER_MINUTE_AT_60_FPS = 250e6;

export function getMaxRecordingBytes(freeBytes: number): number {
  return Math.max(freeBytes - RESERVED_BYTES, 0);
}

export function getStorageLevel(freeBytes: number): 'sufficient' | 'low' | 'full' {
  if (getMaxRecordingBytes(freeBytes) === 0) return 'full';
  return freeBytes < LOW_STORAGE_BYTES ? 'low' : 'sufficient';
}

/** Size grows with about the square root of the rate, because closer frames differ less. */
export function estimateRecordingMinutes(sizeBytes: number, fps: number): number {
  return sizeBytes / (BYTES_PER_MINUTE_AT_60_FPS * Math.sqrt(fps / 60));
}

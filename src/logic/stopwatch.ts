/** `0:09.8`. It truncates to tenths, as a running clock does. */
export function formatStopwatchTime(durationMs: number): string {
  const tenths = Math.floor(durationMs / 100);
  const seconds = String(Math.floor(tenths / 10) % 60).padStart(2, '0');
  return `${Math.floor(tenths / 600)}:${seconds}.${tenths % 10}`;
}

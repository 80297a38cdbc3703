import { useEffect, useState } from 'react';

import type { Recording } from '@/services/camera';

const POLL_INTERVAL_MS = 100;

/** The recorder's own duration, which has no change event. It is 0 until there is a recorder. */
export function useRecordedDurationMs(recorder: Recording | undefined): number {
  const [durationMs, setDurationMs] = useState(0);
  useEffect(() => {
    if (!recorder) return;
    const intervalId = setInterval(() => setDurationMs(recorder.getDurationMs()), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [recorder]);
  return durationMs;
}

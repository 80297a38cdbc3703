import { useEffect, useState } from 'react';

import { FRAME_RATES } from '@/logic/constants';
import type { FrameRate } from '@/logic/types';
import { useServices } from '@/services/ServicesContext';

/** Every rate is offered until the camera has listed its own, and when it cannot: Camera then explains. */
export function useSupportedFrameRates(): readonly FrameRate[] {
  const { camera } = useServices();
  const [frameRates, setFrameRates] = useState<readonly FrameRate[]>([]);

  useEffect(() => {
    camera.getSupportedFrameRates().then(setFrameRates, () => setFrameRates([]));
  }, [camera]);

  return frameRates.length > 0 ? frameRates : FRAME_RATES;
}

import type { FrameRate } from '@/logic/types';

export interface CameraService {
  /** The rates that the back camera can record, ascending. Empty when there is no camera. */
  getSupportedFrameRates(): Promise<FrameRate[]>;
}

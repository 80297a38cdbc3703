import type { RecordedRace } from '@/logic/types';

export interface NextHeatActions {
  /** Opens Camera for the next draft, or else for a new heat with blank names. */
  openNextHeat(): Promise<void>;
  /** Opens Camera for a new heat with the same names. */
  repeatHeat(): Promise<void>;
}

export function useNextHeat(_race: RecordedRace): NextHeatActions {
  return { openNextHeat: async () => undefined, repeatHeat: async () => undefined };
}

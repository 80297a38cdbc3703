import type { Appearance } from '@/logic/types';

/** `inactive` is a transient loss of focus, such as the notification shade; the app is still on screen. */
export type AppState = 'active' | 'inactive' | 'background';

/** `light` for a frame step, `firm` for a mark, Start and Stop, `warning` for a rejection. */
export type HapticKind = 'light' | 'firm' | 'warning';

export interface SystemService {
  /** Returns a function that removes the listener. */
  subscribeToAppState(listener: (state: AppState) => void): () => void;
  openSettings(): Promise<void>;
  /** Locks the screen to its current orientation. */
  lockOrientation(): Promise<void>;
  unlockOrientation(): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Applies to what the system draws: its navigation bar, share sheet and prompts. */
  setAppearance(appearance: Appearance): void;
  playHaptic(kind: HapticKind): void;
  /** `languageCodes` is in order of preference. `regionCode` is ISO 3166-1 alpha-2. */
  getLocale(): { languageCodes: string[]; regionCode: string | null };
  getAppVersion(): string;
}

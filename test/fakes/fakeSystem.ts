import type { Appearance } from '@/logic/types';
import type { AppState, HapticKind, SystemService } from '@/services/system';

export interface FakeSystem extends SystemService {
  locale: ReturnType<SystemService['getLocale']>;
  playedHaptics: HapticKind[];
  openSettingsCount: number;
  isOrientationLocked: boolean;
  isKeptAwake: boolean;
  appearance?: Appearance;
  emitAppState(state: AppState): void;
}

export function createFakeSystem(): FakeSystem {
  const listeners = new Set<(state: AppState) => void>();
  const system: FakeSystem = {
    locale: { languageCodes: ['en'], regionCode: 'GB' },
    playedHaptics: [],
    openSettingsCount: 0,
    isOrientationLocked: false,
    isKeptAwake: false,
    emitAppState: (state) => listeners.forEach((listener) => listener(state)),
    subscribeToAppState(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSettings() {
      system.openSettingsCount += 1;
    },
    async lockOrientation() {
      system.isOrientationLocked = true;
    },
    async unlockOrientation() {
      system.isOrientationLocked = false;
    },
    async setKeepAwake(isEnabled) {
      system.isKeptAwake = isEnabled;
    },
    setAppearance(appearance) {
      system.appearance = appearance;
    },
    playHaptic: (kind) => system.playedHaptics.push(kind),
    getLocale: () => system.locale,
    getAppVersion: () => '1.2.3',
  };
  return system;
}

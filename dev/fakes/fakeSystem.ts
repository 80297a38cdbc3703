import type { SystemService } from '@/services/system';

import { version } from '../../package.json';
import type { PreviewParameters } from '../previewParameters';

/** A hidden tab counts as backgrounding. A browser has no orientation lock or haptics to drive. */
export function createFakeSystem({ failures }: PreviewParameters): SystemService {
  return {
    subscribeToAppState(listener) {
      const notifyListener = () => listener(document.hidden ? 'background' : 'active');
      document.addEventListener('visibilitychange', notifyListener);
      return () => document.removeEventListener('visibilitychange', notifyListener);
    },
    openSettings: async () => window.alert('On a phone, this opens the system settings for Finishframe.'),
    lockOrientation: async () => undefined,
    unlockOrientation: async () => undefined,
    setKeepAwake: async () => undefined,
    setAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
    },
    playHaptic: () => undefined,
    getLocale: () => ({
      languageCodes: navigator.languages.map((tag) => new Intl.Locale(tag).language),
      regionCode: new Intl.Locale(navigator.language).region ?? null,
    }),
    getAppVersion() {
      // Settings calls this while it renders, so the failure reaches the error boundary.
      if (failures.has('render')) throw new Error('Injected render failure');
      return version;
    },
  };
}

import { LANGUAGES } from './constants';
import type { Language, Settings } from './types';

function selectLanguage(preferredLanguageCodes: readonly string[]): Language {
  const supportedLanguages = preferredLanguageCodes.flatMap((code) =>
    LANGUAGES.filter((language) => language === code),
  );
  return supportedLanguages[0] ?? 'en';
}

export function createDefaultSettings(preferredLanguageCodes: readonly string[]): Settings {
  return {
    defaultLineWidth: 4,
    replaySeconds: 5,
    language: selectLanguage(preferredLanguageCodes),
    precision: 'hundredth',
    appearance: 'dark',
    isAudioEnabled: true,
    isCameraTipDismissed: false,
    isMicrophoneNoticeDismissed: false,
  };
}

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/logic/types';

import { de } from './de/messages';
import { en, type Messages } from './en/messages';
import { es } from './es/messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es }, de: { translation: de } },
    initAsync: false,
    // React Native renders plain text, and the report escapes every string that it inserts.
    interpolation: { escapeValue: false },
  });
  return instance;
}

import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/en-gb';
import 'moment/locale/es';

import type { Language } from '@/logic/types';

const STORED_DATE_FORMAT = 'YYYY-MM-DD';
const MOMENT_LOCALES: Record<Language, string> = { en: 'en-gb', es: 'es', de: 'de' };

/** The local calendar date of a timestamp, as a project stores it. */
export function convertTimestampToDate(timestampMs: number): string {
  return moment(timestampMs).format(STORED_DATE_FORMAT);
}

/** `12 Jun 2027` or `12 June 2027`, from a stored `YYYY-MM-DD`. */
export function formatDate(date: string, language: Language, length: 'short' | 'long'): string {
  return moment(date, STORED_DATE_FORMAT)
    .locale(MOMENT_LOCALES[language])
    .format(length === 'short' ? 'll' : 'LL');
}

/** `12 Jun 2027 14:05`, in the phone's time zone. */
export function formatDateTime(timestampMs: number, language: Language): string {
  return moment(timestampMs).locale(MOMENT_LOCALES[language]).format('lll');
}

export function getLocaleData(language: Language): moment.Locale {
  return moment.localeData(MOMENT_LOCALES[language]);
}

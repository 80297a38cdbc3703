import { MAX_NAME_LENGTH } from './constants';
import { type TextError, validateText } from './textValidation';
import type { RaceRecord } from './types';

/** "Heat" in each shipped language. Longer words precede their suffixes. */
export const HEAT_WORDS = ['Heat', 'Serie', 'Manga', 'Eliminatoria', 'Vorlauf', 'Zeitlauf', 'Lauf'];

const HEAT_WORD = `(?:${HEAT_WORDS.join('|')})`;
/** `Heat 2`, `heat #2`, `2. Lauf` or `2.ª serie`. */
const HEAT_LABEL = String.raw`(?:${HEAT_WORD} ?#?\d{1,9}|\d{1,9}(?:\.|\.?[ªº]) ?${HEAT_WORD})`;
const HEAT_SUFFIX = new RegExp(String.raw`(?:^|[ ,:·–—-]{1,3})(?:${HEAT_LABEL}|\(${HEAT_LABEL}\))$`, 'i');

export interface ParsedEventName {
  /** The name without its heat word and number. Empty for a name such as "Heat 2". */
  groupName: string;
  /** Equal for all races of one event group. */
  groupKey: string;
  /** The rest of the name, separator included, such as " - Heat 2". Empty without a heat number. */
  heatSuffix: string;
  heatNumber?: number;
}

export interface EventGroup {
  key: string;
  name: string;
  /** In heat order. */
  races: RaceRecord[];
}

export function parseEventName(eventName: string): ParsedEventName {
  const normalizedName = eventName.normalize('NFC').trim().replace(/\s+/g, ' ');
  const heatSuffix = HEAT_SUFFIX.exec(normalizedName)?.[0] ?? '';
  const groupName = normalizedName.slice(0, normalizedName.length - heatSuffix.length);
  const heatNumber = heatSuffix === '' ? undefined : Number(heatSuffix.replace(/\D/g, ''));
  return { groupName, groupKey: groupName.toLowerCase(), heatSuffix, heatNumber };
}

/** Equal for two spellings of one heat, such as "100m Heat 2" and "100M Lauf 2". */
export function getHeatKey(eventName: string): string {
  const { groupKey, heatNumber } = parseEventName(eventName);
  return `${groupKey}\n${heatNumber ?? ''}`;
}

/** The heat suffix does not count towards `MAX_NAME_LENGTH`, so every valid event can have further heats. */
export function validateEventName(eventName: string): TextError | undefined {
  if (eventName.trim() === '') return 'required';
  return validateText(parseEventName(eventName).groupName, { maxLength: MAX_NAME_LENGTH });
}

/** Groups are ordered by their oldest race. A race without a heat number counts as heat 1. */
export function groupRacesByEvent(races: readonly RaceRecord[]): EventGroup[] {
  const entries = [...races]
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((race) => ({ race, ...parseEventName(race.eventName) }));

  const groupsByKey = new Map<string, EventGroup>();
  for (const { groupKey, groupName } of entries) {
    if (!groupsByKey.has(groupKey)) groupsByKey.set(groupKey, { key: groupKey, name: groupName, races: [] });
  }
  entries.sort((first, second) => (first.heatNumber ?? 1) - (second.heatNumber ?? 1));
  for (const { groupKey, race } of entries) groupsByKey.get(groupKey)?.races.push(race);
  return [...groupsByKey.values()];
}

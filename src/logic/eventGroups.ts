import type { RaceRecord } from './types';

/** "Heat" in each shipped language. Longer words precede their suffixes. */
const HEAT_WORDS = ['heat', 'serie', 'manga', 'eliminatoria', 'vorlauf', 'zeitlauf', 'lauf'];
const SEPARATORS = '[\\s,:·–—-]';
const HEAT_SUFFIX = new RegExp(`(?:^|${SEPARATORS}+)(?:${HEAT_WORDS.join('|')})\\s*#?(\\d+)$`, 'i');

export interface ParsedEventName {
  /** The name without its heat word and number. Empty for a name such as "Heat 2". */
  groupName: string;
  /** Equal for all races of one event group. */
  groupKey: string;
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
  const match = HEAT_SUFFIX.exec(normalizedName);
  const groupName = match ? normalizedName.slice(0, match.index) : normalizedName;
  return { groupName, groupKey: groupName.toLowerCase(), heatNumber: match ? Number(match[1]) : undefined };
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

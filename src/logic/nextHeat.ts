import { MAX_NAME_LENGTH } from './constants';
import { groupRacesByEvent, parseEventName } from './eventGroups';
import { createBlankAthletes } from './race';
import type { RaceDetails, RaceRecord } from './types';

/** Equal for two spellings of one heat, such as "100m Heat 2" and "100M Lauf 2". */
export function getHeatKey(eventName: string): string {
  const { groupKey, heatNumber } = parseEventName(eventName);
  return `${groupKey}\n${heatNumber ?? ''}`;
}

/** Searches the later heats of the race's event, then its earlier heats, then the events after it. */
export function findNextDraft(race: RaceRecord, projectRaces: readonly RaceRecord[]): RaceRecord | undefined {
  const groups = groupRacesByEvent(projectRaces);
  const { groupKey } = parseEventName(race.eventName);
  const groupIndex = groups.findIndex(({ key }) => key === groupKey);
  const heats = groups[groupIndex]?.races ?? [];
  const heatIndex = heats.findIndex(({ id }) => id === race.id);
  const candidates = [
    ...heats.slice(heatIndex + 1),
    ...heats.slice(0, heatIndex),
    ...groups.slice(groupIndex + 1).flatMap((group) => group.races),
  ];
  return candidates.find(({ status }) => status === 'draft');
}

function appendWithinLimit(groupName: string, suffix: string): string {
  const maxGroupNameLength = Math.max(0, MAX_NAME_LENGTH - suffix.length);
  return (Array.from(groupName).slice(0, maxGroupNameLength).join('').trimEnd() + suffix).trim();
}

/** Numbers the heat after the highest of its group. `heatWord` is used only if `eventName` has none. */
export function createNextHeatName(
  eventName: string,
  existingEventNames: readonly string[],
  heatWord: string,
): string {
  const { groupName, groupKey, heatNumber } = parseEventName(eventName);
  const normalizedName = eventName.normalize('NFC').trim().replace(/\s+/g, ' ');
  const heatLabel =
    heatNumber === undefined ? ` ${heatWord} ` : normalizedName.slice(groupName.length).replace(/\d+$/, '');
  const highestHeatNumber = [eventName, ...existingEventNames]
    .map(parseEventName)
    .filter((parsedName) => parsedName.groupKey === groupKey)
    .map((parsedName) => parsedName.heatNumber ?? 1)
    .filter((number) => number < Number.MAX_SAFE_INTEGER / 2)
    .reduce((highest, number) => Math.max(highest, number), 0);

  // A truncated name belongs to another group, where the number may be in use.
  const usedHeatKeys = new Set(existingEventNames.map(getHeatKey));
  for (let nextNumber = highestHeatNumber + 1; ; nextNumber++) {
    const name = appendWithinLimit(groupName, heatLabel + nextNumber);
    if (!usedHeatKeys.has(getHeatKey(name))) return name;
  }
}

export function createBlankHeat(race: RaceRecord, eventName: string): RaceDetails {
  return { eventName, requestedFps: race.requestedFps, athletes: createBlankAthletes(race.laneCount) };
}

/** Keeps the names and the Empty lanes. DNS and DQ belong to one run and are cleared. */
export function createRepeatedHeat(race: RaceRecord, eventName: string): RaceDetails {
  const athletes = race.athletes.map(({ lane, name, status }) =>
    status === 'empty' ? { lane, name, status } : { lane, name },
  );
  return { eventName, requestedFps: race.requestedFps, athletes };
}

import { groupRacesByEvent, parseEventName } from './eventGroups';
import { createBlankAthletes } from './race';
import type { RaceDetails, RaceRecord } from './types';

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

/** Numbers the heat after the highest of its group. `heatWord` is used only if `eventName` has none. */
export function createNextHeatName(
  eventName: string,
  existingEventNames: readonly string[],
  heatWord: string,
): string {
  const { groupName, groupKey, heatSuffix } = parseEventName(eventName);
  const highestHeatNumber = [eventName, ...existingEventNames]
    .map(parseEventName)
    .filter((parsedName) => parsedName.groupKey === groupKey)
    .reduce((highest, { heatNumber = 1 }) => Math.max(highest, heatNumber), 0);
  const nextHeatNumber = String(highestHeatNumber + 1);
  return heatSuffix === ''
    ? `${groupName} ${heatWord} ${nextHeatNumber}`
    : groupName + heatSuffix.replace(/\d+/, nextHeatNumber);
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

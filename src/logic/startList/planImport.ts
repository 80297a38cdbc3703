import { getHeatKey } from '../eventGroups';
import { createBlankAthletes } from '../race';
import type { Athlete, RaceRecord } from '../types';

import type { StartListRace } from './types';

export type PlannedRace = {
  eventName: string;
  /** One entry for each lane up to the highest listed one. */
  athletes: Athlete[];
} & (
  | { action: 'create'; existingRace?: undefined }
  | { action: 'update' | 'skipUnchanged' | 'skipRecorded'; existingRace: RaceRecord }
);

export type ImportAction = PlannedRace['action'];

export function requiresWrite({ action }: PlannedRace): boolean {
  return action === 'create' || action === 'update';
}

function fillSkippedLanes(listedAthletes: readonly Athlete[]): Athlete[] {
  const laneCount = Math.max(...listedAthletes.map(({ lane }) => lane));
  return createBlankAthletes(laneCount).map(
    (blank) => listedAthletes.find(({ lane }) => lane === blank.lane) ?? { ...blank, status: 'empty' },
  );
}

/** The athlete who starts in `lane`, if the lane exists and is not Empty. */
export function findStarter(athletes: readonly Athlete[], lane: number): Athlete | undefined {
  return athletes.find((athlete) => athlete.lane === lane && athlete.status !== 'empty');
}

function hasSameStarters(first: readonly Athlete[], second: readonly Athlete[]): boolean {
  return [...first, ...second].every(
    ({ lane }) => findStarter(first, lane)?.name === findStarter(second, lane)?.name,
  );
}

/** Of several races with one name, a recorded one represents the heat; otherwise the oldest draft does. */
function indexRacesByHeatKey(projectRaces: readonly RaceRecord[]): Map<string, RaceRecord> {
  const racesByHeatKey = new Map<string, RaceRecord>();
  for (const race of [...projectRaces].sort((first, second) => first.createdAt - second.createdAt)) {
    const heatKey = getHeatKey(race.eventName);
    if (race.status !== 'draft' || !racesByHeatKey.has(heatKey)) racesByHeatKey.set(heatKey, race);
  }
  return racesByHeatKey;
}

/** A listed heat creates a draft or corrects the draft of the same name. It never changes a recorded race. */
export function planImport(
  listedRaces: readonly StartListRace[],
  projectRaces: readonly RaceRecord[],
): PlannedRace[] {
  const racesByHeatKey = indexRacesByHeatKey(projectRaces);
  return listedRaces.map(({ eventName, athletes: listedAthletes }) => {
    const athletes = fillSkippedLanes(listedAthletes);
    const existingRace = racesByHeatKey.get(getHeatKey(eventName));
    if (!existingRace) return { eventName, athletes, action: 'create' };
    if (existingRace.status !== 'draft') return { eventName, athletes, existingRace, action: 'skipRecorded' };
    const action = hasSameStarters(athletes, existingRace.athletes) ? 'skipUnchanged' : 'update';
    return { eventName, athletes, existingRace, action };
  });
}

import type { Athlete, DraftRace, RaceDetails, RecordedRace } from './types';

export function createBlankAthletes(laneCount: number): Athlete[] {
  return Array.from({ length: laneCount }, (_, index) => ({ lane: index + 1, name: '' }));
}

export function createDraftRace(
  identity: Pick<DraftRace, 'id' | 'projectId' | 'createdAt'>,
  { eventName, requestedFps, athletes }: RaceDetails,
): DraftRace {
  return { ...identity, status: 'draft', eventName, requestedFps, laneCount: athletes.length, athletes };
}

/** Applies changes that can alter the results, which turns a reviewed race back into a recorded one. */
export function applyResultChanges(race: RecordedRace, changes: Partial<RecordedRace>): RecordedRace {
  return { ...race, ...changes, status: 'recorded' };
}

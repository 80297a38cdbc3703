import { clampNumber } from './clamp';
import { DEFAULT_FRAME_RATE, LANE_RANGE, MAX_NAME_LENGTH } from './constants';
import { validateEventName } from './eventGroups';
import { applyResultChanges } from './race';
import { findLaneMark } from './results';
import { type TextError, validateText } from './textValidation';
import type { Athlete, FrameRate, LaneMark, LaneStatus, RaceDetails, RaceRecord } from './types';

export interface LaneEntry {
  /** The lane that held this entry when the form opened. It identifies the entry while it moves. */
  sourceLane: number;
  name: string;
}

export interface RaceForm {
  eventName: string;
  requestedFps: FrameRate;
  laneCount: number;
  /** In lane order. It always has the maximum length, so lowering the count and raising it again keeps the names. */
  entries: LaneEntry[];
}

function createEntries(athletes: readonly Athlete[]): LaneEntry[] {
  return Array.from({ length: LANE_RANGE.max }, (_, index) => ({
    sourceLane: index + 1,
    name: athletes[index]?.name ?? '',
  }));
}

export function createRaceForm({ eventName, requestedFps, laneCount, athletes }: RaceRecord): RaceForm {
  return { eventName, requestedFps, laneCount, entries: createEntries(athletes) };
}

/** A new race takes the lane count and frame rate of the project's newest race. */
export function createNewRaceForm(projectRaces: readonly RaceRecord[]): RaceForm {
  const [newestRace] = [...projectRaces].sort((first, second) => second.createdAt - first.createdAt);
  return {
    eventName: '',
    requestedFps: newestRace?.requestedFps ?? DEFAULT_FRAME_RATE,
    laneCount: newestRace?.laneCount ?? LANE_RANGE.max,
    entries: createEntries([]),
  };
}

/** Limits typed text to the lane range. Undefined when the text has no digit. */
export function parseLaneCount(text: string): number | undefined {
  const digits = text.replace(/\D/g, '');
  return digits === '' ? undefined : clampNumber(Number(digits), LANE_RANGE.min, LANE_RANGE.max);
}

/** The entries between the two lanes shift by one. */
export function moveEntry(entries: readonly LaneEntry[], fromLane: number, toLane: number): LaneEntry[] {
  const movedEntries = [...entries];
  movedEntries.splice(toLane - 1, 0, ...movedEntries.splice(fromLane - 1, 1));
  return movedEntries;
}

export function getAthleteNameError(name: string): TextError | undefined {
  return validateText(name, { maxLength: MAX_NAME_LENGTH });
}

export function getActiveEntries({ entries, laneCount }: RaceForm): LaneEntry[] {
  return entries.slice(0, laneCount);
}

export function isRaceFormValid(form: RaceForm): boolean {
  return (
    !validateEventName(form.eventName) &&
    !getActiveEntries(form).some(({ name }) => getAthleteNameError(name))
  );
}

/** DQ stays with the lane, as its mark does. DNS and Empty move with the name, but never onto a marked lane. */
export function getEntryStatus(
  race: RaceRecord | undefined,
  entry: LaneEntry,
  lane: number,
): LaneStatus | undefined {
  if (race?.athletes[lane - 1]?.status === 'dq') return 'dq';
  const source = race?.athletes[entry.sourceLane - 1];
  if (!race || !source || source.status === 'dq') return undefined;

  const name = entry.name.trim();
  const isEmptyLaneNamed = source.status === 'empty' && name !== '' && name !== source.name;
  const isMovedOntoMark = lane !== entry.sourceLane && race.status !== 'draft' && findLaneMark(race, lane);
  return isEmptyLaneNamed || isMovedOntoMark ? undefined : source.status;
}

/** `race` is the race that the form edits, if it exists already. */
export function convertFormToDetails(form: RaceForm, race?: RaceRecord): RaceDetails {
  const athletes = getActiveEntries(form).map((entry, index) => ({
    lane: index + 1,
    name: entry.name.trim(),
    status: getEntryStatus(race, entry, index + 1),
  }));
  return { eventName: form.eventName.trim(), requestedFps: form.requestedFps, athletes };
}

export function findMarksAboveLane(race: RaceRecord, laneCount: number): LaneMark[] {
  return race.status === 'draft' ? [] : race.laneMarks.filter(({ lane }) => lane > laneCount);
}

function areAthletesEqual(first: readonly Athlete[], second: readonly Athlete[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ name, status }, index) => name === second[index]?.name && status === second[index].status)
  );
}

/** Marks stay with their lanes; those above the new lane count are removed. */
export function applyRaceForm(race: RaceRecord, form: RaceForm): RaceRecord {
  const details = { ...convertFormToDetails(form, race), laneCount: form.laneCount };
  if (race.status === 'draft' || areAthletesEqual(race.athletes, details.athletes))
    return { ...race, ...details };
  return applyResultChanges(race, {
    ...details,
    laneMarks: race.laneMarks.filter(({ lane }) => lane <= form.laneCount),
  });
}

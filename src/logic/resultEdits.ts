import { LANE_RANGE } from './constants';
import { applyResultChanges } from './race';
import type { LaneStatus, RaceEdit, RecordedRace } from './types';

/**
 * An undefined `status` clears it. The lane's mark is kept for every status, so that clearing the status
 * restores the lane's rank.
 */
export function setLaneStatus(
  race: RecordedRace,
  lane: number,
  status: LaneStatus | undefined,
): RaceEdit<RecordedRace> {
  const athlete = race.athletes.find((candidate) => candidate.lane === lane);
  if (!athlete) throw new RangeError(`lane ${lane} is outside ${LANE_RANGE.min}..${race.laneCount}`);
  if (athlete.status === status) return { ok: true, record: race };
  const athletes = race.athletes.map((other) => (other === athlete ? { ...athlete, status } : other));
  return { ok: true, record: applyResultChanges(race, { athletes }) };
}

export function markRaceReviewed(race: RecordedRace): RaceEdit<RecordedRace> {
  return { ok: true, record: race.status === 'reviewed' ? race : { ...race, status: 'reviewed' } };
}

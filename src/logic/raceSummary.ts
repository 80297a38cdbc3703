import { computeResults, getMarkingProgress, type ResultRow } from './results';
import type { Precision, RaceRecord } from './types';

export type RaceSummary =
  | { kind: 'draft'; laneCount: number; fps: number }
  | { kind: 'progress'; markedCount: number; starterCount: number }
  | { kind: 'winners'; winners: ResultRow[]; timeText: string };

/** An unmarked lane may yet win, so winners are named only when all lanes are marked or the race is reviewed. */
export function summarizeRace(race: RaceRecord, precision: Precision): RaceSummary {
  if (race.status === 'draft') return { kind: 'draft', laneCount: race.laneCount, fps: race.requestedFps };

  const progress = getMarkingProgress(race);
  const isComplete = race.status === 'reviewed' || progress.markedCount === progress.starterCount;
  const winners = isComplete ? computeResults(race, precision).filter(({ rank }) => rank === 1) : [];
  const [firstWinner] = winners;
  return firstWinner
    ? { kind: 'winners', winners, timeText: firstWinner.timeText }
    : { kind: 'progress', ...progress };
}

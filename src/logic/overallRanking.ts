import { computeResults, rankByTime, type RankedRow } from './results';
import type { Precision, RaceRecord, RecordedRace } from './types';

export type OverallRow = RankedRow & { race: RecordedRace };

export interface UnrankedHeat {
  race: RaceRecord;
  reason: 'notRecorded' | 'startNotSet' | 'noFinishers';
}

export interface OverallRanking {
  rows: OverallRow[];
  unrankedHeats: UnrankedHeat[];
}

/** Ranks every finisher of `heats` by time. Without a start, a heat's times compare with no other heat's. */
export function computeOverallRanking(heats: readonly RaceRecord[], precision: Precision): OverallRanking {
  const finishers: OverallRow[] = [];
  const unrankedHeats: UnrankedHeat[] = [];

  for (const race of heats) {
    if (race.status === 'draft') {
      unrankedHeats.push({ race, reason: 'notRecorded' });
    } else if (race.startMethod === 'notSet') {
      unrankedHeats.push({ race, reason: 'startNotSet' });
    } else {
      const heatFinishers = computeResults(race, precision).filter((row) => row.outcome === 'finished');
      if (heatFinishers.length === 0) unrankedHeats.push({ race, reason: 'noFinishers' });
      finishers.push(...heatFinishers.map((row) => ({ ...row, race })));
    }
  }
  return { rows: rankByTime(finishers, precision), unrankedHeats };
}

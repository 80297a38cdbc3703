import { compareTimes, type ElapsedTime, formatGap, formatRaceTime, getElapsedTime } from './raceTime';
import type { Athlete, LaneMark, Precision, RecordedRace } from './types';

const NO_TIME_TEXT = '—';

interface ResultTexts {
  /** `1`, `=2`, `DNF`, `DNS` or `DQ`. */
  rankText: string;
  timeText: string;
  /** Empty for the winner and for an unranked lane. */
  gapText: string;
}

export interface Ranking extends ResultTexts {
  rank: number;
}

interface Finish {
  outcome: 'finished';
  lane: number;
  name: string;
  mark: LaneMark;
  elapsed: ElapsedTime;
}

export type RankedRow = Finish & Ranking;

export interface UnrankedRow extends ResultTexts {
  outcome: 'dq' | 'dnf' | 'dns';
  lane: number;
  name: string;
  rank?: undefined;
  /** A disqualified lane keeps its mark as evidence. */
  mark?: LaneMark;
}

export type ResultRow = RankedRow | UnrankedRow;

/** Orders by exact time. Entries that are equal at `precision` share a rank, and the next rank is skipped. */
export function rankByTime<Entry extends { elapsed: ElapsedTime }>(
  entries: readonly Entry[],
  precision: Precision,
): (Entry & Ranking)[] {
  const sortedEntries = [...entries].sort((first, second) =>
    compareTimes(first.elapsed, second.elapsed, 'frame'),
  );
  const leader = sortedEntries[0];
  if (!leader) return [];

  let rank = 1;
  return sortedEntries.map((entry, index) => {
    const isTiedWith = (other?: Entry) =>
      other !== undefined && compareTimes(entry.elapsed, other.elapsed, precision) === 0;
    const isTiedWithPrevious = isTiedWith(sortedEntries[index - 1]);
    if (!isTiedWithPrevious) rank = index + 1;
    return {
      ...entry,
      rank,
      rankText: isTiedWithPrevious || isTiedWith(sortedEntries[index + 1]) ? `=${rank}` : String(rank),
      timeText: formatRaceTime(entry.elapsed, precision),
      gapText: rank === 1 ? '' : formatGap(entry.elapsed, leader.elapsed, precision),
    };
  });
}

export function findLaneMark(race: Pick<RecordedRace, 'laneMarks'>, lane: number): LaneMark | undefined {
  return race.laneMarks.find((mark) => mark.lane === lane);
}

function createUnrankedRow(
  { lane, name }: Athlete,
  outcome: UnrankedRow['outcome'],
  mark?: LaneMark,
): UnrankedRow {
  return { outcome, lane, name, mark, rankText: outcome.toUpperCase(), timeText: NO_TIME_TEXT, gapText: '' };
}

/** Finishers by time, then disqualified lanes, then unmarked lanes by lane. Empty lanes are left out. */
export function computeResults(race: RecordedRace, precision: Precision): ResultRow[] {
  const finishes: Finish[] = [];
  const disqualifiedRows: UnrankedRow[] = [];
  const unmarkedRows: UnrankedRow[] = [];

  for (const athlete of race.athletes) {
    const { lane, name, status } = athlete;
    if (status === 'empty') continue;
    const mark = findLaneMark(race, lane);
    if (status === 'dq') disqualifiedRows.push(createUnrankedRow(athlete, 'dq', mark));
    else if (status === 'dns' || !mark) unmarkedRows.push(createUnrankedRow(athlete, status ?? 'dnf'));
    else
      finishes.push({ outcome: 'finished', lane, name, mark, elapsed: getElapsedTime(race, mark.timeTicks) });
  }
  return [...rankByTime(finishes, precision), ...disqualifiedRows, ...unmarkedRows];
}

/** Counts the lanes that are expected to finish (neither Empty nor DNS), and how many of them are marked. */
export function getMarkingProgress(race: RecordedRace): { markedCount: number; starterCount: number } {
  const starters = race.athletes.filter(({ status }) => status !== 'empty' && status !== 'dns');
  const markedCount = starters.filter(({ lane }) => findLaneMark(race, lane)).length;
  return { markedCount, starterCount: starters.length };
}

import type { ResultRow } from './results';

/** Two lanes that share a rank although they crossed on different frames. */
export interface CloseTie {
  leadingLane: number;
  trailingLane: number;
  frameCount: number;
  timeText: string;
}

/** `rows` comes from `computeResults`. Each row is compared with the one above it. */
export function findCloseTies(rows: readonly ResultRow[]): CloseTie[] {
  const rankedRows = rows.filter((row) => row.outcome === 'finished');
  return rankedRows.flatMap((row, index) => {
    const previousRow = rankedRows[index - 1];
    if (previousRow?.rank !== row.rank) return [];
    const frameCount = row.mark.frameIndex - previousRow.mark.frameIndex;
    if (frameCount === 0) return [];
    return { leadingLane: previousRow.lane, trailingLane: row.lane, frameCount, timeText: row.timeText };
  });
}

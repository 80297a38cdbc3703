import { parseHeatCell, parseLaneCell } from './cellValues';
import type { ColumnLayout, TableRow } from './types';

/** A distance, such as "100m" or "4x50". */
const EVENT_LIKE_CELL = /^\d+ ?(?:m\b|x ?\d|km\b|yd)/i;
/** Lets a few rows with a stray cell fail alone, without changing the layout of the rest. */
const MIN_FILLED_FRACTION = 0.1;

interface Column {
  index: number;
  /** The non-empty cells, in row order. */
  values: string[];
}

function collectColumns(rows: readonly TableRow[]): Column[] {
  const columns: Column[] = [];
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      const column = (columns[index] ??= { index, values: [] });
      if (cell !== '') column.values.push(cell);
    });
  }
  return columns.filter(({ values }) => values.length > 0);
}

function isMostly({ values }: Column, isMatch: (cell: string) => boolean): boolean {
  return values.filter(isMatch).length * 2 >= values.length;
}

function countValueChanges({ values }: Column): number {
  return values.filter((value, index) => value !== values[index - 1]).length;
}

function isLaneColumn(column: Column): boolean {
  return isMostly(column, (cell) => parseLaneCell(cell) !== undefined);
}

function isNameColumn(column: Column): boolean {
  return !isLaneColumn(column) && !isMostly(column, (cell) => EVENT_LIKE_CELL.test(cell));
}

/** A heat stays the same while the lanes change, which tells it from a bib number. */
function isHeatColumn(column: Column, laneColumn: Column): boolean {
  return (
    isMostly(column, (cell) => parseHeatCell(cell) !== undefined) &&
    countValueChanges(column) < countValueChanges(laneColumn)
  );
}

/**
 * Accepts `event, lane, name`, with an optional heat column after the event or at the end. Any other table
 * is ambiguous without a header and gives undefined.
 */
export function inferLayout(rows: readonly TableRow[], heatWord: string): ColumnLayout | undefined {
  const [event, second, third, fourth, ...furtherColumns] = collectColumns(rows);
  if (!event || !second || !third || isLaneColumn(event)) return undefined;
  const isStray = (column: Column) => column.values.length <= Math.max(1, rows.length * MIN_FILLED_FRACTION);
  if (!furtherColumns.every(isStray)) return undefined;

  const candidates: { lane: Column; name: Column; heat?: Column }[] = [];
  if (fourth)
    candidates.push({ heat: second, lane: third, name: fourth }, { lane: second, name: third, heat: fourth });
  if (!fourth || (isStray(fourth) && rows.length > 1)) candidates.push({ lane: second, name: third });

  const match = candidates.find(
    ({ lane, name, heat }) => isLaneColumn(lane) && isNameColumn(name) && (!heat || isHeatColumn(heat, lane)),
  );
  if (!match) return undefined;
  return {
    eventIndex: event.index,
    heatIndex: match.heat?.index,
    laneIndex: match.lane.index,
    nameIndexes: [match.name.index],
    columnCount: Math.max(match.name.index, match.heat?.index ?? 0) + 1,
    heatWord,
  };
}

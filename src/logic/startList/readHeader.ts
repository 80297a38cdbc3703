import { HEAT_WORDS } from '../eventGroups';

import { parseLaneCell } from './cellValues';
import { HEADER_WORDS, normalizeHeader } from './headerWords';
import type { ColumnLayout, NamedColumn, StartListRejection, TableRow } from './types';

const ALL_HEADER_WORDS = new Set(Object.values(HEADER_WORDS).flat());

export interface Header {
  ok: true;
  layout: ColumnLayout;
  /** The named columns that `layout` does not use. */
  otherColumns: NamedColumn[];
}

function findColumnIndex(
  headers: readonly string[],
  words: readonly string[],
  excludedIndex?: number,
): number | undefined {
  return words.map((word) => headers.indexOf(word)).find((index) => index >= 0 && index !== excludedIndex);
}

/** "Name" is the last name beside "Vorname", and "Nombre" is the first name beside "Apellidos". */
function findNameIndexes(headers: readonly string[]): number[] {
  const firstNameIndex = findColumnIndex(headers, HEADER_WORDS.firstName);
  const lastNameIndex = findColumnIndex(headers, HEADER_WORDS.lastName);
  const hasBothParts = firstNameIndex !== undefined && lastNameIndex !== undefined;
  const nameIndexes = [
    firstNameIndex,
    hasBothParts ? undefined : findColumnIndex(headers, HEADER_WORDS.name),
    lastNameIndex,
    findColumnIndex(headers, HEADER_WORDS.secondLastName),
  ].filter((index) => index !== undefined);
  const teamIndex = findColumnIndex(headers, HEADER_WORDS.team);
  return nameIndexes.length === 0 && teamIndex !== undefined ? [teamIndex] : nameIndexes;
}

/** True for a row that names two known columns and holds no lane. It may still lack a required column. */
export function isHeaderRow({ cells }: TableRow): boolean {
  if (cells.some((cell) => parseLaneCell(cell) !== undefined)) return false;
  return cells.filter((cell) => ALL_HEADER_WORDS.has(normalizeHeader(cell))).length >= 2;
}

/** A heat column's own header, such as "Lauf", replaces `defaultHeatWord`. */
export function readHeader(
  { rowNumber, cells }: TableRow,
  defaultHeatWord: string,
): Header | StartListRejection {
  const headers = cells.map(normalizeHeader);
  const eventIndex = findColumnIndex(headers, HEADER_WORDS.event);
  const heatIndex = findColumnIndex(headers, HEADER_WORDS.heat, eventIndex);
  const laneIndex = findColumnIndex(headers, HEADER_WORDS.lane);
  const nameIndexes = findNameIndexes(headers);

  if (laneIndex === undefined) return { ok: false, error: 'laneColumnMissing', rowNumber };
  if (nameIndexes.length === 0) return { ok: false, error: 'nameColumnMissing', rowNumber };
  if (eventIndex === undefined && heatIndex === undefined)
    return { ok: false, error: 'eventColumnMissing', rowNumber };

  const usedIndexes = [eventIndex, heatIndex, laneIndex, ...nameIndexes];
  const otherColumns = cells
    .map((header, index) => ({ index, header, normalizedHeader: normalizeHeader(header) }))
    .filter(({ header, index }) => header !== '' && !usedIndexes.includes(index));
  const usedHeaders = cells
    .filter((_, index) => usedIndexes.includes(index))
    .map((cell) => cell.toLowerCase());
  const duplicate = otherColumns.find(({ header }) => usedHeaders.includes(header.toLowerCase()));
  if (duplicate) return { ok: false, error: 'duplicateColumn', rowNumber, value: duplicate.header };

  const heatHeader = heatIndex === undefined ? undefined : headers[heatIndex];
  const heatWord = HEAT_WORDS.find((word) => heatHeader?.includes(word.toLowerCase())) ?? defaultHeatWord;
  const layout = { eventIndex, heatIndex, laneIndex, nameIndexes, columnCount: cells.length, heatWord };
  return { ok: true, layout, otherColumns };
}

import { parse } from 'papaparse';

import { parseLaneCell } from './cellValues';
import { HEADER_WORDS, normalizeHeader } from './headerWords';
import type { StartListRejection, TableRow } from './types';

const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_SAMPLE_LENGTH = 4096;
/** Above every valid value. It bounds the cost of a cell that is filled down into thousands of rows. */
const MAX_CELL_LENGTH = 200;
/** Zero-width space, word joiner, byte order mark, soft hyphen and direction marks. */
const INVISIBLE_CHARACTERS = /[\u200b\u2060\ufeff\u00ad\u200e\u200f]/g;

function normalizeCell(cell: string): string {
  const text = cell.normalize('NFC').replace(/\s+/g, ' ').trim();
  return text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH)}…` : text;
}

function isLaneOrLaneHeader(cell: string): boolean {
  return (
    parseLaneCell(normalizeCell(cell)) !== undefined || HEADER_WORDS.lane.includes(normalizeHeader(cell))
  );
}

/**
 * Selects the delimiter that isolates a lane in the most rows. Papa Parse's own guess compares cell counts,
 * which a title row or a comma in every name misleads.
 */
function selectDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = parse<string[]>(sample, { delimiter, newline: '\n' }).data.filter((row) => row.length > 1);
    const laneRowCount = rows.filter((row) => row.some(isLaneOrLaneHeader)).length;
    return { delimiter, laneRowCount, splitRowCount: rows.length };
  });
  return candidates.reduce((best, candidate) =>
    (candidate.laneRowCount - best.laneRowCount || candidate.splitRowCount - best.splitRowCount) > 0
      ? candidate
      : best,
  ).delimiter;
}

/** Papa Parse reads a quote as an opening quote only directly after a delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|[\n${delimiter}]) +"(?!")`, 'g'), '$1"');
}

/** Splits CSV or TSV text into trimmed cells, and leaves out blank rows. */
export function readTable(rawText: string): { ok: true; rows: TableRow[] } | StartListRejection {
  const text = rawText.replace(/\r\n?/g, '\n').replace(INVISIBLE_CHARACTERS, '');
  const delimiter = selectDelimiter(text);
  const { data, errors } = parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
  });

  // A stray quote merges the following rows into one cell. Two ditto marks do so without a parser error.
  const isMergedByDittoMarks = (cell: string) => cell.startsWith(delimiter) && cell.includes('\n');
  const mergedRowIndex = errors[0]?.row ?? data.findIndex((cells) => cells.some(isMergedByDittoMarks));
  if (mergedRowIndex >= 0) return { ok: false, error: 'unbalancedQuote', rowNumber: mergedRowIndex + 1 };

  const rows = data.map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells: cells.map(normalizeCell) }));
  return { ok: true, rows: rows.filter(({ cells }) => cells.some((cell) => cell !== '')) };
}

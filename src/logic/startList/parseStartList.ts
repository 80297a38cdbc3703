import { getHeatKey } from '../eventGroups';

import { MAX_START_LIST_BYTES, MAX_START_LIST_ROWS } from './limits';
import { findQualifierHeaders } from './qualifiers';
import { type Entry, readEntries } from './readEntries';
import { readTable } from './readTable';
import { splitSections } from './splitSections';
import type { RowError, StartListRace, StartListRejection, StartListResult } from './types';

export interface StartListFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

const TOO_LARGE: StartListRejection = { ok: false, error: 'tooLarge' };
const TOO_MANY_ROWS: StartListRejection = { ok: false, error: 'tooManyRows' };
const EMPTY: StartListRejection = { ok: false, error: 'empty' };
const NOT_UTF8: StartListRejection = { ok: false, error: 'notUtf8' };

/** The first row for a lane keeps it. Races are in the order of their first row. */
function groupEntries(entries: readonly (Entry | RowError)[]): {
  races: StartListRace[];
  rowErrors: RowError[];
} {
  const heatsByKey = new Map<string, { eventName: string; entries: Entry[] }>();
  const rowErrors: RowError[] = [];

  for (const entry of entries) {
    if ('error' in entry) {
      rowErrors.push(entry);
      continue;
    }
    const { rowNumber, cells, eventName, lane } = entry;
    const heatKey = getHeatKey(eventName);
    const heat = heatsByKey.get(heatKey) ?? { eventName, entries: [] };
    heatsByKey.set(heatKey, heat);
    const otherRowNumber = heat.entries.find((other) => other.lane === lane)?.rowNumber;
    if (otherRowNumber === undefined) heat.entries.push(entry);
    else rowErrors.push({ rowNumber, cells, error: 'laneTaken', value: String(lane), otherRowNumber });
  }

  const races = [...heatsByKey.values()].map((heat) => ({
    eventName: heat.eventName,
    athletes: heat.entries
      .map(({ lane, name }) => ({ lane, name }))
      .sort((first, second) => first.lane - second.lane),
  }));
  return { races, rowErrors };
}

/** `heatWord` joins an event to its heat number, unless the list's header has its own word. */
export function parseStartList(text: string, heatWord: string): StartListResult {
  if (text.length > MAX_START_LIST_BYTES || new TextEncoder().encode(text).length > MAX_START_LIST_BYTES)
    return TOO_LARGE;
  // NUL never occurs in a list, and U+FFFD stands for a character that another program failed to decode.
  if (text.includes('\0') || text.includes('\ufffd')) return NOT_UTF8;

  const table = readTable(text);
  if (!table.ok) return table;
  if (table.rows.length === 0) return EMPTY;
  // A list has at most one header for each entry, so this one is refused before its cells are interpreted.
  if (table.rows.length > 2 * MAX_START_LIST_ROWS) return TOO_MANY_ROWS;

  const sectionedTable = splitSections(table.rows, heatWord);
  if (!sectionedTable.ok) return sectionedTable;
  const { sections, titles, rowErrors: leadingRowErrors } = sectionedTable;
  const rowCount = sections.reduce((count, { rows }) => count + rows.length, leadingRowErrors.length);
  if (rowCount === 0) return EMPTY;
  if (rowCount > MAX_START_LIST_ROWS) return TOO_MANY_ROWS;

  const qualifierHeaders = findQualifierHeaders(sections);
  const unusedHeaders = sections
    .flatMap(({ otherColumns }) => otherColumns)
    .filter(({ normalizedHeader }) => !qualifierHeaders.includes(normalizedHeader))
    .map(({ header }) => header);
  const entries = [...leadingRowErrors, ...readEntries(sections, qualifierHeaders)];
  return { ok: true, ...groupEntries(entries), ignoredTexts: [...titles, ...new Set(unusedHeaders)] };
}

function decodeUtf8(bytes: Uint8Array): string | undefined {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return undefined;
  }
}

/** An oversized file is refused without being read. Rejects if reading fails. */
export async function readStartListFile(file: StartListFile, heatWord: string): Promise<StartListResult> {
  if (file.sizeBytes > MAX_START_LIST_BYTES) return TOO_LARGE;
  const text = decodeUtf8(await file.readBytes());
  return text === undefined ? NOT_UTF8 : parseStartList(text, heatWord);
}

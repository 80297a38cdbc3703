import { parseEventName } from '../eventGroups';

import { getCell, parseLaneCell } from './cellValues';
import { DIVISION_HEADER_WORDS, QUALIFIER_HEADER_WORDS } from './headerWords';
import type { NamedColumn, Section, TableRow } from './types';

export function findColumn({ otherColumns }: Section, normalizedHeader: string): NamedColumn | undefined {
  return otherColumns.find((column) => column.normalizedHeader === normalizedHeader);
}

/** True if the column changes between two rows of one race: the same event and heat, and a higher lane. */
function isMixedWithinRace({ layout, rows }: Section, column: NamedColumn): boolean {
  const getLane = (row?: TableRow) => parseLaneCell(getCell(row, layout.laneIndex)) ?? NaN;
  return rows.some((row, rowIndex) => {
    const rowAbove = rows[rowIndex - 1];
    // A blank cell continues a merged cell, so it is no change.
    const hasChanged = (index?: number) =>
      !['', getCell(rowAbove, index).toLowerCase()].includes(getCell(row, index).toLowerCase());
    const isSameHeat = !hasChanged(layout.eventIndex) && !hasChanged(layout.heatIndex);
    return hasChanged(column.index) && isSameHeat && getLane(row) > getLane(rowAbove);
  });
}

/**
 * The normalized headers of the columns whose values belong in the event name. A division column that is mixed
 * within any race describes the athletes, and is left out.
 */
export function findQualifierHeaders(sections: readonly Section[]): string[] {
  function isMixed(section: Section, header: string): boolean {
    const column = findColumn(section, header);
    return column !== undefined && isMixedWithinRace(section, column);
  }
  const mixedHeaders = DIVISION_HEADER_WORDS.filter((header) =>
    sections.some((section) => isMixed(section, header)),
  );
  return QUALIFIER_HEADER_WORDS.filter(
    (header) => !mixedHeaders.includes(header) && sections.some((section) => findColumn(section, header)),
  );
}

/** One text for each of `columns`. A bare number takes its header: "7" under "Year" gives "Year 7". */
export function readQualifiers(row: TableRow, columns: readonly (NamedColumn | undefined)[]): string[] {
  return columns.map((column) => {
    const cell = getCell(row, column?.index);
    return column && /^\d+$/.test(cell) ? `${column.header} ${cell}` : cell;
  });
}

/** Inserts the qualifiers before the heat suffix of `event`, except those that `event` already names. */
export function insertQualifiers(event: string, qualifiers: readonly string[]): string {
  const isNamedByEvent = (qualifier: string) =>
    ` ${event} `.toLowerCase().includes(` ${qualifier.toLowerCase()} `);
  const newQualifiers = qualifiers.filter((qualifier) => qualifier !== '' && !isNamedByEvent(qualifier));
  if (newQualifiers.length === 0) return event;
  const { groupName, heatSuffix } = parseEventName(event);
  return [groupName, ...newQualifiers, heatSuffix.trim()].filter(Boolean).join(' ');
}

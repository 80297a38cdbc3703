import { LANE_RANGE } from '../constants';

import { composeEventName, getCell, isTooLong, parseLaneCell } from './cellValues';
import { findColumn, insertQualifiers, readQualifiers } from './qualifiers';
import type { ColumnLayout, RowProblem, Section, TableRow } from './types';

export type Entry = TableRow & { eventName: string; lane: number; name: string };

interface Fields {
  event: string;
  qualifiers: string[];
  heat: string;
  lane: string;
  name: string;
}

function readFields(row: TableRow, layout: ColumnLayout, qualifiers: string[]): Fields {
  return {
    event: getCell(row, layout.eventIndex),
    qualifiers,
    heat: getCell(row, layout.heatIndex),
    lane: getCell(row, layout.laneIndex),
    name: layout.nameIndexes
      .map((index) => getCell(row, index))
      .filter(Boolean)
      .join(' '),
  };
}

function isSameText(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Merged cells export as blanks. Qualifiers are inherited within one event, and a heat within one division. */
function fillDown(fields: Fields, above?: Fields): Fields {
  if (!above) return fields;
  const event = fields.event || above.event;
  if (!isSameText(event, above.event)) return fields;

  const qualifiers = fields.qualifiers.map(
    (qualifier, index) => qualifier || (above.qualifiers[index] ?? ''),
  );
  const isSameDivision = isSameText(qualifiers.join(), above.qualifiers.join());
  return { ...fields, event, qualifiers, heat: fields.heat || (isSameDivision ? above.heat : '') };
}

/** True for a row that only names the event or heat of the row below it. */
function isSubheading(fields: Fields, below?: Fields): boolean {
  if (!below || fields.lane !== '' || fields.name !== '') return false;
  return (fields.event !== '' && below.event === '') || (fields.heat !== '' && below.heat === '');
}

function readEntry(row: TableRow, fields: Fields, layout: ColumnLayout): Entry | RowProblem {
  if (row.cells.slice(layout.columnCount).some((cell) => cell !== '')) return { error: 'extraCells' };
  if (fields.lane === '') return { error: 'laneMissing' };

  const lane = parseLaneCell(fields.lane);
  if (lane === undefined) return { error: 'laneNotNumber', value: fields.lane };
  if (lane < LANE_RANGE.min || lane > LANE_RANGE.max) return { error: 'laneOutOfRange', value: String(lane) };
  if (isTooLong(fields.name)) return { error: 'nameTooLong' };
  if (layout.eventIndex !== undefined && fields.event === '') return { error: 'eventMissing' };

  const eventName = composeEventName(
    insertQualifiers(fields.event, fields.qualifiers),
    fields.heat,
    layout.heatWord,
  );
  return typeof eventName === 'string' ? { ...row, eventName, lane, name: fields.name } : eventName;
}

/** Gives an entry or an error for every row that is not a subheading. */
export function readEntries(
  sections: readonly Section[],
  qualifierHeaders: readonly string[],
): (Entry | (TableRow & RowProblem))[] {
  const rows = sections.flatMap((section) => {
    const { layout } = section;
    const qualifierColumns = qualifierHeaders.map((header) => findColumn(section, header));
    return section.rows.map((row) => ({
      row,
      layout,
      fields: readFields(row, layout, readQualifiers(row, qualifierColumns)),
    }));
  });
  let filledFields: Fields | undefined;
  return rows.flatMap(({ row, layout, fields }, index) => {
    filledFields = fillDown(fields, filledFields);
    if (isSubheading(fields, rows[index + 1]?.fields)) return [];
    return { ...row, ...readEntry(row, filledFields, layout) };
  });
}

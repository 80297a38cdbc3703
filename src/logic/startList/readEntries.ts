import { LANE_RANGE } from '../constants';

import { composeEventName, isTooLong, parseLaneCell } from './cellValues';
import type { Section } from './splitSections';
import type { ColumnLayout, RowProblem, TableRow } from './types';

export type Entry = TableRow & { eventName: string; lane: number; name: string };

interface Fields {
  event: string;
  heat: string;
  lane: string;
  name: string;
}

function readFields({ cells }: TableRow, layout: ColumnLayout): Fields {
  const getCell = (index?: number) => (index === undefined ? '' : (cells[index] ?? ''));
  return {
    event: getCell(layout.eventIndex),
    heat: getCell(layout.heatIndex),
    lane: getCell(layout.laneIndex),
    name: layout.nameIndexes.map(getCell).join(' ').trim(),
  };
}

/** Merged cells export as blanks. A heat is inherited only within one event. */
function fillDown(fields: Fields, above?: Fields): Fields {
  if (!above) return fields;
  const event = fields.event || above.event;
  const isSameEvent = event.toLowerCase() === above.event.toLowerCase();
  return { ...fields, event, heat: fields.heat || (isSameEvent ? above.heat : '') };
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

  const eventName = composeEventName(fields.event, fields.heat, layout.heatWord);
  return typeof eventName === 'string' ? { ...row, eventName, lane, name: fields.name } : eventName;
}

/** Gives an entry or an error for every row that is not a subheading. */
export function readEntries(sections: readonly Section[]): (Entry | (TableRow & RowProblem))[] {
  const rows = sections.flatMap(({ layout, rows: sectionRows }) =>
    sectionRows.map((row) => ({ row, layout, fields: readFields(row, layout) })),
  );
  let filledFields: Fields | undefined;
  return rows.flatMap(({ row, layout, fields }, index) => {
    filledFields = fillDown(fields, filledFields);
    if (isSubheading(fields, rows[index + 1]?.fields)) return [];
    return { ...row, ...readEntry(row, filledFields, layout) };
  });
}

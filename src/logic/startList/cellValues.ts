import { MAX_NAME_LENGTH } from '../constants';
import { parseEventName, validateEventName } from '../eventGroups';
import { validateText } from '../textValidation';

import { HEAT_PREFIXES, LANE_PREFIXES } from './headerWords';
import type { RowProblem, TableRow } from './types';

/** A spreadsheet may add a text prefix or a zero fraction: `'3`, `3.0`, `3,00`. */
const WHOLE_NUMBER = String.raw`'?#? ?([+-]?\d{1,9})(?:[.,]0*)?`;
const LANE_CELL = new RegExp(`^(?:(?:${LANE_PREFIXES.join('|')}|l)[.:]? ?)?${WHOLE_NUMBER}$`, 'i');
const HEAT_WORD = `(?:${HEAT_PREFIXES.join('|')}|h)`;
/** `2`, `Heat 2`, `2. Lauf`, `2 of 3`. */
const HEAT_CELL = new RegExp(
  String.raw`^(?:${HEAT_WORD}[.:]? ?)?${WHOLE_NUMBER}(?: ?${HEAT_WORD}| ?(?:/|of|de|von) ?\d+)?$`,
  'i',
);
/** A round or a lettered heat: `Final`, `Semi 2`, `Endlauf`, `B`, `Heat B`. */
const ROUND_CELL = new RegExp(`final|semi|prelim|round|ronda|runde|lauf|^(?:${HEAT_WORD} )?[a-z]$`, 'i');
/** As in the Spanish `2ª serie`. */
const ORDINAL_INDICATOR = /[ªº°]/;
/** Marks an event that is run without heats. */
const NO_HEAT_CELL = /^[-–—]?$/;

/** Empty if the row or the column does not exist. */
export function getCell(row: TableRow | undefined, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row?.cells[columnIndex] ?? '');
}

function matchNumber(cell: string, pattern: RegExp): number | undefined {
  const match = pattern.exec(cell.replace(ORDINAL_INDICATOR, '').normalize('NFKC'));
  return match ? Number(match[1]) : undefined;
}

/** The number is not checked against the lane range. */
export function parseLaneCell(cell: string): number | undefined {
  return matchNumber(cell, LANE_CELL);
}

export function parseHeatCell(cell: string): number | undefined {
  const heatNumber = matchNumber(cell, HEAT_CELL);
  return heatNumber !== undefined && heatNumber >= 0 ? heatNumber : undefined;
}

export function isTooLong(name: string): boolean {
  return validateText(name, { maxLength: MAX_NAME_LENGTH }) === 'tooLong';
}

/** "100m" and "2" give "100m Heat 2". A round, such as "Final", is appended as it is. */
export function composeEventName(event: string, heat: string, heatWord: string): string | RowProblem {
  if (validateEventName(event) === 'tooLong') return { error: 'eventTooLong' };
  if (NO_HEAT_CELL.test(heat)) return event || { error: 'eventMissing' };

  const heatNumber = parseHeatCell(heat);
  // Without an event column, the heat column holds whole names such as "100m Heat 2".
  if (heatNumber === undefined && event !== '' && !ROUND_CELL.test(heat))
    return { error: 'heatNotNumber', value: heat };

  const heatNumberInEvent = parseEventName(event).heatNumber;
  if (heatNumber !== undefined && heatNumberInEvent !== undefined)
    return heatNumber === heatNumberInEvent ? event : { error: 'heatConflict', value: heat };

  const eventName = `${event} ${heatNumber === undefined ? heat : `${heatWord} ${heatNumber}`}`.trim();
  return validateEventName(eventName) === 'tooLong' ? { error: 'eventTooLong' } : eventName;
}

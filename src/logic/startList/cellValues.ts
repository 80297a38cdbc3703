import { MAX_NAME_LENGTH } from '../constants';
import { parseEventName } from '../eventGroups';
import { validateText } from '../textValidation';

import { HEADER_WORDS } from './headerWords';
import type { RowProblem } from './types';

/** A spreadsheet may add a text prefix or a zero fraction: `'3`, `3.0`, `3,00`. */
const WHOLE_NUMBER = String.raw`'?#? ?([+-]?\d{1,9})(?:[.,]0*)?`;
const LANE_CELL = new RegExp(`^(?:(?:${HEADER_WORDS.lane.join('|')}|l)[.:]? ?)?${WHOLE_NUMBER}$`, 'i');
const HEAT_WORD = `(?:${HEADER_WORDS.heat.join('|')}|h)`;
/** `2`, `Heat 2`, `2. Lauf`, `2 of 3`. */
const HEAT_CELL = new RegExp(
  String.raw`^(?:${HEAT_WORD}[.:]? ?)?${WHOLE_NUMBER}(?: ?${HEAT_WORD}| ?(?:/|of|de|von) ?\d+)?$`,
  'i',
);

function matchNumber(cell: string, pattern: RegExp): number | undefined {
  const match = pattern.exec(cell.normalize('NFKC'));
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

/** "100m" and "2" give "100m Heat 2". A heat that is no number, such as "Final", is appended as it is. */
export function composeEventName(event: string, heat: string, heatWord: string): string | RowProblem {
  if (isTooLong(event)) return { error: 'eventTooLong' };

  const heatNumber = parseHeatCell(heat);
  const heatNumberInEvent = parseEventName(event).heatNumber;
  if (heatNumber !== undefined && heatNumberInEvent !== undefined)
    return heatNumber === heatNumberInEvent ? event : { error: 'heatConflict', value: heat };

  const eventName = `${event} ${heatNumber === undefined ? heat : `${heatWord} ${heatNumber}`}`.trim();
  return isTooLong(eventName) ? { error: 'eventTooLong' } : eventName;
}

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURE_DIRECTORY = path.resolve(__dirname, 'fixtures/start-lists');
const INVALID_FILE_NAMES = ['row-errors.csv', 'windows-1252.csv'];

/** Every fixture that gives the races of expected.json. */
export const VALID_START_LIST_NAMES = readdirSync(FIXTURE_DIRECTORY).filter(
  (fileName) => /\.[ct]sv$/.test(fileName) && !INVALID_FILE_NAMES.includes(fileName),
);

export function getStartListPath(fileName: string): string {
  return path.join(FIXTURE_DIRECTORY, fileName);
}

export function readStartListBytes(fileName: string): Uint8Array {
  return Uint8Array.from(readFileSync(getStartListPath(fileName)));
}

/** CSV text of 8-lane heats, ten heats to an event. */
export function buildStartListText(rowCount: number, namePrefix = 'Athlete'): string {
  const rows = Array.from({ length: rowCount }, (_, rowIndex) => {
    const heatIndex = Math.floor(rowIndex / 8);
    const eventName = `100m Group ${Math.floor(heatIndex / 10) + 1}`;
    return [eventName, (heatIndex % 10) + 1, (rowIndex % 8) + 1, `${namePrefix} ${rowIndex + 1}`].join(',');
  });
  return ['Event,Heat,Lane,Name', ...rows].join('\n');
}

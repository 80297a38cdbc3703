import { expect, test } from '@playwright/test';
import { execSync } from 'node:child_process';

import expected from '../test/fixtures/start-lists/expected.json';
import { getStartListPath, VALID_START_LIST_NAMES } from '../test/startLists';

function inspectStartList(fileName: string): unknown {
  return JSON.parse(execSync(`npm run -s inspect:start-list -- "${getStartListPath(fileName)}"`).toString());
}

for (const fileName of VALID_START_LIST_NAMES) {
  test(`inspect:start-list prints expected.json for ${fileName}`, () => {
    expect(inspectStartList(fileName)).toEqual(expected);
  });
}

test('inspect:start-list prints one error for each bad row of row-errors.csv', () => {
  expect(inspectStartList('row-errors.csv')).toEqual({
    races: [{ eventName: '200m Heat 1', athletes: [{ lane: 1, name: 'Ana Souza' }] }],
    errors: [
      'Row 3: Lane 1 is already taken by row 2.',
      'Row 4: There is no lane 9. Use 1 to 8.',
      'Row 5: Lane “two” is not a number. Use 1 to 8.',
    ],
  });
});

test('inspect:start-list prints the cause and the fix, and no names, for windows-1252.csv', () => {
  expect(inspectStartList('windows-1252.csv')).toEqual({
    races: [],
    errors: [expect.stringMatching(/not UTF-8.*“CSV UTF-8”.*paste/)],
  });
});

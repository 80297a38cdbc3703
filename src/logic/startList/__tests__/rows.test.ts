import fc from 'fast-check';
import { unparse } from 'papaparse';

import { parseStartList } from '../parseStartList';
import type { StartList } from '../types';

function parseRows(...rows: string[]): StartList {
  const result = parseStartList(['Event,Heat,Lane,Name', ...rows].join('\n'), 'Heat');
  if (!result.ok) throw new Error(`The list was refused with ${result.error}`);
  return result;
}

const listEventNames = ({ races }: StartList) => races.map(({ eventName }) => eventName);

it.each(['3', '03', '3.0', '"3,00"', 'Lane 3', 'lane3', 'L3', '#3', 'Bahn 3', 'Calle 3', "'3", '３'])(
  'reads the lane cell %s as 3',
  (cell) => {
    expect(parseRows(`100m,1,${cell},Ana`).races[0]?.athletes).toEqual([{ lane: 3, name: 'Ana' }]);
  },
);

it.each([
  ['100m,2.0', '100m Heat 2'],
  ['100m,H2', '100m Heat 2'],
  ['100m,2 of 3', '100m Heat 2'],
  ['100m,2. Lauf', '100m Heat 2'],
  ['100m,2.ª', '100m Heat 2'],
  ['100m,2ª serie', '100m Heat 2'],
  ['100m Heat 2,2', '100m Heat 2'],
  ['100m,Final', '100m Final'],
  ['100m,-', '100m'],
  ['100m,', '100m'],
])('names the race of %s "%s"', (cells, eventName) => {
  expect(listEventNames(parseRows(`${cells},3,Ana`))).toEqual([eventName]);
});

it.each([
  ['100m,1,,Ana', 'laneMissing'],
  ['Printed on Monday,,,', 'laneMissing'],
  ['100m,1,3.5,Ana', 'laneNotNumber'],
  ['100m,1,3-4,Ana', 'laneNotNumber'],
  ['100m,1,0,Ana', 'laneOutOfRange'],
  ['100m,1,-3,Ana', 'laneOutOfRange'],
  [',1,3,Ana', 'eventMissing'],
  ['100m,#DIV/0!,3,Ana', 'heatNotNumber'],
  ['100m Heat 1,2,3,Ana', 'heatConflict'],
  ["100m,1,3,O'Neil, Sam", 'extraCells'],
  [`100m,1,3,${'W'.repeat(61)}`, 'nameTooLong'],
  [`${'W'.repeat(61)},1,3,Ana`, 'eventTooLong'],
])('reports %s as %s', (row, error) => {
  expect(parseRows(row)).toMatchObject({ races: [], rowErrors: [{ rowNumber: 2, error }] });
});

it('counts blank rows in row numbers, and a cell with a line break once', () => {
  expect(parseRows('100m,1,3,"Ana\nSouza"', '', '100m,1,9,Li').rowErrors).toMatchObject([{ rowNumber: 4 }]);
});

it('truncates an oversized cell, which is still reported as too long', () => {
  expect(parseRows(`${'W'.repeat(5000)},1,3,Ana`).rowErrors).toMatchObject([
    { error: 'eventTooLong', cells: [`${'W'.repeat(200)}…`, '1', '3', 'Ana'] },
  ]);
});

it('does not fill a heat down into another event', () => {
  expect(listEventNames(parseRows('100m,2,3,Ana', '200m,,3,Li'))).toEqual(['100m Heat 2', '200m']);
});

it('fills down from a row that has an error', () => {
  expect(listEventNames(parseRows('100m,1,3,Ana', '200m,1,9,Li', ',,4,Kim'))).toEqual([
    '100m Heat 1',
    '200m Heat 1',
  ]);
});

it('joins the rows of one heat when the list is sorted by name', () => {
  expect(parseRows('100m,1,5,Ana', '100m,2,1,Kim', '100m,1,2,Li').races[0]?.athletes).toEqual([
    { lane: 2, name: 'Li' },
    { lane: 5, name: 'Ana' },
  ]);
});

it('keeps a listed lane that has no name', () => {
  expect(parseRows('100m,1,3,').races[0]?.athletes).toEqual([{ lane: 3, name: '' }]);
});

it.each([
  "<b>O'Neil & Co</b>",
  'A$&B',
  '山田 太郎',
  'محمد',
  'Nguyễn',
  '=1+1',
  'Sam "Flash" Hill',
  '🏃'.repeat(60),
])('keeps the name %s as it is', (name) => {
  expect(parseRows(`100m,1,3,${name}`).races[0]?.athletes[0]?.name).toBe(name);
});

it.each([
  ['an unclosed quote', '100m,3,Ana\n100m,4,"Li\n100m,5,Kim'],
  ['text after a closing quote', '100m,3,Ana\n100m,4,"Flash" Li\n100m,5,Kim'],
  ['ditto marks', '100m,3,Ana\n",4,Li\n",5,Kim'],
])('refuses a list with %s, which would merge rows', (_, text) => {
  expect(parseStartList(text, 'Heat')).toEqual({ ok: false, error: 'unbalancedQuote', rowNumber: 2 });
});

it('gives exactly one athlete or one error for every row that has a name', () => {
  const row = fc.tuple(
    fc.constantFrom('100m', '200M', '', '100m Heat 2'),
    fc.constantFrom('1', '2', '', 'Final', '?'),
    fc.oneof(fc.integer({ min: 0, max: 9 }).map(String), fc.string()),
    fc.string().map((text) => `Ana ${text}`),
  );
  fc.assert(
    fc.property(fc.array(row, { minLength: 1, maxLength: 40 }), (rows) => {
      const { races, rowErrors } = parseRows(unparse(rows, { newline: '\n' }));

      expect(races.flatMap(({ athletes }) => athletes).length + rowErrors.length).toBe(rows.length);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('never throws on arbitrary text', () => {
  const fragment = fc.constantFrom(
    'Event',
    'Lane',
    'Name',
    '3',
    '100m',
    '"',
    ',',
    ';',
    '\t',
    '\n',
    '\r',
    ' ',
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 60, size: 'max' }), (fragments) => {
      expect(() => parseStartList(fragments.join(''), 'Heat')).not.toThrow();
    }),
    { seed: 1, numRuns: 500 },
  );
});

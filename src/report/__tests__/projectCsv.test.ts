import { parse } from 'papaparse';

import { createI18n } from '@/i18n/createI18n';
import type { Precision, RaceRecord, RecordedRace } from '@/logic/types';

import { buildDraftRace, buildLaneMarks, buildRaceRecord } from '../../../test/builders';
import { buildProjectCsv } from '../projectCsv';

function buildCsv(races: RaceRecord[], options: { precision?: Precision; localeTag?: string } = {}): string {
  return buildProjectCsv(races, {
    precision: 'hundredth',
    localeTag: 'en-GB',
    t: createI18n('en').t,
    ...options,
  });
}

function readColumn(csv: string, header: string): (string | undefined)[] {
  return parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data.map(
    (row) => row[header],
  );
}

function buildHeat(
  frameIndexByLane: Record<number, number>,
  overrides: Partial<RecordedRace> = {},
): RecordedRace {
  const laneMarks = buildLaneMarks(frameIndexByLane);
  return buildRaceRecord({ laneCount: laneMarks.length, startFrameIndex: 0, laneMarks, ...overrides });
}

const buildNamedHeat = (name: string) => buildHeat({ 1: 603 }, { athletes: [{ lane: 1, name }] });

it('writes a byte order mark, a header and CRLF rows, with accents intact', () => {
  expect(buildCsv([buildNamedHeat('Zoë Martín')])).toBe(
    '\ufeffEvent,Race,Place,Lane,Athlete,Time (s),Overall place,Frame rate (fps),Start,Status\r\n' +
      '100m,100m Heat 1,1,1,Zoë Martín,10.05,1,60,Set on a frame,Recorded\r\n',
  );
});

it('writes a tied rank as the plain number', () => {
  const csv = buildCsv([buildHeat({ 1: 600, 2: 612, 3: 612, 4: 620 })]);

  expect(readColumn(csv, 'Place')).toEqual(['1', '2', '2', '4']);
});

it('writes a time above one minute in seconds', () => {
  expect(readColumn(buildCsv([buildHeat({ 1: 3903 })]), 'Time (s)')).toEqual(['65.05']);
});

it.each([
  ['de-DE', ';"10,05";'],
  ['es-ES', ';"10,05";'],
  ['es-MX', ',10.05,'],
])('uses the separators of %s', (localeTag, expectedText) => {
  expect(buildCsv([buildNamedHeat('Ana')], { localeTag })).toContain(expectedText);
});

it('adds seconds and frames at frame precision', () => {
  expect(readColumn(buildCsv([buildHeat({ 1: 612 })], { precision: 'frame' }), 'Time (s + frames)')).toEqual([
    '10 s + 12 f',
  ]);
});

it('lists DQ, DNS and DNF without a time, and leaves out Empty lanes', () => {
  const statuses = ['empty', 'dns', 'dq', undefined] as const;
  const athletes = statuses.map((status, index) => ({ lane: index + 1, name: '', status }));

  const csv = buildCsv([buildHeat({ 3: 600 }, { athletes, laneCount: 4 })]);

  expect([readColumn(csv, 'Place'), readColumn(csv, 'Time (s)')]).toEqual([
    ['DQ', 'DNS', 'DNF'],
    ['', '', ''],
  ]);
});

it('ranks overall within each event, and not for a heat without a start', () => {
  const csv = buildCsv([
    buildHeat({ 1: 612 }),
    buildHeat({ 1: 600 }, { id: 'race-2', eventName: '100m Heat 2' }),
    buildHeat({ 1: 590 }, { id: 'race-3', eventName: '100m Heat 3', startMethod: 'notSet' }),
    buildHeat({ 1: 700 }, { id: 'race-4', eventName: '200m' }),
  ]);

  expect(readColumn(csv, 'Overall place')).toEqual(['2', '1', '', '1']);
});

it('leaves out drafts', () => {
  const csv = buildCsv([buildHeat({ 1: 600 }), buildDraftRace({ id: 'race-2', eventName: '100m Heat 2' })]);

  expect(readColumn(csv, 'Race')).toEqual(['100m Heat 1']);
});

it.each(["<b>O'Neil & Co</b>", 'A$&B', '山田 太郎', 'محمد', 'Nguyễn', 'O\'Neil, "Sam"', 'Anne-Marie; Jr'])(
  'keeps the name %s as it is',
  (name) => {
    expect(readColumn(buildCsv([buildNamedHeat(name)]), 'Athlete')).toEqual([name]);
  },
);

it.each(['=1+1', '+1', '-1+2', '@SUM(A1)', ' =1', '\t=1', '=1\n+2', 'a;=1+1;', 'a,=1+1,', 'a;"=1+1"'])(
  'lets no cell start a formula for %j, whichever delimiter the spreadsheet splits on',
  (text) => {
    const csv = buildCsv([{ ...buildNamedHeat(text), eventName: text }]);

    const cells = [',', ';', '\t'].flatMap((delimiter) => parse<string[]>(csv, { delimiter }).data.flat());

    expect(cells.filter((cell) => /^[\s"]*[=+\-@]/.test(cell))).toEqual([]);
  },
);

import { buildDraftRace, buildLaneMarks, buildRaceRecord } from '../../../test/builders';
import { computeOverallRanking } from '../overallRanking';
import type { Precision, RaceRecord, RecordedRace } from '../types';

function buildHeat(id: string, frameIndexByLane: Record<number, number>, fps = 60): RecordedRace {
  const rate = { timescale: fps * 10, ticksPerFrame: 10 };
  const laneMarks = buildLaneMarks(frameIndexByLane, rate);
  return buildRaceRecord({ id, fps, timescale: rate.timescale, startFrameIndex: 0, laneMarks });
}

function listRows(heats: RaceRecord[], precision: Precision = 'hundredth'): string[] {
  return computeOverallRanking(heats, precision).rows.map(
    ({ rankText, race, lane, timeText }) => `${rankText} ${race.id}/${lane} ${timeText}`,
  );
}

it('compares times, not frame counts', () => {
  expect(listRows([buildHeat('a', { 1: 301 }, 30), buildHeat('b', { 1: 601 })])).toEqual([
    '1 b/1 10.02',
    '2 a/1 10.04',
  ]);
});

it('measures each heat from its own start', () => {
  const lateStart = buildRaceRecord({ id: 'b', startFrameIndex: 60, laneMarks: buildLaneMarks({ 2: 630 }) });

  expect(listRows([buildHeat('a', { 1: 600 }), lateStart])).toEqual(['1 b/2 9.50', '2 a/1 10.00']);
});

it('ties equal times across heats and skips the next rank', () => {
  expect(listRows([buildHeat('a', { 1: 600, 2: 612 }), buildHeat('b', { 3: 612, 4: 620 })])).toEqual([
    '1 a/1 10.00',
    '=2 a/2 10.20',
    '=2 b/3 10.20',
    '4 b/4 10.34',
  ]);
});

it('separates at frame precision what ties at 0.01 s', () => {
  const heats = [buildHeat('a', { 1: 2402 }, 240), buildHeat('b', { 1: 2401 }, 240)];

  expect(listRows(heats, 'frame')).toEqual(['1 b/1 10 s + 1 f', '2 a/1 10 s + 2 f']);
});

it("measures a heat winner's gap to the overall leader", () => {
  const { rows } = computeOverallRanking(
    [buildHeat('a', { 1: 600 }), buildHeat('b', { 1: 612 })],
    'hundredth',
  );

  expect(rows.map(({ gapText }) => gapText)).toEqual(['', '+0.20']);
});

it('leaves out a disqualified athlete', () => {
  const athletes = [
    { lane: 1, name: 'Ana', status: 'dq' as const },
    { lane: 2, name: 'Li' },
  ];

  expect(listRows([{ ...buildHeat('a', { 1: 600, 2: 612 }), athletes }])).toEqual(['1 a/2 10.20']);
});

it.each([
  ['notRecorded', buildDraftRace()],
  ['startNotSet', buildRaceRecord({ laneMarks: buildLaneMarks({ 1: 600 }) })],
  ['noFinishers', buildHeat('a', {})],
])('lists a heat as unranked for the reason %s', (reason, race) => {
  expect(computeOverallRanking([race], 'hundredth')).toEqual({ rows: [], unrankedHeats: [{ race, reason }] });
});

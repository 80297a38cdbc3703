import { buildLaneMarks, buildRaceRecord } from '../../../test/builders';
import { createBlankAthletes } from '../race';
import { computeResults, getMarkingProgress, rankByTime } from '../results';
import type { LaneStatus, Precision, RecordedRace } from '../types';

function listRows(race: RecordedRace, precision: Precision = 'hundredth') {
  return computeResults(race, precision).map(({ rankText, lane, timeText }) => [rankText, lane, timeText]);
}

function buildRaceWithStatus(status: LaneStatus): RecordedRace {
  const athletes = createBlankAthletes(3).map((athlete) =>
    athlete.lane === 1 ? { ...athlete, status } : athlete,
  );
  return buildRaceRecord({ athletes, laneMarks: buildLaneMarks({ 1: 600, 2: 612 }) });
}

const RACE_AT_240_FPS = buildRaceRecord({
  laneCount: 2,
  fps: 240,
  timescale: 2400,
  laneMarks: buildLaneMarks({ 1: 2402, 2: 2401 }, { timescale: 2400, ticksPerFrame: 10 }),
});

it('gives equal times an equal rank and skips the next one', () => {
  const race = buildRaceRecord({
    laneCount: 4,
    laneMarks: buildLaneMarks({ 1: 620, 2: 612, 3: 600, 4: 612 }),
  });

  expect(listRows(race)).toEqual([
    ['1', 3, '10.00'],
    ['=2', 2, '10.20'],
    ['=2', 4, '10.20'],
    ['4', 1, '10.34'],
  ]);
});

it('ties different frames that read the same time, with the earlier frame first', () => {
  expect(listRows(RACE_AT_240_FPS)).toEqual([
    ['=1', 2, '10.01'],
    ['=1', 1, '10.01'],
  ]);
});

it('separates neighbouring frames at frame precision', () => {
  expect(listRows(RACE_AT_240_FPS, 'frame')).toEqual([
    ['1', 2, '10 s + 1 f'],
    ['2', 1, '10 s + 2 f'],
  ]);
});

it('measures from the start frame', () => {
  const race = buildRaceRecord({ laneCount: 1, startFrameIndex: 60, laneMarks: buildLaneMarks({ 1: 600 }) });

  expect(listRows(race)).toEqual([['1', 1, '9.00']]);
});

it('lists unmarked lanes last, by lane', () => {
  const race = buildRaceRecord({ laneCount: 3, laneMarks: buildLaneMarks({ 2: 600 }) });

  expect(listRows(race)).toEqual([
    ['1', 2, '10.00'],
    ['DNF', 1, '—'],
    ['DNF', 3, '—'],
  ]);
});

it.each([
  [
    'dq',
    [
      ['1', 2, '10.20'],
      ['DQ', 1, '—'],
      ['DNF', 3, '—'],
    ],
  ],
  [
    'dns',
    [
      ['1', 2, '10.20'],
      ['DNS', 1, '—'],
      ['DNF', 3, '—'],
    ],
  ],
  [
    'empty',
    [
      ['1', 2, '10.20'],
      ['DNF', 3, '—'],
    ],
  ],
] as const)('gives a lane with the status %s no rank, and moves the others up', (status, expectedRows) => {
  expect(listRows(buildRaceWithStatus(status))).toEqual(expectedRows);
});

it('keeps the mark of a disqualified lane', () => {
  const row = computeResults(buildRaceWithStatus('dq'), 'hundredth').find(({ lane }) => lane === 1);

  expect(row?.mark?.frameIndex).toBe(600);
});

it('leaves an empty lane out of the marking progress', () => {
  expect(getMarkingProgress(buildRaceWithStatus('empty'))).toEqual({ markedCount: 1, starterCount: 2 });
});

it.each(['hundredth', 'frame'] as const)(
  'compares times, not frame counts, across rates at %s precision',
  (precision) => {
    const entries = [
      { label: '301 at 30 fps', elapsed: { ticks: 301 * 3000, timescale: 90000, fps: 30 } },
      { label: '601 at 60 fps', elapsed: { ticks: 601 * 10, timescale: 600, fps: 60 } },
    ];

    expect(rankByTime(entries, precision).map(({ label, rank }) => [rank, label])).toEqual([
      [1, '601 at 60 fps'],
      [2, '301 at 30 fps'],
    ]);
  },
);

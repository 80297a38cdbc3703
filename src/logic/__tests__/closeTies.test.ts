import { buildLaneMarks, buildRaceRecord } from '../../../test/builders';
import { findCloseTies } from '../closeTies';
import { computeResults } from '../results';
import type { Precision } from '../types';

function findTiesAt240Fps(frameIndexByLane: Record<number, number>, precision: Precision = 'hundredth') {
  const laneMarks = buildLaneMarks(frameIndexByLane, { timescale: 2400, ticksPerFrame: 10 });
  return findCloseTies(computeResults(buildRaceRecord({ fps: 240, timescale: 2400, laneMarks }), precision));
}

it('names the lane that is a frame ahead within a tie', () => {
  expect(findTiesAt240Fps({ 3: 2402, 5: 2401 })).toEqual([
    { leadingLane: 5, trailingLane: 3, frameCount: 1, timeText: '10.01' },
  ]);
});

it('reports each step of a three-way tie', () => {
  expect(findTiesAt240Fps({ 1: 2398, 2: 2399, 3: 2400 })).toMatchObject([
    { leadingLane: 1, trailingLane: 2 },
    { leadingLane: 2, trailingLane: 3 },
  ]);
});

it('ignores a tie on one frame', () => {
  expect(findTiesAt240Fps({ 3: 2401, 5: 2401 })).toEqual([]);
});

it('ignores adjacent frames that have different ranks', () => {
  expect(findTiesAt240Fps({ 3: 2401, 5: 2402 }, 'frame')).toEqual([]);
});

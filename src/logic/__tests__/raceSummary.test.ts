import { buildDraftRace, buildLaneMarks, buildRaceRecord } from '../../../test/builders';
import { summarizeRace } from '../raceSummary';

it('gives the lane count and requested rate of a draft', () => {
  const race = buildDraftRace({ laneCount: 6, requestedFps: 120 });

  expect(summarizeRace(race, 'hundredth')).toEqual({ kind: 'draft', laneCount: 6, fps: 120 });
});

it('gives the progress while a lane is unmarked', () => {
  const race = buildRaceRecord({ laneCount: 3, laneMarks: buildLaneMarks({ 1: 600, 2: 612 }) });

  expect(summarizeRace(race, 'hundredth')).toEqual({ kind: 'progress', markedCount: 2, starterCount: 3 });
});

it('gives the winner once every lane is marked', () => {
  const race = buildRaceRecord({ laneCount: 2, laneMarks: buildLaneMarks({ 1: 612, 2: 600 }) });

  expect(summarizeRace(race, 'hundredth')).toMatchObject({ winners: [{ lane: 2 }], timeText: '10.00' });
});

it('gives the winner of a reviewed race that has an unmarked lane', () => {
  const race = buildRaceRecord({ status: 'reviewed', laneMarks: buildLaneMarks({ 3: 612 }) });

  expect(summarizeRace(race, 'frame')).toMatchObject({ winners: [{ lane: 3 }], timeText: '10 s + 12 f' });
});

it('gives every winner of a tie', () => {
  const race = buildRaceRecord({ laneCount: 3, laneMarks: buildLaneMarks({ 1: 600, 2: 612, 3: 600 }) });

  expect(summarizeRace(race, 'hundredth')).toMatchObject({ winners: [{ lane: 1 }, { lane: 3 }] });
});

it('never names a disqualified lane as the winner', () => {
  const race = buildRaceRecord({
    athletes: [
      { lane: 1, name: '', status: 'dq' },
      { lane: 2, name: '' },
    ],
    laneMarks: buildLaneMarks({ 1: 600, 2: 612 }),
  });

  expect(summarizeRace(race, 'hundredth')).toMatchObject({ winners: [{ lane: 2 }], timeText: '10.20' });
});

it('gives the progress of a reviewed race without a finisher', () => {
  const race = buildRaceRecord({ status: 'reviewed' });

  expect(summarizeRace(race, 'hundredth')).toEqual({ kind: 'progress', markedCount: 0, starterCount: 8 });
});

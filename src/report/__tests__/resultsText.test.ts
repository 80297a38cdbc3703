import { buildAthletes } from '../../../test/athleteNames';
import { buildLaneMarks, buildProject } from '../../../test/builders';
import { buildRaceReport } from '../../../test/raceReport';
import { buildResultsText } from '../resultsText';

const laneMarks = buildLaneMarks({ 1: 612, 2: 600, 4: 590 });

it('lists the event, the lanes in rank order and how they were timed', () => {
  const athletes = buildAthletes(['Maya', "<b>O'Neil & Co</b>", '', 'Sofia', 'Priya'], {
    4: 'dq',
    5: 'empty',
  });

  expect(buildResultsText(buildRaceReport({ athletes, laneMarks, startFrameIndex: 60 })).split('\n')).toEqual(
    [
      '100m Heat 1',
      'Summer Sports Day · 12 June 2027 · Riverside School field',
      '',
      "1 · Lane 2 · <b>O'Neil & Co</b> · 9.00",
      '2 · Lane 1 · Maya · 9.20 (+0.20)',
      'DQ · Lane 4 · Sofia · —',
      'DNF · Lane 3 · —',
      '',
      'Frame rate: 60 fps',
      'Start: set on frame 60',
      'Times: rounded up to 0.01 s',
      'Status: Provisional',
    ],
  );
});

it('leaves out a missing venue', () => {
  const report = buildRaceReport({}, { project: buildProject({ venue: undefined }) });

  expect(buildResultsText(report)).toContain('Summer Sports Day · 12 June 2027\n');
});

it('isolates a right-to-left name, so that the time stays after it', () => {
  const report = buildRaceReport({ athletes: buildAthletes(['Maya', 'محمد']), laneMarks });

  expect(buildResultsText(report)).toContain('1 · Lane 2 · \u2068محمد\u2069 · 10.00');
});

it('follows the language and the precision', () => {
  const report = buildRaceReport({ laneCount: 2, laneMarks }, { language: 'es', precision: 'frame' });

  expect(buildResultsText(report)).toContain('2 · Calle 1 · 10 s + 12 f (+12 f)');
});

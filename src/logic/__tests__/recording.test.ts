import {
  buildDraftRace,
  buildFinishLine,
  buildFrameTable,
  buildLaneMarks,
  buildRaceRecord,
} from '../../../test/builders';
import { abandonRecording, attachRecording, isFrameRateLow } from '../recording';

const RECORDING = { videoUri: 'new.mp4', finishLine: buildFinishLine({ widthPx: 12 }), zoom: 2 };

describe('attachRecording', () => {
  it('takes the size, the duration and the rate from the file', () => {
    const table = buildFrameTable({ ticksPerFrame: 20, frameCount: 150, widthPx: 720, heightPx: 1280 });

    expect(attachRecording(buildDraftRace({ requestedFps: 60 }), RECORDING, table, 5)).toMatchObject({
      status: 'recorded',
      requestedFps: 60,
      fps: 30,
      durationMs: 5000,
      videoWidthPx: 720,
      videoHeightPx: 1280,
    });
  });

  it.each([
    [undefined, { startMethod: 'notSet', startFrameIndex: 0, startTimeTicks: 0, startOffsetMs: 0 }],
    [2000, { startMethod: 'tapped', startFrameIndex: 120, startTimeTicks: 1200, startOffsetMs: 2000 }],
    [2010, { startMethod: 'tapped', startFrameIndex: 120, startTimeTicks: 1200, startOffsetMs: 2000 }],
    [2016.666, { startMethod: 'tapped', startFrameIndex: 121, startTimeTicks: 1210, startOffsetMs: 2017 }],
    [99_000, { startMethod: 'tapped', startFrameIndex: 779, startTimeTicks: 7790, startOffsetMs: 12_983 }],
  ])('puts a Start tap at %s ms on a frame', (startOffsetMs, expected) => {
    const race = attachRecording(buildDraftRace(), { ...RECORDING, startOffsetMs }, buildFrameTable(), 5);

    expect(race).toMatchObject(expected);
  });

  it('changes nothing when the recording is attached already', () => {
    const race = buildRaceRecord({ videoUri: 'new.mp4', laneMarks: buildLaneMarks({ 3: 600 }) });

    expect(attachRecording(race, RECORDING, buildFrameTable(), 5)).toBe(race);
  });
});

it('never abandons the video that the race uses', () => {
  const race = buildRaceRecord({ videoUri: 'new.mp4' });

  expect(abandonRecording(race, RECORDING)).toBe(race);
});

it.each([
  [60, false],
  [57, false],
  [56, true],
  [120, false],
])('judges %d fps against a requested 60 as low: %s', (fps, expected) => {
  expect(isFrameRateLow(fps, 60)).toBe(expected);
});

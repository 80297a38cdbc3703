import fc from 'fast-check';

import {
  convertTicksToHundredths,
  formatGap,
  formatMilliseconds,
  formatRaceTime,
  getElapsedTime,
} from '../raceTime';

function buildElapsedTime(frameCount: number, { timescale = 600, ticksPerFrame = 10, fps = 60 } = {}) {
  return { ticks: frameCount * ticksPerFrame, timescale, fps };
}

describe('at 0.01 s precision', () => {
  it.each([
    [600, 20, 0, 483, '16.10'],
    [600, 10, 0, 603, '10.05'],
    [600, 10, 62, 662, '10.00'],
    [90000, 750, 121, 1321, '10.00'],
    [2400, 10, 243, 2648, '10.03'],
    [2400, 10, 0, 2381, '9.93'],
    [30000, 1001, 0, 303, '10.12'],
    [60000, 1001, 0, 603, '10.07'],
    [600, 10, 0, 3903, '1:05.05'],
    [2400, 10, 0, 14399, '1:00.00'],
  ])(
    'at %i/%i fps, frames %i to %i read %s',
    (timescale, ticksPerFrame, startFrameIndex, markFrameIndex, expectedText) => {
      const race = {
        timescale,
        fps: Math.round(timescale / ticksPerFrame),
        startTimeTicks: startFrameIndex * ticksPerFrame,
      };

      const elapsed = getElapsedTime(race, markFrameIndex * ticksPerFrame);

      expect(formatRaceTime(elapsed, 'hundredth')).toBe(expectedText);
    },
  );

  it('rounds up exactly as BigInt arithmetic does, for up to three hours', () => {
    const timescales = fc.oneof(
      fc.constantFrom(600, 2400, 30000, 60000, 90000),
      fc.integer({ min: 1, max: 1e6 }),
    );
    const tickOffsets = fc.oneof(fc.integer({ min: -1, max: 1 }), fc.nat(1000));
    fc.assert(
      fc.property(timescales, fc.nat(1_080_000), tickOffsets, (timescale, hundredths, tickOffset) => {
        const ticks = Math.max(0, Math.round((hundredths * timescale) / 100) + tickOffset);
        const numerator = BigInt(ticks) * 100n;
        const expected = numerator / BigInt(timescale) + (numerator % BigInt(timescale) === 0n ? 0n : 1n);

        expect(convertTicksToHundredths(ticks, timescale)).toBe(Number(expected));
      }),
      { seed: 20270612, numRuns: 5000 },
    );
  });

  it('shows a time before the start as negative', () => {
    expect(formatRaceTime(buildElapsedTime(-30), 'hundredth')).toBe('−0.50');
  });

  it('gives the gap as the difference of the displayed times', () => {
    // 10.04 and 10.05; the exact difference of one frame would round up to 0.02.
    expect(formatGap(buildElapsedTime(603), buildElapsedTime(602), 'hundredth')).toBe('+0.01');
  });
});

describe('at frame precision', () => {
  it.each([
    [612, '10 s + 12 f'],
    [612 - 45, '9 s + 27 f'],
  ])('%i frames at 60 fps read %s', (frameCount, expectedText) => {
    expect(formatRaceTime(buildElapsedTime(frameCount), 'frame')).toBe(expectedText);
  });

  it('negates both the seconds and the frames of a time before the start', () => {
    expect(formatRaceTime(buildElapsedTime(-30), 'frame')).toBe('−(0 s + 30 f)');
  });

  it('carries a remainder that rounds to a full second', () => {
    expect(formatRaceTime({ ticks: 599_599, timescale: 60000, fps: 60 }, 'frame')).toBe('10 s + 0 f');
  });

  it.each([
    [612, '+12 f'],
    [663, '+1 s + 3 f'],
  ])('gives the gap from frame 600 to frame %i as %s', (frameCount, expectedText) => {
    expect(formatGap(buildElapsedTime(frameCount), buildElapsedTime(600), 'frame')).toBe(expectedText);
  });
});

it('shows the video time in milliseconds with two decimals', () => {
  expect([0, 10, 20, 30].map((ticks) => formatMilliseconds(ticks, 600))).toEqual([
    '0.00',
    '16.67',
    '33.33',
    '50.00',
  ]);
});

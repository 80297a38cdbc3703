import { formatStopwatchTime } from '../stopwatch';

it.each([
  [0, '0:00.0'],
  [9899, '0:09.8'],
  [59_999, '0:59.9'],
  [60_000, '1:00.0'],
  [3_725_400, '62:05.4'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatStopwatchTime(durationMs)).toBe(expected);
});

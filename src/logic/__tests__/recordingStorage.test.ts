import { estimateRecordingMinutes, getStorageLevel } from '../recordingStorage';

it.each([
  [500_000_000, 'sufficient'],
  [499_999_999, 'low'],
  [100_000_001, 'low'],
  [100_000_000, 'full'],
  [0, 'full'],
])('rates %d free bytes as %s', (freeBytes, expected) => {
  expect(getStorageLevel(freeBytes)).toBe(expected);
});

it.each([
  [60, 40],
  [240, 20],
])('estimates that 10 GB at %d fps hold %d minutes', (fps, expected) => {
  expect(estimateRecordingMinutes(10e9, fps)).toBe(expected);
});

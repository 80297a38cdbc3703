import { buildFrameTable } from '../../../test/builders';
import {
  findFrameIndex,
  getDurationMs,
  getFrameInteriorSeconds,
  getFramePosition,
  measureFps,
} from '../frameTable';

const OFFSET_TABLE = { ...buildFrameTable(), frameTicks: [7, 27, 47, 107] };

it('counts a position from the first frame, whatever its timestamp', () => {
  expect(getFramePosition(OFFSET_TABLE, 3)).toEqual({ frameIndex: 3, timeTicks: 100, timeMs: 167 });
});

it('throws for a frame index outside the table', () => {
  expect(() => getFramePosition(OFFSET_TABLE, 4)).toThrow('frameIndex 4 is outside 0..3');
});

it('includes the last frame in the duration', () => {
  expect(getDurationMs(buildFrameTable())).toBe(13_000);
});

it.each([
  [0, 12],
  [2, 62],
  [3, 122],
])('locates the interior of frame %i at tick %i of the file', (frameIndex, expectedTicks) => {
  expect(getFrameInteriorSeconds(OFFSET_TABLE, frameIndex)).toBeCloseTo(expectedTicks / 600, 9);
});

it.each([
  [-5, 0],
  [19, 0],
  [20, 1],
  [99, 2],
  [5000, 3],
])('finds that tick %i shows frame %i', (timeTicks, expectedFrameIndex) => {
  expect(findFrameIndex(OFFSET_TABLE, timeTicks)).toBe(expectedFrameIndex);
});

describe('measureFps', () => {
  it.each([
    ['a constant rate', buildFrameTable(), 60],
    ['59.94 fps', buildFrameTable({ timescale: 60000, ticksPerFrame: 1001 }), 60],
    [
      'an odd number of intervals of 2 and 3 ticks',
      buildFrameTable({ ticksPerFrame: 2.5, frameCount: 2400 }),
      240,
    ],
    [
      'an even number of intervals of 2 and 3 ticks',
      buildFrameTable({ ticksPerFrame: 2.5, frameCount: 2401 }),
      240,
    ],
    ['dropped frames', { ...buildFrameTable(), frameTicks: [0, 10, 20, 40, 50, 60, 160, 170] }, 60],
    ['a single frame', buildFrameTable({ frameCount: 1 }), 30],
  ])('measures %s', (_description, table, expectedFps) => {
    expect(measureFps(table)).toBe(expectedFps);
  });
});

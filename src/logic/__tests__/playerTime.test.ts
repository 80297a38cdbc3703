import fc from 'fast-check';

import { buildFrameTable } from '../../../test/builders';
import { DECODERS } from '../../../test/fakes/decoders';
import { getFrameInteriorSeconds } from '../frameTable';
import {
  findFrameIndexAtPlayerTime,
  findLastPlayableFrameIndex,
  findReplayStartIndex,
  getSeekSeconds,
} from '../playerTime';
import type { FrameTable } from '../types';

const FRAME_COUNT = 40;
const PROPERTY_OPTIONS = { seed: 20270612, numRuns: 300 };

function offsetTable(table: FrameTable, offsetTicks: number): FrameTable {
  return { ...table, frameTicks: table.frameTicks.map((ticks) => ticks + offsetTicks) };
}

/** Each timestamp is off by up to `maxJitter` of an interval. The first lies anywhere in the first ten minutes. */
function createTableArbitrary(
  rates: number[],
  maxJitter: number,
  maxDroppedCount = 0,
): fc.Arbitrary<FrameTable> {
  const frame = fc.record({
    jitter: fc.double({ min: -maxJitter, max: maxJitter, noNaN: true }),
    droppedCount: fc.nat(maxDroppedCount),
  });
  return fc
    .record({
      fps: fc.constantFrom(...rates),
      timescale: fc.constantFrom(600, 2400, 19_200, 60_000, 90_000),
      firstSlot: fc.oneof(fc.constant(0), fc.nat(18_000)),
      frames: fc.array(frame, { minLength: FRAME_COUNT, maxLength: FRAME_COUNT }),
    })
    .filter(({ timescale }) => maxJitter === 0 || timescale > 600)
    .map(({ fps, timescale, firstSlot, frames }) => {
      let slot = firstSlot - 1;
      const frameTicks = frames.map(({ jitter, droppedCount }) => {
        slot += 1 + droppedCount;
        return Math.max(0, Math.round(((slot + jitter) * timescale) / fps));
      });
      return { ...buildFrameTable({ timescale }), frameTicks };
    });
}

const TARGETS = {
  containingFrame: (table: FrameTable, index: number) => getSeekSeconds(table, index, 'containingFrame'),
  nextFrame: (table: FrameTable, index: number) => getSeekSeconds(table, index, 'nextFrame'),
  nearestFrame: getFrameInteriorSeconds,
};

describe.each([
  ['constant rates', createTableArbitrary([30, 60, 120, 240], 0)],
  [
    'fractional rates',
    createTableArbitrary(
      [30, 60, 120, 240].map((fps) => (fps * 1000) / 1001),
      0,
    ),
  ],
  ['jittered rates', createTableArbitrary([30, 60, 120, 240], 0.2)],
  ['jittered rates with dropped frames', createTableArbitrary([30, 60, 120, 240], 0.2, 2)],
])('at %s', (_, tableArbitrary) => {
  it.each(['containingFrame', 'nextFrame', 'nearestFrame'] as const)(
    'the seek target lands on its frame under the %s rule',
    (rule) => {
      const property = fc.property(tableArbitrary, (table) => {
        const frameIndexes = [...table.frameTicks.keys()];
        const shownIndexes = frameIndexes.map((index) => DECODERS[rule](table, TARGETS[rule](table, index)));
        expect(shownIndexes).toEqual(frameIndexes);
      });
      fc.assert(property, PROPERTY_OPTIONS);
    },
  );
});

it('subtracts the first timestamp from a player time', () => {
  expect(findFrameIndexAtPlayerTime(offsetTable(buildFrameTable(), 300), 1.505)).toBe(60);
});

describe('findLastPlayableFrameIndex', () => {
  it.each([
    ['a duration that covers every frame', 0, 13, 779],
    ['an unknown duration', 0, 0, 779],
    ['a duration that ends on the last timestamp', 0, 779 / 60, 778],
    ['a duration truncated to milliseconds', 0, 12.983, 778],
    ['a late first frame and a duration counted from 0', 300, 13.5, 779],
    ['a late first frame and a duration counted from that frame', 300, 13, 779],
    ['a late first frame and a hidden last frame', 300, 0.5 + 779 / 60, 778],
  ])('handles %s', (_, offsetTicks, durationSeconds, expectedIndex) => {
    const table = offsetTable(buildFrameTable(), offsetTicks);

    expect(findLastPlayableFrameIndex(table, durationSeconds)).toBe(expectedIndex);
  });
});

it.each([
  [612, 5, 312],
  [100, 5, 0],
])('a replay that ends on frame %i and lasts %i s starts on frame %i', (endIndex, seconds, expectedIndex) => {
  expect(findReplayStartIndex(buildFrameTable(), endIndex, seconds)).toBe(expectedIndex);
});

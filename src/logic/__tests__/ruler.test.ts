import { getFlingTargetIndex, spreadLabels } from '../ruler';

const FIVE_MINUTES_AT_240_FPS = 72_000;

describe('getFlingTargetIndex', () => {
  it('stops on the nearest frame after a slow release', () => {
    expect(getFlingTargetIndex(100.4, -200, 779)).toBe(100);
  });

  it('travels forward after a fling to the left', () => {
    expect(getFlingTargetIndex(100, -1000, 779)).toBe(125);
  });

  it.each([
    [5, 3000, 0],
    [775, -3000, 779],
  ])(
    'from frame %i at %i dp/s stops at the end of the clip, frame %i',
    (position, velocityX, expectedIndex) => {
      expect(getFlingTargetIndex(position, velocityX, 779)).toBe(expectedIndex);
    },
  );

  it('covers a miss of 5 dp on the timeline of a five-minute clip in one fast fling', () => {
    const missedFrameCount = (5 * FIVE_MINUTES_AT_240_FPS) / 346;

    expect(getFlingTargetIndex(0, -3000, FIVE_MINUTES_AT_240_FPS)).toBeGreaterThan(missedFrameCount);
  });

  it('keeps a gentle fling short on a five-minute clip', () => {
    expect(getFlingTargetIndex(0, -400, FIVE_MINUTES_AT_240_FPS)).toBeLessThan(15);
  });
});

it.each([
  ['leaves distant labels centred', [0, 100], [0, 0]],
  ['places two labels of one frame on either side of it', [50, 50], [-10, 10]],
  ['pushes a neighbour that a row reaches', [0, 24, 24], [-4, -8, 12]],
])('spreadLabels %s', (_, centers, expectedOffsets) => {
  expect(spreadLabels(centers, 20)).toEqual(expectedOffsets);
});

import { selectReviewLayout } from '../reviewLayout';

const LANDSCAPE_VIDEO = { width: 1920, height: 1080 };
const PORTRAIT_VIDEO = { width: 1080, height: 1920 };

it.each([
  [390, 763, { hasSpeedRow: true, laneColumnCount: 4 }],
  [375, 700, { hasSpeedRow: false, laneColumnCount: 4 }],
  [360, 568, { hasSpeedRow: false, laneColumnCount: 8 }],
])('collapses the speed row before the lanes at %i×%i', (width, height, expectedLayout) => {
  expect(selectReviewLayout({ width, height }, LANDSCAPE_VIDEO, 8)).toMatchObject(expectedLayout);
});

it('gives a portrait video the height of the speed row', () => {
  expect(selectReviewLayout({ width: 390, height: 844 }, PORTRAIT_VIDEO, 8).hasSpeedRow).toBe(false);
});

it('balances six lanes over two rows', () => {
  expect(selectReviewLayout({ width: 390, height: 763 }, LANDSCAPE_VIDEO, 6).laneColumnCount).toBe(3);
});

it.each([
  [750, 369, false],
  [1180, 800, true],
])('at %i×%i puts the controls beside the picture, with hasHeader %s', (width, height, hasHeader) => {
  expect(selectReviewLayout({ width, height }, LANDSCAPE_VIDEO, 8)).toMatchObject({
    isSideBySide: true,
    hasHeader,
  });
});

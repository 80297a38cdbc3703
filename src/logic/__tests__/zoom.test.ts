import { buildFinishLine } from '../../../test/builders';
import { centerZoom, clampZoom, getInitialScale, getZoomedFrameRect, scaleZoom } from '../zoom';

const bounds = { viewSize: { width: 400, height: 300 }, frameRect: { x: 0, y: 50, width: 400, height: 200 } };
const UNZOOMED = { scale: 1, x: 0, y: 0 };

it('keeps the part of the picture under the fingers in place', () => {
  const zoom = scaleZoom(UNZOOMED, 4, { x: 100, y: 100 }, bounds);

  expect(getZoomedFrameRect(zoom, bounds)).toEqual({ x: -300, y: -100, width: 1600, height: 800 });
});

it.each([
  [0.2, 1],
  [50, 10],
])('limits a pinch by %d to scale %i', (factor, expectedScale) => {
  expect(scaleZoom(UNZOOMED, factor, { x: 200, y: 150 }, bounds).scale).toBe(expectedScale);
});

it('stops a pan at the edges of the frame', () => {
  expect(clampZoom({ scale: 2, x: 999, y: -999 }, bounds)).toEqual({ scale: 2, x: 200, y: -50 });
});

it('centres the view on a point of the frame', () => {
  expect(centerZoom(4, { x: 0.25, y: 0.5 }, bounds)).toEqual({ scale: 4, x: 400, y: 0 });
});

describe('getInitialScale', () => {
  const frameSize = { width: 2000, height: 1000 };
  const viewSize = { width: 400, height: 250 };

  it('fills the spare height', () => {
    expect(getInitialScale(frameSize, viewSize, buildFinishLine())).toBe(1.25);
  });

  it.each([
    ['near an edge', { x1: 0.1, x2: 0.1 }],
    ['horizontal', { x1: 0.25, y1: 0.5, x2: 0.75, y2: 0.5 }],
  ])('shows the whole frame when the line is %s', (_, line) => {
    expect(getInitialScale(frameSize, viewSize, buildFinishLine(line))).toBe(1);
  });

  it('never crops the height', () => {
    expect(getInitialScale({ width: 1000, height: 2000 }, viewSize, buildFinishLine())).toBe(1);
  });
});
